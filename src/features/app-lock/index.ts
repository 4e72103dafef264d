export function armLock(): void {}
export function LockScreen(): null {
  return null;
}
export function LockSetting(): null {
  return null;
}
