import { useCameraPermissions } from 'expo-camera';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToast } from '@/feedback/toast';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useServices } from '@/hooks/use-runtime';

import { CameraCapture, type CapturedPhoto } from './camera-capture';
import { CameraUnavailable } from './camera-unavailable';
import { CropEditor } from './crop-editor';
import { DarkThemeView } from './dark-theme-view';
import { useLibraryPick } from './use-library-pick';
import { type ScanTarget, useSaveImages } from './use-save-images';

const MAX_PICK_COUNT = 20;

/**
 * Requests a missing permission once, and checks it again when the user returns from the system's settings.
 * It ignores `canAskAgain`, which Android also clears for a dismissed dialog and restores only on a request.
 */
function useCameraAccess(): ReturnType<typeof useCameraPermissions> {
  const { connectivity } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const isMissing = permission?.granted === false;

  useEffect(() => {
    if (isMissing) void requestPermission();
  }, [isMissing, requestPermission]);
  useEffect(() => connectivity.subscribeToForeground(refreshPermission), [connectivity, refreshPermission]);
  return [permission, requestPermission, refreshPermission];
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation('receipts');
  const target = useLocalSearchParams<ScanTarget>();
  const [permission, requestPermission] = useCameraAccess();
  const isCameraActive = useIsScreenVisible() && permission?.granted === true;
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
          // The key disables the shutter until a restarted camera is ready; on Android an earlier capture never settles.
          key={String(isCameraActive)}
          isActive={isCameraActive}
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
