import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const LAYER_PATHS = [
  'M0 62 38 44 66 54 118 26 150 44 186 34 232 52 292 4 322 28 346 16 400 48V120H0Z',
  'M0 84 52 58 96 78 142 60 204 82 258 50 302 70 352 46 400 68V120H0Z',
  'M0 98 44 88 104 104 168 84 238 102 316 80 400 98V120H0Z',
];

interface RidgeProps {
  height: DimensionValue;
  color?: ColorName;
  layerOpacity?: number;
}

/** Tsideb's motif: three translucent mountain ranges along the bottom of the parent view. */
export function Ridge({ height, color = 'onAccent', layerOpacity = 0.06 }: RidgeProps): ReactNode {
  const fill = useTheme().colors[color];
  return (
    <View aria-hidden style={[styles.ridge, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 120" preserveAspectRatio="none">
        {LAYER_PATHS.map((path) => (
          <Path key={path} d={path} fill={fill} opacity={layerOpacity} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ridge: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
