import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/amount-text';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TOUCH_TARGET } from '@/constants/theme';

export interface RankedBar {
  id: string;
  label: string;
  /** Such as "12 sold". */
  detail?: string;
  amount: number;
  onPress?: () => void;
}

function BarRow({ bar, maxAmount }: { bar: RankedBar; maxAmount: number }): ReactNode {
  const content = (
    <Column gap="xs" justify="center" style={styles.row}>
      <Row gap="sm">
        <Row gap="sm" align="baseline" grow>
          <Text numberOfLines={1} style={styles.label}>
            {bar.label}
          </Text>
          <Text variant="caption" color="muted" style={styles.detail}>
            {bar.detail}
          </Text>
        </Row>
        <AmountText amount={bar.amount} />
      </Row>
      <ProgressBar label={bar.label} fraction={bar.amount / maxAmount} />
    </Column>
  );
  if (!bar.onPress) return content;
  return (
    <Touchable pressedScale={0.985} onPress={bar.onPress}>
      {content}
    </Touchable>
  );
}

/** Labelled amounts, each with a bar that is scaled to the largest. */
export function RankedBars({ bars }: { bars: RankedBar[] }): ReactNode {
  const maxAmount = Math.max(1, ...bars.map((bar) => bar.amount));
  return (
    <Column>
      {bars.map((bar) => (
        <BarRow key={bar.id} bar={bar} maxAmount={maxAmount} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
  detail: { flexShrink: 0 },
});
