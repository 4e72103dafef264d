import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dayLabel } from '@/entities/journal/lib/date-labels';
import { Button } from '@/shared/ui/button';
import { ErrorNotice, Notice } from '@/shared/ui/notice';
import type { ExportReport } from '../lib/export-journal';
import type { RestoreReport } from '../lib/restore-journal';

const DAYS_NAMED = 3;

export function Exported({ report }: { report: ExportReport }): ReactNode {
  const { t } = useTranslation();
  const count = report.missingFrom.length;
  const days = [
    ...new Set(report.missingFrom.map((createdAt) => dayLabel(createdAt, t))),
  ];
  const named =
    days.slice(0, DAYS_NAMED).join('; ') +
    (days.length > DAYS_NAMED ? '…' : '');
  return (
    <>
      <Notice
        icon="check"
        title={t('archive.exported')}
        message={t('archive.exportedMoments', { count: report.moments })}
      />
      {count > 0 && (
        <ErrorNotice message={t('archive.leftOut', { count, days: named })} />
      )}
      {report.incomplete && <ErrorNotice message={t('archive.incomplete')} />}
    </>
  );
}

export function Restored({
  report: { returned, deletedSince, missing },
  onBringBack,
}: {
  report: RestoreReport;
  onBringBack: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon="check"
        title={t('archive.restored')}
        message={
          returned > 0
            ? t('archive.returned', { count: returned })
            : t('archive.noneReturned')
        }
      />
      {missing > 0 && (
        <ErrorNotice message={t('archive.notInExport', { count: missing })} />
      )}
      {deletedSince > 0 && (
        <Notice message={t('archive.deletedSince', { count: deletedSince })}>
          <Button
            compact
            label={t('archive.bringBack')}
            onPress={onBringBack}
          />
        </Notice>
      )}
    </>
  );
}
