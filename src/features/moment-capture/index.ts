export { nearbyLabel } from './lib/nearby-label';
export { announceSaved } from './model/announce-saved';
export type { Capture } from './model/capture';
export { recoverCaptures } from './model/recover';
export { transcribeMoment } from './model/transcribe-moment';
export { useCapture } from './model/use-capture';
export { useRecording } from './model/use-recording';
export { CaptureNotice } from './ui/capture-notice';
export { whenUnlocked } from './model/when-unlocked';
