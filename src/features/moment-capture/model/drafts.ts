import { z } from 'zod';
import { createStore } from 'zustand';
import { storage } from '@/shared/device/storage';
import { storedValue } from '@/shared/lib/stored-value';
import { createTaskQueue } from '@/shared/lib/task-queue';
import { draftSchema, type Draft } from '../lib/draft';

const stored = storedValue(storage, 'capture-drafts', z.array(draftSchema));
const inTurn = createTaskQueue();

/** Drafts that a screen holds, which no other capture may take. */
export const openDraftIds = new Set<string>();

export const unsavedDrafts = createStore<{ exist: boolean }>(() => ({
  exist: false,
}));

function publish(drafts: Draft[]): Draft[] {
  unsavedDrafts.setState({ exist: drafts.some((draft) => !draft.stored) });
  return drafts;
}

export function readDrafts(): Promise<Draft[]> {
  return inTurn(async () => publish((await stored.read()) ?? []));
}

export function replaceDraft(id: string, draft: Draft | null): Promise<void> {
  return inTurn(async () => {
    const all = (await stored.read()) ?? [];
    const others = all.filter((each) => each.id !== id);
    if (!draft && others.length === all.length) return;
    const next = draft ? [draft, ...others] : others;
    await (next.length > 0 ? stored.write(next) : stored.remove());
    publish(next);
  });
}
