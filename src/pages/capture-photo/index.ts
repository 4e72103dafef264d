export { CapturePhotoPage } from './ui/capture-photo-page';
