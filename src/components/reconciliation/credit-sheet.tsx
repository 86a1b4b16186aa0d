import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerSheet } from '@/components/customers/customer-picker-sheet';
import { confirmOverpayment } from '@/components/repayments/confirm-overpayment';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { formatShortDate } from '@/components/ui/date-labels';
import { RowGroup } from '@/components/ui/item-row';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { BankEntry } from '@/db/repositories/bank-entries';
import { findCustomerAccount } from '@/db/repositories/customer-accounts';
import { type CreditRecording, linkCredits } from '@/db/repositories/reconciliation';
import { formatAmount } from '@/domain/money';
import { describeCredit } from '@/domain/reconciliation/credits';
import type { UnrecordedCredit } from '@/domain/reconciliation/result';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useReadContext } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { PaymentRow } from './payment-rows';

interface CreditSheetProps extends UnrecordedCredit<BankEntry> {
  onRecord: (recording: CreditRecording) => void;
  onClose: () => void;
}

export function CreditSheet({ credit, candidates, onRecord, onClose }: CreditSheetProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  const { today } = useShop();
  const getContext = useReadContext();
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const saveLinks = useLocalMutation(linkCredits, () => {
    onClose();
    showToast(t('card.confirmed'));
  });

  function recordSale(): void {
    onClose();
    onRecord({ credit });
  }

  async function recordRepayment(customerId: string): Promise<void> {
    const account = findCustomerAccount(getContext(), customerId);
    if (account === null) return;
    if (credit.amount <= account.balance || (await confirmOverpayment(account, credit.amount))) {
      onRecord({ credit, customerId });
    }
  }

  if (isPickingCustomer) return <CustomerPickerSheet onSelect={recordRepayment} onClose={onClose} />;
  return (
    <Sheet
      title={t('credit.title', {
        amount: formatAmount(credit.amount),
        date: formatShortDate(credit.date, today),
      })}
      onClose={onClose}
    >
      <Text color="secondary" selectable>
        {describeCredit(credit)}
      </Text>
      {candidates.length > 0 && (
        <Section title={t('credit.candidates', { count: candidates.length })}>
          <RowGroup hasTiles={false}>
            {candidates.map((payment) => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                badge={{ label: formatShortDate(payment.date, today), tone: 'accent', icon: 'link' }}
                onPress={() => saveLinks([{ credit, payment }])}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Column gap="sm">
        <Button
          variant={candidates.length > 0 ? 'outline' : 'primary'}
          label={t('credit.recordSale')}
          onPress={recordSale}
        />
        <Button
          variant="outline"
          label={t('credit.recordRepayment')}
          onPress={() => setIsPickingCustomer(true)}
        />
      </Column>
    </Sheet>
  );
}
