export { PeriodPage as default } from '@/pages/look-back';
