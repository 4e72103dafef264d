import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useJournal, usePeopleList, PersonChips } from '@/entities/journal';
import {
  lastSeenLabel,
  momentsWith,
  oftenWith,
} from '@/entities/journal/lib/people-stats';
import type { Person } from '@/entities/journal/lib/schemas';
import { untaggedMoments } from '@/entities/journal/lib/untagged';
import { Avatar } from '@/shared/ui/avatar';
import { Badge } from '@/shared/ui/badge';
import { EmptyState } from '@/shared/ui/placeholder';
import { Text } from '@/shared/ui/text';
import { MomentList } from '@/widgets/moment-list';
import { Suggestions } from './suggestions';

/** The profile, what might be tagged, and what is. */
export function PersonMoments({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const weeks = useJournal((state) => state.weeks);
  const people = usePeopleList();
  const { moments, companions, likely, unsure } = useMemo(() => {
    const own = momentsWith(weeks, person.id);
    return {
      moments: own,
      companions: oftenWith(own, person.id, people),
      ...untaggedMoments(weeks, person, people),
    };
  }, [weeks, person, people]);
  const [latest] = moments;

  const header = (
    <View className="gap-lg pt-lg">
      <View className="flex-row items-center gap-lg">
        <Avatar name={person.name} size={72} />
        <View className="flex-1 items-start gap-xs">
          <Text role="heading" variant="title" className="max-w-full">
            {person.name}
          </Text>
          {person.nicknames.length > 0 && (
            <Text className="max-w-full text-muted">
              {person.nicknames.join(', ')}
            </Text>
          )}
          {person.isPartner && (
            <Badge tone="on-tint" icon="heart" label={t('people.partner')} />
          )}
          <Text variant="label">
            {t('journal.moments', { count: moments.length })}
          </Text>
          {latest && (
            <Text variant="small" className="text-muted">
              {lastSeenLabel(latest.createdAt, t)}
            </Text>
          )}
        </View>
      </View>
      <PersonChips title={t('people.oftenWith')} people={companions} />
      <Suggestions
        title={t('people.untagged.likely')}
        personId={person.id}
        moments={likely}
      />
      <Suggestions
        title={t('people.untagged.unsure')}
        hint={t('people.untagged.unsureHint')}
        personId={person.id}
        moments={unsure}
      />
    </View>
  );

  return (
    <MomentList
      moments={moments}
      header={header}
      empty={
        <EmptyState
          icon="tag"
          title={t('people.noMomentsTitle')}
          message={t('people.noMomentsBody', { name: person.name })}
        />
      }
    />
  );
}
