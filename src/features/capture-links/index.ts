export { receiveSystemLink } from './model/waiting-links';
export { LinkHandler } from './ui/link-handler';
