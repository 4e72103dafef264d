export { MomentPage } from './ui/moment-page';
