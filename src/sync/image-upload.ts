import { UPLOAD_OPTIONS } from '@/api/client';
import { uploadReceiptImage } from '@/api/generated';
import { deleteImageUpload, listImageUploads } from '@/db/repositories/image-uploads';

import type { SyncContext } from './context';

export async function uploadPendingImages({
  database,
  client,
  services,
  publishChanges,
}: SyncContext): Promise<void> {
  for (const { receiptId, imageId } of listImageUploads(database)) {
    const file = await services.files.findImage(imageId);
    if (file !== null) {
      const body = { image: await services.files.createUploadPart(file) };
      await uploadReceiptImage({ client, path: { receiptId }, query: { imageId }, body, ...UPLOAD_OPTIONS });
    }
    deleteImageUpload(database, imageId);
    publishChanges();
  }
}
