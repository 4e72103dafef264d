import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/entities/journal';
import { Row } from '@/shared/ui/rows';
import { sum } from '../lib/job';

/** About what a moment's stored record takes, beyond its words. */
const RECORD_BYTES = 450;
const UNITS = ['kB', 'MB', 'GB'];

function formatBytes(bytes: number, language: string): string {
  const unit = bytes >= 1e9 ? 2 : Number(bytes >= 1e6);
  const amount = (bytes / 1000 ** (unit + 1)).toLocaleString(language, {
    maximumFractionDigits: unit === 0 ? 0 : 1,
  });
  return `${amount} ${UNITS[unit]}`;
}

export function StorageRow(): ReactNode {
  const { t, i18n } = useTranslation();
  const { loaded, weeks, stories } = useJournal((state) => state);
  const bytes = useMemo(() => {
    const moments = [...weeks.values()].flat();
    return (
      sum([...stories.values()].map(({ text }) => text.length)) +
      sum(
        moments.map(
          ({ note, transcript, media }) =>
            RECORD_BYTES +
            note.length +
            (transcript?.length ?? 0) +
            sum(media.map((item) => (item.awaitsFile ? 0 : item.bytes)))
        )
      )
    );
  }, [weeks, stories]);
  return (
    <Row
      label={t('archive.storageUsed')}
      value={loaded ? formatBytes(bytes, i18n.language) : t('common.loading')}
    />
  );
}
