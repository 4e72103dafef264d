import { AudioModule, type AudioRecorder } from 'expo-audio';

export const RECORDING_EXTENSION = 'webm';

// The package's types describe only its phone build.
const web = AudioModule as unknown as {
  AudioRecorderWeb: new (options: object) => AudioRecorder;
};

export function createRecorder(): AudioRecorder {
  return new web.AudioRecorderWeb({ bitRate: 32000, isMeteringEnabled: true });
}
