export { NavigationFrame } from './ui/navigation-frame';
export { TabFrame } from './ui/tab-frame';
