import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { settings } from '@/entities/settings';
import { LockSetting } from '@/features/app-lock';
import { useAction } from '@/shared/lib/use-action';
import { AppMark } from '@/shared/ui/app-mark';
import { Button } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { ErrorNotice } from '@/shared/ui/notice';
import { BareScreen } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';

const POINTS = [
  ['capture', 'zap'],
  ['story', 'book-open'],
  ['private', 'shield'],
] as const;

export function OnboardingPage(): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useAction();
  return (
    <BareScreen
      footer={
        <>
          <ErrorNotice message={error} />
          <Button
            label={t('home.welcome.start')}
            busy={busy}
            onPress={() => run(() => settings.update({ onboarded: true }))}
          />
        </>
      }
    >
      <View className="gap-md">
        <AppMark size={56} />
        <Text role="heading" variant="hero">
          {t('home.welcome.title')}
        </Text>
      </View>
      <View className="gap-lg">
        {POINTS.map(([point, icon]) => (
          <View key={point} className="flex-row gap-md">
            <Icon name={icon} size={22} color="action" />
            <View className="flex-1">
              <Text variant="strong">{t(`home.welcome.${point}Title`)}</Text>
              <Text variant="small" className="text-muted">
                {t(`home.welcome.${point}Body`)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <View className="overflow-hidden rounded-card border border-hairline">
        <LockSetting />
      </View>
    </BareScreen>
  );
}
