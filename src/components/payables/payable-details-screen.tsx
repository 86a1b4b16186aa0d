import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptRow } from '@/components/receipts/receipt-row';
import { EntryRow } from '@/components/transactions/entry-row';
import { Button, type IconButtonProps } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/item-row';
import { Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { type Entry, findEntry } from '@/db/repositories/entries';
import { listPayablePayments } from '@/db/repositories/payable-lists';
import { isPayableOpen, type PayableSummary } from '@/domain/payables';
import { useLocalQuery } from '@/hooks/use-local-query';

import { CancelPayableSheet } from './cancel-payable-sheet';
import { PayableSummaryCard } from './payable-summary-card';
import { PaymentSheet } from './payment-sheet';

function EntrySection({ title, entries = [] }: { title: string; entries?: Entry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} showsDate />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PayableDetailsScreen({ payable }: { payable: PayableSummary }): ReactNode {
  const { t } = useTranslation('payables');
  const { id, expenseTransactionId, receiptId } = payable;
  const [openSheet, setOpenSheet] = useState<'fullPayment' | 'partPayment' | 'cancel' | null>(null);
  const { data: entries } = useLocalQuery(['payableEntries', id], (context) => ({
    payments: listPayablePayments(context, id),
    expenses: compact([expenseTransactionId !== null && findEntry(context, expenseTransactionId)]),
  }));
  const isOpen = isPayableOpen(payable);
  const closeSheet = (): void => setOpenSheet(null);
  const editAction: IconButtonProps = {
    icon: 'create-outline',
    label: t('details.edit'),
    onPress: () => router.push(`/payables/${id}/edit`),
  };

  const footer = isOpen && (
    <Row gap="sm">
      <Button
        size="large"
        variant="outline"
        grow
        label={t('payment.payPart')}
        onPress={() => setOpenSheet('partPayment')}
      />
      <Button
        size="large"
        grow
        icon="checkmark"
        label={t('payment.markPaid')}
        onPress={() => setOpenSheet('fullPayment')}
      />
    </Row>
  );

  return (
    <Page title={t('details.title')} actions={isOpen ? [editAction] : []} footer={footer}>
      <PayableSummaryCard payable={payable} />
      <EntrySection title={t('details.payments')} entries={entries?.payments} />
      <EntrySection title={t('details.expense')} entries={entries?.expenses} />
      {receiptId !== null && (
        <Section title={t('details.bill')}>
          <RowGroup>
            <ReceiptRow receiptId={receiptId} />
          </RowGroup>
        </Section>
      )}
      {isOpen && <Button variant="danger" label={t('cancel.title')} onPress={() => setOpenSheet('cancel')} />}
      {openSheet === 'cancel' && <CancelPayableSheet payable={payable} onClose={closeSheet} />}
      {(openSheet === 'fullPayment' || openSheet === 'partPayment') && (
        <PaymentSheet payable={payable} isPartPayment={openSheet === 'partPayment'} onClose={closeSheet} />
      )}
    </Page>
  );
}
