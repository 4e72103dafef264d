import { z } from 'zod';
import type { JournalView } from '@/entities/journal';
import { newestFirst } from '@/entities/journal/lib/moment';
import {
  idSchema,
  mediaSchema,
  momentSchema,
  personSchema,
  storySchema,
  type Media,
  type Moment,
  type Person,
  type WeekStory,
} from '@/entities/journal/lib/schemas';
import { weekKeyOf } from '@/entities/journal/lib/week';
import { Failure } from '@/shared/lib/failure';

export const MANIFEST_NAME = 'moments.json';
const VERSION = 1;

export interface Contents {
  moments: Moment[];
  people: Person[];
  stories: WeekStory[];
}

export function archivePathOf({ id, localPath }: Media): string {
  return `media/${id}${localPath.slice(localPath.lastIndexOf('.'))}`;
}

/** Everything that is not deleted, in an order that is the same everywhere. */
export function contentsOf({ weeks, people, stories }: JournalView): Contents {
  const exists = (id: string): boolean => people.has(id);
  return {
    moments: [...weeks.values()]
      .flat()
      .sort(newestFirst)
      .map((moment) => ({
        ...moment,
        personIds: moment.personIds.filter(exists),
        dismissedPersonIds: moment.dismissedPersonIds.filter(exists),
      })),
    people: [...people.values()].sort((a, b) => (a.id < b.id ? -1 : 1)),
    stories: [...stories.values()]
      .filter(({ text, keptTexts }) => text || keptTexts.length > 0)
      .sort((a, b) => (a.weekKey < b.weekKey ? 1 : -1)),
  };
}

export function writeManifest(
  { moments, people, stories }: Contents,
  about: Pick<JournalView, 'weekStart'> & {
    appVersion: string;
    missingMediaIds: string[];
  }
): string {
  const manifest = {
    version: VERSION,
    ...about,
    moments: moments.map(({ media, dismissedPersonIds, ...moment }) => ({
      ...moment,
      weekKey: weekKeyOf(moment.createdAt, about.weekStart),
      mediaIds: media.map(({ id }) => id),
    })),
    people,
    stories,
    media: moments.flatMap(({ id: momentId, media }) =>
      media.map((item) => ({
        id: item.id,
        momentId,
        type: item.type,
        localPath: archivePathOf(item),
        durationSec: item.durationSec,
        bytes: item.bytes,
        syncState: 'local',
      }))
    ),
    dismissedSuggestions: moments.flatMap(({ id, dismissedPersonIds }) =>
      dismissedPersonIds.map((personId) => ({ personId, momentId: id }))
    ),
  };
  return JSON.stringify(manifest, null, 2);
}

const versionSchema = z.object({ version: z.int().positive() });

const manifestSchema = z.object({
  moments: z.array(
    momentSchema
      .omit({ media: true, dismissedPersonIds: true })
      .extend({ mediaIds: z.array(idSchema) })
  ),
  people: z.array(personSchema),
  stories: z.array(storySchema),
  media: z.array(mediaSchema).default([]),
  dismissedSuggestions: z
    .array(z.object({ personId: idSchema, momentId: idSchema }))
    .default([]),
});

function parseJson(bytes: Uint8Array): unknown {
  try {
    // The decoder drops a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Failure('archive.unreadable', { place: MANIFEST_NAME });
  }
}

export function readManifest(bytes: Uint8Array): Contents {
  const json = parseJson(bytes);
  const version = versionSchema.safeParse(json).data?.version;
  if (!version) throw new Failure('archive.foreign');
  if (version > VERSION) throw new Failure('archive.newer');
  const { data, error } = manifestSchema.safeParse(json);
  if (!data) {
    const place = [MANIFEST_NAME, ...(error.issues[0]?.path ?? [])].join(' › ');
    throw new Failure('archive.unreadable', { place });
  }

  const unclaimed = new Map(data.media.map((item) => [item.id, item]));
  function claim(id: string, momentId: string): Media {
    const item = unclaimed.get(id);
    // Two moments sharing a file would lose it when either is deleted.
    unclaimed.delete(id);
    if (!item) {
      const place = `${MANIFEST_NAME} › media › ${id}`;
      throw new Failure('archive.unreadable', { place });
    }
    const localPath = archivePathOf(item);
    return { ...item, momentId, localPath, syncState: 'local' };
  }

  const dismissed = new Map<string, string[]>();
  for (const { momentId, personId } of data.dismissedSuggestions) {
    dismissed.set(momentId, [...(dismissed.get(momentId) ?? []), personId]);
  }
  return {
    // A restore never deletes.
    moments: data.moments
      .filter(({ deleted }) => !deleted)
      .map(({ mediaIds, ...moment }) => ({
        ...moment,
        media: mediaIds.map((id) => claim(id, moment.id)),
        dismissedPersonIds: dismissed.get(moment.id) ?? [],
      })),
    people: data.people.filter(({ deleted }) => !deleted),
    stories: data.stories,
  };
}
