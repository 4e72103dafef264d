import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { usePalette } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <View className="items-center gap-sm px-lg py-2xl">
      <View className="h-[56px] w-[56px] items-center justify-center rounded-full bg-surface">
        <Icon name={icon} size={24} color="muted" />
      </View>
      <Text variant="subheading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" className="max-w-[320px] text-center text-muted">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center py-4xl">
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={usePalette().action}
      />
    </View>
  );
}
