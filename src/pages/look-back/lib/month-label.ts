import type { TFunction } from 'i18next';
import { wallClock } from '@/entities/journal/lib/week';
import { capitalise } from '@/shared/lib/format';

export function monthLabel(month: string, t: TFunction): string {
  return capitalise(wallClock(month).format(t('common.dates.month')));
}
