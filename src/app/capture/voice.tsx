export { CaptureVoicePage as default } from '@/pages/capture-voice';
