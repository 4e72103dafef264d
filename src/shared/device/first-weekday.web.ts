const SATURDAY = 6;

type LocaleWithWeek = { getWeekInfo?: () => { firstDay: number } };

export function systemWeekStart(): 'mon' | 'sun' {
  const locale = new Intl.Locale(navigator.language) as LocaleWithWeek;
  return (locale.getWeekInfo?.().firstDay ?? 1) >= SATURDAY ? 'sun' : 'mon';
}
