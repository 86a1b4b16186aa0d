import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import { formatDateTime } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { getField } from '@/domain/receipts/fields';
import { comparePayee } from '@/domain/receipts/payee';
import { listBlockingReasons, type ReceiptReason } from '@/domain/receipts/reasons';
import type { OpenShop } from '@/hooks/use-shop';
import { i18n } from '@/locales';

import { formatFieldValue } from '../format-field';

const t = i18n.getFixedT(null, 'receipts');

/** Names the variant of a sentence that has more to say than the general one. */
function getSentenceVariant(
  reason: ReceiptReason,
  details: ReceiptDetails,
  shop: OpenShop,
): string | undefined {
  if (reason === 'no_matching_entry') return details.receipt.kind;
  if (reason === 'payee_differs') return comparePayee(details.receipt, shop.settings)?.field.name;
  if (details.original !== null) return 'original';
  return details.entry === null ? undefined : 'entry';
}

function getSentenceValues(
  { receipt, entry, original }: ReceiptDetails,
  shop: OpenShop,
): Record<string, unknown> {
  return {
    amount: formatAmount(receipt.extractedAmount ?? 0),
    date: formatFieldValue('date', getField(receipt, 'date').value),
    payee: comparePayee(receipt, shop.settings)?.field.value,
    kind: entry && i18n.t(`kinds.${entry.kind}`, shop.terms).toLowerCase(),
    method: entry && i18n.t(`methods.${entry.method}`).toLowerCase(),
    entryAmount: entry && formatAmount(entry.amount),
    entryTime: entry && formatDateTime(entry.occurredAt),
    originalTime: original && formatDateTime(original.createdAt),
    originalMember: shop.members.find(({ id }) => id === original?.checkedBy)?.name,
  };
}

export function describeReason(reason: ReceiptReason, details: ReceiptDetails, shop: OpenShop): string {
  const variant: { context?: string } = { context: getSentenceVariant(reason, details, shop) };
  return t(`reasons.${reason}`, { ...variant, replace: getSentenceValues(details, shop) });
}

/** Returns the one sentence that explains a status other than processing. */
export function describeStatus(details: ReceiptDetails, shop: OpenShop): string {
  const { receipt, payableId } = details;
  const [reason] = listBlockingReasons(receipt);
  if (receipt.rejectionReason !== null) return t('summary.rejected', { reason: receipt.rejectionReason });
  if (reason === 'no_matching_entry' && payableId !== null) return t('summary.payable');
  if (reason !== undefined) return describeReason(reason, details, shop);
  if (details.entry === null) return t('summary.verifiedEarlier');
  return t('summary.verified', { replace: getSentenceValues(details, shop) });
}
