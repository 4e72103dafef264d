import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/shared/config/tokens';
import { IconButton } from '@/shared/ui/button';
import { ThemeRoot } from '@/shared/ui/theme';

export interface PhotoViewerProps {
  uri: string;
  onClose: () => void;
}

export function ViewerClose({
  onClose,
}: Pick<PhotoViewerProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <ThemeRoot className="self-end px-lg">
      <View style={{ paddingTop: top + spacing.sm }}>
        <IconButton
          label={t('common.close')}
          icon="x"
          color="on-scrim"
          className="bg-scrim"
          onPress={onClose}
        />
      </View>
    </ThemeRoot>
  );
}
