/** Takes each queued receipt image through its stages: upload, then extraction and evaluation. */
import { UPLOAD_OPTIONS } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { type ErrorCode, extractReceipt, uploadReceiptImage } from '@/api/generated';
import type { Database } from '@/db/database';
import { findRecord } from '@/db/record-store';
import { getDeviceState } from '@/db/repositories/device-state';
import {
  completeImageUpload,
  type ImageUpload,
  listImageUploads,
  updateImageUpload,
} from '@/db/repositories/image-uploads';
import { listPendingRecordIds } from '@/db/repositories/outbox';
import { saveExtraction } from '@/db/repositories/receipts';

import { performBackgroundAction } from './background-action';
import type { SyncContext } from './context';

/** Answers that the same request would get again. Only a member's Retry repeats it. */
const REFUSAL_CODES: ErrorCode[] = [
  'invalid_image',
  'image_too_large',
  'request_too_large',
  'invalid_request',
  'not_found',
];

async function uploadImage(context: SyncContext, upload: ImageUpload): Promise<void> {
  const { receiptId, imageId, stage } = upload;
  if (stage !== 'upload') return;
  const { database, client, services } = context;
  const file = await services.files.findImage(imageId);
  // Another device may have taken the image, in which case the server already has it.
  if (file !== null) {
    const body = { image: await services.files.createUploadPart(file) };
    await uploadReceiptImage({ client, path: { receiptId }, query: { imageId }, body, ...UPLOAD_OPTIONS });
  }
  updateImageUpload(database, upload, { stage: 'extraction' });
  context.publishChanges();
}

/** False once the device is revoked, or the receipt has been retaken, deleted or read by another device. */
function needsExtraction(database: Database, { receiptId, imageId }: ImageUpload): boolean {
  const receipt = findRecord(database, 'receipt', receiptId);
  return receipt?.imageId === imageId && receipt.extraction === null && !getDeviceState(database).isRevoked;
}

async function extractImage(context: SyncContext, upload: ImageUpload): Promise<void> {
  const { database, client } = context;
  const { receiptId, imageId } = upload;
  if (!needsExtraction(database, upload)) return;
  const { data: extraction } = await extractReceipt({ client, path: { receiptId }, query: { imageId } });
  if (needsExtraction(database, upload))
    performBackgroundAction(context, (writeContext) => saveExtraction(writeContext, receiptId, extraction));
}

/** Throws if the image should be tried again. */
async function processImage(context: SyncContext, upload: ImageUpload): Promise<void> {
  const { database } = context;
  try {
    await uploadImage(context, upload);
    await extractImage(context, upload);
    completeImageUpload(database, upload);
  } catch (error) {
    updateImageUpload(database, upload, { failureCount: upload.failureCount + 1 });
    if (!REFUSAL_CODES.some((code) => hasErrorCode(error, code))) throw error;
    updateImageUpload(database, upload, { stage: 'refused' });
  } finally {
    context.publishChanges();
  }
}

/** The server takes an image only after its receipt; the sync that pushes one requests another run. */
function findNextUpload(database: Database, attemptedIds: Set<string>): ImageUpload | undefined {
  const pendingReceiptIds = listPendingRecordIds(database, 'receipt');
  return listImageUploads(database).find(
    ({ imageId, receiptId }) => !attemptedIds.has(imageId) && !pendingReceiptIds.has(receiptId),
  );
}

/** Attempts every queued image once, then throws the first failure, so that the task backs off and retries. */
export async function uploadPendingImages(context: SyncContext): Promise<void> {
  const attemptedIds = new Set<string>();
  const errors: unknown[] = [];
  let upload = findNextUpload(context.database, attemptedIds);
  while (upload !== undefined) {
    attemptedIds.add(upload.imageId);
    await processImage(context, upload).catch((error: unknown) => errors.push(error));
    upload = findNextUpload(context.database, attemptedIds);
  }
  if (errors.length > 0) throw errors[0];
}
