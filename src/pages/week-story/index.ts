export { WeekStoryPage } from './ui/week-story-page';
