import { create } from 'zustand';
import { journal } from '@/entities/journal';
import { inboxFiles } from '@/shared/device/inbox-files';
import { createTaskQueue } from '@/shared/lib/task-queue';
import { drain, type Drained } from '../lib/drain';

const inTurn = createTaskQueue();

export const useInbox = create<Drained>(() => ({
  unreadable: [],
  failures: [],
}));

/** Rejects if a readable entry is still waiting, so that no export misses it. */
export function drainInbox(): Promise<void> {
  return inTurn(async () => {
    const drained = await drain(inboxFiles, journal);
    useInbox.setState(drained);
    if (drained.failures.length > 0) throw drained.failures[0];
  });
}

export function discardUnreadable(): Promise<void> {
  return inTurn(async () => {
    for (const name of useInbox.getState().unreadable) {
      await inboxFiles.remove(name);
      useInbox.setState(({ unreadable }) => ({
        unreadable: unreadable.slice(1),
      }));
    }
  });
}
