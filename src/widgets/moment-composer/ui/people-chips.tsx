import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useJournal, usePeopleList } from '@/entities/journal';
import { peopleIn } from '@/entities/journal/lib/moment';
import { PersonFormSheet } from '@/features/person-edit';
import { Chip, ChipGroup } from '@/shared/ui/chip';
import type { PartProps } from '../model/part-props';

const OFFERED = 6;
const RECENT_WEEKS = 8;

export function PeopleChips({ capture, moment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const people = useJournal((state) => state.people);
  const weeks = useJournal((state) => state.weeks);
  const everyone = usePeopleList();
  const [showAll, setShowAll] = useState(false);
  const [adding, setAdding] = useState(false);
  const recentFirst = useMemo(() => {
    const recent = [...weeks.keys()]
      .sort()
      .reverse()
      .slice(0, RECENT_WEEKS)
      .flatMap((key) => weeks.get(key) ?? [])
      .flatMap((each) => peopleIn(each, people));
    return [...new Set([...recent, ...people.values()])];
  }, [weeks, people]);
  const shown = new Set([
    ...(showAll ? recentFirst : recentFirst.slice(0, OFFERED)),
    ...peopleIn(moment, people),
  ]);

  return (
    <View>
      <ChipGroup title={t('capture.people')}>
        {[...shown].map(({ id, name, nicknames: [nickname] }) => {
          const tagged = moment.personIds.includes(id);
          const hasNamesake = everyone.some(
            (other) => other.name === name && other.id !== id
          );
          return (
            <Chip
              key={id}
              label={hasNamesake && nickname ? `${name} (${nickname})` : name}
              selected={tagged}
              onPress={() => capture.tag(id, !tagged)}
            />
          );
        })}
        {shown.size < people.size && (
          <Chip
            icon="users"
            label={t('capture.everyone')}
            onPress={() => setShowAll(true)}
          />
        )}
        <Chip
          icon="user-plus"
          label={t('capture.newPerson')}
          onPress={() => setAdding(true)}
        />
      </ChipGroup>
      {adding && (
        <PersonFormSheet
          onSaved={(id) => capture.tag(id, true)}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}
