import { type DateRange, toLocalDate } from '@/domain/dates';
import { type KindTotals, sumKindTotals } from '@/domain/kind-totals';
import { getVisibleSince } from '@/domain/permissions';
import { PAYMENT_METHODS, type PaymentMethod, type TransactionKind } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import { isInPlaceholderRange } from '../conditions';
import type { ReadContext } from '../context';
import { definePreparedQuery } from '../prepared-query';
import { dailyTotals } from '../schema';
import { getCashOnHand, getCreditOutstanding } from './balances';

interface MethodTotal {
  kind: TransactionKind;
  method: PaymentMethod;
  amount: number;
  entryCount: number;
}

export interface MethodKindTotals extends KindTotals {
  method: PaymentMethod;
}

export interface TodayFigures {
  revenue: number;
  expenses: number;
  cashOnHand: number;
  creditOutstanding: number;
}

const getMethodTotalsQuery = definePreparedQuery((database) => {
  const { date, kind, method, amount, entryCount } = dailyTotals;
  return database
    .select({ kind, method, amount: sumOrZero(amount), entryCount: sumOrZero(entryCount) })
    .from(dailyTotals)
    .where(isInPlaceholderRange(date))
    .groupBy(kind, method);
});

/** Leaves out the dates of `range` that the actor may not see. */
export function sumByKindAndMethod({ database, actor, now }: ReadContext, range: DateRange): MethodTotal[] {
  const firstVisibleDate = toLocalDate(getVisibleSince(actor, now));
  const startDate = range.startDate > firstVisibleDate ? range.startDate : firstVisibleDate;
  return getMethodTotalsQuery(database).all({ ...range, startDate });
}

function sumToday(context: ReadContext): MethodTotal[] {
  const today = toLocalDate(context.now);
  return sumByKindAndMethod(context, { startDate: today, endDate: today });
}

export function getTodayMethodTotals(context: ReadContext): MethodKindTotals[] {
  const totals = sumToday(context);
  return PAYMENT_METHODS.map((method) => ({
    method,
    ...sumKindTotals(totals.filter((total) => total.method === method)),
  }));
}

export function getTodayFigures(context: ReadContext): TodayFigures {
  const { revenue, expenses } = sumKindTotals(sumToday(context));
  return {
    revenue,
    expenses,
    cashOnHand: getCashOnHand(context.database),
    creditOutstanding: getCreditOutstanding(context.database),
  };
}
