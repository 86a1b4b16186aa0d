import type { ReactNode } from 'react';
import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps } from '../services';

export function ImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  return <ImageViewing visible images={[{ uri }]} imageIndex={0} onRequestClose={onClose} />;
}
