import { useMemo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Place } from '@/entities/journal/lib/schemas';
import { usePalette } from '@/shared/ui/theme';
import { worldOutlines } from '../lib/outlines';

const PIXELS_PER_DEGREE = 14;

export function PlaceMap({ lat, lon }: Place): ReactNode {
  const { outline, action, page } = usePalette();
  const path = useMemo(() => {
    const narrowing = Math.cos((lat * Math.PI) / 180);
    const project = ([x = 0, y = 0]: number[]): string =>
      [(x - lon) * narrowing, lat - y]
        .map((degrees) => (degrees * PIXELS_PER_DEGREE).toFixed(1))
        .join(' ');
    return worldOutlines()
      .coordinates.map((line) => `M${line.map(project).join('L')}`)
      .join('');
  }, [lat, lon]);
  return (
    <Svg width="100%" height="100%" viewBox="-180 -120 360 240">
      <Path d={path} fill="none" stroke={outline} />
      <Circle r={8} fill={action} stroke={page} strokeWidth={2} />
    </Svg>
  );
}
