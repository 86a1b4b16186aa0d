import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptRow } from '@/components/receipts/receipt-row';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { findRecord } from '@/db/record-store';
import { createPayable } from '@/db/repositories/payables';
import { addToDate } from '@/domain/dates';
import { DEFAULT_PAYMENT_TERM_DAYS } from '@/domain/open-debts';
import { useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';

import { PayableForm } from './payable-form';

/** With `receiptId`, the form starts from what was read on that bill. */
export function AddPayableScreen({ receiptId }: { receiptId?: string }): ReactNode {
  const { t } = useTranslation('payables');
  const { today } = useShop();
  const { database } = useRuntime();
  const [receipt] = useState(() => (receiptId ? findRecord(database, 'receipt', receiptId) : null));
  return (
    <PayableForm
      title={t('add')}
      initialFields={{
        supplierName: '',
        amount: receipt?.extractedAmount ?? 0,
        dueDate: addToDate(today, DEFAULT_PAYMENT_TERM_DAYS),
        note: receipt?.extractedReference ?? null,
      }}
      header={
        <RowGroup>
          {receipt ? (
            <ReceiptRow receiptId={receipt.id} />
          ) : (
            <ItemRow
              icon="scan"
              title={t('form.scan')}
              caption={t('form.scanCaption')}
              onPress={() => router.replace('/receipts/scan')}
            />
          )}
        </RowGroup>
      }
      write={(context, fields) => createPayable(context, { ...fields, receiptId: receipt?.id ?? null })}
    />
  );
}
