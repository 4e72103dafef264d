export { MomentPage as default } from '@/pages/moment';
