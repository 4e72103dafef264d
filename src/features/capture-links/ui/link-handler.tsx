import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AUTO_START_MS } from '@/shared/config/native';
import { whenInForeground } from '@/shared/device/lifecycle';
import { systemShortcuts } from '@/shared/device/system-shortcuts';
import { useCurtain, useCurtainClosed } from '@/shared/lib/curtain';
import { openCapture } from '@/shared/lib/navigation';
import { nextStep } from '../lib/link';
import { receiveLink, useWaitingLinks } from '../model/waiting-links';

function followNextLink(currentPath: string): void {
  const { links } = useWaitingLinks.getState();
  const link = links.find((each) => nextStep(each, currentPath) !== 'wait');
  if (!link || useCurtain.getState().closed) return;
  // The rest are looked at again when the path changes, and not before.
  links.splice(links.indexOf(link), 1);
  if (nextStep(link, currentPath) === 'drop') return;

  const { path, capture, text, trustedAt } = link;
  if (text) router.push({ pathname: path, params: { text } });
  else if (capture && trustedAt && Date.now() - trustedAt < AUTO_START_MS)
    openCapture(capture);
  else router.navigate(path);
}

export function LinkHandler(): null {
  const currentPath = usePathname();
  const locked = useCurtainClosed();
  const waiting = useWaitingLinks();
  useEffect(
    () =>
      systemShortcuts.watch((url, trusted) => void receiveLink(url, trusted)),
    []
  );
  useEffect(() => {
    let current = true;
    // A link arrives before the return to the foreground has closed the lock.
    void whenInForeground().then(() => current && followNextLink(currentPath));
    return () => {
      current = false;
    };
  }, [currentPath, locked, waiting]);
  return null;
}
