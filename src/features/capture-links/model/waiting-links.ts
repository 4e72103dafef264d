import { create } from 'zustand';
import { spendLinkKey } from '@/shared/device/link-key';
import { systemShortcuts } from '@/shared/device/system-shortcuts';
import { parseLink, type Link } from '../lib/link';

interface WaitingLink extends Link {
  /** When one of our own Shortcuts or widgets asked; null for a bare link. */
  trustedAt: number | null;
}

export const useWaitingLinks = create<{ links: WaitingLink[] }>(() => ({
  links: [],
}));

/** Only the latest link matters, except that text is never dropped. */
function hold(link: WaitingLink): void {
  useWaitingLinks.setState(({ links }) => ({
    links: [...links.filter(({ text }) => text && text !== link.text), link],
  }));
}

export async function receiveLink(url: string, trusted = false): Promise<void> {
  const link = parseLink(url);
  // A key that cannot be checked still opens the screen.
  const ours =
    trusted ||
    (!!link.key && (await spendLinkKey(link.key).catch(() => false)));
  hold({ ...link, trustedAt: ours ? Date.now() : null });
}

/** Takes every link from the router, so that it waits for onboarding and the lock. */
export function receiveSystemLink({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (/^[\w+.-]+:\/\/expo-sharing/.test(path)) {
    const text = systemShortcuts.takeSharedText();
    if (text) hold({ ...parseLink('/capture/text'), text, trustedAt: null });
  } else if (!initial || parseLink(path).path !== '/') {
    void receiveLink(path);
  }
  return initial ? '/' : null;
}
