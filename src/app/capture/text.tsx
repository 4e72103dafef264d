export { CaptureTextPage as default } from '@/pages/capture-text';
