import { useCurtain } from '@/shared/lib/curtain';

/** The microphone and camera never start behind the lock. */
export function whenUnlocked(): Promise<void> {
  if (!useCurtain.getState().closed) return Promise.resolve();
  return new Promise((resolve) => {
    const stop = useCurtain.subscribe(({ closed }) => {
      if (closed) return;
      stop();
      resolve();
    });
  });
}
