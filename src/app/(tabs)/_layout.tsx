export { TabFrame as default } from '@/widgets/navigation-frame';
