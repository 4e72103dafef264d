import { useStore } from 'zustand';
import { storage } from '@/shared/device/storage';
import type { Settings } from '../lib/schema';
import { createSettingsStore } from './settings-store';

/** The settings on this device. */
export const settings = createSettingsStore(storage);

export function useSetting<Name extends keyof Settings>(
  name: Name
): Settings[Name] {
  return useStore(settings.store, (state) => state[name]);
}
