import { Failure } from '../lib/failure';

// A reload may start before the old page's lock has been released.
const RELOAD_GRACE_MS = 500;

let held: Promise<void> | undefined;

/** Holds a lock for the life of this tab, so that only one tab writes. */
export async function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) throw new Failure('common.insecurePage');
  const notice = setTimeout(onWaiting, RELOAD_GRACE_MS);
  held ??= new Promise((resolve, reject) => {
    navigator.locks
      .request('weekly-journal', () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
  await held.finally(() => clearTimeout(notice));
  // Asks the browser not to evict the journal when its disk runs low.
  void navigator.storage.persist();
}
