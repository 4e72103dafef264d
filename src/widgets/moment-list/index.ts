export { MomentList } from './ui/moment-list';
