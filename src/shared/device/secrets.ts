import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './storage.types';

const OPTIONS = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secrets: Pick<KeyValueStorage, 'get' | 'set'> = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, json) => SecureStore.setItemAsync(key, json, OPTIONS),
};
