export { CapturePhotoPage as default } from '@/pages/capture-photo';
