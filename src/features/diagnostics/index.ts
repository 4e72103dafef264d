export function startDiagnostics(): void {}
export function DiagnosticsSettings(): null {
  return null;
}
export function CrashScreen(_props: {
  error: Error;
  retry: () => Promise<void>;
}): null {
  return null;
}
