export { ThisWeekPage } from './ui/this-week-page';
