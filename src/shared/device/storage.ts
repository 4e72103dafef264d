import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './storage.types';

// iOS keeps shorter values together in a manifest, and deletes a shrinking
// value's file before it writes that manifest. Longer ones get atomic files.
const OWN_FILE_LENGTH = 1025;

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  set: (key, json) => AsyncStorage.setItem(key, json.padEnd(OWN_FILE_LENGTH)),
  remove: (key) => AsyncStorage.removeItem(key),
};
