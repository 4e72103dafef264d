export { FinishLastWeekCard } from './ui/finish-last-week-card';
export { WeekStoryScreen } from './ui/week-story';
