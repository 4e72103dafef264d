import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/ui/notice';
import { weekLabel } from '../lib/date-labels';
import { isWeekKey } from '../lib/week';
import { useJournal } from '../model/this-journal';

const NAMED_PARTS = 3;

export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const damaged = useJournal((state) => state.damaged);
  if (damaged.length === 0) return null;
  const parts = damaged
    .slice(0, NAMED_PARTS)
    .map((group) =>
      isWeekKey(group)
        ? weekLabel(group, 'mon', t)
        : t('journal.damaged.people')
    );
  if (damaged.length > NAMED_PARTS)
    parts.push(`+${damaged.length - NAMED_PARTS}`);
  return (
    <Notice
      tone="danger"
      title={t('journal.damaged.title')}
      message={t('journal.damaged.body', { parts: parts.join('; ') })}
    />
  );
}
