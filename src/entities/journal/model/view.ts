import type { Entry } from '../lib/entry';
import { newestFirst } from '../lib/moment';
import { withOnePartner } from '../lib/person';
import type { Moment, Person, WeekStory } from '../lib/schemas';
import { weekKeyOf, type WeekStart } from '../lib/week';

/** What screens read. Unchanged weeks and records keep their identity. */
export interface JournalView {
  weekStart: WeekStart;
  /** By week key, in no order. Each week is newest first and never empty. */
  weeks: ReadonlyMap<string, readonly Moment[]>;
  stories: ReadonlyMap<string, WeekStory>;
  /** Without the deleted, and with at most one partner. */
  people: ReadonlyMap<string, Person>;
}

export const emptyView = (weekStart: WeekStart): JournalView => ({
  weekStart,
  weeks: new Map(),
  stories: new Map(),
  people: new Map(),
});

export interface EntryChange {
  entry: Entry;
  previous?: Entry;
}

function weeksAfter(
  { weeks, weekStart }: JournalView,
  changes: EntryChange[]
): JournalView['weeks'] {
  const touched = new Map<string, Map<string, Moment>>();
  function weekOf({ createdAt }: Moment): Map<string, Moment> {
    const key = weekKeyOf(createdAt, weekStart);
    const week =
      touched.get(key) ??
      new Map(weeks.get(key)?.map((each) => [each.id, each]));
    touched.set(key, week);
    return week;
  }

  for (const { entry, previous } of changes) {
    if (entry.kind !== 'moment') continue;
    const { record } = entry;
    if (previous?.kind === 'moment') weekOf(previous.record).delete(record.id);
    if (!record.deleted) weekOf(record).set(record.id, record);
  }
  if (touched.size === 0) return weeks;

  const next = new Map(weeks);
  for (const [key, week] of touched) {
    if (week.size === 0) next.delete(key);
    else next.set(key, [...week.values()].sort(newestFirst));
  }
  return next;
}

/** `storedPeople` is asked only when a person changed. */
export function viewAfter(
  view: JournalView,
  changes: EntryChange[],
  storedPeople: () => Person[]
): JournalView {
  const stories = changes.flatMap(({ entry }) =>
    entry.kind === 'story'
      ? [[entry.record.weekKey, entry.record] as const]
      : []
  );
  const people = changes.some(({ entry }) => entry.kind === 'person')
    ? withOnePartner(storedPeople().filter(({ deleted }) => !deleted))
    : null;
  return {
    weekStart: view.weekStart,
    weeks: weeksAfter(view, changes),
    stories: stories.length
      ? new Map([...view.stories, ...stories])
      : view.stories,
    people: people
      ? new Map(people.map((person) => [person.id, person]))
      : view.people,
  };
}
