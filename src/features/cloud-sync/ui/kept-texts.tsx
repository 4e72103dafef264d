import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { journal, useJournal } from '@/entities/journal';
import type { KeptText } from '@/entities/journal/lib/schemas';
import { saveUnfinishedWork } from '@/shared/lib/unfinished-work';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { ConfirmSheet } from '@/shared/ui/sheet';
import { showFailure } from '@/shared/ui/toast';
import { settleKeptText, type TextOwner } from '../lib/kept-texts';

/** Text that lost a conflict, to restore or discard. */
export function KeptTexts(owner: TextOwner): ReactNode {
  const { t } = useTranslation();
  const texts = useJournal(
    () => journal.entry(owner.kind, owner.id)?.record.keptTexts
  );
  const [discarding, setDiscarding] = useState<KeptText | null>(null);

  async function restore(kept: KeptText): Promise<void> {
    await saveUnfinishedWork();
    await settleKeptText(journal, owner, kept, 'restore');
  }

  return (
    <>
      {texts?.map((kept) => (
        <Notice
          key={`${kept.field}:${kept.text}`}
          title={t('sync.kept.title')}
          message={kept.text}
        >
          <Button
            compact
            look="outline"
            label={t('sync.kept.discard')}
            onPress={() => setDiscarding(kept)}
          />
          <Button
            compact
            label={t('sync.kept.restore')}
            onPress={() => void restore(kept).catch(showFailure)}
          />
        </Notice>
      ))}
      {discarding ? (
        <ConfirmSheet
          title={t('sync.kept.discardTitle')}
          message={t('sync.kept.discardMessage')}
          label={t('sync.kept.discard')}
          onConfirm={() =>
            settleKeptText(journal, owner, discarding, 'discard')
          }
          onClose={() => setDiscarding(null)}
        />
      ) : null}
    </>
  );
}
