import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal, useWeekMoments } from '@/entities/journal';
import { weekLabel } from '@/entities/journal/lib/date-labels';
import { spacing } from '@/shared/config/tokens';
import { preview } from '@/shared/lib/text';
import { LinkArea } from '@/shared/ui/card';
import { EmptyState } from '@/shared/ui/placeholder';
import { Text } from '@/shared/ui/text';
import { livedWeeks } from '../lib/periods';
import { Tally } from './tally';

const SNIPPET_CHARACTERS = 140;

export function WeekRow({ weekKey }: { weekKey: string }): ReactNode {
  const { t } = useTranslation();
  const weekStart = useJournal((state) => state.weekStart);
  const story = useJournal(({ stories }) => stories.get(weekKey)?.text);
  const moments = useWeekMoments(weekKey);
  return (
    <LinkArea
      href={`/period/${weekKey}`}
      className="gap-xs border-b border-hairline py-md"
    >
      <Text variant="strong">{weekLabel(weekKey, weekStart, t)}</Text>
      {story ? <Text>{preview(story, SNIPPET_CHARACTERS)}</Text> : null}
      <Tally moments={moments} />
    </LinkArea>
  );
}

const GUTTERS = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };

export function WeekList(): ReactNode {
  const { t } = useTranslation();
  const weeks = useJournal((state) => state.weeks);
  const stories = useJournal((state) => state.stories);
  const weekKeys = useMemo(
    () => livedWeeks({ weeks, stories }),
    [weeks, stories]
  );
  return (
    <FlashList
      data={weekKeys}
      keyExtractor={(weekKey) => weekKey}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <WeekRow weekKey={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="calendar"
          title={t('lookBack.emptyTitle')}
          message={t('lookBack.emptyBody')}
        />
      }
    />
  );
}
