import { createStore, get, set } from 'idb-keyval';
import type { KeyValueStorage } from './storage.types';

// A browser has no keychain; these are only kept apart from the journal.
const values = createStore('weekly-journal-secrets', 'values');

export const secrets: Pick<KeyValueStorage, 'get' | 'set'> = {
  get: async (key) => (await get<string>(key, values)) ?? null,
  set: (key, json) => set(key, json, values),
};
