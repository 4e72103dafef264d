import { stampAfter, type Entry } from '@/entities/journal/lib/entry';
import { isLater, mergeRecords } from '@/entities/journal/lib/merge';
import type { Media } from '@/entities/journal/lib/schemas';
import { sameContent } from './documents';

export const mediaOf = (entry: Entry): Media[] =>
  entry.kind === 'moment' ? entry.record.media : [];

const isDeleted = ({ record }: Entry): boolean =>
  'deleted' in record && record.deleted;

export function withMedia(
  entry: Entry,
  change: (media: Media) => Media
): Entry {
  return entry.kind === 'moment'
    ? {
        ...entry,
        record: { ...entry.record, media: entry.record.media.map(change) },
      }
    : entry;
}

const unsentMedia = (media: Media): Media => ({ ...media, syncState: 'local' });

/** The entry as if no database had ever seen it. */
export function neverSent(entry: Entry): Entry {
  return {
    ...withMedia(entry, unsentMedia),
    unsent: true,
    rev: undefined,
    base: undefined,
  };
}

/** `local` once the database is known to hold `stored`, which it includes. */
export function rebased(local: Entry, stored: Entry): Entry {
  const unsent = !sameContent(local, stored);
  const { updatedAt, updatedBy } = unsent ? local.record : stored.record;
  return {
    ...local,
    record: { ...local.record, updatedAt, updatedBy },
    unsent,
    rev: stored.rev,
    base: unsent && !isDeleted(local) ? stored.record : undefined,
  } as Entry;
}

/** What to store on this device when the database sends `remote`. */
export function reconcile(
  local: Entry | undefined,
  remote: Entry,
  deviceId: string
): Entry {
  if (!local) return remote;
  const keepingFiles = (entry: Entry): Entry =>
    withMedia(
      entry,
      (item) => mediaOf(local).find(({ id }) => id === item.id) ?? item
    );
  if (!local.unsent && isLater(remote.record, local.record))
    return keepingFiles(remote);

  // Our own push, whose acknowledgement was lost.
  if (
    remote.record.updatedBy === deviceId &&
    !isLater(remote.record, local.record)
  )
    return rebased(local, remote);

  // Edited elsewhere since we last saw it: the deletion must not take that too.
  if (local.kind === 'moment' && isDeleted(local) && local.rev) return remote;

  const merged = mergeRecords(
    local.kind,
    local.record,
    remote.record,
    local.base
  );
  const record = {
    ...merged,
    updatedAt: stampAfter(merged.updatedAt, 0),
    updatedBy: deviceId,
  };
  const entry = rebased(keepingFiles({ ...local, record } as Entry), remote);
  // The deleting device has removed the files from the database.
  return isDeleted(remote) ? withMedia(entry, unsentMedia) : entry;
}
