export async function recoverCaptures(): Promise<void> {}
export function CaptureNotice(): null {
  return null;
}
