import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ReceiptField } from '@/domain/receipts/fields';
import type { Receipt } from '@/domain/records';
import { useReceiptImage } from '@/hooks/use-receipt-image';
import { useServices, useSessionState } from '@/hooks/use-runtime';
import { createStyles } from '@/hooks/use-theme';

import { getBoxStyle } from './box-style';
import { useAspectRatio } from './use-aspect-ratio';

const MAX_IMAGE_HEIGHT = 420;

function FieldOutline({ field: { extracted, isUncertain } }: { field: ReceiptField }): ReactNode {
  const styles = useStyles();
  if (!extracted?.box) return null;
  return (
    <View style={getBoxStyle(extracted.box)}>
      <View style={[styles.outline, isUncertain && styles.uncertainOutline]} />
    </View>
  );
}

function ZoomableImage({ uri, outlinedFields }: { uri: string; outlinedFields: ReceiptField[] }): ReactNode {
  const { t } = useTranslation('receipts');
  const styles = useStyles();
  const { ImageViewer } = useServices();
  // The viewer is a native modal, which would stay above the lock screen.
  const isLocked = useSessionState((state) => state.isLocked);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [aspectRatio, measureImage] = useAspectRatio();

  return (
    <>
      <Touchable
        aria-label={t('image.zoom')}
        pressedScale={0.99}
        onPress={() => setIsViewerOpen(true)}
        style={styles.panel}
      >
        <View style={[styles.imageFrame, { maxWidth: MAX_IMAGE_HEIGHT * aspectRatio }]}>
          <View style={{ aspectRatio }}>
            <Image
              aria-hidden
              source={{ uri }}
              contentFit="contain"
              cachePolicy="memory"
              onLoad={measureImage}
              style={StyleSheet.absoluteFill}
            />
            {outlinedFields.map((field) => (
              <FieldOutline key={field.name} field={field} />
            ))}
          </View>
        </View>
        <View style={styles.zoomIcon}>
          <IconTile name="expand" size={32} />
        </View>
      </Touchable>
      {isViewerOpen && !isLocked && <ImageViewer uri={uri} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

export function ImagePlaceholder({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" justify="center" style={[styles.panel, styles.placeholder]}>
      <IconTile name="image" tone="neutral" />
      <Text variant="footnote" color="secondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

interface ReceiptImageProps {
  receipt: Pick<Receipt, 'id' | 'imageId'>;
  outlinedFields?: ReceiptField[];
}

export function ReceiptImage({ receipt, outlinedFields = [] }: ReceiptImageProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { data: file, errorUpdateCount } = useReceiptImage(receipt);
  if (!file)
    return <ImagePlaceholder message={t(errorUpdateCount > 0 ? 'image.unavailable' : 'image.loading')} />;
  return <ZoomableImage key={file.uri} uri={file.uri} outlinedFields={outlinedFields} />;
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 96,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.track,
  },
  placeholder: { minHeight: 180 },
  imageFrame: { width: '100%', borderRadius: RADIUS.sm, overflow: 'hidden' },
  outline: { flex: 1, margin: -2, borderWidth: 1.5, borderRadius: 3, borderColor: colors.accentFill },
  uncertainOutline: { borderColor: colors.warning, borderStyle: 'dashed' },
  zoomIcon: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
