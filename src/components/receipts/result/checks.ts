/** The lines of the checklist, derived from a receipt's reasons. */
import { compact } from 'es-toolkit';

import { getField } from '@/domain/receipts/fields';
import { comparePayee, isPayeeCheckRequired, type PayeeSettings } from '@/domain/receipts/payee';
import type { ReceiptReason } from '@/domain/receipts/reasons';
import type { Receipt } from '@/domain/records';
import { i18n } from '@/locales';

import { formatFieldValue } from '../format-field';

export type CheckState = 'passed' | 'failed' | 'unsure' | 'skipped';

export interface Check {
  name: 'payment' | 'amount' | 'time' | 'payee' | 'unique';
  state: CheckState;
  value: string;
}

const t = i18n.getFixedT(null, 'receipts', 'checks');

function findState(
  { reasons }: Receipt,
  statesByReason: Partial<Record<ReceiptReason, CheckState>>,
): CheckState {
  return Object.entries(statesByReason).find(([reason]) => reasons.includes(reason))?.[1] ?? 'passed';
}

function buildPaymentCheck({ extraction }: Receipt): Check | null {
  const paymentState = extraction?.paymentState;
  if (paymentState !== 'failed' && paymentState !== 'pending') return null;
  return { name: 'payment', state: 'failed', value: t(`values.${paymentState}`) };
}

function buildAmountCheck(receipt: Receipt): Check {
  const state = findState(receipt, {
    amount_differs: 'failed',
    amount_uncertain: 'unsure',
    no_matching_entry: 'skipped',
  });
  const amountText = formatFieldValue('amount', getField(receipt, 'amount').value);
  return { name: 'amount', state, value: state === 'skipped' ? t('values.noEntry') : amountText };
}

function buildTimeCheck(receipt: Receipt): Check {
  const state = findState(receipt, {
    date_out_of_range: 'failed',
    date_missing: 'unsure',
    date_uncertain: 'unsure',
    rrn_date_conflict: 'unsure',
    no_matching_entry: receipt.kind === 'paper' ? 'skipped' : 'passed',
  });
  const [date, time] = [getField(receipt, 'date').value, getField(receipt, 'time').value];
  const parts = [formatFieldValue('date', date), date && time && formatFieldValue('time', time)];
  return { name: 'time', state, value: compact(parts).join(', ') };
}

function buildPayeeCheck(receipt: Receipt, settings: PayeeSettings): Check | null {
  if (receipt.kind === 'paper') return null;
  if (!isPayeeCheckRequired(receipt, settings))
    return { name: 'payee', state: 'skipped', value: t('values.noAccounts') };
  const state = findState(receipt, {
    payee_differs: 'failed',
    payee_unchecked: 'unsure',
    payee_uncertain: 'unsure',
  });
  const field = comparePayee(receipt, settings)?.field ?? getField(receipt, 'payeeName');
  return { name: 'payee', state, value: formatFieldValue(field.name, field.value) };
}

function buildUniquenessCheck(receipt: Receipt): Check {
  if (receipt.duplicateClearedBy !== null)
    return { name: 'unique', state: 'passed', value: t('values.cleared') };
  if (receipt.extractedReference === null)
    return { name: 'unique', state: 'skipped', value: t('values.noReference') };
  return {
    name: 'unique',
    state: findState(receipt, { reference_uncertain: 'unsure' }),
    value: receipt.extractedReference,
  };
}

export function listChecks(receipt: Receipt, settings: PayeeSettings): Check[] {
  if (receipt.status !== 'verified' && receipt.status !== 'mismatch') return [];
  return compact([
    buildPaymentCheck(receipt),
    buildAmountCheck(receipt),
    buildTimeCheck(receipt),
    buildPayeeCheck(receipt, settings),
    buildUniquenessCheck(receipt),
  ]);
}
