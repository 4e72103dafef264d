import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '../lib/classes';
import { Icon } from './icon';
import { RowWords } from './rows';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function CheckRow({
  label,
  hint,
  checked,
  onPress,
  role = 'checkbox',
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      className="min-h-5xl flex-row items-center gap-md py-xs active:opacity-70"
    >
      <View
        className={classes(
          'h-2xl w-2xl items-center justify-center border',
          role === 'radio' ? 'rounded-full' : 'rounded-[6px]',
          checked ? 'border-action bg-action' : 'border-outline'
        )}
      >
        {checked && <Icon name="check" size={16} color="on-action" />}
      </View>
      <RowWords label={label} hint={hint} />
    </Pressable>
  );
}
