import type { Journal } from '@/entities/journal';
import { newestFirst } from '@/entities/journal/lib/moment';
import type { Media } from '@/entities/journal/lib/schemas';
import type { SyncTransport } from '@/shared/api/sync-transport';
import type { MediaFiles } from '@/shared/device/media-files.types';
import { mediaOf, withMedia } from './reconcile';

export interface MediaPorts {
  journal: Journal;
  files: MediaFiles;
  transport: SyncTransport;
  onProgress?: (done: number, total: number) => void;
}

export const awaitsUpload = ({ awaitsFile, syncState }: Media): boolean =>
  !awaitsFile && syncState !== 'synced';

/** Sets the state of every file that has yet to go up. */
export function markUploads(
  journal: Journal,
  syncState: Media['syncState']
): Promise<void> {
  const differs = (item: Media): boolean =>
    awaitsUpload(item) && item.syncState !== syncState;
  return journal.commit(() =>
    journal
      .entries()
      .filter((entry) => mediaOf(entry).some(differs))
      .map((entry) =>
        withMedia(entry, (item) =>
          differs(item) ? { ...item, syncState } : item
        )
      )
  );
}

async function upload(
  { files, transport }: MediaPorts,
  media: Media
): Promise<Partial<Media>> {
  const file = await files.open(media.localPath);
  // Lost from this device; the database may still have it.
  if (!file) return { awaitsFile: true };
  const bytes = await file.read(0, file.size).finally(() => file.close());
  return { syncState: await transport.putMedia(media.id, bytes) };
}

async function download(
  { files, transport }: MediaPorts,
  media: Media
): Promise<Partial<Media> | null> {
  const bytes = await transport.getMedia(media.id);
  if (!bytes) return null;
  await files.write(media.localPath, (append) => append(bytes));
  return { awaitsFile: false, syncState: 'synced' };
}

/** Moves files both ways, newest first. `beforeSaving` runs after each one. */
export async function syncMedia(
  ports: MediaPorts,
  beforeSaving: () => Promise<void>
): Promise<void> {
  const { journal, onProgress } = ports;
  const waiting = journal
    .entries()
    .flatMap((entry) => (entry.kind === 'moment' ? entry.record : []))
    .filter(({ media }) => media.length > 0)
    .sort(newestFirst)
    .flatMap(({ id, media }) =>
      media
        .filter((item) => item.awaitsFile || awaitsUpload(item))
        .map((item) => ({ momentId: id, item }))
    );
  for (const [done, { momentId, item }] of waiting.entries()) {
    onProgress?.(done, waiting.length);
    if (!journal.moment(momentId)?.media.some(({ id }) => id === item.id))
      continue;
    const change = await (item.awaitsFile ? download : upload)(ports, item);
    if (!change) continue;
    await beforeSaving();
    await journal.commit(() => {
      const entry = journal.entry('moment', momentId);
      return entry
        ? [
            withMedia(entry, (each) =>
              each.id === item.id ? { ...each, ...change } : each
            ),
          ]
        : [];
    });
  }
}
