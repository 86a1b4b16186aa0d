import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BALANCE_TONES, getBalanceState } from '@/components/customers/customer-labels';
import { LimitBar } from '@/components/customers/limit-bar';
import { CountingAmount } from '@/components/ui/amount-text';
import { Card } from '@/components/ui/card';
import { LONG_AMOUNT } from '@/components/ui/figure-tile';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { getOverdueAmount } from '@/db/repositories/receivables';
import { countOverdueDays } from '@/domain/bill-status';
import { formatAmount } from '@/domain/money';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

function OverdueLine({ account }: { account: CustomerAccount }): ReactNode {
  const { t } = useTranslation('customers');
  const dayCount = countOverdueDays(account.earliestDueDate, useShop().today);
  const { data: amount } = useLocalQuery(['overdueAmount', account.id], (context) =>
    getOverdueAmount(context, account.id),
  );
  if (dayCount === 0 || !amount) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="negative" />
      <Text variant="label" color="negative" grow>
        {t('ledger.overdue', { amount: formatAmount(amount), count: dayCount })}
      </Text>
    </Row>
  );
}

/** `action` is shown beside the amount, or beneath it when both do not fit on one line. */
export function BalanceCard({
  account,
  action,
}: {
  account: CustomerAccount;
  action?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('customers');
  const state = getBalanceState(account.balance);
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm" justify="space-between" wrap>
        <Column role="group" aria-label={t('ledger.balanceLabel')}>
          <Text variant="label" color="secondary">
            {t(`ledger.balance.${state}`)}
          </Text>
          <CountingAmount
            amount={Math.abs(account.balance)}
            variant={Math.abs(account.balance) < LONG_AMOUNT ? 'title' : 'headline'}
            color={BALANCE_TONES[state]}
          />
        </Column>
        {action}
      </Row>
      <OverdueLine account={account} />
      <LimitBar balance={account.balance} limit={account.creditLimit} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
