export { PeoplePage as default } from '@/pages/people';
