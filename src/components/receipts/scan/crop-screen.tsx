import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/go-back';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { FULL_IMAGE_BOX } from '@/domain/receipts/images';
import type { Receipt } from '@/domain/records';
import { useReceipt } from '@/hooks/use-receipt';
import { useReceiptImage } from '@/hooks/use-receipt-image';

import { ReceiptImage } from '../receipt-image';
import { ReceiptNotFound } from '../receipt-not-found';
import { CropEditor } from './crop-editor';
import { DarkThemeView } from './dark-theme-view';
import { useSaveImages } from './use-save-images';

function StoredImageEditor({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const file = useReceiptImage(receipt).data;
  const saveImages = useSaveImages({ receiptId: receipt.id });
  if (!file) {
    return (
      <Page title={t('crop.title')}>
        <ReceiptImage receipt={receipt} />
      </Page>
    );
  }
  return (
    <DarkThemeView>
      <CropEditor
        uri={file.uri}
        initialBox={FULL_IMAGE_BOX}
        cancelLabel={t('common:actions.cancel')}
        onCancel={goBack}
        onStored={({ imageId }) => saveImages([{ imageId, imageHash: receipt.imageHash }])}
      />
    </DarkThemeView>
  );
}

/** Crops the image of a saved receipt, which is then read again. */
export function CropScreen(): ReactNode {
  const { t } = useTranslation('receipts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReceipt(id);
  if (query.data) return <StoredImageEditor receipt={query.data} />;
  return (
    <Page title={t('crop.title')}>
      <QueryView query={query}>{() => <ReceiptNotFound />}</QueryView>
    </Page>
  );
}
