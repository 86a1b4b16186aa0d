import { clamp } from 'es-toolkit';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText, type TextProps } from 'react-native-svg';

import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { computeAxisMaximum, formatAxisAmount } from './axis-scale';

const PLOT_TOP = 8;
const PLOT_HEIGHT = 112;
const BASELINE = PLOT_TOP + PLOT_HEIGHT;
const HEIGHT = BASELINE + 22;
const AXIS_WIDTH = 36;
const MAX_BAR_WIDTH = 14;
const MIN_BAR_HEIGHT = 2;
const LABEL_CHARACTER_WIDTH = 7;
const GRID_FRACTIONS = [0, 0.5, 1];
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PlotProps {
  /** Each group has one amount for each of `seriesColors`. */
  groups: { label: string; amounts: number[] }[];
  seriesColors: string[];
  selectedIndex: number;
}

function AxisLabel(props: TextProps): ReactNode {
  return (
    <SvgText
      fontFamily={TYPOGRAPHY.caption.fontFamily}
      fontSize={11}
      fill={useTheme().colors.muted}
      {...props}
    />
  );
}

function Plot({ groups, seriesColors, selectedIndex, width }: PlotProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const axisMaximum = computeAxisMaximum(Math.max(0, ...groups.flatMap((group) => group.amounts)));
  const plotWidth = width - AXIS_WIDTH;
  const groupWidth = plotWidth / groups.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.8 * groupWidth) / seriesColors.length);
  const labelWidth =
    LABEL_CHARACTER_WIDTH * Math.max(...groups.map((group) => group.label.length)) + SPACING.md;
  const labelInterval = Math.ceil(labelWidth / groupWidth);

  return (
    <Svg width={width} height={HEIGHT}>
      <Rect
        x={selectedIndex * groupWidth}
        width={groupWidth}
        height={BASELINE}
        rx={Math.min(RADIUS.sm, groupWidth / 3)}
        fill={colors.track}
      />
      {GRID_FRACTIONS.map((fraction) => {
        const y = BASELINE - fraction * PLOT_HEIGHT;
        return (
          <Fragment key={fraction}>
            <Line x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
            <AxisLabel x={width} y={y + 4} textAnchor="end">
              {formatAxisAmount(fraction * axisMaximum)}
            </AxisLabel>
          </Fragment>
        );
      })}
      {groups.map(({ label, amounts }, groupIndex) => {
        const centerX = (groupIndex + 0.5) * groupWidth;
        return (
          <G key={groupIndex}>
            {amounts.map((amount, seriesIndex) => {
              const height = amount > 0 ? Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * amount) / axisMaximum) : 0;
              return (
                <Rect
                  key={seriesIndex}
                  x={centerX + (seriesIndex - amounts.length / 2 + 0.05) * barWidth}
                  y={BASELINE - height}
                  width={0.9 * barWidth}
                  height={height}
                  rx={barWidth / 4}
                  fill={seriesColors[seriesIndex]}
                />
              );
            })}
            {groupIndex % labelInterval === 0 && (
              <AxisLabel
                x={Math.max(centerX, (LABEL_CHARACTER_WIDTH * label.length) / 2)}
                y={HEIGHT - 5}
                textAnchor="middle"
              >
                {label}
              </AxisLabel>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

interface BarChartProps extends PlotProps {
  /** For screen readers, as is `selectionLabel`; not shown. */
  label: string;
  selectionLabel: string;
  onSelect: (groupIndex: number) => void;
}

/** Grouped bars. The whole chart is one touch target, because a month's bars are narrower than a finger. */
export function BarChart({ label, selectionLabel, onSelect, ...plot }: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const groupCount = plot.groups.length;
  const selectGroup = (index: number): void => onSelect(clamp(index, 0, groupCount - 1));
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={selectionLabel}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectGroup(plot.selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        selectGroup(Math.floor((groupCount * nativeEvent.locationX) / (width - AXIS_WIDTH)))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={styles.plot}>
        {width > AXIS_WIDTH && <Plot {...plot} width={width} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT, pointerEvents: 'none' } });
