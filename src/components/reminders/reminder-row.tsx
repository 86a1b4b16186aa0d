import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeCustomer } from '@/components/customers/customer-labels';
import { AmountText } from '@/components/ui/amount-text';
import { Avatar, IconTile } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { isSentOn, type Reminder } from '@/db/repositories/reminders';
import { countOverdueDays } from '@/domain/bill-status';
import { useShop } from '@/hooks/use-shop';

import { describeLastSent } from './reminder-labels';

export function ReminderRow({ reminder, onPress }: { reminder: Reminder; onPress?: () => void }): ReactNode {
  const { t } = useTranslation('customers');
  const { today } = useShop();
  return (
    <ItemRow
      leading={
        isSentOn(reminder, today) ? (
          <IconTile name="checkmark" tone="positive" />
        ) : (
          <Avatar name={reminder.name} />
        )
      }
      title={reminder.name}
      caption={`${describeLastSent(reminder, today)}\n${describeCustomer(reminder)}`.trim()}
      onPress={onPress}
      trailing={
        <>
          <AmountText amount={reminder.overdueAmount} />
          <Text variant="caption" color="negative">
            {t('overdueDays', { count: countOverdueDays(reminder.earliestDueDate, today) })}
          </Text>
        </>
      }
    />
  );
}
