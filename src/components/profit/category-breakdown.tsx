import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DonutChart } from '@/components/charts/donut-chart';
import { Swatch } from '@/components/charts/swatch';
import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, type Theme, TOUCH_TARGET } from '@/constants/theme';
import {
  type CategoryTotal,
  PROFIT_SIDES,
  type ProfitBreakdown,
  type ProfitSide,
} from '@/db/repositories/profit';
import type { DateRange } from '@/domain/dates';
import type { EntryFilterParameters } from '@/domain/entry-filter';
import { createStyles, useTheme } from '@/hooks/use-theme';

type Slice = CategoryTotal & { color: string };

/** The categories beyond the palette share its last colour. */
function toSlices(categories: CategoryTotal[], { chartColors, colors }: Theme): Slice[] {
  return categories.map((total, index) => ({
    ...total,
    color: chartColors[index] ?? chartColors.at(-1) ?? colors.muted,
  }));
}

function CategoryRow({
  slice,
  sideTotal,
  range,
}: {
  slice: Slice;
  sideTotal: number;
  range: DateRange;
}): ReactNode {
  const { t } = useTranslation('profit');
  const styles = useStyles();
  const { kind, category, amount, color } = slice;
  const percent = Math.round((100 * amount) / sideTotal);
  const params = { ...range, kind, category } satisfies EntryFilterParameters;
  return (
    <Touchable
      pressedScale={0.985}
      onPress={() => router.push({ pathname: '/transactions', params })}
      style={styles.row}
    >
      <Swatch color={color} />
      <Row gap="sm" align="baseline" grow>
        <Text numberOfLines={1} style={styles.name}>
          {kind === 'write_off' ? t('categories.writeOffs') : category}
        </Text>
        <Text variant="caption" color="muted">
          {t('percent', { count: percent })}
        </Text>
      </Row>
      <AmountText amount={amount} />
      <Icon name="chevron-forward" size={14} color="muted" />
    </Touchable>
  );
}

/** A donut each for revenue and expenses. The selected one lists its categories, which open their entries. */
export function CategoryBreakdown({ breakdown }: { breakdown: ProfitBreakdown }): ReactNode {
  const { t } = useTranslation('profit');
  const theme = useTheme();
  const styles = useStyles();
  const { categories, totals, period } = breakdown;
  const [selectedSide, setSelectedSide] = useState<ProfitSide>(totals.revenue > 0 ? 'revenue' : 'expenses');
  return (
    <Column gap="xs">
      <Row role="radiogroup" aria-label={t('categories.title')} gap="sm">
        {PROFIT_SIDES.map((side) => (
          <Touchable
            key={side}
            role="radio"
            aria-checked={side === selectedSide}
            onPress={() => setSelectedSide(side)}
            style={[styles.tile, side === selectedSide && styles.selectedTile]}
          >
            <Column style={side !== selectedSide && styles.unselectedDonut}>
              <DonutChart slices={toSlices(categories[side], theme)} />
            </Column>
            <Column role="group" aria-label={t(side)} align="center">
              <Text variant="label" color={side === selectedSide ? 'accent' : 'secondary'}>
                {t(side)}
              </Text>
              <AmountText variant="label" amount={totals[side]} />
            </Column>
          </Touchable>
        ))}
      </Row>
      <Column>
        {toSlices(categories[selectedSide], theme).map((slice) => (
          <CategoryRow
            key={`${slice.kind}:${slice.category}`}
            slice={slice}
            sideTotal={totals[selectedSide]}
            range={period.range}
          />
        ))}
        {totals[selectedSide] === 0 && (
          <Row justify="center" style={styles.row}>
            <Text color="muted">{t(`categories.empty.${selectedSide}`)}</Text>
          </Row>
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  unselectedDonut: { opacity: 0.4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET },
  name: { flexShrink: 1 },
}));
