/** A fatal error ends the process, so that waits until `report` has settled. */
export function onUncaughtError(
  report: (error: unknown) => Promise<void>
): void {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void report(error).finally(() => previous(error, isFatal));
  });
}
