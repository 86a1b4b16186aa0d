import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BarChart } from '@/components/charts/bar-chart';
import { Swatch } from '@/components/charts/swatch';
import { AmountText } from '@/components/ui/amount-text';
import { formatDayLabel } from '@/components/ui/date-labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { PROFIT_SIDES, type ProfitBreakdown } from '@/db/repositories/profit';
import { formatDate, type LocalDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { useShop } from '@/hooks/use-shop';
import { useTheme } from '@/hooks/use-theme';

const DAYS_PER_WEEK = 7;

function getAxisFormat({ barUnit, bars }: ProfitBreakdown): string {
  if (barUnit === 'month') return 'MMM';
  return bars.length <= DAYS_PER_WEEK ? 'ddd' : 'D';
}

/** Revenue and expenses by day or month, above the exact amounts of the selected bar. */
export function ProfitBars({ breakdown }: { breakdown: ProfitBreakdown }): ReactNode {
  const { t } = useTranslation('profit');
  const { colors } = useTheme();
  const { today } = useShop();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { bars, barUnit } = breakdown;
  const selectedBar =
    bars.find((bar) => bar.date === selectedDate) ??
    bars.filter((bar) => bar.date <= today).at(-1) ??
    bars[0];
  if (!selectedBar) return null;

  const sideColors = { revenue: colors.accent, expenses: colors.negative };
  const dateLabel =
    barUnit === 'day' ? formatDayLabel(selectedBar.date, today) : formatDate(selectedBar.date, 'MMM YYYY');
  const amountLabels = PROFIT_SIDES.map((side) => `${t(side)} ${formatAmount(selectedBar[side])}`);
  return (
    <Column gap="sm">
      <BarChart
        label={t(`bars.${barUnit}`)}
        selectionLabel={[dateLabel, ...amountLabels].join(', ')}
        groups={bars.map((bar) => ({
          label: formatDate(bar.date, getAxisFormat(breakdown)),
          amounts: PROFIT_SIDES.map((side) => bar[side]),
        }))}
        seriesColors={PROFIT_SIDES.map((side) => sideColors[side])}
        selectedIndex={bars.indexOf(selectedBar)}
        onSelect={(index) => setSelectedDate(bars[index]?.date)}
      />
      <Row gap="md" style={[styles.readout, { backgroundColor: colors.inset }]}>
        <Text variant="label" grow>
          {dateLabel}
        </Text>
        <Column>
          {PROFIT_SIDES.map((side) => (
            <Row key={side} gap="sm" justify="space-between">
              <Row gap="xs">
                <Swatch color={sideColors[side]} />
                <Text variant="caption" color="secondary">
                  {t(side)}
                </Text>
              </Row>
              <AmountText variant="label" amount={selectedBar[side]} />
            </Row>
          ))}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.md },
});
