/** The wording that the image, the text and the PDF share. */
import { getBalanceState } from '@/components/customers/customer-labels';
import { formatDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { Statement, StatementLine } from '@/domain/statement';
import { i18n } from '@/locales';

const ITEM_NAME_LIMIT = 2;

export function describePeriod({ startDate, endDate }: Statement): string {
  const end = formatDate(endDate);
  return startDate === null || startDate === endDate ? end : `${formatDate(startDate)} – ${end}`;
}

export function describeClosingBalance({ closingBalance }: Statement): string {
  return i18n.t(`statements:closing.${getBalanceState(closingBalance)}`);
}

export function describeBroughtForward({ omittedLineCount }: Statement): string {
  return i18n.t('statements:broughtForward', { count: omittedLineCount });
}

export function describeOverdueAmount({ overdueAmount }: Statement): string | null {
  return overdueAmount > 0
    ? i18n.t('customers:overdueAmount', { amount: formatAmount(overdueAmount) })
    : null;
}

export function describeDueDate({ dueDate }: StatementLine): string | null {
  return dueDate && i18n.t('statements:line.due', { date: formatDate(dueDate) });
}

function describeItemNames(itemNames: string[]): string {
  const name = itemNames.slice(0, ITEM_NAME_LIMIT).join(', ');
  const count = itemNames.length - ITEM_NAME_LIMIT;
  return count > 0 ? i18n.t('entry.moreItems', { name, count }) : name;
}

export function describeLine({ kind, method, billNumber, itemNames, isSplitPayment }: StatementLine): string {
  if (kind === 'write_off') return i18n.t('statements:line.writeOff');
  if (kind === 'repayment')
    return i18n.t('customers:ledger.repayment', { method: i18n.t(`methods.${method}`) });
  const bill = billNumber && i18n.t('statements:line.bill', { number: billNumber });
  const name = bill || describeItemNames(itemNames) || i18n.t('statements:line.purchase');
  return isSplitPayment ? i18n.t('statements:line.creditPart', { name }) : name;
}
