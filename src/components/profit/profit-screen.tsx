import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineFigure } from '@/components/charts/headline-figure';
import { Card, GradientCard, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FigureTile } from '@/components/ui/figure-tile';
import { Column, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { getProfitReport, type ProfitReport } from '@/db/repositories/profit';
import { formatAmount } from '@/domain/money';
import { createPeriod, PERIOD_UNITS } from '@/domain/report-period';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { CategoryBreakdown } from './category-breakdown';
import { PeriodComparison } from './period-comparison';
import { formatRangeInSentence } from './period-labels';
import { PeriodSelector } from './period-selector';
import { ProfitBars } from './profit-bars';

function ProfitCard({ report: { totals, comparison } }: { report: ProfitReport }): ReactNode {
  const { t } = useTranslation('profit');
  const change = totals.profit - comparison.totals.profit;
  const direction = change > 0 ? 'higher' : 'lower';
  const values = {
    amount: formatAmount(Math.abs(change)),
    range: formatRangeInSentence(comparison.range, useShop().today),
  };
  return (
    <GradientCard>
      <HeadlineFigure
        label={t('profit')}
        amount={totals.profit}
        caption={t(`comparison.${change === 0 ? 'equal' : direction}`, values)}
      />
      <Row gap="sm">
        <FigureTile isOnAccent label={t('revenue')} amount={totals.revenue} />
        <FigureTile isOnAccent label={t('expenses')} amount={totals.expenses} />
      </Row>
    </GradientCard>
  );
}

function Report({ report }: { report: ProfitReport }): ReactNode {
  const { t } = useTranslation('profit');
  return (
    <Column gap="lg">
      <ProfitCard report={report} />
      {report.totals.revenue + report.totals.expenses === 0 ? (
        <EmptyState icon="bar-chart" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <>
          <Section title={t(`bars.${report.barUnit}`)}>
            <Card>
              <ProfitBars breakdown={report} />
            </Card>
          </Section>
          <Section title={t('categories.title')}>
            <Card>
              <CategoryBreakdown breakdown={report} />
            </Card>
          </Section>
          <PeriodComparison report={report} />
        </>
      )}
    </Column>
  );
}

export function ProfitScreen(): ReactNode {
  const { t } = useTranslation('profit');
  const { today } = useShop();
  const parameters = useLocalSearchParams<{ unit?: string }>();
  const [period, setPeriod] = useState(() =>
    createPeriod(today, PERIOD_UNITS.find((unit) => unit === parameters.unit) ?? 'month'),
  );
  const query = useLocalQuery(['profitReport', period], (context) => getProfitReport(context, period));
  return (
    <Page title={t('profit')}>
      <Column gap="xs">
        <PeriodSelector period={period} onChange={setPeriod} />
        <QueryView query={query}>{(report) => <Report report={report} />}</QueryView>
      </Column>
    </Page>
  );
}
