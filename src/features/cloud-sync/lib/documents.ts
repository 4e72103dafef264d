import { z } from 'zod';
import {
  entryKey,
  entrySchema,
  type Entry,
} from '@/entities/journal/lib/entry';
import type { SyncDocument } from '@/shared/api/sync-transport';
import { MAX_VALUE_CHARS } from '@/shared/lib/stored-value';
import { isSame } from '@/shared/lib/is-same';

const FORMAT = 1;
/** An entry must have room for a record, its base and a merge of the two. */
const MAX_BODY_CHARS = MAX_VALUE_CHARS / 3;

const bodySchema = z.object({
  format: z.literal(FORMAT),
  kind: z.string(),
  record: z.looseObject({
    media: z
      .array(z.looseObject({ id: z.string(), extension: z.string() }))
      .optional(),
  }),
});

/** What the database holds: nothing about this device's files. */
export function toDocument(entry: Entry): SyncDocument {
  const { kind, record } = entrySchema.parse(entry);
  const media =
    kind === 'moment'
      ? record.media.map(
          ({ id, momentId, type, durationSec, bytes, localPath }) => ({
            id,
            momentId,
            type,
            durationSec,
            bytes,
            extension: localPath.split('.').pop(),
          })
        )
      : undefined;
  return {
    id: entryKey(entry),
    rev: entry.rev,
    body: { format: FORMAT, kind, record: { ...record, media } },
  };
}

/** Undefined for anything that is not a valid record. */
export function fromDocument({
  id,
  rev,
  body,
}: SyncDocument): Entry | undefined {
  const sent = bodySchema.safeParse(body).data;
  if (!sent || JSON.stringify(body).length > MAX_BODY_CHARS) return undefined;
  const media = sent.record.media?.map((item) => ({
    ...item,
    localPath: `media/${item.id}.${item.extension}`,
    syncState: 'synced',
    awaitsFile: true,
  }));
  const entry = entrySchema.safeParse({
    kind: sent.kind,
    record: { ...sent.record, media },
    unsent: false,
    rev,
  }).data;
  return entry && entryKey(entry) === id ? entry : undefined;
}

/** Whether two versions say the same, whoever stamped them and when. */
export function sameContent(a: Entry, b: Entry): boolean {
  const restamped = {
    ...b.record,
    updatedAt: a.record.updatedAt,
    updatedBy: a.record.updatedBy,
  };
  return isSame(
    toDocument(a).body,
    toDocument({ ...b, record: restamped } as Entry).body
  );
}
