import { and, asc, desc, eq, getTableColumns, gt, lte, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { toLocalDate } from '@/domain/dates';
import { getComingWeek, type PayableSummary } from '@/domain/payables';
import { assertOwner, isOwner } from '@/domain/permissions';

import { sumOrZero } from '../aggregates';
import { isInPlaceholderRange } from '../conditions';
import type { ReadContext } from '../context';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import { definePreparedQuery } from '../prepared-query';
import { payableBalances, payables, transactions } from '../schema';
import { type Entry, listEntries } from './entries';
import { sumDebtsDueIn } from './receivables';

const RECENT_PAYABLE_LIMIT = 200;
const SUGGESTION_LIMIT = 6;

const summaryColumns = {
  ...getTableColumns(payables),
  remainingAmount: sql<number>`${payables.amount} - ${payableBalances.paidAmount}`,
};
const isBalanceOfPayable = eq(payableBalances.payableId, payables.id);
const isOpenPayable = and(isBalanceOfPayable, gt(payableBalances.openAmount, 0));

// A cross join fixes SQLite's join order, here so that it reads only the open balances.
const getOpenPayablesQuery = definePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(payableBalances)
    .crossJoin(payables)
    .where(isOpenPayable)
    .orderBy(asc(payables.dueDate), asc(payables.createdAt)),
);

const getDueAmountQuery = definePreparedQuery((database) =>
  database
    .select({ amount: sumOrZero(payableBalances.openAmount) })
    .from(payableBalances)
    .crossJoin(payables)
    .where(and(isOpenPayable, isInPlaceholderRange(payables.dueDate))),
);

export function findPayable({ database, actor }: ReadContext, id: string): PayableSummary | null {
  assertOwner(actor);
  return (
    database
      .select(summaryColumns)
      .from(payables)
      .innerJoin(payableBalances, isBalanceOfPayable)
      .where(eq(payables.id, id))
      .get() ?? null
  );
}

/** Returns every open payable, the earliest due first. */
export function listOpenPayables({ database, actor }: ReadContext): PayableSummary[] {
  assertOwner(actor);
  return getOpenPayablesQuery(database).all();
}

/** The first page starts with every open payable. Paid and cancelled ones follow, the latest due first. */
export function listPayablePage(context: ReadContext, cursor: PageCursor | null): ResultPage<PayableSummary> {
  assertOwner(context.actor);
  const closedPayables = context.database
    .select(summaryColumns)
    .from(payables)
    .crossJoin(payableBalances)
    .where(
      and(
        isBalanceOfPayable,
        lte(payableBalances.openAmount, 0),
        isAfterCursor([payables.dueDate, payables.id], cursor),
      ),
    )
    .orderBy(desc(payables.dueDate), desc(payables.id))
    .limit(PAGE_SIZE)
    .all();
  const page = toResultPage(closedPayables, (payable) => payable.dueDate);
  return cursor === null ? { ...page, items: [...listOpenPayables(context), ...page.items] } : page;
}

export function listPayablePayments(context: ReadContext, payableId: string): Entry[] {
  return listEntries(context, eq(transactions.payableId, payableId));
}

/** Returns recent suppliers whose name contains `text`. Staff get none, since payables are the owner's. */
export function suggestSuppliers({ database, actor }: ReadContext, text: string): string[] {
  if (!isOwner(actor)) return [];
  const recentPayables = database
    .select({ name: payables.supplierName })
    .from(payables)
    .orderBy(desc(payables.dueDate))
    .limit(RECENT_PAYABLE_LIMIT)
    .all();
  const names = uniqBy(
    recentPayables.map(({ name }) => name),
    (name) => name.toLowerCase(),
  );
  return names
    .filter((name) => name.toLowerCase().includes(text.trim().toLowerCase()))
    .slice(0, SUGGESTION_LIMIT);
}

/** Sums what customers owe and what the shop owes that falls due this week; overdue amounts are not included. */
export function sumDueThisWeek({ database, actor, now }: ReadContext): { dueIn: number; dueOut: number } {
  assertOwner(actor);
  const week = getComingWeek(toLocalDate(now));
  return {
    dueIn: sumDebtsDueIn(database, week),
    dueOut: getDueAmountQuery(database).get({ ...week })?.amount ?? 0,
  };
}
