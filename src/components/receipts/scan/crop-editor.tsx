import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { BoundingBox } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { StoredImage } from '@/db/repositories/receipts';
import { type Corner, fitSize, moveCorner, type Size } from '@/domain/receipts/images';
import { showErrorToast } from '@/feedback/toast';
import { useServices } from '@/hooks/use-runtime';

import { useAspectRatio } from '../use-aspect-ratio';
import { CORNERS, FrameOverlay } from './frame-overlay';
import { storeCroppedImage } from './store-image';

interface CornerHandleProps {
  corner: Corner;
  box: BoundingBox;
  imageSize: Size;
  /** The offset is in fractions of the image. */
  onMove: (offset: { x: number; y: number }) => void;
}

function CornerHandle({ corner, box, imageSize, onMove }: CornerHandleProps): ReactNode {
  const { t } = useTranslation('receipts');
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onMove({ x: changeX / imageSize.width, y: changeY / imageSize.height }),
    );
  const left = (box.x + (corner.endsWith('Right') ? box.width : 0)) * imageSize.width;
  const top = (box.y + (corner.startsWith('bottom') ? box.height : 0)) * imageSize.height;
  return (
    <GestureDetector gesture={pan}>
      <View accessible aria-label={t(`crop.corners.${corner}`)} style={[styles.handle, { left, top }]} />
    </GestureDetector>
  );
}

interface CropEditorProps {
  uri: string;
  initialBox: BoundingBox;
  cancelLabel: string;
  onCancel: () => void;
  onStored: (image: StoredImage) => void;
}

export function CropEditor({ uri, initialBox, cancelLabel, onCancel, onStored }: CropEditorProps): ReactNode {
  const { t } = useTranslation('receipts');
  const services = useServices();
  const [box, setBox] = useState(initialBox);
  const [aspectRatio, measureImage] = useAspectRatio();
  const [area, setArea] = useState<Size | null>(null);
  const imageSize =
    area && fitSize(aspectRatio, { width: area.width - TOUCH_TARGET, height: area.height - TOUCH_TARGET });
  const crop = useMutation({
    mutationFn: () => storeCroppedImage(services, uri, box),
    onError: () => showErrorToast(t('scan.storeFailed')),
  });

  const footer = (
    <Row gap="sm">
      <Button size="large" variant="outline" label={cancelLabel} onPress={onCancel} />
      <Button
        size="large"
        grow
        icon="checkmark"
        label={t('crop.confirm')}
        isBusy={crop.isPending}
        onPress={() => crop.mutate(undefined, { onSuccess: onStored })}
      />
    </Row>
  );

  return (
    <Page
      title={t('crop.title')}
      caption={t('crop.hint')}
      onBack={onCancel}
      footer={footer}
      isScrollable={false}
    >
      <Column
        grow
        align="center"
        justify="center"
        style={styles.area}
        onLayout={(event) => setArea(event.nativeEvent.layout)}
      >
        {imageSize && (
          <View>
            <View style={[imageSize, styles.image]}>
              <Image
                aria-hidden
                source={{ uri }}
                contentFit="contain"
                cachePolicy="none"
                onLoad={measureImage}
                style={StyleSheet.absoluteFill}
              />
              <FrameOverlay box={box} />
            </View>
            {CORNERS.map((corner) => (
              <CornerHandle
                key={corner}
                corner={corner}
                box={box}
                imageSize={imageSize}
                onMove={(offset) => setBox((currentBox) => moveCorner(currentBox, corner, offset))}
              />
            ))}
          </View>
        )}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  // Keeps the handles away from the screen's edges, where a drag is the system's back gesture.
  area: { marginHorizontal: SPACING.xl },
  // The margin keeps each handle inside its parent, where it can be touched, and centres it on its corner.
  image: { margin: TOUCH_TARGET / 2 },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
});
