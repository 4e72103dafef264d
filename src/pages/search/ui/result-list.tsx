import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS, useJournal } from '@/entities/journal';
import { dayLabel, weekLabel } from '@/entities/journal/lib/date-labels';
import { searchJournal, type Results } from '@/features/journal-search';
import { Avatar } from '@/shared/ui/avatar';
import { Icon } from '@/shared/ui/icon';
import { EmptyState } from '@/shared/ui/placeholder';
import { SectionBand } from '@/shared/ui/rows';
import { ResultRow } from './result-row';

// People come first: there are few, and moments could bury them.
const GROUPS = ['people', 'moments', 'stories'] as const;
type Line =
  { group: keyof Results; count: number } | Results[keyof Results][number];

export function ResultList({ needle }: { needle: string }): ReactNode {
  const { t } = useTranslation();
  const { weeks, people, stories, weekStart } = useJournal((state) => state);
  const lines = useMemo(() => {
    const results = searchJournal({ weeks, people, stories }, needle);
    return GROUPS.flatMap((group): Line[] => {
      const count = results[group].length;
      return count > 0 ? [{ group, count }, ...results[group]] : [];
    });
  }, [weeks, people, stories, needle]);

  function renderLine({ item }: { item: Line }): ReactElement {
    if ('group' in item)
      return (
        <SectionBand
          title={`${t(`search.group.${item.group}`)} · ${item.count}`}
        />
      );
    const found = { hits: item.hits, needle };
    if ('person' in item) {
      const { id, name } = item.person;
      return (
        <ResultRow
          {...found}
          href={`/person/${id}`}
          title={name}
          leading={<Avatar name={name} />}
        />
      );
    }
    if ('story' in item) {
      const { weekKey } = item.story;
      return (
        <ResultRow
          {...found}
          href={`/story/${weekKey}`}
          title={weekLabel(weekKey, weekStart, t)}
          leading={<Icon name="book-open" color="action" />}
        />
      );
    }
    const { id, createdAt, kind } = item.moment;
    return (
      <ResultRow
        {...found}
        href={`/moment/${id}`}
        title={dayLabel(createdAt, t)}
        leading={<Icon name={KIND_ICONS[kind]} color="action" />}
      />
    );
  }

  return (
    <FlashList
      key={needle}
      data={lines}
      renderItem={renderLine}
      getItemType={(line) => ('group' in line ? 'band' : 'result')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('search.noneTitle')}
          message={t('search.noneBody')}
        />
      }
    />
  );
}
