import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoundingBox } from '@/api/generated';
import { RADIUS } from '@/constants/theme';
import type { Corner } from '@/domain/receipts/images';
import { createStyles } from '@/hooks/use-theme';

import { getBoxStyle } from '../box-style';

export const CORNERS: Corner[] = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'];

const STROKE_WIDTH = 4;

function listSurroundingBoxes({ x, y, width, height }: BoundingBox): BoundingBox[] {
  return [
    { x: 0, y: 0, width: 1, height: y },
    { x: 0, y: y + height, width: 1, height: 1 - y - height },
    { x: 0, y, width: x, height },
    { x: x + width, y, width: 1 - x - width, height },
  ];
}

/** Dims its parent outside `box`, and marks the corners of `box`. */
export function FrameOverlay({ box }: { box: BoundingBox }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {listSurroundingBoxes(box).map((dimmedBox, index) => (
        <View key={index} style={[getBoxStyle(dimmedBox), styles.dimmed]} />
      ))}
      <View style={[getBoxStyle(box), styles.frame]}>
        {CORNERS.map((corner) => (
          <View key={corner} style={[styles.corner, styles[corner]]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { pointerEvents: 'none' },
  dimmed: { backgroundColor: colors.page, opacity: 0.72 },
  frame: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.muted },
  corner: {
    position: 'absolute',
    width: 30,
    height: 30,
    borderColor: colors.accent,
    borderTopWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderTopLeftRadius: RADIUS.sm,
  },
  topLeft: { top: -STROKE_WIDTH, left: -STROKE_WIDTH },
  topRight: { top: -STROKE_WIDTH, right: -STROKE_WIDTH, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: -STROKE_WIDTH, right: -STROKE_WIDTH, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: -STROKE_WIDTH, left: -STROKE_WIDTH, transform: [{ rotate: '270deg' }] },
}));
