export { CaptureEditPage as default } from '@/pages/capture-edit';
