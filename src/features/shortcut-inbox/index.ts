export async function drainInbox(): Promise<void> {}
export function InboxNotice(): null {
  return null;
}
