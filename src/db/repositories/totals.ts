import { between, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { type DateRange, toLocalDate } from '@/domain/dates';
import { isExpenseKind, isRevenueKind } from '@/domain/effects';
import { getVisibleSince } from '@/domain/permissions';
import type { PaymentMethod, TransactionKind } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import type { ReadContext } from '../context';
import { dailyTotals } from '../schema';
import { getCashOnHand, getCreditOutstanding } from './balances';

export interface MethodTotal {
  kind: TransactionKind;
  method: PaymentMethod;
  amount: number;
  entryCount: number;
}

export interface TodayFigures {
  revenue: number;
  expenses: number;
  cashOnHand: number;
  creditOutstanding: number;
}

/** The role filter for `dailyTotals`. */
export function isVisibleTotalIn({ actor, now }: ReadContext, { startDate, endDate }: DateRange): SQL {
  const firstVisibleDate = toLocalDate(getVisibleSince(actor, now));
  return between(dailyTotals.date, startDate > firstVisibleDate ? startDate : firstVisibleDate, endDate);
}

export function sumByKindAndMethod(context: ReadContext, range: DateRange): MethodTotal[] {
  const { kind, method, amount, entryCount } = dailyTotals;
  return context.database
    .select({ kind, method, amount: sumOrZero(amount), entryCount: sumOrZero(entryCount) })
    .from(dailyTotals)
    .where(isVisibleTotalIn(context, range))
    .groupBy(kind, method)
    .all();
}

export function getTodayFigures(context: ReadContext): TodayFigures {
  const today = toLocalDate(context.now);
  const totals = sumByKindAndMethod(context, { startDate: today, endDate: today });
  return {
    revenue: sumBy(totals, ({ kind, amount }) => (isRevenueKind(kind) ? amount : 0)),
    expenses: sumBy(totals, ({ kind, amount }) => (isExpenseKind(kind) ? amount : 0)),
    cashOnHand: getCashOnHand(context.database),
    creditOutstanding: getCreditOutstanding(context.database),
  };
}
