import type { TFunction } from 'i18next';
import { fold } from '@/shared/lib/text';
import { newestFirst } from './moment';
import type { Moment, Person } from './schemas';
import { wallClock } from './week';

export type Weeks = ReadonlyMap<string, readonly Moment[]>;

export interface Standing {
  person: Person;
  weeks: number;
  moments: number;
  lastSeen: string | null;
}

const OFTEN_WITH = 3;

const byName = (a: Person, b: Person): number =>
  fold(a.name).localeCompare(fold(b.name)) || (a.id < b.id ? -1 : 1);

/** Everyone, by the number of weeks shared and then by name. */
export function standings(weeks: Weeks, people: Person[]): Standing[] {
  const byId = new Map<string, Standing>(
    people.map((person) => [
      person.id,
      { person, weeks: 0, moments: 0, lastSeen: null },
    ])
  );
  for (const week of weeks.values()) {
    const met = new Set<string>();
    for (const { personIds, createdAt } of week) {
      for (const id of personIds) {
        const standing = byId.get(id);
        if (!standing) continue;
        standing.moments += 1;
        // A week is newest first, so only its first tag can be the latest.
        if (met.has(id)) continue;
        met.add(id);
        standing.weeks += 1;
        const { lastSeen } = standing;
        if (!lastSeen || Date.parse(createdAt) > Date.parse(lastSeen)) {
          standing.lastSeen = createdAt;
        }
      }
    }
  }
  return [...byId.values()].sort(
    (a, b) => b.weeks - a.weeks || byName(a.person, b.person)
  );
}

/** Newest first. */
export function momentsWith(weeks: Weeks, personId: string): Moment[] {
  return [...weeks.values()]
    .flatMap((week) => week.filter((each) => each.personIds.includes(personId)))
    .sort(newestFirst);
}

/** Whoever is tagged most in this person's moments; ties go by name. */
export function oftenWith(
  moments: readonly Moment[],
  personId: string,
  people: Person[]
): Person[] {
  const counts = new Map<string, number>();
  for (const { personIds } of moments) {
    for (const id of personIds) counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  const countOf = ({ id }: Person): number => counts.get(id) ?? 0;
  return people
    .filter((other) => other.id !== personId && countOf(other) > 0)
    .sort((a, b) => countOf(b) - countOf(a) || byName(a, b))
    .slice(0, OFTEN_WITH);
}

export function lastSeenLabel(lastSeen: string | null, t: TFunction): string {
  if (!lastSeen) return t('people.neverSeen');
  const date = wallClock(lastSeen).format(t('common.dates.shortDayYear'));
  return t('people.lastSeen', { date });
}
