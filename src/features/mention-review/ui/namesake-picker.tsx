import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/entities/journal';
import { nameKey } from '@/entities/journal/lib/mention-tokens';
import { lastSeenLabel, standings } from '@/entities/journal/lib/people-stats';
import type { Person } from '@/entities/journal/lib/schemas';
import { CheckRow } from '@/shared/ui/check-row';
import { Question } from './question';

interface Props {
  namesakes: Person[];
  /** Null for none of them, undefined until answered. */
  picked: string | null | undefined;
  onPick: (personId: string | null) => void;
}

export function NamesakePicker({
  namesakes,
  picked,
  onPick,
}: Props): ReactNode {
  const { t } = useTranslation();
  const weeks = useJournal((state) => state.weeks);
  const loaded = useJournal((state) => state.loaded);
  const options = useMemo(
    () => standings(weeks, namesakes),
    [weeks, namesakes]
  );
  const firstNames = namesakes.map(({ name }) => name.split(' ')[0] ?? '');
  const title =
    new Set(firstNames.map(nameKey)).size === 1
      ? t('mentions.which', { name: firstNames[0] })
      : t('mentions.whichOne');
  return (
    <Question title={title} role="radiogroup">
      {options.map(({ person, lastSeen }) => (
        <CheckRow
          key={person.id}
          role="radio"
          label={person.name}
          hint={[
            person.nicknames.join(', '),
            loaded && lastSeenLabel(lastSeen, t),
          ]
            .filter(Boolean)
            .join(' · ')}
          checked={picked === person.id}
          onPress={() => onPick(person.id)}
        />
      ))}
      <CheckRow
        role="radio"
        label={t('mentions.nobody')}
        checked={picked === null}
        onPress={() => onPick(null)}
      />
    </Question>
  );
}
