/** Totals of what customers owe and have paid in advance. */
import { and, count, eq, gt, gte, lt, type SQL } from 'drizzle-orm';

import { addToDate, toLocalDate } from '@/domain/dates';
import { assertOwner } from '@/domain/permissions';

import { sumOrZero } from '../aggregates';
import type { ReadContext } from '../context';
import type { Database } from '../database';
import { customerSummaries, openDebts } from '../schema';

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

function sumOpenDebts(database: Database, ...conditions: (SQL | undefined)[]): number {
  const amount = sumOrZero(openDebts.remainingAmount);
  return (
    database
      .select({ amount })
      .from(openDebts)
      .where(and(...conditions))
      .get()?.amount ?? 0
  );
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
  return sumOpenDebts(context.database, isOverdueDebt(context), isOwedByCustomer);
}

export function getAgeing({ database, actor, now }: ReadContext): Ageing {
  assertOwner(actor);
  const today = toLocalDate(now);
  const isOverdueAtMost = (dayCount: number): SQL => gte(openDebts.dueDate, addToDate(today, -dayCount));
  const isOverdueMoreThan = (dayCount: number): SQL => lt(openDebts.dueDate, addToDate(today, -dayCount));
  return {
    notDue: sumOpenDebts(database, isOverdueAtMost(0)),
    upTo30Days: sumOpenDebts(database, isOverdueMoreThan(0), isOverdueAtMost(30)),
    upTo60Days: sumOpenDebts(database, isOverdueMoreThan(30), isOverdueAtMost(60)),
    over60Days: sumOpenDebts(database, isOverdueMoreThan(60)),
  };
}
