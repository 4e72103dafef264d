import { readFileSync } from 'node:fs';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { transcribe } from './speech';

const mockListeners = new Map<string, (event?: unknown) => void>();
jest.mock('expo-speech-recognition', () => ({
  AudioEncodingAndroid: { ENCODING_PCM_16BIT: 2 },
  ExpoSpeechRecognitionModule: {
    getSupportedLocales: async () => ({
      locales: ['en-US', 'es-ES'],
      installedLocales: ['en-US'],
    }),
    addListener: (name: string, listener: () => void) => {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
    start: jest.fn(() => {
      for (const [transcript, isFinal] of [
        ['At', false],
        ['At the beach.', true],
        [' With Ana.', true],
      ]) {
        mockListeners.get('result')?.({ isFinal, results: [{ transcript }] });
      }
      mockListeners.get('end')?.();
    }),
  },
}));

const start = jest.mocked(ExpoSpeechRecognitionModule.start);
beforeEach(() => void start.mockClear());

test('a language that is not on the device never reaches the recogniser', async () => {
  await expect(transcribe('file:///a.m4a', 'es', [])).rejects.toThrow(
    'capture.speechUnavailable'
  );
  expect(start).not.toHaveBeenCalled();
});

test('final results are joined, on the device, with names as hints', async () => {
  expect(await transcribe('file:///a.m4a', 'en', ['Ana'])).toBe(
    'At the beach. With Ana.'
  );
  expect(start).toHaveBeenCalledWith(
    expect.objectContaining({
      requiresOnDeviceRecognition: true,
      contextualStrings: ['Ana'],
    })
  );
});

test('the installed library is patched to fail closed and log no words', () => {
  const source = (path: string) =>
    readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8');
  expect(source('ios/ExpoSpeechRecognizer.swift')).toContain(
    'recognizer.supportsOnDeviceRecognition || !options.requiresOnDeviceRecognition'
  );
  expect(source('ios/ExpoSpeechRecognitionModule.swift')).toContain(
    'supportedLocales.filter'
  );
  expect(
    source(
      'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt'
    )
  ).not.toContain('Log.d("ExpoSpeechService", message)');
});
