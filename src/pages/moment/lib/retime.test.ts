import { retimed } from './retime';

const ABROAD = '2027-01-05T10:00:31.000+05:45';
const NOW = Date.parse('2027-01-06T12:00:00Z');

test('a moment from a trip keeps its zone, and an unchanged one its seconds', () => {
  expect(retimed(ABROAD, '2026-12-24T19:30', NOW)).toBe(
    '2026-12-24T19:30:00.000+05:45'
  );
  expect(retimed(ABROAD, '2027-01-05T10:00', NOW)).toBe(ABROAD);
});

test.each([
  ['', 'timeInvalid'],
  ['2026-02-30T10:00', 'timeInvalid'],
  ['0202-02-03T10:00', 'timeInvalid'],
  ['2027-01-07T10:00', 'timeInFuture'],
])('refuses "%s"', (clock, reason) => {
  expect(() => retimed(ABROAD, clock, NOW)).toThrow(reason);
});
