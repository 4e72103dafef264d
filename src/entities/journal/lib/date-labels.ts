import type { TFunction } from 'i18next';
import { capitalise } from '@/shared/lib/format';
import { firstDayOf, wallClock, type WeekStart } from './week';

const isThisYear = (year: number): boolean => year === new Date().getFullYear();

export function timeLabel(createdAt: string, t: TFunction): string {
  return wallClock(createdAt).format(t('common.dates.time'));
}

/** "Monday, January 4", with the year when it is another one. */
export function dayLabel(createdAt: string, t: TFunction): string {
  const date = wallClock(createdAt);
  const pattern = isThisYear(date.year()) ? 'day' : 'dayYear';
  return capitalise(date.format(t(`common.dates.${pattern}`)));
}

/** "Jan 4 – Jan 10", with the year when it is another one. */
export function weekLabel(
  weekKey: string,
  weekStart: WeekStart,
  t: TFunction
): string {
  const first = firstDayOf(weekKey, weekStart);
  const last = first.add(6, 'day');
  const lastPattern = isThisYear(last.year()) ? 'shortDay' : 'shortDayYear';
  const from = first.format(t('common.dates.shortDay'));
  return `${from} – ${last.format(t(`common.dates.${lastPattern}`))}`;
}
