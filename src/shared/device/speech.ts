import {
  AudioEncodingAndroid,
  ExpoSpeechRecognitionModule as recogniser,
} from 'expo-speech-recognition';
import { Failure } from '../lib/failure';
import type { Language } from '../lib/i18n';
import { createTaskQueue } from '../lib/task-queue';

const QUIET_LIMIT_MS = 120_000;
// There is one recogniser, and its events do not say whose they are.
const inTurn = createTaskQueue();

/** Empty below Android 13; on iOS it relies on our patch of the library. */
async function onDeviceLocale(language: Language): Promise<string> {
  const { installedLocales } = await recogniser
    .getSupportedLocales({})
    .catch(() => ({ installedLocales: [] as string[] }));
  const usable = installedLocales.filter(
    (tag) => tag.split(/[-_]/)[0] === language
  );
  const own = Intl.DateTimeFormat().resolvedOptions().locale;
  const locale =
    [own, 'en-US', 'es-ES'].find((tag) => usable.includes(tag)) ?? usable[0];
  if (!locale) throw new Failure('capture.speechUnavailable');
  return locale;
}

function recognise(
  uri: string,
  lang: string,
  names: string[]
): Promise<string> {
  return new Promise((resolve, reject) => {
    const parts: string[] = [];
    let failed = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const finish = (): void => {
      clearTimeout(timer);
      listeners.forEach((listener) => listener.remove());
      const text = parts.join(' ').trim();
      if (text && !failed) resolve(text);
      else reject(new Failure('capture.speechFailed'));
    };
    const awaitMore = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        failed = true;
        finish();
        recogniser.abort();
      }, QUIET_LIMIT_MS);
    };
    const listeners = [
      recogniser.addListener('result', ({ isFinal, results }) => {
        awaitMore();
        if (isFinal && results[0]) parts.push(results[0].transcript.trim());
      }),
      recogniser.addListener('error', ({ error }) => {
        // Silence after the last word is reported as an error too.
        failed ||= error !== 'no-speech';
      }),
      recogniser.addListener('end', finish),
    ];
    awaitMore();
    recogniser.start({
      lang,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      contextualStrings: names.slice(0, 100),
      audioSource: {
        uri,
        audioChannels: 1,
        sampleRate: 16000,
        audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
      },
    });
  });
}

/** Rejects, having sent nothing anywhere, unless it can run on the device. */
export function transcribe(
  uri: string,
  language: Language,
  names: string[]
): Promise<string> {
  return inTurn(async () =>
    recognise(uri, await onDeviceLocale(language), names)
  );
}
