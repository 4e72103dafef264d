import { useEffect, useRef } from 'react';

type SaveWork = () => Promise<unknown>;

const savers = new Set<SaveWork>();

/** Writes what open editors hold. Resolves to whether all of it is on disk. */
export async function saveUnfinishedWork(): Promise<boolean> {
  const results = await Promise.allSettled([...savers].map((save) => save()));
  return results.every(({ status }) => status === 'fulfilled');
}

/** Runs `save` on background, lock and restart, and when the screen closes. */
export function useSaveOnLeave(save: SaveWork): void {
  const latest = useRef(save);
  useEffect(() => {
    latest.current = save;
  });
  useEffect(() => {
    const saveLatest: SaveWork = () => latest.current();
    savers.add(saveLatest);
    return () => {
      // If this last write fails, it is tried again at the next leaving.
      saveLatest().then(
        () => savers.delete(saveLatest),
        () => undefined
      );
    };
  }, []);
}
