import { z } from 'zod';

// These describe what can be stored, so they hold no length limits: text that
// is too long must still load. `limits.ts` holds what Save and Done check.

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const weekKeySchema = z
  .string()
  .regex(/^\d{4}-W(0[1-9]|[1-4]\d|5[0-3])$/);

export const WEATHERS = [
  'sunny',
  'cloudy',
  'rain',
  'snow',
  'wind',
  'hot',
  'cold',
] as const;
export const MOODS = [1, 2, 3, 4, 5] as const;

const ids = z.array(idSchema);

const stamped = {
  updatedAt: timestampSchema,
  /** The device that made the last change; it breaks ties in `updatedAt`. */
  updatedBy: z.string().default(''),
};

/** Text that lost a conflict, kept until the user restores or discards it. */
const keptTextSchema = z.object({
  field: z.enum(['note', 'transcript', 'text']),
  text: z.string(),
  updatedAt: timestampSchema,
});

export const mediaSchema = z.object({
  id: idSchema,
  momentId: idSchema,
  type: z.enum(['photo', 'video', 'audio']),
  localPath: z.string().regex(/^media\/[\w-]{1,64}\.[a-z0-9]{1,5}$/),
  durationSec: z.number().nonnegative().nullable(),
  bytes: z.int().nonnegative(),
  syncState: z.enum(['local', 'uploading', 'synced', 'failed']),
  /** Known from sync or an export, with no file on this device yet. */
  awaitsFile: z.boolean().default(false),
});

export const momentSchema = z.object({
  id: idSchema,
  /** Keeps the offset at which it was captured. */
  createdAt: timestampSchema,
  kind: z.enum(['text', 'voice', 'photo', 'video']),
  note: z.string(),
  transcript: z.string().nullable(),
  media: z.array(mediaSchema),
  /** May name deleted people; resolve it through the journal's people. */
  personIds: ids,
  marker: z.enum(['none', 'best', 'hardest']),
  mood: z.literal(MOODS).nullable(),
  place: z
    .object({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
      label: z.string(),
    })
    .nullable(),
  weather: z.enum(WEATHERS).nullable(),
  deleted: z.boolean(),
  ...stamped,
  /** Tombstones for media, so that absence never has to mean deletion. */
  removedMediaIds: ids.default([]),
  /** People not to suggest for this moment again. */
  dismissedPersonIds: ids.default([]),
  /** Names not to offer as new people for this moment again. */
  declinedNames: z.array(z.string()).default([]),
  /** Saved away from the screen, with questions about its names unanswered. */
  awaitsReview: z.boolean().default(false),
  keptTexts: z.array(keptTextSchema).default([]),
});

export const personSchema = z.object({
  id: idSchema,
  name: z.string(),
  nicknames: z.array(z.string()),
  isPartner: z.boolean(),
  /** Two devices can each name a partner; the later one counts. */
  partnerSince: timestampSchema.nullable().default(null),
  createdAt: timestampSchema,
  deleted: z.boolean(),
  ...stamped,
});

export const storySchema = z.object({
  weekKey: weekKeySchema,
  text: z.string(),
  state: z.enum(['empty', 'draft', 'written']),
  ...stamped,
  /** Moments that a draft or the tray has already put in the text. */
  offeredMomentIds: ids.default([]),
  /** Moments that the week held at the last draft; any other is new. */
  knownMomentIds: ids.default([]),
  keptTexts: z.array(keptTextSchema).default([]),
});

export type Media = z.infer<typeof mediaSchema>;
export type Moment = z.infer<typeof momentSchema>;
export type Person = z.infer<typeof personSchema>;
export type WeekStory = z.infer<typeof storySchema>;
export type KeptText = z.infer<typeof keptTextSchema>;
export type Marker = Moment['marker'];
export type Mood = (typeof MOODS)[number];
export type Weather = (typeof WEATHERS)[number];
export type Place = NonNullable<Moment['place']>;
