import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KIND_ICONS } from '@/entities/journal';
import { openCapture } from '@/shared/lib/navigation';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';

const KINDS = ['voice', 'photo', 'text'] as const;

export function CaptureRail(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-center gap-2xl border-t border-hairline pb-lg pt-sm">
      {KINDS.map((kind) => (
        <Pressable
          key={kind}
          role="button"
          onPress={() => openCapture(kind)}
          className="min-w-[72px] items-center gap-xs active:opacity-60"
        >
          <View className="h-[56px] w-[56px] items-center justify-center rounded-full border-2 border-action bg-action-tint">
            <Icon name={KIND_ICONS[kind]} size={24} color="action" />
          </View>
          <Text variant="tag">{t(`journal.kind.${kind}`)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
