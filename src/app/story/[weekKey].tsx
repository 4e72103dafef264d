export { WeekStoryPage as default } from '@/pages/week-story';
