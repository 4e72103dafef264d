export { CaptureTextPage } from './ui/capture-text-page';
