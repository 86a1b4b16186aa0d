import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountingAmount } from '@/components/ui/amount-text';
import { Card, Section } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { getProfitBreakdown, type ProfitBreakdown } from '@/db/repositories/profit';
import type { PeriodUnit } from '@/domain/dates';
import { createPeriod } from '@/domain/report-period';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { CategoryBreakdown } from './category-breakdown';
import { ProfitBars } from './profit-bars';

const UNITS: PeriodUnit[] = ['day', 'week', 'month'];

function Breakdown({ breakdown }: { breakdown: ProfitBreakdown }): ReactNode {
  const { t } = useTranslation('profit');
  const { revenue, expenses, profit } = breakdown.totals;
  return (
    <>
      <Column role="group" aria-label={t('profit')}>
        <Text variant="label" color="secondary">
          {t('profit')}
        </Text>
        <CountingAmount amount={profit} variant="title" color={profit < 0 ? 'negative' : 'text'} />
      </Column>
      {breakdown.bars.some((bar) => bar.revenue + bar.expenses > 0) && <ProfitBars breakdown={breakdown} />}
      {revenue + expenses > 0 ? (
        <CategoryBreakdown breakdown={breakdown} />
      ) : (
        <Text color="muted">{t('empty.title')}</Text>
      )}
    </>
  );
}

export function ProfitWidget(): ReactNode {
  const { t } = useTranslation(['profit', 'common']);
  const [unit, setUnit] = useState<PeriodUnit>('day');
  const period = createPeriod(useShop().today, unit);
  const query = useLocalQuery(['profitBreakdown', period], (context) => getProfitBreakdown(context, period));
  const options = UNITS.map((value) => ({ value, label: t(`common:periods.${value}`) }));
  return (
    <Section
      title={t('widget.title')}
      action={{ label: t('widget.open'), onPress: () => router.push(`/profit?unit=${unit}`) }}
    >
      <QueryView query={query}>
        {(breakdown) => (
          <Card>
            <SegmentedControl label={t('period.label')} options={options} value={unit} onChange={setUnit} />
            <Breakdown breakdown={breakdown} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
