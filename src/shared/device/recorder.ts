import {
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Failure } from '../lib/failure';
import type { CapturedFile } from './camera.types';
import { createRecorder, RECORDING_EXTENSION } from './recorder-engine';

const AWAKE_TAG = 'recording';
const SILENCE_DB = -60;

export interface Recording {
  /** `live` turns false when a call takes the microphone. `level` is 0 to 1. */
  status(): { seconds: number; level: number; live: boolean };
  stop(): Promise<CapturedFile>;
}

export async function askForMicrophone(): Promise<boolean> {
  return (await requestRecordingPermissionsAsync()).granted;
}

/** Not a hook, so that a recording can be stored after its screen has gone. */
export async function startRecording(): Promise<Recording> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  const recorder = createRecorder();
  await recorder.prepareToRecordAsync();
  recorder.record();
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);

  let seconds = 0;
  const status: Recording['status'] = () => {
    const {
      durationMillis,
      metering = SILENCE_DB,
      isRecording,
    } = recorder.getStatus();
    seconds = Math.max(seconds, durationMillis / 1000);
    return { seconds, level: 1 - metering / SILENCE_DB, live: isRecording };
  };
  return {
    status,
    async stop() {
      status();
      try {
        await recorder.stop();
      } finally {
        deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
        setAudioModeAsync({
          allowsRecording: false,
          playsInSilentMode: true,
        }).catch(() => undefined);
      }
      const { uri } = recorder;
      if (!uri) throw new Failure('capture.recordingFailed');
      return {
        type: 'audio',
        uri,
        extension: RECORDING_EXTENSION,
        durationSec: seconds,
      };
    },
  };
}
