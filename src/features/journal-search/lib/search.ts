import type { JournalView } from '@/entities/journal';
import { newestFirst } from '@/entities/journal/lib/moment';
import type { Moment, Person, WeekStory } from '@/entities/journal/lib/schemas';
import { matchIndex, searchable } from './match';

type FieldName =
  | 'note'
  | 'caption'
  | 'transcript'
  | 'place'
  | 'person'
  | 'name'
  | 'nickname'
  | 'story';

export interface Hit {
  field: FieldName;
  text: string;
}

export interface Results {
  moments: { moment: Moment; hits: Hit[] }[];
  people: { person: Person; hits: Hit[] }[];
  stories: { story: WeekStory; hits: Hit[] }[];
}

// Records never change in place, so each is folded once however much is typed.
const foldedFields = new WeakMap<object, (Hit & { folded: string })[]>();

function hitsIn<Item extends object>(
  record: Item,
  fieldsOf: (record: Item) => Hit[],
  needle: string
): Hit[] {
  let fields = foldedFields.get(record);
  if (!fields) {
    fields = fieldsOf(record)
      .filter(({ text }) => text)
      .map(({ field, text }) => ({ field, text, folded: searchable(text) }));
    foldedFields.set(record, fields);
  }
  return fields.filter(({ folded }) => matchIndex(folded, needle) >= 0);
}

const momentFields = ({ kind, note, transcript, place }: Moment): Hit[] => [
  {
    field: kind === 'photo' || kind === 'video' ? 'caption' : 'note',
    text: note,
  },
  { field: 'transcript', text: transcript ?? '' },
  { field: 'place', text: place?.label ?? '' },
];
const personFields = ({ name, nicknames }: Person): Hit[] => [
  { field: 'name', text: name },
  ...nicknames.map((text): Hit => ({ field: 'nickname', text })),
];
const storyFields = ({ text }: WeekStory): Hit[] => [{ field: 'story', text }];

/** Everything with a word that starts with the needle, each group newest first. */
export function searchJournal(
  view: Omit<JournalView, 'weekStart'>,
  needle: string
): Results {
  const people = [...view.people.values()]
    .map((person) => ({ person, hits: hitsIn(person, personFields, needle) }))
    .filter(({ hits }) => hits.length > 0)
    .sort(
      (a, b) => Date.parse(b.person.createdAt) - Date.parse(a.person.createdAt)
    );
  const tags = new Map(
    people.map(({ person, hits: [first] }): [string, Hit] => [
      person.id,
      {
        field: 'person',
        text:
          first?.field === 'nickname'
            ? `${person.name} (${first.text})`
            : person.name,
      },
    ])
  );
  const moments: Results['moments'] = [];
  // In week order, so that the sort below has next to nothing to move.
  for (const weekKey of [...view.weeks.keys()].sort().reverse()) {
    for (const moment of view.weeks.get(weekKey)!) {
      const hits = hitsIn(moment, momentFields, needle);
      for (const id of moment.personIds) {
        const tag = tags.get(id);
        if (tag) hits.push(tag);
      }
      if (hits.length > 0) moments.push({ moment, hits });
    }
  }
  moments.sort((a, b) => newestFirst(a.moment, b.moment));
  const stories = [...view.stories.values()]
    .map((story) => ({ story, hits: hitsIn(story, storyFields, needle) }))
    .filter(({ hits }) => hits.length > 0)
    .sort((a, b) => (a.story.weekKey < b.story.weekKey ? 1 : -1));
  return { moments, people, stories };
}
