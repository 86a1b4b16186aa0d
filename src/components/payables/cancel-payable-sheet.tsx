import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { cancelPayable } from '@/db/repositories/payables';
import { formatAmount } from '@/domain/money';
import type { PayableSummary } from '@/domain/payables';
import { showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';

export function CancelPayableSheet({
  payable,
  onClose,
}: {
  payable: PayableSummary;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('payables');
  const confirmCancellation = useLocalMutation(
    (context, reason: string) => cancelPayable(context, payable.id, reason),
    () => {
      onClose();
      showToast(t('cancel.done'));
    },
  );
  return (
    <ReasonSheet
      title={t('cancel.title')}
      message={t(payable.expenseTransactionId === null ? 'cancel.message' : 'cancel.expenseMessage', {
        amount: formatAmount(payable.remainingAmount),
      })}
      suggestions={t('cancel.reasons', { returnObjects: true })}
      confirmLabel={t('cancel.title')}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
