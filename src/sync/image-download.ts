import type { ApiClient } from '@/api/client';
import { downloadReceiptImage } from '@/api/generated';
import type { Receipt } from '@/domain/records';
import type { LocalFile } from '@/platform/services';

import type { DeviceContext } from './context';

/** Returns the receipt's image from this device, after downloading it if another device took it. */
export async function loadReceiptImage(
  { services: { files }, stores }: DeviceContext,
  client: ApiClient,
  { id: receiptId, imageId }: Pick<Receipt, 'id' | 'imageId'>,
): Promise<LocalFile | null> {
  const storedFile = await files.findImage(imageId);
  if (storedFile !== null) return storedFile;

  // React Native's Blob has no method that returns its bytes.
  const { data } = await downloadReceiptImage({
    client,
    path: { receiptId },
    query: { imageId },
    responseType: 'arraybuffer',
  });
  if (!(data instanceof ArrayBuffer)) throw new TypeError(`image ${imageId} must arrive as an ArrayBuffer`);
  // The device was wiped during the download.
  if (stores.session.getState().deviceToken === null) return null;
  await files.saveImage(imageId, new Uint8Array(data));
  return files.findImage(imageId);
}
