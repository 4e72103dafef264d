export { CaptureVoicePage } from './ui/capture-voice-page';
