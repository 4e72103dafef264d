import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '../lib/classes';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, selected, icon }: Props): ReactNode {
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch max-w-full justify-center active:opacity-70"
    >
      <View
        className={classes(
          'min-h-[36px] flex-row items-center justify-center gap-[6px] rounded-full border px-md py-xs',
          selected ? 'border-action bg-action' : 'border-hairline bg-page'
        )}
      >
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={selected ? 'on-action' : 'muted'}
          />
        )}
        <Text
          variant="small"
          className={classes('shrink', selected && 'text-on-action')}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Chips that wrap, under an optional heading. */
export function ChipGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={title}>
      {title ? (
        <Text variant="label" className="text-muted">
          {title}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-x-sm">{children}</View>
    </View>
  );
}
