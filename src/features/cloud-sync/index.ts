export { applyPendingSync, startSync } from './model/session';
export { KeptTexts } from './ui/kept-texts';
export { SyncNotice } from './ui/restart-banner';
export { SyncSettings } from './ui/sync-settings';
