import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountingAmount } from '@/components/ui/amount-text';
import { GradientCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { getOutstandingTotal, getOverdueAmount } from '@/db/repositories/receivables';
import { formatAmount } from '@/domain/money';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

export function OutstandingCard(): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const query = useLocalQuery(['outstandingTotal'], (context) => ({
    ...getOutstandingTotal(context),
    overdueAmount: getOverdueAmount(context),
  }));
  return (
    <QueryView query={query}>
      {({ amount, customerCount, overdueAmount }) => (
        <GradientCard>
          <Column role="group" aria-label={t('list.outstanding')}>
            <Text variant="label" color="onAccentMuted">
              {t('list.outstanding')}
            </Text>
            <CountingAmount amount={amount} variant="title" color="onAccent" />
            <Text variant="footnote" color="onAccentMuted">
              {customerCount === 0
                ? t('list.nobodyOwes')
                : t('list.owingCount', { ...terms, count: customerCount })}
              {overdueAmount > 0 && ` · ${t('overdueAmount', { amount: formatAmount(overdueAmount) })}`}
            </Text>
          </Column>
        </GradientCard>
      )}
    </QueryView>
  );
}
