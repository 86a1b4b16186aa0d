import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const SIZE = 88;
const THICKNESS = 15;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - THICKNESS) / 2, strokeWidth: THICKNESS, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SLICE_GAP = 1.5;

/** The shares of a total, clockwise from the top. Screen readers skip it, so list the amounts beside it. */
export function DonutChart({ slices }: { slices: { amount: number; color: string }[] }): ReactNode {
  const { colors } = useTheme();
  const sumSlices = (sliceCount: number): number =>
    sumBy(slices.slice(0, sliceCount), (slice) => slice.amount);
  const lengthPerAmount = CIRCUMFERENCE / sumSlices(slices.length);
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {slices.length === 0 && <Circle {...RING} stroke={colors.border} />}
        {slices.map(({ amount, color }, index) => (
          <Circle
            key={index}
            {...RING}
            stroke={color}
            strokeDasharray={[Math.max(amount * lengthPerAmount - gap, SLICE_GAP / 2), CIRCUMFERENCE]}
            transform={`rotate(${(360 * sumSlices(index)) / sumSlices(slices.length) - 90} ${RING.cx} ${RING.cy})`}
          />
        ))}
      </Svg>
    </View>
  );
}
