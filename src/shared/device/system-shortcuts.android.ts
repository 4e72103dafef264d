import { addListener, initial, type Action } from 'expo-quick-actions';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { SystemShortcuts } from './system-shortcuts.types';

let waiting = initial;

export const systemShortcuts: SystemShortcuts = {
  guides: ['android'],
  watch(listener) {
    // Any app can send this intent, so only the key in its link is believed.
    const report = ({ params }: Action): void =>
      listener(String(params?.link), false);
    if (waiting) report(waiting);
    waiting = undefined;
    const subscription = addListener(report);
    return () => subscription.remove();
  },
  takeSharedText() {
    // The resolving variant would fetch any address that was shared.
    const text = getSharedPayloads()
      .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
      .map(({ value }) => value)
      .join('\n');
    clearSharedPayloads();
    return text;
  },
};
