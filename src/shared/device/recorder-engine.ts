import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';

export const RECORDING_EXTENSION = 'm4a';

/** Android's recogniser does not resample, so this is 16 kHz mono. */
export function createRecorder(): AudioRecorder {
  const { ios, android } = RecordingPresets.HIGH_QUALITY;
  return new AudioModule.AudioRecorder({
    ...(Platform.OS === 'ios' ? ios : android),
    extension: `.${RECORDING_EXTENSION}`,
    sampleRate: 16000,
    numberOfChannels: 1,
    bitRate: 32000,
    isMeteringEnabled: true,
  });
}
