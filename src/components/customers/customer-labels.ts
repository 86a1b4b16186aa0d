import { compact } from 'es-toolkit';

import type { Tone } from '@/constants/theme';
import { formatAmount, formatAmountDigits } from '@/domain/money';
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

/** Formats as "Bal. 900.00" or "Adv. 100.00". */
export function describeRunningBalance(balance: number): string {
  const key = balance < 0 ? 'customers:ledger.runningAdvance' : 'customers:ledger.runningBalance';
  return i18n.t(key, { amount: formatAmountDigits(balance) });
}

/** The details that distinguish customers who share a name. */
export function describeCustomer({ archived, phoneE164, note }: Customer): string {
  return compact([
    archived && i18n.t('customers:filters.archived'),
    phoneE164 && formatPhone(phoneE164),
    note,
  ]).join(' · ');
}
