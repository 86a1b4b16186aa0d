import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptRow } from '@/components/receipts/receipt-row';
import { Avatar } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import type { EntryDetails } from '@/db/repositories/entry-details';
import { isIncomingBankPayment } from '@/domain/bank-payments';
import { formatDate } from '@/domain/dates';
import { isRevenueKind } from '@/domain/effects';
import { useShop } from '@/hooks/use-shop';

/** The records that an entry leads to: its customer, receipt, payable and slip or bill. */
export function EntryLinks({ details: { entry, firstPart, payable } }: { details: EntryDetails }): ReactNode {
  const { t } = useTranslation(['transactions', 'common']);
  const { profile, terms } = useShop();
  const isVerifiable = isIncomingBankPayment(entry) && entry.receiptStatus !== 'verified';

  const isBill = firstPart.billNumber !== null;
  const rows = [
    entry.customerName !== null && (
      <ItemRow
        key="customer"
        leading={<Avatar name={entry.customerName} />}
        title={entry.customerName}
        caption={t('common:terms.customer', terms)}
        onPress={() => router.push(`/customers/${entry.customerId}`)}
      />
    ),
    entry.receiptId !== null && <ReceiptRow key="receipt" receiptId={entry.receiptId} />,
    isVerifiable && (
      <ItemRow
        key="verify"
        icon="scan"
        tone="warning"
        title={t('links.verify')}
        caption={t('links.verifyCaption')}
        onPress={() => router.push(`/receipts/scan?transactionId=${entry.id}`)}
      />
    ),
    payable !== null && (
      <ItemRow
        key="payable"
        icon="calendar"
        title={payable.supplierName}
        caption={t('links.payable', { date: formatDate(payable.dueDate) })}
        onPress={() => router.push(`/payables/${payable.id}`)}
      />
    ),
    isRevenueKind(entry.kind) && (!entry.voided || isBill) && (
      <ItemRow
        key="document"
        icon="document-text"
        title={t(`links.${isBill ? 'numberedBill' : profile.features.saleDocument}`)}
        caption={t('links.documentCaption')}
        onPress={() => router.push(`/sales/${firstPart.id}`)}
      />
    ),
  ];
  return rows.some(Boolean) && <RowGroup>{rows}</RowGroup>;
}
