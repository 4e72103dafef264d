import { journal } from '@/entities/journal';
import { publishSnapshot } from '@/shared/device/home-widgets';
import { onForeground } from '@/shared/device/lifecycle';
import { linkKey, loadLinkKey } from '@/shared/device/link-key';
import { currentLanguage, i18next } from '@/shared/lib/i18n';
import { createTaskQueue } from '@/shared/lib/task-queue';
import { weekCount } from '../lib/week-count';

const inTurn = createTaskQueue();
let published: string | undefined;

async function publishIfChanged(): Promise<void> {
  const key = linkKey.getState();
  // Loading it calls back here.
  if (!key) return loadLinkKey();
  const snapshot = {
    ...weekCount(journal.store.getState(), Date.now()),
    language: currentLanguage(),
    linkKey: key,
  };
  if (JSON.stringify(snapshot) === published) return;
  await publishSnapshot(snapshot);
  published = JSON.stringify(snapshot);
}

/** A stale widget is no reason to interrupt anyone: the next change tries again. */
function refresh(): void {
  inTurn(publishIfChanged).catch(() => (published = undefined));
}

export function startWidgetSnapshots(): void {
  journal.store.subscribe(refresh);
  linkKey.subscribe(refresh);
  i18next.on('languageChanged', refresh);
  onForeground(() => {
    // The text Shortcut may have changed the count meanwhile.
    published = undefined;
    refresh();
  });
  refresh();
}
