import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { BoundingBox } from '@/api/generated';
import type { StoredImage } from '@/db/repositories/receipts';
import { assertValidImage, FULL_IMAGE_BOX, toPixelRectangle } from '@/domain/receipts/images';
import type { CoreServices, FileService, PickedImage } from '@/platform/services';

const TARGET_BYTE_COUNT = 250 * 1024;
/** A 1080 × 2400 screenshot keeps its pixels. */
const MAX_PIXEL_COUNT = 2_600_000;
const INITIAL_QUALITY = 0.85;
const LOWER_QUALITIES = [0.7, 0.55, 0.4];

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Decodes first, because the size that a picker reports can ignore the EXIF orientation. */
async function cropAndResize(uri: string, cropBox: BoundingBox): Promise<ImageRef> {
  const source = await renderImage(ImageManipulator.manipulate(uri));
  const rectangle = toPixelRectangle(cropBox, source);
  const scale = Math.sqrt(MAX_PIXEL_COUNT / (rectangle.width * rectangle.height));
  if (cropBox === FULL_IMAGE_BOX && scale >= 1) return source;

  const context = ImageManipulator.manipulate(source).crop(rectangle);
  if (scale < 1) context.resize({ width: Math.round(rectangle.width * scale) });
  return renderImage(context).finally(() => source.release());
}

async function compressImage(
  files: FileService,
  uri: string,
  cropBox: BoundingBox,
): Promise<Uint8Array<ArrayBuffer>> {
  const image = await cropAndResize(uri, cropBox);
  const encodeJpeg = async (compress: number): Promise<Uint8Array<ArrayBuffer>> =>
    files.readBytes((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);

  let bytes = await encodeJpeg(INITIAL_QUALITY);
  for (const quality of LOWER_QUALITIES) {
    if (bytes.length > TARGET_BYTE_COUNT) bytes = await encodeJpeg(quality);
  }
  image.release();
  return bytes;
}

/** The hash is that of the original, so that another crop of the same image is still a duplicate. */
async function storeImage(
  { files, crypto }: CoreServices,
  originalUri: string,
  pendingBytes: Promise<Uint8Array<ArrayBuffer>>,
): Promise<StoredImage> {
  const [imageHash, bytes] = await Promise.all([
    files.readBytes(originalUri).then(crypto.hashBytes),
    pendingBytes,
  ]);
  const imageId = crypto.createId();
  await files.saveImage(imageId, bytes);
  return { imageId, imageHash };
}

export function storeCroppedImage(
  services: CoreServices,
  uri: string,
  cropBox: BoundingBox,
): Promise<StoredImage> {
  return storeImage(services, uri, compressImage(services.files, uri, cropBox));
}

/** Throws `ImageError` for a file that is no image or is too large. */
export async function storePickedImage(services: CoreServices, image: PickedImage): Promise<StoredImage> {
  assertValidImage(image);
  const { uri, mimeType, byteCount } = image;
  // Encoding a small JPEG again would only blur its digits.
  if (mimeType === 'image/jpeg' && byteCount !== null && byteCount <= TARGET_BYTE_COUNT)
    return storeImage(services, uri, services.files.readBytes(uri));
  return storeCroppedImage(services, uri, FULL_IMAGE_BOX);
}
