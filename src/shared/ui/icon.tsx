import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../config/tokens';
import { usePalette } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = 'ink' }: Props): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={usePalette()[color]} />
    </View>
  );
}
