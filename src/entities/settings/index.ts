export type { Settings } from './lib/schema';
export type { SettingsStore } from './model/settings-store';
export { settings, useSetting } from './model/this-device';
