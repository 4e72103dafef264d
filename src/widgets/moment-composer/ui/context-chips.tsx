import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MARKER_ICONS, MOOD_ICONS, WEATHER_ICONS } from '@/entities/journal';
import { MOODS, WEATHERS } from '@/entities/journal/lib/schemas';
import { Chip, ChipGroup } from '@/shared/ui/chip';
import type { PartProps } from '../model/part-props';

const MARKERS = ['best', 'hardest'] as const;

export function ContextChips({
  capture,
  moment: { marker, mood, weather },
}: PartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup title={t('capture.marker')}>
        {MARKERS.map((each) => (
          <Chip
            key={each}
            icon={MARKER_ICONS[each]}
            label={t(`journal.marker.${each}`)}
            selected={each === marker}
            onPress={() =>
              capture.set({ marker: each === marker ? 'none' : each })
            }
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('capture.mood')}>
        {MOODS.map((each) => (
          <Chip
            key={each}
            icon={MOOD_ICONS[each]}
            label={t(`journal.mood.${each}`)}
            selected={each === mood}
            onPress={() => capture.set({ mood: each === mood ? null : each })}
          />
        ))}
      </ChipGroup>
      <ChipGroup title={t('capture.weather')}>
        {WEATHERS.map((each) => (
          <Chip
            key={each}
            icon={WEATHER_ICONS[each]}
            label={t(`journal.weather.${each}`)}
            selected={each === weather}
            onPress={() =>
              capture.set({ weather: each === weather ? null : each })
            }
          />
        ))}
      </ChipGroup>
    </>
  );
}
