import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/shared/device/storage.types';
import { storedValue } from '@/shared/lib/stored-value';
import { createTaskQueue } from '@/shared/lib/task-queue';
import {
  settingsSchema,
  type FirstSettings,
  type Settings,
} from '../lib/schema';

type Change = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export interface SettingsStore {
  store: StoreApi<Settings>;
  /** Rejects, writing nothing, when stored settings cannot be read. */
  load(firstSettings: () => FirstSettings): Promise<void>;
  /** One write; the store changes only after the disk has. */
  update(change: Change): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const stored = storedValue(storage, 'settings', settingsSchema);
  const enqueue = createTaskQueue();
  const store = createStore<Settings>(() =>
    settingsSchema.parse({ deviceId: '', weekStart: 'mon' })
  );

  async function save(next: Settings): Promise<void> {
    await stored.write(next);
    store.setState(next, true);
  }

  return {
    store,
    load: (firstSettings) =>
      enqueue(async () => {
        const found = await stored.read();
        if (found) store.setState(found, true);
        else await save(settingsSchema.parse(firstSettings()));
      }),
    update: (change) =>
      enqueue(async () => {
        const current = store.getState();
        if (!current.deviceId) throw new Error('Settings are not loaded');
        await save({
          ...current,
          ...(typeof change === 'function' ? change(current) : change),
        });
      }),
  };
}
