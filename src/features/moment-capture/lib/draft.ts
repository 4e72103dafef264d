import { z } from 'zod';
import { certainTags } from '@/entities/journal/lib/mention-review';
import {
  idSchema,
  mediaSchema,
  momentSchema,
  type Moment,
  type Person,
} from '@/entities/journal/lib/schemas';

/** Only what the user changed, so that it never undoes a change made elsewhere. */
export const draftSchema = z.object({
  id: idSchema,
  /** Whether its moment is in the journal already. */
  stored: z.boolean(),
  fields: momentSchema
    .pick({
      note: true,
      transcript: true,
      marker: true,
      mood: true,
      place: true,
      weather: true,
    })
    .partial(),
  /** True for a person ticked, false for one unticked. */
  people: z.record(idSchema, z.boolean()),
  addedMedia: z.array(mediaSchema),
});

export type Draft = z.infer<typeof draftSchema>;

export function blankDraft(id: string, stored: boolean): Draft {
  return { id, stored, fields: {}, people: {}, addedMedia: [] };
}

export function hasChanges({ fields, people, addedMedia }: Draft): boolean {
  return Object.keys({ ...fields, ...people }).length + addedMedia.length > 0;
}

const union = (a: string[], b: string[]): string[] => [
  ...new Set([...a, ...b]),
];

export function withDraft(
  moment: Moment,
  draft: Draft,
  people: Person[]
): Moment {
  const chosen = Object.keys(draft.people);
  const ticked = chosen.filter((id) => draft.people[id]);
  const unticked = chosen.filter((id) => !draft.people[id]);
  const known = [
    ...moment.media.map(({ id }) => id),
    ...moment.removedMediaIds,
  ];
  const next = {
    ...moment,
    ...draft.fields,
    media: [
      ...moment.media,
      ...draft.addedMedia.filter(({ id }) => !known.includes(id)),
    ],
    personIds: union(moment.personIds, ticked).filter(
      (id) => !unticked.includes(id)
    ),
    dismissedPersonIds: union(moment.dismissedPersonIds, unticked).filter(
      (id) => !ticked.includes(id)
    ),
  };
  const reworded =
    next.note !== moment.note || next.transcript !== moment.transcript;
  return {
    ...next,
    kind: kindOf(next),
    personIds: union(next.personIds, reworded ? certainTags(next, people) : []),
  };
}

export function kindOf({ media: [first], transcript }: Moment): Moment['kind'] {
  if (!first) return transcript ? 'voice' : 'text';
  return first.type === 'audio' ? 'voice' : first.type;
}
