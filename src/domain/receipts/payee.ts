import type { Receipt, Settings } from '../records';
import { getField, type ReceiptField } from './fields';

export type PayeeSettings = Pick<Settings, 'payeeAccountEndings' | 'payeeNames'>;

const MIN_VISIBLE_DIGIT_COUNT = 2;
/** Longer than a single given name such as "Tshering", which many people have as their whole name. */
const MIN_TRUNCATED_NAME_LENGTH = 9;
const MIN_ELLIPSIZED_NAME_LENGTH = 6;

export function isPayeeCheckRequired(receipt: Receipt, settings: PayeeSettings): boolean {
  return (
    receipt.kind === 'screenshot' && settings.payeeAccountEndings.length + settings.payeeNames.length > 0
  );
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

function matchesHolderName(visibleName: string, holderName: string): boolean {
  const [visible, holder] = [normalizeName(visibleName), normalizeName(holderName)];
  const minLength = /(…|\.\.)$/.test(visibleName) ? MIN_ELLIPSIZED_NAME_LENGTH : MIN_TRUNCATED_NAME_LENGTH;
  return visible === holder || (visible.length >= minLength && holder.startsWith(visible));
}

/** Compares the visible account digits, or else the name. Returns null when neither can be compared. */
export function comparePayee(
  receipt: Receipt,
  { payeeAccountEndings, payeeNames }: PayeeSettings,
): { field: ReceiptField; isMatch: boolean } | null {
  const endingField = getField(receipt, 'payeeAccountEnding');
  const digits = endingField.value ?? '';
  if (digits.length >= MIN_VISIBLE_DIGIT_COUNT && payeeAccountEndings.length > 0) {
    const isMatch = payeeAccountEndings.some((ending) => ending.endsWith(digits) || digits.endsWith(ending));
    return { field: endingField, isMatch };
  }

  const nameField = getField(receipt, 'payeeName');
  const name = nameField.value;
  if (name === null || payeeNames.length === 0) return null;
  return { field: nameField, isMatch: payeeNames.some((holderName) => matchesHolderName(name, holderName)) };
}
