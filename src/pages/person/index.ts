export { PersonPage } from './ui/person-page';
