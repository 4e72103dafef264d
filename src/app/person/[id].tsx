export { PersonPage as default } from '@/pages/person';
