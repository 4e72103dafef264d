import type { JournalView } from '@/entities/journal';
import { newestFirst } from '@/entities/journal/lib/moment';
import type { Moment } from '@/entities/journal/lib/schemas';
import {
  isWeekKey,
  wallClock,
  weekKeyOf,
  type WeekStart,
} from '@/entities/journal/lib/week';

const DAY = 'YYYY-MM-DD';

/** Keys read `2027-W01`, `2027-01` or `2027-01-06`. */
export function periodKind(key: string): 'week' | 'month' | 'day' | null {
  if (isWeekKey(key)) return 'week';
  if (!wallClock(key).isValid()) return null;
  if (wallClock(key).format('YYYY-MM') === key) return 'month';
  return wallClock(key).format(DAY) === key ? 'day' : null;
}

/** Weeks with a moment or a story, newest first. */
export function livedWeeks({
  weeks,
  stories,
}: Pick<JournalView, 'weeks' | 'stories'>): string[] {
  const told = [...stories.values()].filter(({ state }) => state !== 'empty');
  return [...new Set([...weeks.keys(), ...told.map(({ weekKey }) => weekKey)])]
    .sort()
    .reverse();
}

/** The moments of a year, month or day, by the date on which they happened. */
export function momentsOn(
  weeks: JournalView['weeks'],
  datePrefix: string
): Moment[] {
  const year = Number(datePrefix.slice(0, 4));
  return [...weeks]
    .filter(([weekKey]) => Math.abs(Number(weekKey.slice(0, 4)) - year) <= 1)
    .flatMap(([, moments]) =>
      moments.filter(({ createdAt }) => createdAt.startsWith(datePrefix))
    )
    .sort(newestFirst);
}

/** Whole weeks of `YYYY-MM-DD` that cover the month. */
export function monthRows(month: string, weekStart: WeekStart): string[][] {
  const first = wallClock(month);
  const lead = (first.day() + (weekStart === 'mon' ? 6 : 0)) % 7;
  return Array.from(
    { length: Math.ceil((lead + first.daysInMonth()) / 7) },
    (_, row) =>
      Array.from({ length: 7 }, (__, column) =>
        first.add(row * 7 + column - lead, 'day').format(DAY)
      )
  );
}

export function weeksOfMonth(month: string, weekStart: WeekStart): string[] {
  return monthRows(month, weekStart).map((days) =>
    weekKeyOf(days[0]!, weekStart)
  );
}
