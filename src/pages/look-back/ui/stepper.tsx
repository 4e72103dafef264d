import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/shared/ui/button';
import { Text } from '@/shared/ui/text';

interface Props {
  title: string;
  unit: 'month' | 'year';
  onStep: (count: number) => void;
}

export function Stepper({ title, unit, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <Text role="heading" variant="subheading" className="flex-1">
        {title}
      </Text>
      <IconButton
        icon="chevron-left"
        label={t(`lookBack.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t(`lookBack.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
