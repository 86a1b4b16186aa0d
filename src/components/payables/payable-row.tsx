import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { formatShortDate } from '@/components/ui/date-labels';
import { Avatar } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { getPayableStatus, isPayableOpen, type PayableSummary } from '@/domain/payables';
import { useShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

export function getPayableBadge(payable: PayableSummary, today: LocalDate): BadgeProps {
  const t = i18n.getFixedT(null, 'payables');
  const count = Math.abs(countDaysBetween(today, payable.dueDate));
  switch (getPayableStatus(payable, today)) {
    case 'overdue':
      return { label: t('status.overdue', { count }), tone: 'negative', icon: 'alert-circle' };
    case 'dueThisWeek':
      return { label: t('status.due', { count }), tone: 'warning', icon: 'time' };
    case 'later':
      return { label: t('status.due', { count }), tone: 'neutral', icon: 'calendar' };
    case 'paid':
      return { label: t('status.paid'), tone: 'positive', icon: 'checkmark' };
    case 'cancelled':
      return { label: t('status.cancelled'), tone: 'neutral', icon: 'ban' };
  }
}

interface PayableRowProps {
  payable: PayableSummary;
  /** Leaves out the supplier, whom a heading already names. */
  isUnderSupplier?: boolean;
}

export function PayableRow({ payable, isUnderSupplier }: PayableRowProps): ReactNode {
  const { t } = useTranslation('payables');
  const { today } = useShop();
  const badge = getPayableBadge(payable, today);
  const isOpen = isPayableOpen(payable);
  const [title = '', ...captionParts] = compact([
    !isUnderSupplier && payable.supplierName,
    t('row.due', { date: formatShortDate(payable.dueDate, today) }),
    isOpen && payable.remainingAmount < payable.amount && t('row.partPaid'),
    isUnderSupplier && payable.note,
  ]);
  return (
    <ItemRow
      leading={!isUnderSupplier && <Avatar name={payable.supplierName} tone={badge.tone} />}
      title={title}
      caption={captionParts.join('\n')}
      onPress={() => router.push(`/payables/${payable.id}`)}
      trailing={
        <>
          <AmountText
            amount={isOpen ? payable.remainingAmount : payable.amount}
            color={isOpen ? 'text' : 'muted'}
            isStruck={payable.cancelled}
          />
          <Badge {...badge} />
        </>
      }
    />
  );
}
