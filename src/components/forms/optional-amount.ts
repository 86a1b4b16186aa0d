import { formatAmountInput } from '@/domain/money';

import { maskAmount } from './masks';

/** The initial text of an amount field that is empty for 0. */
export function formatOptionalAmount(amount = 0): string {
  return amount === 0 ? '' : maskAmount(formatAmountInput(amount));
}
