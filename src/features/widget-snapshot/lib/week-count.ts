import dayjs from 'dayjs';
import type { JournalView } from '@/entities/journal';
import {
  firstDayOf,
  localTimestamp,
  weekKeyOf,
} from '@/entities/journal/lib/week';

export function weekCount(
  { weeks, weekStart }: Pick<JournalView, 'weeks' | 'weekStart'>,
  now: number
): { count: number; weekEnd: number } {
  const weekKey = weekKeyOf(localTimestamp(now), weekStart);
  const nextWeek = firstDayOf(weekKey, weekStart).add(1, 'week');
  return {
    count: weeks.get(weekKey)?.length ?? 0,
    weekEnd: dayjs(nextWeek.format('YYYY-MM-DD')).valueOf(),
  };
}
