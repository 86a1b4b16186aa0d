/** Totals of what customers owe and have paid in advance. */
import { and, count, eq, gt, lt, type SQL } from 'drizzle-orm';

import { addToDate, type DateRange, toLocalDate } from '@/domain/dates';
import { assertOwner } from '@/domain/permissions';

import { sumOrZero } from '../aggregates';
import { isInPlaceholderRange } from '../conditions';
import type { ReadContext } from '../context';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { customerSummaries, openDebts } from '../schema';

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

/** The unpaid amounts, by days past their due date. */
export interface Ageing {
  notDue: number;
  upTo30Days: number;
  upTo60Days: number;
  over60Days: number;
}

export interface BalanceTotal {
  /** Never negative. */
  amount: number;
  customerCount: number;
}

const getDueAmountQuery = definePreparedQuery((database) =>
  database
    .select({ amount: sumOrZero(openDebts.remainingAmount) })
    .from(openDebts)
    .where(isInPlaceholderRange(openDebts.dueDate)),
);

export function sumDebtsDueIn(database: Database, range: DateRange): number {
  return getDueAmountQuery(database).get({ ...range })?.amount ?? 0;
}

function sumBalances(database: Database, condition: SQL): BalanceTotal {
  const total = database
    .select({ amount: sumOrZero(customerSummaries.balance), customerCount: count() })
    .from(customerSummaries)
    .where(condition)
    .get();
  return { amount: Math.abs(total?.amount ?? 0), customerCount: total?.customerCount ?? 0 };
}

export function getOutstandingTotal({ database }: ReadContext): BalanceTotal {
  return sumBalances(database, gt(customerSummaries.balance, 0));
}

export function getAdvanceTotal({ database }: ReadContext): BalanceTotal {
  return sumBalances(database, lt(customerSummaries.balance, 0));
}

export function isOverdueDebt({ now }: ReadContext): SQL {
  return lt(openDebts.dueDate, toLocalDate(now));
}

/** Covers all customers when `customerId` is omitted. */
export function getOverdueAmount(context: ReadContext, customerId?: string): number {
  const isOwedByCustomer = customerId === undefined ? undefined : eq(openDebts.customerId, customerId);
  const total = context.database
    .select({ amount: sumOrZero(openDebts.remainingAmount) })
    .from(openDebts)
    .where(and(isOverdueDebt(context), isOwedByCustomer))
    .get();
  return total?.amount ?? 0;
}

export function getAgeing({ database, actor, now }: ReadContext): Ageing {
  assertOwner(actor);
  const today = toLocalDate(now);
  return {
    notDue: sumDebtsDueIn(database, { startDate: today, endDate: MAX_DATE }),
    upTo30Days: sumDebtsDueIn(database, { startDate: addToDate(today, -30), endDate: addToDate(today, -1) }),
    upTo60Days: sumDebtsDueIn(database, { startDate: addToDate(today, -60), endDate: addToDate(today, -31) }),
    over60Days: sumDebtsDueIn(database, { startDate: MIN_DATE, endDate: addToDate(today, -61) }),
  };
}
