import { useEffect, useState } from 'react';
import { mediaFiles } from '@/shared/device/media-files';
import type { Media } from '../lib/schemas';

/** Undefined while it is looked up; null when the file is not on this device. */
export function useMediaUri({
  localPath,
  awaitsFile,
}: Pick<Media, 'localPath' | 'awaitsFile'>): string | null | undefined {
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let current = true;
    void mediaFiles
      .uri(localPath)
      .catch(() => null)
      .then((uri) => current && setFound({ path: localPath, uri }));
    return () => {
      current = false;
    };
  }, [localPath, awaitsFile]);
  return found?.path === localPath ? found.uri : undefined;
}
