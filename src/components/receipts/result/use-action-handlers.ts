import { router } from 'expo-router';

import { goBack } from '@/components/navigation/go-back';
import type { FieldName } from '@/domain/receipts/fields';
import { comparePayee } from '@/domain/receipts/payee';
import type { Receipt } from '@/domain/records';
import { useShop } from '@/hooks/use-shop';

import type { ActionName } from './receipt-actions';
import type { OpenSheet } from './result-sheet';
import type { ReceiptMutations } from './use-receipt-mutations';

export function useActionHandlers(
  receipt: Receipt,
  mutations: ReceiptMutations,
  openSheet: (sheet: OpenSheet) => void,
): Record<ActionName, () => void> {
  const { settings } = useShop();
  const configuredPayeeField = settings.payeeAccountEndings.length > 0 ? 'payeeAccountEnding' : 'payeeName';
  const editFields = (...names: [FieldName, ...FieldName[]]): void => openSheet({ kind: 'fields', names });
  return {
    done: goBack,
    retry: mutations.retryExtraction,
    typeFields: () => editFields('amount', 'reference'),
    checkAmount: () => editFields('amount'),
    checkDate: () => editFields('date'),
    checkPayee: () => editFields(comparePayee(receipt, settings)?.field.name ?? configuredPayeeField),
    checkReference: () => editFields('reference'),
    confirmScanTime: mutations.confirmScanTime,
    link: () => openSheet({ kind: 'link' }),
    createSale: () => mutations.createEntry({ kind: 'sale' }),
    createRepayment: () => openSheet({ kind: 'repayment' }),
    createExpense: () => openSheet({ kind: 'expense' }),
    createPayable: () => router.push(`/payables/new?receiptId=${receipt.id}`),
    openAccounts: () => router.push('/settings/payee-accounts'),
    clearDuplicate: mutations.clearDuplicate,
    scanNext: () => router.replace('/receipts/scan'),
    retake: () => router.push(`/receipts/scan?receiptId=${receipt.id}`),
    crop: () => router.push(`/receipts/${receipt.id}/crop`),
    reject: () => openSheet({ kind: 'reject' }),
    undoRejection: mutations.undoRejection,
  };
}
