import { useCameraPermissions } from 'expo-camera';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast } from '@/feedback/toast';
import { useServices } from '@/hooks/use-runtime';

import { CameraCapture, type CapturedPhoto } from './camera-capture';
import { CameraUnavailable } from './camera-unavailable';
import { CropEditor } from './crop-editor';
import { DarkThemeView } from './dark-theme-view';
import { useLibraryPick } from './use-library-pick';
import { type ScanTarget, useSaveImages } from './use-save-images';

const MAX_PICK_COUNT = 20;

/** Asks on first use, and checks again when the user returns from the system's settings. */
function useCameraAccess(): ReturnType<typeof useCameraPermissions> {
  const { connectivity } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUndetermined) void requestPermission();
  }, [isUndetermined, requestPermission]);
  useEffect(() => connectivity.subscribeToForeground(refreshPermission), [connectivity, refreshPermission]);
  return [permission, requestPermission, refreshPermission];
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation('receipts');
  const target = useLocalSearchParams<ScanTarget>();
  const [permission, requestPermission] = useCameraAccess();
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const saveImages = useSaveImages(target);
  const libraryPick = useLibraryPick(
    target.transactionId || target.receiptId ? 1 : MAX_PICK_COUNT,
    saveImages,
  );
  const libraryProps = { isPicking: libraryPick.isPending, onOpenLibrary: libraryPick.mutate };
  // The toast of the sale that was just saved would cover the controls.
  useEffect(hideToast, []);

  if (permission?.status === 'denied') {
    const cause = permission.canAskAgain ? 'denied' : 'blocked';
    return <CameraUnavailable cause={cause} onRetry={requestPermission} {...libraryProps} />;
  }
  if (hasCameraFailed)
    return <CameraUnavailable cause="failed" onRetry={() => setHasCameraFailed(false)} {...libraryProps} />;

  return (
    <DarkThemeView>
      {photo === null ? (
        <CameraCapture
          hasPermission={permission?.granted ?? false}
          onCapture={setPhoto}
          onUnavailable={() => setHasCameraFailed(true)}
          {...libraryProps}
        />
      ) : (
        <CropEditor
          uri={photo.uri}
          initialBox={photo.cropBox}
          cancelLabel={t('actions.retake')}
          onCancel={() => setPhoto(null)}
          onStored={(image) => saveImages([image])}
        />
      )}
    </DarkThemeView>
  );
}
