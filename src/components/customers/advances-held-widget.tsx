import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RankedBars } from '@/components/charts/ranked-bars';
import { Card, Section } from '@/components/ui/card';
import { AmountLine } from '@/components/ui/detail-line';
import { Divider } from '@/components/ui/layout';
import { listCustomerAccounts } from '@/db/repositories/customer-accounts';
import { getAdvanceTotal } from '@/db/repositories/receivables';
import { useLocalQuery } from '@/hooks/use-local-query';

const ACCOUNT_LIMIT = 3;

export function AdvancesHeldWidget(): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { data } = useLocalQuery(['advancesHeld'], (context) => ({
    total: getAdvanceTotal(context),
    accounts: listCustomerAccounts(context, { search: '', filter: 'advance', sort: 'balance' }, null).items,
  }));
  if (data === undefined || data.total.amount === 0) return null;

  const bars = data.accounts.slice(0, ACCOUNT_LIMIT).map(({ id, name, balance }) => ({
    id,
    label: name,
    amount: -balance,
    onPress: () => router.push(`/customers/${id}`),
  }));
  return (
    <Section
      title={t('advances.title')}
      action={{ label: t('common:actions.seeAll'), onPress: () => router.push('/customers?filter=advance') }}
    >
      <Card gap="sm">
        <AmountLine
          isTotal
          color="positive"
          label={t('advances.total', { count: data.total.customerCount })}
          amount={data.total.amount}
        />
        <Divider />
        <RankedBars bars={bars} />
      </Card>
    </Section>
  );
}
