import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MARKER_ICONS } from '@/entities/journal';
import type { Moment } from '@/entities/journal/lib/schemas';
import { Badge } from '@/shared/ui/badge';
import { Text } from '@/shared/ui/text';

const MARKERS = ['best', 'hardest'] as const;

/** How many moments there are, and how many of them are marked. */
export function Tally({ moments }: { moments: readonly Moment[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-sm">
      <Text variant="small" className="text-muted">
        {t('journal.moments', { count: moments.length })}
      </Text>
      {MARKERS.map((marker) => {
        const count = moments.filter((each) => each.marker === marker).length;
        return (
          count > 0 && (
            <Badge
              key={marker}
              tone={marker}
              icon={MARKER_ICONS[marker]}
              label={t(`lookBack.${marker}`, { count })}
            />
          )
        );
      })}
    </View>
  );
}
