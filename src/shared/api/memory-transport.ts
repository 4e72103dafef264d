import {
  Refusal,
  type PushResult,
  type SyncDocument,
  type SyncTransport,
} from './sync-transport';

/** After a `timeout` the work was done, but its answer never arrives. */
export type Fault = 'timeout' | 'fail' | 'refuse';

/** A database in memory that can be told to misbehave. */
export class MemoryTransport implements SyncTransport {
  /** Asked before each call. */
  fault: () => Promise<Fault | null> = async () => null;
  private readonly documents = new Map<string, SyncDocument>();
  private readonly marks = new Map<string, number>();
  private readonly media = new Map<string, Uint8Array>();
  private sequence = 0;

  /** As if the database had been deleted and made again. */
  wipe(): void {
    for (const part of [this.documents, this.marks, this.media]) part.clear();
  }

  pull: SyncTransport['pull'] = (cursor) =>
    this.answer(() => ({
      documents: [...this.documents.values()].filter(
        ({ rev }) => Number(rev) > Number(cursor)
      ),
      cursor: String(this.sequence),
      more: false,
    }));

  get: SyncTransport['get'] = (ids) =>
    this.answer(() => ids.flatMap((id) => this.documents.get(id) ?? []));

  push: SyncTransport['push'] = (documents) =>
    this.answer(() => {
      const result: PushResult = { saved: new Map(), conflicts: [] };
      for (const { id, rev, body } of documents) {
        if (this.documents.get(id)?.rev !== rev) {
          result.conflicts.push(id);
          continue;
        }
        const next = String(++this.sequence);
        this.documents.set(id, { id, rev: next, body });
        result.saved.set(id, next);
      }
      return result;
    });

  readMark: SyncTransport['readMark'] = (deviceId) =>
    this.answer(() => this.marks.get(deviceId) ?? 0);

  writeMark: SyncTransport['writeMark'] = (deviceId, mark) =>
    this.answer(() => void this.marks.set(deviceId, mark));

  putMedia: SyncTransport['putMedia'] = (id, bytes) =>
    this.answer(() => {
      this.media.set(id, bytes);
      return 'synced' as const;
    });

  getMedia: SyncTransport['getMedia'] = (id) =>
    this.answer(() => this.media.get(id) ?? null);

  deleteMedia: SyncTransport['deleteMedia'] = (id) =>
    this.answer(() => void this.media.delete(id));

  private async answer<Result>(work: () => Result): Promise<Result> {
    const fault = await this.fault();
    if (fault === 'refuse') throw new Refusal('password');
    if (fault === 'fail') throw new Error('Unreachable');
    const result = work();
    if (fault === 'timeout') throw new Error('Timed out');
    return result;
  }
}
