import { and, eq, gte } from 'drizzle-orm';
import { pick, sumBy } from 'es-toolkit';

import { type DateRange, toLocalDate, toTimestampRange } from '@/domain/dates';
import { getBalanceEffect } from '@/domain/effects';
import { assertOwner } from '@/domain/permissions';
import {
  RECENT_LINE_COUNT,
  type Statement,
  type StatementLine,
  type StatementScope,
} from '@/domain/statement';

import { sumOrZero } from '../aggregates';
import { isWithinDates } from '../conditions';
import type { ReadContext } from '../context';
import type { Database } from '../database';
import { getRecord } from '../record-store';
import { transactions } from '../schema';
import { getCustomerBalance } from './balances';
import { listEntries } from './entries';
import { computeRunningBalances, isInLedgerOf, type LedgerEntry } from './ledger';
import { getOverdueAmount } from './receivables';

/** Subtracts the later entries from the current balance, which includes opening balance and carry-forwards. */
function getClosingBalance(database: Database, customerId: string, range: DateRange | null): number {
  const balance = getCustomerBalance(database, customerId);
  if (range === null) return balance;
  const { kind, method, voided, amount, occurredAt } = transactions;
  const laterTotals = database
    .select({ kind, method, voided, amount: sumOrZero(amount) })
    .from(transactions)
    .where(and(isInLedgerOf(customerId), gte(occurredAt, toTimestampRange(range).end)))
    .groupBy(kind, method, voided)
    .all();
  return balance - sumBy(laterTotals, getBalanceEffect);
}

function toStatementLine(entry: LedgerEntry): StatementLine {
  return {
    ...pick(entry, ['id', 'kind', 'method', 'billNumber', 'balance']),
    date: toLocalDate(entry.occurredAt),
    itemNames: entry.items.map((item) => item.name),
    isSplitPayment: entry.groupId !== null,
    dueDate: entry.billStatus?.state === 'paid' ? null : entry.dueDate,
    balanceChange: getBalanceEffect(entry),
  };
}

/** Staff get only the scope `recent`, with every entry before today in `broughtForward`. */
export function getCustomerStatement(
  context: ReadContext,
  customerId: string,
  scope: StatementScope,
): Statement {
  if (scope !== 'recent') assertOwner(context.actor);
  const customer = getRecord(context.database, 'customer', customerId);
  const range = typeof scope === 'string' ? null : scope;
  const today = toLocalDate(context.now);
  const isCurrent = range === null || (range.startDate <= today && today <= range.endDate);
  const entries = listEntries(
    context,
    and(
      isInLedgerOf(customerId),
      eq(transactions.voided, false),
      range ? isWithinDates(transactions.occurredAt, range) : undefined,
    ),
    scope === 'recent' ? RECENT_LINE_COUNT : undefined,
  );
  const closingBalance = getClosingBalance(context.database, customerId, range);
  const { ledgerEntries, initialBalance } = computeRunningBalances(
    context,
    customerId,
    entries,
    closingBalance,
  );
  const lines = ledgerEntries.map(toStatementLine).reverse();
  return {
    customer: pick(customer, ['name', 'phoneE164']),
    startDate: (scope === 'all' ? lines[0]?.date : range?.startDate) ?? null,
    endDate: isCurrent ? today : range.endDate,
    broughtForward: initialBalance,
    omittedLineCount: 0,
    lines,
    closingBalance,
    overdueAmount: isCurrent ? getOverdueAmount(context, customerId) : 0,
  };
}
