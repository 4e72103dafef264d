import type { ParseKeys, TFunction } from 'i18next';

/** A failure with a cause that we can name. It never holds journal text. */
export class Failure extends Error {
  constructor(
    readonly key: ParseKeys,
    readonly values: Record<string, string | number> = {}
  ) {
    super(key);
    this.name = 'Failure';
  }
}

// How browsers, SQLite, POSIX and Foundation each say that the disk is full.
const DISK_FULL =
  /quota|disk is full|SQLITE_FULL|ENOSPC|no space|out of space|enough space|Code=640/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

/** The sentence to show for anything thrown while saving or reading. */
export function explainFailure(error: unknown, t: TFunction): string {
  if (error instanceof Failure) return t(error.key, error.values);
  return t(isDiskFull(error) ? 'common.diskFull' : 'common.storageFailed');
}
