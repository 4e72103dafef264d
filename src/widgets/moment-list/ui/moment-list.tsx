import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentCard } from '@/entities/journal';
import { dayLabel } from '@/entities/journal/lib/date-labels';
import type { Moment } from '@/entities/journal/lib/schemas';
import { dayOf } from '@/entities/journal/lib/week';
import { spacing } from '@/shared/config/tokens';
import { Text } from '@/shared/ui/text';

const GUTTERS = { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg };
// A new moment must come into view at the top, not push in above the fold.
const FREE_SCROLL = { disabled: true };

interface Props {
  /** Newest first. */
  moments: readonly Moment[];
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualised list of moment cards under day headings. */
export function MomentList({ moments, header, empty }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FlashList
      data={moments}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={FREE_SCROLL}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item, index }) => (
        <View className="gap-sm pt-sm">
          {dayOf(item.createdAt) !==
            dayOf(moments[index - 1]?.createdAt ?? '') && (
            <Text role="heading" variant="label" className="pt-md text-muted">
              {dayLabel(item.createdAt, t)}
            </Text>
          )}
          <MomentCard moment={item} />
        </View>
      )}
    />
  );
}
