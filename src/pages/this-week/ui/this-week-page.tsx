import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DamageNotice,
  StoryCard,
  useCurrentWeekKey,
  useJournal,
  useWeekMoments,
} from '@/entities/journal';
import { weekLabel } from '@/entities/journal/lib/date-labels';
import { SyncNotice } from '@/features/cloud-sync';
import { PendingReviewsCard } from '@/features/mention-review';
import { CaptureNotice } from '@/features/moment-capture';
import { InboxNotice } from '@/features/shortcut-inbox';
import { FinishLastWeekCard } from '@/features/story-write';
import { IconButton } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/placeholder';
import { Screen } from '@/shared/ui/screen';
import { MomentList } from '@/widgets/moment-list';
import { CaptureRail } from './capture-rail';

export function ThisWeekPage(): ReactNode {
  const { t } = useTranslation();
  const weekKey = useCurrentWeekKey();
  const weekStart = useJournal((state) => state.weekStart);
  const moments = useWeekMoments(weekKey);
  return (
    <Screen
      tab
      title={t('home.tabs.thisWeek')}
      subtitle={`${weekLabel(weekKey, weekStart, t)} · ${t('journal.moments', { count: moments.length })}`}
      actions={
        <IconButton
          label={t('settings.title')}
          icon="settings"
          onPress={() => router.push('/settings')}
        />
      }
    >
      <MomentList
        moments={moments}
        header={
          <View className="gap-sm pt-xs">
            <DamageNotice />
            <CaptureNotice />
            <InboxNotice />
            <SyncNotice />
            <PendingReviewsCard />
            <FinishLastWeekCard />
            <StoryCard weekKey={weekKey} />
          </View>
        }
        empty={
          <EmptyState
            icon="sunrise"
            title={t('home.emptyTitle')}
            message={t('home.emptyBody')}
          />
        }
      />
      <CaptureRail />
    </Screen>
  );
}
