export function onUncaughtError(
  report: (error: unknown) => Promise<void>
): void {
  addEventListener('error', ({ error }) => void report(error));
  addEventListener('unhandledrejection', ({ reason }) => void report(reason));
}
