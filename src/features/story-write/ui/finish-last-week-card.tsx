import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCurrentWeekKey,
  useJournal,
  useWeekMoments,
  useWeekReady,
} from '@/entities/journal';
import { weekKeySchema } from '@/entities/journal/lib/schemas';
import { addWeeks } from '@/entities/journal/lib/week';
import { storage } from '@/shared/device/storage';
import { storedValue } from '@/shared/lib/stored-value';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { showFailure } from '@/shared/ui/toast';

const dismissedWeek = storedValue(
  storage,
  'story-reminder-dismissed',
  weekKeySchema
);

export function FinishLastWeekCard(): ReactNode {
  const { t } = useTranslation();
  const weekKey = addWeeks(useCurrentWeekKey(), -1);
  const ready = useWeekReady(weekKey);
  const hasMoments = useWeekMoments(weekKey).length > 0;
  const isWritten = useJournal(
    ({ stories }) => stories.get(weekKey)?.state === 'written'
  );
  const [dismissed, setDismissed] = useState<string | null>();
  useEffect(() => {
    dismissedWeek.read().then(setDismissed, () => setDismissed(null));
  }, []);

  if (!ready || !hasMoments || isWritten) return null;
  if (dismissed === undefined || dismissed === weekKey) return null;
  const dismiss = (): void => {
    dismissedWeek.write(weekKey).then(() => setDismissed(weekKey), showFailure);
  };
  return (
    <Notice icon="book-open" message={t('story.lastWeekBody')}>
      <Button
        compact
        look="outline"
        label={t('story.dismiss')}
        onPress={dismiss}
      />
      <Button
        compact
        label={t('story.finishLastWeek')}
        onPress={() => router.push(`/story/${weekKey}`)}
      />
    </Notice>
  );
}
