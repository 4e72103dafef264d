import { z } from 'zod';
import { entryKey, type Entry } from '@/entities/journal/lib/entry';
import type { SyncDocument } from '@/shared/api/sync-transport';
import type { KeyValueStorage } from '@/shared/device/storage.types';
import { storedValue, type StoredValue } from '@/shared/lib/stored-value';
import { fromDocument, toDocument } from './documents';
import { markUploads, syncMedia, type MediaPorts } from './media-sync';
import { neverSent, rebased, reconcile } from './reconcile';

const BATCH = 500;
const PUSH_ROUNDS = 5;

const positionSchema = z.object({
  address: z.string(),
  cursor: z.string().nullable(),
  mark: z.int(),
});
type Position = z.infer<typeof positionSchema>;

interface Ports extends MediaPorts {
  storage: KeyValueStorage;
  address: string;
  /** The database has accepted the credentials. */
  onAccepted?: () => Promise<void>;
}

/** Brings the journal and the database together. Runs must not overlap. */
export class SyncEngine {
  private readonly stored: StoredValue<Position>;
  private position: Position;

  constructor(private readonly ports: Ports) {
    this.stored = storedValue(ports.storage, 'sync/position', positionSchema);
    this.position = { address: ports.address, cursor: null, mark: 0 };
  }

  async run(): Promise<void> {
    await this.ports.journal.loadAll();
    await markUploads(this.ports.journal, 'uploading');
    await this.findPosition();
    await this.pull();
    if (await this.push()) await this.pull();
    await syncMedia(this.ports, () => this.advanceMark());
  }

  private get deviceId(): string {
    return this.ports.journal.author().deviceId;
  }

  private current({ kind, record }: Entry): Entry | undefined {
    return this.ports.journal.entry(
      kind,
      'id' in record ? record.id : record.weekKey
    ) as Entry | undefined;
  }

  /** A new, emptied or restored database is refilled; nothing here is deleted. */
  private async findPosition(): Promise<void> {
    const { journal, transport, address, onAccepted } = this.ports;
    const mark = await transport.readMark(this.deviceId);
    await onAccepted?.();
    // Starting again is always safe, so an unreadable position counts as none.
    const known = await this.stored.read().catch(() => null);
    if (known?.address === address && known.mark <= mark) {
      this.position = { ...known, mark };
      return;
    }
    await journal.commit(() => journal.entries().map(neverSent));
    await this.savePosition({ address, cursor: null, mark });
  }

  private async savePosition(change: Partial<Position>): Promise<void> {
    this.position = { ...this.position, ...change };
    await this.stored.write(this.position);
  }

  /** Comes before trusting any answer, so a rollback past it is noticed. */
  private async advanceMark(): Promise<void> {
    const mark = this.position.mark + 1;
    await this.ports.transport.writeMark(this.deviceId, mark);
    await this.savePosition({ mark });
  }

  private async absorb(documents: SyncDocument[]): Promise<Entry[]> {
    const entries = documents.flatMap((each) => fromDocument(each) ?? []);
    await this.ports.journal.commit(() =>
      entries.flatMap((remote) => {
        const local = this.current(remote);
        return local?.rev === remote.rev
          ? []
          : reconcile(local, remote, this.deviceId);
      })
    );
    return entries;
  }

  private async pull(): Promise<void> {
    const { transport } = this.ports;
    for (let more = true; more;) {
      const page = await transport.pull(this.position.cursor);
      if (page.documents.length === 0) return;
      await this.advanceMark();
      for (const { kind, record } of await this.absorb(page.documents)) {
        // A file goes only once the database holds our removal of it.
        if (kind !== 'moment' || record.updatedBy !== this.deviceId) continue;
        for (const id of record.removedMediaIds)
          await transport.deleteMedia(id);
      }
      await this.savePosition({ cursor: page.cursor });
      more = page.more;
    }
  }

  /** Resolves to whether there was anything to send. */
  private async push(): Promise<boolean> {
    const { journal, onProgress } = this.ports;
    const unsent = journal.entries().filter((entry) => entry.unsent);
    for (let done = 0; done < unsent.length; done += BATCH) {
      onProgress?.(done, unsent.length);
      let batch = unsent.slice(done, done + BATCH);
      for (let round = 0; round < PUSH_ROUNDS && batch.length > 0; round += 1) {
        batch = await this.pushBatch(
          batch.flatMap((each) => this.current(each) ?? [])
        );
      }
    }
    return unsent.length > 0;
  }

  /** Resolves to the entries that met a conflict and must go again. */
  private async pushBatch(batch: Entry[]): Promise<Entry[]> {
    const { journal, transport } = this.ports;
    const { saved, conflicts } = await transport.push(batch.map(toDocument));
    const newer = conflicts.length > 0 ? await transport.get(conflicts) : [];
    await this.advanceMark();
    await journal.commit(() =>
      batch.flatMap((sent) => {
        const rev = saved.get(entryKey(sent));
        const local = this.current(sent);
        return rev && local ? rebased(local, { ...sent, rev }) : [];
      })
    );
    return (await this.absorb(newer)).filter(
      (each) => this.current(each)?.unsent
    );
  }
}
