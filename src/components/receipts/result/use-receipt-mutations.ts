import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { confirmOverpayment } from '@/components/repayments/confirm-overpayment';
import { findCustomerAccount } from '@/db/repositories/customer-accounts';
import { createEntryFromReceipt, type EntryFromReceipt } from '@/db/repositories/receipt-entries';
import {
  clearDuplicate,
  confirmScanTime,
  linkReceipt,
  rejectReceipt,
  retryExtraction,
  undoRejection,
} from '@/db/repositories/receipts';
import { formatAmount } from '@/domain/money';
import { hasContradiction } from '@/domain/receipts/reasons';
import type { Receipt } from '@/domain/records';
import { requestConfirmation } from '@/feedback/prompts';
import { showErrorToast, showToast } from '@/feedback/toast';
import { useLocalMutation } from '@/hooks/use-local-mutation';
import { useReadContext } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

export interface ReceiptMutations {
  createEntry(fields: EntryFromReceipt): void;
  createRepayment(customerId: string): Promise<void>;
  linkEntry(transactionId: string): void;
  rejectReceipt(reason: string): void;
  undoRejection(): void;
  confirmScanTime(): void;
  retryExtraction(): void;
  clearDuplicate(): Promise<void>;
}

/** A decision on the receipt calls `onDecided` and leads back to the list. */
export function useReceiptMutations(
  { id, extractedAmount }: Receipt,
  onDecided: () => void,
): ReceiptMutations {
  const { t } = useTranslation(['receipts', 'common']);
  const { terms } = useShop();
  const getContext = useReadContext();
  const amount = extractedAmount ?? 0;
  const saveClearedDuplicate = useLocalMutation(clearDuplicate);

  function showDecision(receipt: Receipt, message: string): void {
    onDecided();
    router.dismissTo('/receipts');
    if (hasContradiction(receipt)) showErrorToast(t('toasts.stillMismatch', { message }));
    else showToast(message);
  }

  const createEntry = useLocalMutation(
    (context, fields: EntryFromReceipt) => createEntryFromReceipt(context, id, fields),
    (receipt, { kind }) =>
      showDecision(
        receipt,
        t('toasts.created', { kind: t(`common:kinds.${kind}`, terms), amount: formatAmount(amount) }),
      ),
  );

  return {
    createEntry,
    createRepayment: async (customerId) => {
      const account = findCustomerAccount(getContext(), customerId);
      const isOverpayment = account !== null && amount > account.balance;
      if (!isOverpayment || (await confirmOverpayment(account, amount)))
        createEntry({ kind: 'repayment', customerId });
    },
    linkEntry: useLocalMutation(
      (context, transactionId: string) => linkReceipt(context, id, transactionId),
      (receipt) => showDecision(receipt, t('toasts.linked')),
    ),
    rejectReceipt: useLocalMutation(
      (context, reason: string) => rejectReceipt(context, id, reason),
      (receipt) => showDecision(receipt, t('toasts.rejected')),
    ),
    undoRejection: useLocalMutation<void, Receipt>((context) => undoRejection(context, id)),
    confirmScanTime: useLocalMutation<void, Receipt>((context) => confirmScanTime(context, id)),
    retryExtraction: useLocalMutation<void, void>((context) => retryExtraction(context, id)),
    clearDuplicate: async () => {
      const isConfirmed = await requestConfirmation({
        title: t('duplicate.clearTitle'),
        message: t('duplicate.clearMessage'),
        confirmLabel: t('duplicate.clearConfirm'),
      });
      if (isConfirmed) saveClearedDuplicate(id);
    },
  };
}
