import type { Settings, SettingsStore } from '@/entities/settings';

type Timing = Pick<Settings, 'syncEnabled' | 'syncPending'>;
export type SyncPhase = 'off' | 'starting' | 'on' | 'stopping';

export function phaseOf({ syncEnabled, syncPending }: Timing): SyncPhase {
  if (syncEnabled) return syncPending === false ? 'stopping' : 'on';
  return syncPending ? 'starting' : 'off';
}

/** Records the wish for the next launch; switching back cancels it. */
export function requestSync(
  settings: SettingsStore,
  wanted: boolean
): Promise<void> {
  return settings.update(({ syncEnabled }) => ({
    syncPending: wanted === syncEnabled ? null : wanted,
  }));
}

/** Applies the wish in one write. Resolves to whether this launch may sync. */
export async function settleAtLaunch(
  settings: SettingsStore
): Promise<boolean> {
  const { syncPending } = settings.store.getState();
  if (syncPending !== null) {
    // If this fails the wish stays pending, and nothing is sent meanwhile.
    await settings
      .update({ syncEnabled: syncPending, syncPending: null })
      .catch(() => undefined);
  }
  return phaseOf(settings.store.getState()) === 'on';
}
