import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorName } from '../config/tokens';
import { classes } from '../lib/classes';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePalette } from './theme';

const LOOKS = {
  primary: { box: 'bg-action', text: 'text-on-action', color: 'on-action' },
  tinted: { box: 'bg-action-tint', text: 'text-on-tint', color: 'on-tint' },
  outline: {
    box: 'border border-hairline bg-page',
    text: 'text-ink',
    color: 'ink',
  },
  plain: { box: '', text: 'text-action', color: 'action' },
  danger: { box: 'bg-danger-tint', text: 'text-danger', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** 44 high rather than 52. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  compact,
  busy,
  disabled,
  className,
}: ButtonProps): ReactNode {
  const { box, text, color } = LOOKS[look];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classes(
        'flex-row items-center justify-center gap-sm py-sm active:opacity-70',
        compact
          ? 'min-h-touch rounded-control px-md'
          : 'min-h-[52px] rounded-card px-lg',
        box,
        disabled && 'opacity-40',
        className
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        className={classes('shrink text-center', text)}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  disabled,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'h-touch w-touch items-center justify-center rounded-full active:opacity-60',
        disabled && 'opacity-40',
        className
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
