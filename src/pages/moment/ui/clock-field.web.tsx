import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SchemeContext } from '@/shared/ui/theme';
import type { ClockFieldProps } from './clock-field.types';

export function ClockField({ value, onChange }: ClockFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <input
      type="datetime-local"
      aria-label={t('moment.dateAndTime')}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ colorScheme: useContext(SchemeContext) }}
      className="min-h-5xl rounded-card border border-solid border-hairline bg-surface px-lg font-regular text-16 text-ink"
    />
  );
}
