import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PickedImage } from '@/platform/services';

/** The settings record takes an image of 200 kB, which is this long in base64. */
const MAX_BASE64_LENGTH = (200 * 1024 * 4) / 3;

/** Best first. PNG keeps edges sharp, and keeps the transparent background that JPEG would turn black. */
const ENCODINGS = [
  { shortEdge: 640, format: SaveFormat.PNG, compress: 1 },
  { shortEdge: 640, format: SaveFormat.JPEG, compress: 0.8 },
  { shortEdge: 400, format: SaveFormat.JPEG, compress: 0.6 },
];

/** Returns `image` as a data URI that fits the settings record, or null if it is unreadable or cannot fit. */
export async function encodeQrImage({ uri, width, height }: PickedImage): Promise<string | null> {
  if (width <= 0) return null;
  for (const { shortEdge, format, compress } of ENCODINGS) {
    const scale = Math.min(1, shortEdge / Math.min(width, height));
    const resizedImage = await ImageManipulator.manipulate(uri)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
    const { base64 } = await resizedImage.saveAsync({ format, compress, base64: true });
    if (base64 && base64.length <= MAX_BASE64_LENGTH) return `data:image/${format};base64,${base64}`;
  }
  return null;
}
