import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BoundingBox } from '@/api/generated';
import { goBack } from '@/components/navigation/go-back';
import { IconButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Column, ContentColumn, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { Size } from '@/domain/receipts/images';
import { playHaptic } from '@/feedback/haptics';
import { showErrorToast } from '@/feedback/toast';
import { createStyles, useTheme } from '@/hooks/use-theme';

import { FrameOverlay } from './frame-overlay';
import { getInitialCropBox, GUIDE_BOX } from './guide-box';

const PHOTO_QUALITY = 0.9;

export interface CapturedPhoto {
  uri: string;
  cropBox: BoundingBox;
}

interface CameraCaptureProps {
  isActive: boolean;
  isPicking: boolean;
  onCapture: (photo: CapturedPhoto) => void;
  onOpenLibrary: () => void;
  onUnavailable: () => void;
}

export function CameraCapture({
  isActive,
  isPicking,
  onCapture,
  onOpenLibrary,
  onUnavailable,
}: CameraCaptureProps): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [previewSize, setPreviewSize] = useState<Size>({ width: 1, height: 1 });
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useMutation({
    mutationFn: async () => {
      playHaptic('key');
      const photo = await camera.current?.takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false });
      if (photo) onCapture({ uri: photo.uri, cropBox: getInitialCropBox(previewSize, photo) });
    },
    onError: () => showErrorToast(t('scan.captureFailed')),
  });
  const isBusy = isPicking || capture.isPending;

  return (
    <Column grow justify="space-between" onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}>
      {isActive && (
        <CameraView
          ref={camera}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <FrameOverlay box={GUIDE_BOX} />
      <Row style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="close" label={t('common:actions.close')} onPress={goBack} />
        <Text role="heading" variant="subtitle" align="center" grow>
          {t('scan.title')}
        </Text>
      </Row>
      <ContentColumn gap="lg" style={{ marginBottom: insets.bottom + SPACING.xl }}>
        <Text variant="footnote" align="center">
          {t('scan.hint')}
        </Text>
        <Row justify="space-around">
          <Touchable
            aria-label={t('scan.library')}
            disabled={isBusy}
            onPress={onOpenLibrary}
            style={styles.control}
          >
            <IconTile name="images" tone="neutral" size={TOUCH_TARGET} />
            <Text variant="caption" align="center">
              {t('scan.library')}
            </Text>
          </Touchable>
          <Touchable
            aria-label={t('scan.shutter')}
            disabled={isBusy || !isReady}
            onPress={capture.mutate}
            style={styles.shutter}
          >
            <View style={styles.shutterCenter}>
              {isBusy && <ActivityIndicator aria-hidden color={colors.page} />}
            </View>
          </Touchable>
          <Touchable
            role="switch"
            aria-label={t('scan.torch')}
            aria-checked={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
            style={styles.control}
          >
            <IconTile
              name={isTorchOn ? 'flash' : 'flash-off'}
              tone={isTorchOn ? 'warning' : 'neutral'}
              size={TOUCH_TARGET}
            />
            <Text variant="caption" align="center">
              {t('scan.torch')}
            </Text>
          </Touchable>
        </Row>
      </ContentColumn>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { padding: SPACING.sm, paddingRight: SPACING.sm + TOUCH_TARGET },
  control: { width: 104, alignItems: 'center', gap: SPACING.xs },
  shutter: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
}));
