import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoundingBox } from '@/api/generated';
import { RADIUS } from '@/constants/theme';
import { fitSize } from '@/domain/receipts/images';
import type { Receipt } from '@/domain/records';
import { useReceiptImage } from '@/hooks/use-receipt-image';
import { createStyles } from '@/hooks/use-theme';

import { useAspectRatio } from '../use-aspect-ratio';

const VIEW_HEIGHT = 88;
/** The largest share of the view's width and height that the text takes. */
const TEXT_FRACTIONS = { width: 0.8, height: 0.4 };

/** Magnifies the part of the image that a field was read from, to compare it with the input beneath. */
export function FieldRegion({ receipt, box }: { receipt: Receipt; box: BoundingBox }): ReactNode {
  const styles = useStyles();
  const file = useReceiptImage(receipt).data;
  const [viewWidth, setViewWidth] = useState(0);
  const [aspectRatio, measureImage] = useAspectRatio();
  if (!file || box.width * box.height === 0) return null;

  const size = fitSize(aspectRatio, {
    width: (viewWidth * TEXT_FRACTIONS.width) / box.width,
    height: (VIEW_HEIGHT * TEXT_FRACTIONS.height) / box.height,
  });
  const left = viewWidth / 2 - (box.x + box.width / 2) * size.width;
  const top = VIEW_HEIGHT / 2 - (box.y + box.height / 2) * size.height;
  return (
    <View aria-hidden style={styles.view} onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}>
      <Image
        source={{ uri: file.uri }}
        cachePolicy="memory"
        onLoad={measureImage}
        style={[styles.image, size, { left, top }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  view: {
    height: VIEW_HEIGHT,
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.strongBorder,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
}));
