import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { imageUploads } from '../schema';

export type ImageUpload = typeof imageUploads.$inferSelect;

export function listImageUploads(database: Database): ImageUpload[] {
  return database.select().from(imageUploads).all();
}

export function deleteImageUpload(database: Database, imageId: string): void {
  database.delete(imageUploads).where(eq(imageUploads.imageId, imageId)).run();
}
