import type { BoundingBox } from '@/api/generated';
import { FULL_IMAGE_BOX, mapPreviewBox, type Size } from '@/domain/receipts/images';

/** The frame guide, in fractions of the camera preview. */
export const GUIDE_BOX: BoundingBox = { x: 0.08, y: 0.13, width: 0.84, height: 0.6 };

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/**
 * Returns the part of the photo that was inside the frame guide. A phone held sideways rotates the photo but not
 * the preview, and the camera does not report the direction, so such a photo starts uncropped.
 */
export function getInitialCropBox(previewSize: Size, photoSize: Size): BoundingBox {
  if (isLandscape(previewSize) !== isLandscape(photoSize)) return FULL_IMAGE_BOX;
  return mapPreviewBox(GUIDE_BOX, previewSize, photoSize);
}
