import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useJournal, useToday } from '@/entities/journal';
import { dayLabel } from '@/entities/journal/lib/date-labels';
import { dayOf, wallClock } from '@/entities/journal/lib/week';
import { classes } from '@/shared/lib/classes';
import { LinkArea } from '@/shared/ui/card';
import { ScreenScroll } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { monthLabel } from '../lib/month-label';
import { momentsOn, monthRows, weeksOfMonth } from '../lib/periods';
import { Stepper } from './stepper';
import { WeekRow } from './week-list';

const CELL = 'min-h-[52px] flex-1 border-b border-r border-hairline';
const MOST_DOTS = 3;
const WEEKDAY = 'ddd';

function DayCell({
  day,
  count,
  isToday,
}: {
  day: string;
  count: number;
  isToday: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkArea
      href={`/period/${day}`}
      label={`${dayLabel(day, t)}, ${t('journal.moments', { count })}`}
      className={classes(
        CELL,
        'items-center gap-xs py-sm',
        isToday && 'bg-action'
      )}
    >
      <Text
        variant={isToday ? 'label' : 'small'}
        className={classes(isToday && 'text-on-action')}
      >
        {Number(day.slice(8))}
      </Text>
      <View className="flex-row gap-[3px]">
        {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, dot) => (
          <View
            key={dot}
            className={classes(
              'h-[6px] w-[6px] rounded-full',
              isToday ? 'bg-on-action' : 'bg-action'
            )}
          />
        ))}
      </View>
    </LinkArea>
  );
}

export function MonthView(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(today.slice(0, 7));
  const weeks = useJournal((state) => state.weeks);
  const weekStart = useJournal((state) => state.weekStart);
  const days = useMemo(
    () => momentsOn(weeks, month).map(({ createdAt }) => dayOf(createdAt)),
    [weeks, month]
  );
  const rows = monthRows(month, weekStart);
  return (
    <ScreenScroll className="gap-sm pt-sm">
      <Stepper
        unit="month"
        title={monthLabel(month, t)}
        onStep={(count) =>
          setMonth(wallClock(month).add(count, 'month').format('YYYY-MM'))
        }
      />
      <View aria-hidden className="flex-row">
        {rows[0]!.map((day) => (
          <Text
            key={day}
            variant="caption"
            className="flex-1 text-center text-muted"
          >
            {wallClock(day).format(WEEKDAY)}
          </Text>
        ))}
      </View>
      <View className="border-l border-t border-hairline">
        {rows.map((row) => (
          <View key={row[0]} className="flex-row">
            {row.map((day) =>
              day.startsWith(month) ? (
                <DayCell
                  key={day}
                  day={day}
                  isToday={day === today}
                  count={days.filter((each) => each === day).length}
                />
              ) : (
                <View key={day} className={classes(CELL, 'bg-surface')} />
              )
            )}
          </View>
        ))}
      </View>
      {days.length === 0 && (
        <Text variant="small" className="pt-sm text-center text-muted">
          {t('lookBack.emptyMonth')}
        </Text>
      )}
      <View>
        {weeksOfMonth(month, weekStart)
          .filter((weekKey) => weeks.has(weekKey))
          .map((weekKey) => (
            <WeekRow key={weekKey} weekKey={weekKey} />
          ))}
      </View>
    </ScreenScroll>
  );
}
