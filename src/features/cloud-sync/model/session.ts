import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';
import { journal } from '@/entities/journal';
import { settings } from '@/entities/settings';
import type { Credentials } from '@/shared/api/couch-client';
import { createCouchTransport } from '@/shared/api/couch-transport';
import { Refusal, type RefusalCause } from '@/shared/api/sync-transport';
import { newId } from '@/shared/device/ids';
import { onForeground } from '@/shared/device/lifecycle';
import { mediaFiles } from '@/shared/device/media-files';
import { secrets } from '@/shared/device/secrets';
import { storage } from '@/shared/device/storage';
import { isDiskFull } from '@/shared/lib/failure';
import {
  decodeValue,
  encodeValue,
  storedValue,
} from '@/shared/lib/stored-value';
import { connectionSchema, type Connection } from '../lib/connection';
import { SyncEngine } from '../lib/engine';
import { awaitsUpload, markUploads } from '../lib/media-sync';
import { mediaOf } from '../lib/reconcile';
import { requestSync, settleAtLaunch } from '../lib/timing';
import { syncWeekStart } from '../lib/week-start-sync';

const SECRET = 'sync.connection';
const POLL_MS = 60_000;
const SETTLE_MS = 1500;
const MAX_BACKOFF_MS = 300_000;

interface SyncStatus {
  refusal?: RefusalCause | 'missing';
  /** Why the last try failed, when another will follow. */
  delay?: 'unreachable' | 'diskFull';
  progress?: { done: number; total: number };
  lastSuccess?: number;
  waiting?: number;
  /** Another connection is saved for the next launch. */
  reconnects?: boolean;
  retry?: () => void;
}

export const useSyncStatus = create<SyncStatus>(() => ({}));
const report = useSyncStatus.setState;

/** The last connection that the database accepted. */
const history = storedValue(
  storage,
  'sync/history',
  z.object({ connectionId: z.string(), lastSuccess: z.number().optional() })
);

/** Fixed at launch. Null means that this launch makes no request. */
let active: Connection | null = null;

export async function savedConnection(): Promise<Connection | null> {
  const saved = await secrets.get(SECRET);
  return saved === null ? null : decodeValue(saved, connectionSchema);
}

export async function connectAtNextLaunch(
  credentials: Credentials
): Promise<void> {
  await secrets.set(SECRET, encodeValue({ id: newId(), ...credentials }));
  await requestSync(settings, true);
  report(
    settings.store.getState().syncEnabled
      ? { reconnects: true }
      : { refusal: undefined }
  );
}

/** If the write fails, the next launch comes to the same answer. */
async function turnOff(refusal: SyncStatus['refusal']): Promise<void> {
  // A connection saved since the launch still gets its turn.
  const syncPending = useSyncStatus.getState().reconnects ? true : null;
  await settings
    .update((current) => ({
      syncEnabled: false,
      syncPending: current.syncPending === false ? null : syncPending,
    }))
    .catch(() => undefined);
  report({ refusal, retry: undefined, reconnects: false });
}

/** The first step of a launch. It never rejects and makes no request. */
export async function applyPendingSync(): Promise<void> {
  if (!(await settleAtLaunch(settings))) return;
  active = await savedConnection().catch(() => null);
  if (!active) await turnOff('missing');
}

function countWaiting(): number {
  return journal
    .entries()
    .filter(
      (entry) =>
        entry.unsent ||
        mediaOf(entry).some((item) => item.awaitsFile || awaitsUpload(item))
    ).length;
}

function createRound(connection: Connection): () => Promise<number> {
  const connectionId = connection.id;
  const transport = createCouchTransport(connection);
  let hasWorked = false;
  const engine = new SyncEngine({
    journal,
    storage,
    transport,
    files: mediaFiles,
    address: connection.address,
    onProgress: (done, total) => report({ progress: { done, total } }),
    async onAccepted() {
      if (!hasWorked) await history.write({ connectionId });
      hasWorked = true;
    },
  });
  return async () => {
    const past = await history.read().catch(() => null);
    hasWorked = past?.connectionId === connectionId;
    report({
      lastSuccess: hasWorked ? past?.lastSuccess : undefined,
      waiting: countWaiting(),
    });
    try {
      await engine.run();
      await syncWeekStart(settings, transport);
      const lastSuccess = Date.now();
      await history.write({ connectionId, lastSuccess });
      report({ lastSuccess, delay: undefined, refusal: undefined });
      return lastSuccess;
    } catch (error) {
      if (error instanceof Refusal) {
        report({ refusal: error.reason, delay: undefined });
        if (!hasWorked) await turnOff(error.reason);
        await markUploads(journal, hasWorked ? 'failed' : 'local').catch(
          () => undefined
        );
      } else {
        report({ delay: isDiskFull(error) ? 'diskFull' : 'unreachable' });
      }
      throw error;
    } finally {
      report({ progress: undefined, waiting: countWaiting() });
    }
  };
}

/** Keeps syncing for the rest of this launch, if it began with sync on. */
export function startSync(): void {
  if (!active) return;
  const client = new QueryClient();
  client.mount();
  const isRefused = (): boolean => Boolean(useSyncStatus.getState().refusal);
  const rounds = new QueryObserver(client, {
    queryKey: ['sync'],
    queryFn: createRound(active),
    networkMode: 'always',
    retry: (_count, error) => !(error instanceof Refusal),
    retryDelay: (count) => Math.min(1000 * 2 ** count, MAX_BACKOFF_MS),
    refetchInterval: () => (isRefused() ? false : POLL_MS),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
  const runNow = (): void => void rounds.refetch({ cancelRefetch: false });
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (isRefused()) return;
      if (client.isFetching()) runSoon();
      else runNow();
    }, SETTLE_MS);
  }

  report({
    retry() {
      report({ refusal: undefined });
      runNow();
    },
  });
  rounds.subscribe(() => undefined);
  onForeground(runSoon);
  settings.store.subscribe((next, previous) => {
    if (next.weekStart !== previous.weekStart) runSoon();
  });
  journal.onCommit((changes) => {
    const isEdit = changes.some(
      ({ entry, previous }) =>
        entry.unsent && entry.record.updatedAt !== previous?.record.updatedAt
    );
    if (!isEdit) return;
    report({ waiting: countWaiting() });
    runSoon();
  });
}
