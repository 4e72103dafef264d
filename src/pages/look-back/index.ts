export { LookBackPage } from './ui/look-back-page';
export { PeriodPage } from './ui/period-page';
