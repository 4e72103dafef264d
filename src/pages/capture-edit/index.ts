export { CaptureEditPage } from './ui/capture-edit-page';
