import type { Journal } from '@/entities/journal';
import {
  localChange,
  type Entry,
  type EntryOf,
  type Kind,
  type Records,
} from '@/entities/journal/lib/entry';
import { mergeRecords } from '@/entities/journal/lib/merge';
import type { Media, Moment } from '@/entities/journal/lib/schemas';
import { isSame } from '@/shared/lib/is-same';
import {
  requireSpace,
  stopIfCancelled,
  sum,
  trackProgress,
  type Job,
} from './job';
import type { Archive } from './open-archive';
import { extract } from './zip-reader';

export interface RestoreReport {
  /** Moments that the journal did not have. */
  returned: number;
  /** Moments of the export that have been deleted here since. */
  deletedSince: number;
  /** Media files that are neither in the export nor on this device. */
  missing: number;
}

/** The stored entry itself when the export's record adds nothing to it. */
function merged<K extends Kind>(
  kind: K,
  stored: EntryOf<K> | undefined,
  exported: Records[K]
): EntryOf<K> {
  if (!stored) return { kind, record: exported, unsent: true };
  const local = stored.record;
  // One device's earlier version is history, not a conflict: merging it would
  // bring back tags and words that were removed on purpose.
  const isHistory =
    exported.updatedBy === local.updatedBy &&
    Date.parse(exported.updatedAt) <= Date.parse(local.updatedAt);
  const record = isHistory ? local : mergeRecords(kind, local, exported);
  if (isSame(record, local)) return stored;
  const base = stored.unsent ? stored.base : local;
  return { kind, record, unsent: true, rev: stored.rev, base };
}

function momentEntry(
  journal: Journal,
  moment: Moment,
  undelete: boolean
): EntryOf<'moment'> {
  const stored = journal.entry('moment', moment.id);
  return undelete && stored?.record.deleted
    ? localChange('moment', stored, moment, journal.author())
    : merged('moment', stored, moment);
}

function withFiles(
  entry: EntryOf<'moment'>,
  present: Set<string>
): EntryOf<'moment'> {
  const media = entry.record.media.map((item): Media => ({
    ...item,
    awaitsFile: !present.has(item.localPath),
  }));
  return isSame(media, entry.record.media)
    ? entry
    : { ...entry, record: { ...entry.record, media } };
}

const pathsOf = (moments: Moment[]): string[] =>
  moments.flatMap(({ media }) => media.map(({ localPath }) => localPath));

function changes(
  journal: Journal,
  archive: Archive,
  present: Set<string>,
  undelete: boolean
): Entry[] {
  return [
    ...archive.people.map((person) =>
      merged('person', journal.entry('person', person.id), person)
    ),
    ...archive.stories.map((story) =>
      merged('story', journal.entry('story', story.weekKey), story)
    ),
    ...archive.moments.map((moment) =>
      withFiles(momentEntry(journal, moment, undelete), present)
    ),
  ].filter((entry) => {
    const { kind, record } = entry;
    const id = 'id' in record ? record.id : record.weekKey;
    return entry !== journal.entry(kind, id);
  });
}

/** Files land first, so no record changes unless all of them were sound. */
export async function restoreJournal(
  job: Job,
  archive: Archive,
  { undelete = false } = {}
): Promise<RestoreReport> {
  const { journal, files } = job;
  await journal.loadAll();
  const living = (): Moment[] =>
    archive.moments.flatMap(({ id }) => journal.moment(id) ?? []);
  const before = living().length;
  const present = new Set(await files.list());
  const wanted = pathsOf(
    archive.moments.map((each) => momentEntry(journal, each, undelete).record)
  );
  const copies = [...new Set(wanted)].flatMap((path) => {
    const entry = archive.entries.get(path);
    return entry && !present.has(path) ? [{ path, entry }] : [];
  });
  const total = sum(copies.map(({ entry }) => entry.size));
  await requireSpace(job, total);
  const advance = trackProgress(job, total);

  try {
    for (const { path, entry } of copies) {
      await files.write(path, (append) =>
        extract(archive.file, entry, async (chunk) => {
          await append(chunk);
          await advance(chunk.length);
        })
      );
      present.add(path);
    }
    stopIfCancelled(job);
    await journal.commit(() => changes(journal, archive, present, undelete));
  } finally {
    const used = new Set(pathsOf(living()));
    const unused = copies.filter(({ path }) => !used.has(path));
    await Promise.allSettled(unused.map(({ path }) => files.remove(path)));
  }

  const after = living();
  return {
    returned: after.length - before,
    deletedSince: archive.moments.length - after.length,
    missing: pathsOf(after).filter((path) => !present.has(path)).length,
  };
}
