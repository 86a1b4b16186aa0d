import { between, type SQL } from 'drizzle-orm';

import { type DateRange, toLocalDate } from '@/domain/dates';
import { type KindTotals, sumKindTotals } from '@/domain/kind-totals';
import { getVisibleSince } from '@/domain/permissions';
import { PAYMENT_METHODS, type PaymentMethod, type TransactionKind } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import type { ReadContext } from '../context';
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
