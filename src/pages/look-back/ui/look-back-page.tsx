import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useJournal } from '@/entities/journal';
import { classes } from '@/shared/lib/classes';
import { Loading } from '@/shared/ui/placeholder';
import { Screen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { MonthView } from './month-view';
import { WeekList } from './week-list';
import { YearView } from './year-view';

const VIEWS = { week: WeekList, month: MonthView, year: YearView };
const SCALES = ['week', 'month', 'year'] as const;

export function LookBackPage(): ReactNode {
  const { t } = useTranslation();
  const loaded = useJournal((state) => state.loaded);
  const [scale, setScale] = useState<keyof typeof VIEWS>('week');
  const Content = loaded ? VIEWS[scale] : Loading;
  return (
    <Screen tab title={t('home.tabs.lookBack')}>
      <View role="tablist" className="flex-row border-b border-hairline px-lg">
        {SCALES.map((each) => (
          <Pressable
            key={each}
            role="tab"
            aria-selected={each === scale}
            onPress={() => setScale(each)}
            className={classes(
              'min-h-touch flex-1 items-center justify-center border-b-2 active:opacity-70',
              each === scale ? 'border-action' : 'border-page'
            )}
          >
            <Text
              variant="strong"
              className={each === scale ? 'text-action' : 'text-muted'}
            >
              {t(`lookBack.scale.${each}`)}
            </Text>
          </Pressable>
        ))}
      </View>
      <Content />
    </Screen>
  );
}
