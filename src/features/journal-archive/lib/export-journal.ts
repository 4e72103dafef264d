import { strToU8, Zip } from 'fflate';
import type { AppendBytes, OpenFile } from '@/shared/device/media-files.types';
import { Failure } from '@/shared/lib/failure';
import { requireSpace, sum, trackProgress, type Job } from './job';
import {
  archivePathOf,
  contentsOf,
  MANIFEST_NAME,
  writeManifest,
} from './manifest';
import { StreamedEntry } from './streamed-entry';

const CHUNK_BYTES = 256 * 1024;
/** A generous guess at a moment's share of the manifest, beyond its words. */
const RECORD_BYTES = 1000;

export interface ExportReport {
  moments: number;
  /** When each moment with a missing file was captured, once for each file. */
  missingFrom: string[];
  /** Part of the stored journal could not be read, so it was left out. */
  incomplete: boolean;
}

/** Streams the journal as a ZIP, holding one chunk of media at a time. */
export async function exportJournal(
  job: Job,
  appVersion: string,
  append: AppendBytes
): Promise<ExportReport> {
  await job.journal.loadAll();
  const state = job.journal.store.getState();
  const contents = contentsOf(state);
  const total = sum(
    contents.moments.map(
      ({ media, note, transcript }) =>
        RECORD_BYTES +
        note.length +
        (transcript?.length ?? 0) +
        sum(media.map(({ bytes }) => bytes))
    )
  );
  await requireSpace(job, total);
  const advance = trackProgress(job, total);

  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });
  async function flush(): Promise<void> {
    for (const chunk of output.splice(0)) await append(chunk);
  }
  async function add(
    name: string,
    source: Omit<OpenFile, 'close'>
  ): Promise<void> {
    const entry = new StreamedEntry(name);
    zip.add(entry);
    let offset = 0;
    do {
      const length = Math.min(CHUNK_BYTES, source.size - offset);
      const chunk = await source.read(offset, length);
      if (chunk.length !== length) throw new Failure('common.storageFailed');
      offset += length;
      entry.push(chunk, offset === source.size);
      await flush();
      await advance(length);
    } while (offset < source.size);
  }

  const missingMediaIds: string[] = [];
  const missingFrom: string[] = [];
  for (const { media, createdAt } of contents.moments) {
    for (const item of media) {
      const file = await job.files.open(item.localPath);
      if (file) {
        await add(archivePathOf(item), file).finally(() => file.close());
      } else {
        missingMediaIds.push(item.id);
        missingFrom.push(createdAt);
      }
    }
  }

  const { weekStart, damaged } = state;
  const manifest = strToU8(
    writeManifest(contents, { appVersion, weekStart, missingMediaIds })
  );
  await add(MANIFEST_NAME, {
    size: manifest.length,
    read: async (offset, length) => manifest.slice(offset, offset + length),
  });
  zip.end();
  await flush();
  return {
    moments: contents.moments.length,
    missingFrom,
    incomplete: damaged.length > 0,
  };
}
