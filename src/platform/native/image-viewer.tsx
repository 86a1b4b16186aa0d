import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ImageViewing from 'react-native-image-viewing';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';

import type { ImageViewerProps } from '../services';

const HEADER_STYLE = { padding: SPACING.sm, marginTop: initialWindowMetrics?.insets.top };

export function ImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  // The library's own header puts its close button under Android's status bar.
  const renderHeader = (): ReactNode => (
    <Row justify="flex-end" style={HEADER_STYLE}>
      <IconButton
        icon="close"
        color="onAccent"
        background="onAccentSurface"
        label={t('actions.close')}
        onPress={onClose}
      />
    </Row>
  );
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      onRequestClose={onClose}
      HeaderComponent={renderHeader}
    />
  );
}
