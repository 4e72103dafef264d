export { ThisWeekPage as default } from '@/pages/this-week';
