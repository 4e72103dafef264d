import type { IconName } from '@/shared/ui/icon';
import type { Moment, Mood, Weather } from '../lib/schemas';

export const KIND_ICONS: Record<Moment['kind'], IconName> = {
  text: 'edit-3',
  voice: 'mic',
  photo: 'camera',
  video: 'video',
};

export const MARKER_ICONS = { best: 'star', hardest: 'anchor' } as const;

export const MOOD_ICONS: Record<Mood, IconName> = {
  1: 'frown',
  2: 'frown',
  3: 'meh',
  4: 'smile',
  5: 'smile',
};

export const WEATHER_ICONS: Record<Weather, IconName> = {
  sunny: 'sun',
  cloudy: 'cloud',
  rain: 'cloud-rain',
  snow: 'cloud-snow',
  wind: 'wind',
  hot: 'thermometer',
  cold: 'thermometer',
};
