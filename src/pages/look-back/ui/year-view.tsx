import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useJournal, useToday } from '@/entities/journal';
import { wallClock } from '@/entities/journal/lib/week';
import { capitalise } from '@/shared/lib/format';
import { LinkCard } from '@/shared/ui/card';
import { ScreenScroll } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { momentsOn } from '../lib/periods';
import { Stepper } from './stepper';
import { Tally } from './tally';

export function YearView(): ReactNode {
  const today = useToday();
  const [year, setYear] = useState(Number(today.slice(0, 4)));
  const weeks = useJournal((state) => state.weeks);
  const moments = useMemo(() => momentsOn(weeks, String(year)), [weeks, year]);
  const months = Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`
  );
  return (
    <ScreenScroll className="gap-sm pt-sm">
      <Stepper
        unit="year"
        title={String(year)}
        onStep={(count) => setYear(year + count)}
      />
      <View className="flex-row flex-wrap gap-sm">
        {months.map((month) => (
          <LinkCard
            key={month}
            href={`/period/${month}`}
            className="grow basis-[45%] gap-xs p-md wide:basis-[30%]"
          >
            <Text variant="strong">
              {capitalise(wallClock(month).format('MMMM'))}
            </Text>
            <Tally
              moments={moments.filter(({ createdAt }) =>
                createdAt.startsWith(month)
              )}
            />
          </LinkCard>
        ))}
      </View>
    </ScreenScroll>
  );
}
