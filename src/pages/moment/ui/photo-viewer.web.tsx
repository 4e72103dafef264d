import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { ViewerClose, type PhotoViewerProps } from './viewer-close';

const BACKDROP = { flex: 1, backgroundColor: 'black' };

export function PhotoViewer({ uri, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const label = t('journal.kind.photo');
  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <View style={BACKDROP}>
        <Image
          accessibilityLabel={label}
          source={uri}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <ViewerClose onClose={onClose} />
      </View>
    </Modal>
  );
}
