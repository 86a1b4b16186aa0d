import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineFigure } from '@/components/charts/headline-figure';
import { GradientCard } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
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
          <HeadlineFigure
            label={t('list.outstanding')}
            amount={amount}
            variant="title"
            caption={compact([
              customerCount === 0
                ? t('list.nobodyOwes')
                : t('list.owingCount', { ...terms, count: customerCount }),
              overdueAmount > 0 && t('overdueAmount', { amount: formatAmount(overdueAmount) }),
            ]).join(' · ')}
          />
        </GradientCard>
      )}
    </QueryView>
  );
}
