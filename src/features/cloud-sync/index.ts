export async function applyPendingSync(): Promise<void> {}
export function startSync(): void {}
export function SyncSettings(): null {
  return null;
}
export function SyncNotice(): null {
  return null;
}
export function KeptTexts(_props: {
  kind: 'moment' | 'story';
  id: string;
}): null {
  return null;
}
