export interface OpenFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export type AppendBytes = (chunk: Uint8Array) => Promise<void>;

/** Paths are relative, as `media/<id>.<ext>`. A listed file is always whole. */
export interface MediaFiles {
  /** Takes over a picker's or recorder's file. Resolves to its size. */
  adopt(sourceUri: string, path: string): Promise<number>;
  /** The file appears only if `fill` finishes. */
  write(
    path: string,
    fill: (append: AppendBytes) => Promise<void>
  ): Promise<void>;
  /** Null when the file is missing. */
  open(path: string): Promise<OpenFile | null>;
  /** An address for players and images; null when the file is missing. */
  uri(path: string): Promise<string | null>;
  list(): Promise<string[]>;
  /** Does nothing when the file is missing. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
}
