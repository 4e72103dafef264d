export { LookBackPage as default } from '@/pages/look-back';
