import { and, eq, ne, type SQL, sql } from 'drizzle-orm';

import type { Receipt } from '@/domain/records';

import type { WriteContext } from '../context';
import type { Database } from '../database';
import { imageUploads, receipts } from '../schema';

export type ImageUpload = typeof imageUploads.$inferSelect;
export type ReceiptImage = Pick<Receipt, 'id' | 'imageId'>;

export function listCurrentImages(database: Database): ReceiptImage[] {
  return database.select({ id: receipts.id, imageId: receipts.imageId }).from(receipts).all();
}

/** Queues the receipt's current image for upload and extraction, in place of any earlier one. */
export function enqueueImageUpload(
  { database, actionId }: Pick<WriteContext, 'database' | 'actionId'>,
  { id, imageId }: ReceiptImage,
): void {
  database.delete(imageUploads).where(eq(imageUploads.receiptId, id)).run();
  database.insert(imageUploads).values({ imageId, receiptId: id, actionId }).run();
}

/** Returns the uploads to work on, in the order of scanning, with those that have failed last. */
export function listImageUploads(database: Database): ImageUpload[] {
  return database
    .select()
    .from(imageUploads)
    .where(ne(imageUploads.stage, 'refused'))
    .orderBy(imageUploads.failureCount, sql`rowid`)
    .all();
}

export function findImageUpload(database: Database, imageId: string): ImageUpload | null {
  return database.select().from(imageUploads).where(eq(imageUploads.imageId, imageId)).get() ?? null;
}

/** An attempt that was in flight when its image was queued again must leave the new entry alone. */
function isSameEntry({ imageId, actionId }: ImageUpload): SQL | undefined {
  return and(eq(imageUploads.imageId, imageId), eq(imageUploads.actionId, actionId));
}

export function updateImageUpload(
  database: Database,
  upload: ImageUpload,
  changes: Partial<Pick<ImageUpload, 'stage' | 'failureCount'>>,
): void {
  database.update(imageUploads).set(changes).where(isSameEntry(upload)).run();
}

export function completeImageUpload(database: Database, upload: ImageUpload): void {
  database.delete(imageUploads).where(isSameEntry(upload)).run();
}

export function deleteImageUpload(database: Database, imageId: string): void {
  database.delete(imageUploads).where(eq(imageUploads.imageId, imageId)).run();
}
