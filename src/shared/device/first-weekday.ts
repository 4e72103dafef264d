import { getCalendars } from 'expo-localization';

const SUNDAY = 1;
const SATURDAY = 7;

export function systemWeekStart(): 'mon' | 'sun' {
  const first: number | null = getCalendars()[0].firstWeekday;
  return first === SUNDAY || first === SATURDAY ? 'sun' : 'mon';
}
