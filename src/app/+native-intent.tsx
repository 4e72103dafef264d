export { receiveSystemLink as redirectSystemPath } from '@/features/capture-links';
