import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Verdict } from '@/shared/device/biometrics.types';
import { Failure } from '@/shared/lib/failure';
import { mustRelock, type Instant } from '../lib/time-away';

interface Ports {
  isEnabled(): boolean;
  saveEnabled(enabled: boolean): Promise<void>;
  enrol(): Promise<Verdict>;
  verify(): Promise<Verdict>;
  now(): Instant;
  setCurtain(closed: boolean): void;
}

interface LockState {
  /** Only the owner can open it. A short absence hides without locking. */
  locked: boolean;
  asking: boolean;
  /** How the last attempt to unlock ended, if it did not pass. */
  problem: Exclude<Verdict, 'passed'> | null;
}

export interface Lock {
  store: StoreApi<LockState>;
  arm(): Promise<void>;
  leave(): void;
  comeBack(): Promise<void>;
  unlock(): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
}

export function createLock(ports: Ports): Lock {
  const store = createStore<LockState>(() => ({
    locked: false,
    asking: false,
    problem: null,
  }));
  let away: { since: Instant; forPrompt: boolean } | null = null;

  // The curtain closes on leaving: on return, the old frame is drawn before
  // any of our code can run.
  function update(change: Partial<LockState> = {}): void {
    store.setState(change);
    const hidden = store.getState().locked || away !== null;
    ports.setCurtain(ports.isEnabled() && hidden);
  }

  async function ask(check: () => Promise<Verdict>): Promise<Verdict> {
    update({ asking: true, problem: null });
    try {
      const verdict = await check();
      // Android's passcode screen sends the app to the background.
      if (verdict === 'passed' && away) away.since = ports.now();
      return verdict;
    } finally {
      update({ asking: false });
    }
  }

  async function unlock(): Promise<void> {
    const { locked, asking } = store.getState();
    if (!locked || asking) return;
    const verdict = await ask(ports.verify).catch(() => 'refused' as const);
    update(verdict === 'passed' ? { locked: false } : { problem: verdict });
  }

  return {
    store,
    unlock,
    arm() {
      update({ locked: ports.isEnabled() });
      return unlock();
    },
    leave() {
      away ??= { since: ports.now(), forPrompt: store.getState().asking };
      update();
    },
    async comeBack() {
      if (!away) return;
      const { since, forPrompt } = away;
      away = null;
      const expired = ports.isEnabled() && mustRelock(since, ports.now());
      update(expired ? { locked: true } : {});
      // Asking again after our own prompt would make Cancel a loop.
      if (!forPrompt) await unlock();
    },
    async setEnabled(enabled) {
      const verdict = await ask(enabled ? ports.enrol : ports.verify);
      if (verdict === 'refused') throw new Failure('lock.unchanged');
      // Removing the passcode takes the passcode, so its owner may turn this off.
      if (verdict === 'unprotected' && enabled) {
        throw new Failure('lock.needsPasscode');
      }
      await ports.saveEnabled(enabled);
      update({ locked: false });
    },
  };
}
