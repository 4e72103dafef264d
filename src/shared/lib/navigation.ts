import { router } from 'expo-router';

export type CaptureKind = 'text' | 'voice' | 'photo';

let autoStart: CaptureKind | null = null;

/**
 * Opens a capture with the microphone or camera starting by itself. The
 * permission lives in memory, so a link from a web page cannot carry it.
 */
export function openCapture(kind: CaptureKind): void {
  autoStart = kind;
  router.push(`/capture/${kind}`);
}

/** True once for each `openCapture` of this kind. */
export function takeAutoStart(kind: CaptureKind): boolean {
  const granted = autoStart === kind;
  autoStart = null;
  return granted;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
