import type { ViewStyle } from 'react-native';

import type { BoundingBox } from '@/api/generated';

/** Positions a view at `box`, which is in fractions of its parent. */
export function getBoxStyle({ x, y, width, height }: BoundingBox): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}
