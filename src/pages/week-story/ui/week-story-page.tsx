import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeekReady } from '@/entities/journal';
import { isWeekKey } from '@/entities/journal/lib/week';
import { KeptTexts } from '@/features/cloud-sync';
import { WeekStoryScreen } from '@/features/story-write';
import { Button } from '@/shared/ui/button';
import { EmptyState, Loading } from '@/shared/ui/placeholder';
import { Screen } from '@/shared/ui/screen';

function StoryOfWeek({ weekKey }: { weekKey: string }): ReactNode {
  const { t } = useTranslation();
  return useWeekReady(weekKey) ? (
    <WeekStoryScreen
      weekKey={weekKey}
      notices={<KeptTexts kind="story" id={weekKey} />}
    />
  ) : (
    <Screen title={t('journal.story.title')}>
      <Loading />
    </Screen>
  );
}

export function WeekStoryPage(): ReactNode {
  const { t } = useTranslation();
  const { weekKey } = useLocalSearchParams<{ weekKey: string }>();
  if (isWeekKey(weekKey))
    return <StoryOfWeek key={weekKey} weekKey={weekKey} />;
  return (
    <Screen title={t('journal.story.title')}>
      <EmptyState
        icon="calendar"
        title={t('story.unknownWeek')}
        message={t('story.unknownWeekBody')}
      >
        <Button
          compact
          label={t('story.toThisWeek')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
