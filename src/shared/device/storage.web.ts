import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './storage.types';

const values = createStore('weekly-journal', 'values');

export const storage: KeyValueStorage = {
  keys: () => keys<string>(values),
  get: async (key) => (await get<string>(key, values)) ?? null,
  set: (key, json) => set(key, json, values),
  remove: (key) => del(key, values),
};
