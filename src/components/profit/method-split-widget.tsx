import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackedBar } from '@/components/charts/stacked-bar';
import { Card, Section } from '@/components/ui/card';
import { getTodayMethodTotals } from '@/db/repositories/totals';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useTheme } from '@/hooks/use-theme';

export function MethodSplitWidget(): ReactNode {
  const { t } = useTranslation(['profit', 'common']);
  const { colors } = useTheme();
  const { data: totals = [] } = useLocalQuery(['todayMethodTotals'], getTodayMethodTotals);
  if (sumBy(totals, (total) => total.revenue) === 0) return null;

  const methodColors = {
    cash: colors.positive,
    bank: colors.accent,
    card: colors.muted,
    credit: colors.warning,
  };
  const segments = totals.map(({ method, revenue }) => ({
    label: t(`common:methods.${method}`),
    amount: revenue,
    color: methodColors[method],
  }));
  return (
    <Section title={t('methodSplit')}>
      <Card>
        <StackedBar segments={segments} />
      </Card>
    </Section>
  );
}
