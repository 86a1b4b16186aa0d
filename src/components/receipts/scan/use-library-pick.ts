import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { StoredImage } from '@/db/repositories/receipts';
import { ImageError } from '@/domain/receipts/images';
import { getErrorMessage } from '@/feedback/error-message';
import { hideToast, showErrorToast } from '@/feedback/toast';
import { useServices } from '@/hooks/use-runtime';
import { i18n } from '@/locales';

import { storePickedImage } from './store-image';

/** Opens the photo library and passes the valid images to `onStored`. An invalid file is reported and skipped. */
export function useLibraryPick(
  selectionLimit: number,
  onStored: (images: StoredImage[]) => void,
): UseMutationResult<void, Error, void> {
  const services = useServices();

  function describeFailure(error: unknown): string {
    if (error instanceof ImageError) return i18n.t(`apiErrors.${error.code}`);
    services.reportError(error);
    return i18n.t('receipts:scan.storeFailed');
  }

  async function pickImages(): Promise<void> {
    hideToast();
    const storedImages: StoredImage[] = [];
    const failureMessages: string[] = [];
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const image of await services.pickers.pickImages(selectionLimit)) {
      try {
        storedImages.push(await storePickedImage(services, image));
      } catch (error) {
        failureMessages.push(describeFailure(error));
      }
    }
    onStored(storedImages);

    const [message] = failureMessages;
    if (message === undefined) return;
    const count = failureMessages.length;
    showErrorToast(storedImages.length === 0 ? message : i18n.t('receipts:scan.skipped', { count, message }));
  }

  return useMutation({ mutationFn: pickImages, onError: (error) => showErrorToast(getErrorMessage(error)) });
}
