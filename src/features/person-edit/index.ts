export { PersonFormSheet } from './ui/person-form-sheet';
