import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/shared/ui/chip';
import type { Person } from '../lib/schemas';

interface Props {
  title: string;
  people: readonly Pick<Person, 'id' | 'name'>[];
}

/** Each chip opens that person's page. */
export function PersonChips({ title, people }: Props): ReactNode {
  if (people.length === 0) return null;
  return (
    <ChipGroup title={title}>
      {people.map(({ id, name }) => (
        <Chip
          key={id}
          icon="user"
          label={name}
          onPress={() => router.push(`/person/${id}`)}
        />
      ))}
    </ChipGroup>
  );
}
