import { monthRows, periodKind, weeksOfMonth } from './periods';

test('the grid starts on the chosen day and covers the month', () => {
  expect(monthRows('2027-01', 'mon')[0]![0]).toBe('2026-12-28');
  expect(monthRows('2027-01', 'sun').at(-1)![0]).toBe('2027-01-31');
  expect(weeksOfMonth('2027-02', 'mon')).toEqual([
    '2027-W05',
    '2027-W06',
    '2027-W07',
    '2027-W08',
  ]);
});

test('only real periods open', () => {
  expect(['2026-W53', '2027-01', '2027-01-06'].map(periodKind)).toEqual([
    'week',
    'month',
    'day',
  ]);
  for (const key of ['2027-W53', '2027-13', '2027-02-30', '', 'x'])
    expect(periodKind(key)).toBeNull();
});
