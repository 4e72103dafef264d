import { blankMoment } from '@/entities/journal/lib/moment';
import { weekCount } from './week-count';

test.each([
  ['mon', 11],
  ['sun', 10],
] as const)('a %s week is counted until local midnight', (weekStart, day) => {
  const weeks = new Map([
    ['2027-W01', [blankMoment('a', '2027-01-05T10:00:00Z')]],
  ]);
  const weekEnd = new Date(2027, 0, day).getTime();
  expect(weekCount({ weeks, weekStart }, weekEnd - 1)).toEqual({
    count: 1,
    weekEnd,
  });
  expect(weekCount({ weeks, weekStart }, weekEnd).count).toBe(0);
});
