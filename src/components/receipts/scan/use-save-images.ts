import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/go-back';
import { getRecord } from '@/db/record-store';
import { createReceipt, replaceReceiptImage, type StoredImage } from '@/db/repositories/receipts';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useServices } from '@/hooks/use-runtime';

export type ScanTarget = {
  /** The entry to compare the new receipt with. */
  transactionId?: string;
  /** The receipt whose image is replaced. */
  receiptId?: string;
};

/** Returns a function that saves stored images as receipts and opens the result. */
export function useSaveImages({ transactionId, receiptId }: ScanTarget): (images: StoredImage[]) => void {
  const { t } = useTranslation('receipts');
  const { files, reportError } = useServices();

  const createReceipts = useLocalMutation(
    (context, images: StoredImage[]) =>
      images.map((image) => createReceipt(context, image, transactionId).id),
    (ids) => {
      if (ids.length === 1) return router.replace(`/receipts/${ids[0]}`);
      router.dismissTo('/receipts');
      showToast(t('scan.added', { count: ids.length }));
    },
  );
  const replaceImage = useLocalMutation(
    (context, { id, image }: { id: string; image: StoredImage }) => {
      const previousImageId = getRecord(context.database, 'receipt', id).imageId;
      replaceReceiptImage(context, id, image);
      return previousImageId;
    },
    (previousImageId) => {
      files.deleteImage(previousImageId).catch(reportError);
      goBack();
    },
  );

  return (images) => {
    const [image] = images;
    if (image === undefined) return;
    if (receiptId === undefined) createReceipts(images);
    else replaceImage({ id: receiptId, image });
  };
}
