import { peopleIn } from '@/entities/journal/lib/moment';
import type { Moment, Person } from '@/entities/journal/lib/schemas';
import { countCharacters, fold } from '@/shared/lib/text';
import { listOf, type Voice } from './phrases';

export type People = ReadonlyMap<string, Person>;

const MOST_NAMES = 8;
// A place picked with no name may be labelled by its position.
const COORDINATES = /^-?\d+[.,]\d+°?\s*[NS]?[,;\s]+-?\d+[.,]\d+°?\s*[EWO]?$/;

/** Each value once, the most frequent first, then by first appearance. */
function byFrequency<Value>(
  values: Value[],
  keyOf: (value: Value) => string
): Value[] {
  const tally = new Map<string, { value: Value; count: number }>();
  for (const value of values) {
    const entry = tally.get(keyOf(value)) ?? { value, count: 0 };
    tally.set(keyOf(value), { ...entry, count: entry.count + 1 });
  }
  return [...tally.values()]
    .sort((a, b) => b.count - a.count)
    .map(({ value }) => value);
}

export function peopleSeen(
  moments: readonly Moment[],
  people: People
): Person[] {
  return byFrequency(
    moments.flatMap((moment) => peopleIn(moment, people)),
    ({ id }) => id
  );
}

export function placesVisited(moments: readonly Moment[]): string[] {
  const labels = moments
    .map(({ place }) => (place?.label ?? '').trim().replace(/\s+/g, ' '))
    .filter((label) => label && !COORDINATES.test(label));
  return byFrequency(labels, fold);
}

/** A sentence with as many of the names as fit; empty when none does. */
export function listLine(
  lead: string,
  names: string[],
  room: number,
  voice: Voice
): string {
  for (let shown = Math.min(names.length, MOST_NAMES); shown > 0; shown--) {
    const line = `${lead} ${listOf(names, shown, voice)}`.replace(/\.?$/, '.');
    if (countCharacters(line) <= room) return line;
  }
  return '';
}
