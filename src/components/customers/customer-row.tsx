import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Avatar } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { countOverdueDays } from '@/domain/bill-status';
import { useShop } from '@/hooks/use-shop';

import { BALANCE_TONES, describeCustomer, getBalanceState } from './customer-labels';

interface CustomerRowProps {
  account: CustomerAccount;
  onPress: () => void;
}

export function CustomerRow({ account, onPress }: CustomerRowProps): ReactNode {
  const { t } = useTranslation('customers');
  const state = getBalanceState(account.balance);
  const overdueDayCount = countOverdueDays(account.earliestDueDate, useShop().today);
  const isOverdue = overdueDayCount > 0;
  return (
    <ItemRow
      leading={<Avatar name={account.name} tone={account.archived ? 'neutral' : 'accent'} />}
      title={account.name}
      caption={describeCustomer(account)}
      onPress={onPress}
      trailing={
        <>
          {state !== 'settled' && (
            <AmountText amount={Math.abs(account.balance)} color={BALANCE_TONES[state]} />
          )}
          <Text variant="caption" color={isOverdue ? 'negative' : 'muted'}>
            {isOverdue ? t('overdueDays', { count: overdueDayCount }) : t(`filters.${state}`)}
          </Text>
        </>
      }
    />
  );
}
