import type { AppendBytes, OpenFile } from './media-files.types';

export interface ArchiveFiles {
  /** Leaves no file unless `fill` finishes. Resolves to a way to share it. */
  create(
    name: string,
    fill: (append: AppendBytes) => Promise<void>
  ): Promise<() => Promise<void>>;
  /** Null when the user chooses nothing. */
  pick(): Promise<OpenFile | null>;
}
