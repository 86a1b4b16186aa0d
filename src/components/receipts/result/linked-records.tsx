import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BankConfirmationCard } from '@/components/reconciliation/bank-confirmation-card';
import { EntryRow } from '@/components/transactions/entry-row';
import { Section } from '@/components/ui/card';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import { useShop } from '@/hooks/use-shop';

interface LinkedRecordsProps {
  details: ReceiptDetails;
  onChooseEntry: () => void;
}

export function LinkedRecords({ details, onChooseEntry }: LinkedRecordsProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { isOwner } = useShop();
  const { receipt, entry, alternativeEntries, payableId } = details;
  const isLinked = entry?.id === receipt.matchedTransactionId;
  return (
    <>
      {entry && (
        <Section title={t(isLinked ? 'sections.linkedEntry' : 'sections.comparedEntry')}>
          <RowGroup>
            <EntryRow entry={entry} showsDate />
            {alternativeEntries.length > 0 && (
              <ItemRow
                icon="swap-horizontal"
                title={t('link.alternatives', { count: alternativeEntries.length })}
                caption={t('link.alternativesCaption')}
                onPress={onChooseEntry}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {isLinked && <BankConfirmationCard transactionId={entry.id} />}
      {payableId !== null && isOwner && (
        <RowGroup>
          <ItemRow
            icon="calendar"
            title={t('link.openPayable')}
            onPress={() => router.push(`/payables/${payableId}`)}
          />
        </RowGroup>
      )}
    </>
  );
}
