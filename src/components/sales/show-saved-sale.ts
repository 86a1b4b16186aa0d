import { compact, sumBy } from 'es-toolkit';
import { router } from 'expo-router';

import { formatAmount } from '@/domain/money';
import type { Transaction } from '@/domain/records';
import { showToast, type ToastAction } from '@/feedback/toast';
import type { OpenShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'sales', 'saved');

function createLinkAction(label: string, path: string): ToastAction {
  return { label, onPress: () => router.push(path) };
}

/** Confirms the sale that `parts` make up, and offers the first two actions that apply to it. */
export function showSavedSale(parts: Transaction[], changeDue: number, terms: OpenShop['terms']): void {
  const [firstPart] = parts;
  const bankPart = parts.find((part) => part.method === 'bank');
  const creditPart = parts.find((part) => part.method === 'credit');
  const [action, secondaryAction] = compact([
    bankPart && createLinkAction(t('verifyReceipt'), `/receipts/scan?transactionId=${bankPart.id}`),
    creditPart &&
      createLinkAction(t('sendUpdate'), `/customers/${creditPart.customerId}/statement?share=image`),
    firstPart && createLinkAction(t('view', terms), `/sales/${firstPart.id}`),
  ]);
  const billNumber = firstPart?.billNumber;
  const amount = formatAmount(sumBy(parts, (part) => part.amount));
  const message = billNumber ? t('bill', { billNumber, amount }) : t('sale', { amount });
  showToast(
    changeDue > 0 ? t('withChange', { message, change: formatAmount(changeDue) }) : message,
    action,
    secondaryAction,
  );
}
