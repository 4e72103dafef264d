import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal, usePeopleList } from '@/entities/journal';
import { needsMentionReview } from '@/entities/journal/lib/mention-review';
import { newestFirst } from '@/entities/journal/lib/moment';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { MentionReviewSheet } from './mention-review-sheet';

/** Offers the questions about names that a save away from the screen could not ask. */
export function PendingReviewsCard(): ReactNode {
  const { t } = useTranslation();
  const weeks = useJournal((state) => state.weeks);
  const loaded = useJournal((state) => state.loaded);
  const people = usePeopleList();
  const [openId, setOpenId] = useState<string | null>(null);
  const pending = useMemo(
    () =>
      (loaded ? [...weeks.values()] : [])
        .flatMap((week) => week.filter(({ awaitsReview }) => awaitsReview))
        .filter((moment) => needsMentionReview(moment, people))
        .sort(newestFirst),
    [loaded, weeks, people]
  );
  const [next] = pending;
  return (
    <>
      {next && (
        <Notice
          icon="users"
          title={t('mentions.pending', { count: pending.length })}
        >
          <Button
            compact
            label={t('mentions.review')}
            onPress={() => setOpenId(next.id)}
          />
        </Notice>
      )}
      {openId && (
        <MentionReviewSheet momentId={openId} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
