export interface SyncDocument {
  id: string;
  /** The revision stored, or in a push the one being replaced. */
  rev?: string;
  body: unknown;
}

export interface PushResult {
  /** New revisions by id. */
  saved: Map<string, string>;
  /** Ids that changed elsewhere first. Ids in neither were turned away. */
  conflicts: string[];
}

export type RefusalCause = 'password' | 'access' | 'database';

/** An answer that trying again will not change. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalCause) {
    super(reason);
  }
}

/** Calls reject with a `Refusal`, or with another error worth retrying. */
export interface SyncTransport {
  pull(
    cursor: string | null
  ): Promise<{ documents: SyncDocument[]; cursor: string; more: boolean }>;
  get(ids: string[]): Promise<SyncDocument[]>;
  push(documents: SyncDocument[]): Promise<PushResult>;
  /** A counter that falls back with the data when a backup is restored. */
  readMark(deviceId: string): Promise<number>;
  writeMark(deviceId: string, mark: number): Promise<void>;
  /** `failed` when the file is too large for the server. */
  putMedia(id: string, bytes: Uint8Array): Promise<'synced' | 'failed'>;
  /** Null until its device has uploaded it. */
  getMedia(id: string): Promise<Uint8Array | null>;
  deleteMedia(id: string): Promise<void>;
}
