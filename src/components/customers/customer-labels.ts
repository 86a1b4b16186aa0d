import { compact } from 'es-toolkit';

import type { Tone } from '@/constants/theme';
import { formatAmount } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { i18n } from '@/locales';

export type BalanceState = 'owes' | 'advance' | 'settled';

export const BALANCE_TONES: Record<BalanceState, Tone> = {
  owes: 'warning',
  advance: 'positive',
  settled: 'neutral',
};

export function getBalanceState(balance: number): BalanceState {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'owes' : 'advance';
}

/** Formats as "Owes Nu 900.00", "Advance Nu 100.00" or "Settled". */
export function describeBalance(balance: number): string {
  return i18n.t(`customers:balanceWithAmount.${getBalanceState(balance)}`, {
    amount: formatAmount(Math.abs(balance)),
  });
}

/** The phone and note, which distinguish customers who share a name. */
export function describeCustomer({ phoneE164, note }: Customer): string {
  return compact([phoneE164 && formatPhone(phoneE164), note]).join(' · ');
}
