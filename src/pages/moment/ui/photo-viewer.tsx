import type { ReactNode } from 'react';
import ImageViewing from 'react-native-image-viewing';
import { ViewerClose, type PhotoViewerProps } from './viewer-close';

export function PhotoViewer({ uri, onClose }: PhotoViewerProps): ReactNode {
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      onRequestClose={onClose}
      HeaderComponent={() => <ViewerClose onClose={onClose} />}
    />
  );
}
