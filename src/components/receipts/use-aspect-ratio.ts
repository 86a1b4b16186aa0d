import type { ImageLoadEventData } from 'expo-image';
import { useState } from 'react';

const PORTRAIT_RATIO = 3 / 4;

/**
 * Returns an image's aspect ratio and the `onLoad` handler that measures it. Only the first load counts: the
 * resized view loads the image again, downsampled to a slightly different ratio.
 */
export function useAspectRatio(): [number, (event: ImageLoadEventData) => void] {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return [
    aspectRatio ?? PORTRAIT_RATIO,
    ({ source }) => setAspectRatio((knownRatio) => knownRatio ?? source.width / source.height),
  ];
}
