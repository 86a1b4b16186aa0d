import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Badge } from '@/components/ui/badge';
import { Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { PROFIT_SIDES, type ProfitReport, type ProfitTotals } from '@/db/repositories/profit';
import { formatAmount } from '@/domain/money';
import { useShop } from '@/hooks/use-shop';

import { formatRangeInSentence } from './period-labels';

function ChangeRow({ name, report }: { name: keyof ProfitTotals; report: ProfitReport }): ReactNode {
  const { t } = useTranslation('profit');
  const previousAmount = report.comparison.totals[name];
  const change = report.totals[name] - previousAmount;
  const isImprovement = name === 'expenses' ? change < 0 : change > 0;
  return (
    <ItemRow
      title={t(name)}
      caption={t('comparison.previous', { amount: formatAmount(previousAmount) })}
      trailing={
        <>
          <AmountText isSigned amount={change} color={change === 0 ? 'muted' : 'text'} />
          {change !== 0 && previousAmount > 0 && (
            <Badge
              tone={isImprovement ? 'positive' : 'negative'}
              icon={change > 0 ? 'arrow-up' : 'arrow-down'}
              label={t('percent', { count: Math.round((100 * Math.abs(change)) / previousAmount) })}
            />
          )}
        </>
      }
    />
  );
}

export function PeriodComparison({ report }: { report: ProfitReport }): ReactNode {
  const { t } = useTranslation('profit');
  const range = formatRangeInSentence(report.comparison.range, useShop().today);
  return (
    <Section title={t('comparison.title', { range })}>
      <RowGroup hasTiles={false}>
        {PROFIT_SIDES.map((side) => (
          <ChangeRow key={side} name={side} report={report} />
        ))}
        <ChangeRow name="profit" report={report} />
      </RowGroup>
    </Section>
  );
}
