import { clamp } from 'es-toolkit';

import type { BoundingBox } from '@/api/generated';

export interface Size {
  width: number;
  height: number;
}

export type Corner = 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';

/** Boxes are in fractions of the image. */
export const FULL_IMAGE_BOX: BoundingBox = { x: 0, y: 0, width: 1, height: 1 };

const MAX_BYTE_COUNT = 15 * 1024 * 1024;
const MAX_PIXEL_COUNT = 50_000_000;
const MIN_CROP_FRACTION = 0.15;

/** `code` is the one that the server would answer with. */
export class ImageError extends Error {
  constructor(
    readonly code: 'invalid_image' | 'image_too_large',
    message: string,
  ) {
    super(message);
  }
}

export function assertValidImage({ width, height, byteCount }: Size & { byteCount: number | null }): void {
  if ((byteCount ?? 0) > MAX_BYTE_COUNT || width * height > MAX_PIXEL_COUNT) {
    throw new ImageError(
      'image_too_large',
      `image must have at most ${MAX_BYTE_COUNT} bytes and ${MAX_PIXEL_COUNT} pixels, got ${byteCount} and ${width * height}`,
    );
  }
  if (width <= 0 || height <= 0)
    throw new ImageError('invalid_image', `width and height must be positive, got ${width} and ${height}`);
}

/** Returns the largest size with `aspectRatio` that fits in `container`. */
export function fitSize(aspectRatio: number, container: Size): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Maps a box on the camera preview to the photo, of which the preview shows the centre. */
export function mapPreviewBox(box: BoundingBox, preview: Size, photo: Size): BoundingBox {
  const visibleSize = fitSize(preview.width / preview.height, photo);
  const [scaleX, scaleY] = [visibleSize.width / photo.width, visibleSize.height / photo.height];
  return {
    x: (1 - scaleX) / 2 + box.x * scaleX,
    y: (1 - scaleY) / 2 + box.y * scaleY,
    width: box.width * scaleX,
    height: box.height * scaleY,
  };
}

function moveEdge(start: number, length: number, isStartEdge: boolean, offset: number): [number, number] {
  if (!isStartEdge) return [start, clamp(length + offset, MIN_CROP_FRACTION, 1 - start)];
  const movedStart = clamp(start + offset, 0, start + length - MIN_CROP_FRACTION);
  return [movedStart, start + length - movedStart];
}

export function moveCorner(box: BoundingBox, corner: Corner, offset: { x: number; y: number }): BoundingBox {
  const [x, width] = moveEdge(box.x, box.width, corner.endsWith('Left'), offset.x);
  const [y, height] = moveEdge(box.y, box.height, corner.startsWith('top'), offset.y);
  return { x, y, width, height };
}

/** Rounds down, so that the rectangle never leaves the image. */
export function toPixelRectangle(box: BoundingBox, image: Size): Size & { originX: number; originY: number } {
  return {
    originX: Math.floor(box.x * image.width),
    originY: Math.floor(box.y * image.height),
    width: Math.floor(box.width * image.width),
    height: Math.floor(box.height * image.height),
  };
}
