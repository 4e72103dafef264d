import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '@/shared/lib/failure';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { showFailure } from '@/shared/ui/toast';
import { discardUnreadable, drainInbox, useInbox } from '../model/inbox';

export function InboxNotice(): ReactNode {
  const { t } = useTranslation();
  const { unreadable, failures } = useInbox();
  if (failures.length + unreadable.length === 0) return null;
  const unsaved = failures.length > 0;
  return (
    <Notice
      tone="danger"
      title={
        unsaved
          ? t('shortcuts.waiting', { count: failures.length })
          : t('shortcuts.unreadable', { count: unreadable.length })
      }
      message={
        unsaved ? explainFailure(failures[0], t) : t('shortcuts.unreadableHint')
      }
    >
      {!unsaved && (
        <Button
          compact
          look="danger"
          label={t('shortcuts.discard')}
          onPress={() => void discardUnreadable().catch(showFailure)}
        />
      )}
      <Button
        compact
        look="outline"
        label={t('common.retry')}
        onPress={() => void drainInbox().catch(showFailure)}
      />
    </Notice>
  );
}
