import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { markSvg } from '../config/mark';

export function AppMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={markSvg('rounded')} width={size} height={size} />
    </View>
  );
}
