import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountLine } from '@/components/ui/detail-line';
import { Column, Row } from '@/components/ui/layout';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Swatch } from './swatch';

interface BarSegment {
  label: string;
  amount: number;
  /** One of the theme's `chartColors` or `colors`. */
  color: string;
}

/** One bar that shows the shares of a total, above a legend with each amount. */
export function StackedBar({ segments }: { segments: BarSegment[] }): ReactNode {
  const styles = useStyles();
  const shownSegments = segments.filter((segment) => segment.amount > 0);
  const total = sumBy(shownSegments, (segment) => segment.amount);
  return (
    <Column gap="md">
      <Row aria-hidden align="stretch" style={styles.bar}>
        {shownSegments.map(({ label, amount, color }) => (
          <View
            key={label}
            style={[styles.segment, { flexGrow: (100 * amount) / total, backgroundColor: color }]}
          />
        ))}
      </Row>
      <Column gap="sm">
        {segments.map(({ label, amount, color }) => (
          <Row key={label} gap="sm">
            <Swatch color={color} />
            <Column grow>
              <AmountLine label={label} amount={amount} color={amount === 0 ? 'muted' : 'text'} />
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: 12, gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.track },
  segment: { minWidth: 4 },
}));
