import { useSetting } from '@/entities/settings';
import { phaseOf, type SyncPhase } from '../lib/timing';

export function useSyncPhase(): SyncPhase {
  return phaseOf({
    syncEnabled: useSetting('syncEnabled'),
    syncPending: useSetting('syncPending'),
  });
}
