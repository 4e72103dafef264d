import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCoordinates } from '@/shared/lib/format';
import { Icon, type IconName } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import type { Moment, Person } from '../lib/schemas';
import { MOOD_ICONS, WEATHER_ICONS } from './icons';

interface Props {
  moment: Pick<Moment, 'mood' | 'weather' | 'place'>;
  people?: Person[];
}

/** Who, where, mood and weather, as one wrapping line. */
export function MomentContext({ moment, people = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const { mood, weather, place } = moment;
  const facts: [IconName, string][] = [];
  if (people.length > 0) {
    facts.push(['users', people.map(({ name }) => name).join(', ')]);
  }
  if (place) {
    facts.push(['map-pin', place.label || formatCoordinates(place)]);
  }
  if (mood) facts.push([MOOD_ICONS[mood], t(`journal.mood.${mood}`)]);
  if (weather)
    facts.push([WEATHER_ICONS[weather], t(`journal.weather.${weather}`)]);
  if (facts.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-md gap-y-xs">
      {facts.map(([icon, words]) => (
        <View key={icon} className="max-w-full flex-row items-center gap-xs">
          <Icon name={icon} size={14} color="muted" />
          <Text variant="small" className="shrink text-muted">
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
}
