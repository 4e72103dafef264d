import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radii } from '../config/tokens';
import { classes } from '../lib/classes';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePalette } from './theme';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  className?: string;
}

/** A dashed place to add media. Drawn, as each platform dashes borders its own way. */
export function MediaWell({
  label,
  icon,
  onPress,
  className,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={classes(
        'min-h-[88px] overflow-hidden rounded-card bg-surface active:opacity-70',
        className
      )}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Rect
            width="100%"
            height="100%"
            rx={radii.card}
            fill="none"
            stroke={usePalette().outline}
            strokeWidth={2}
            strokeDasharray={[5, 5]}
          />
        </Svg>
      </View>
      <View className="grow items-center justify-center gap-xs p-sm">
        <Icon name={icon} size={24} color="action" />
        <Text variant="label" className="text-center">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
