import type { SystemShortcuts } from './system-shortcuts.types';

export const systemShortcuts: SystemShortcuts = {
  guides: ['iphone', 'android'],
  watch: () => () => {},
  takeSharedText: () => '',
};
