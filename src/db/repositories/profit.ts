import { and, desc, inArray, sql } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';

import { type DateRange, type LocalDate, toLocalDate } from '@/domain/dates';
import { isExpenseKind, isRevenueKind } from '@/domain/effects';
import { sumKindTotals } from '@/domain/kind-totals';
import { assertOwner } from '@/domain/permissions';
import { TRANSACTION_KINDS, type TransactionKind } from '@/domain/records';
import {
  type ChartAxis,
  createChartAxis,
  getComparisonRange,
  type ReportPeriod,
} from '@/domain/report-period';

import { sumOrZero } from '../aggregates';
import { isInPlaceholderRange } from '../conditions';
import type { ReadContext } from '../context';
import { definePreparedQuery } from '../prepared-query';
import { dailyTotals } from '../schema';

export const PROFIT_SIDES = ['revenue', 'expenses'] as const;
export type ProfitSide = (typeof PROFIT_SIDES)[number];
export type ProfitTotals = Record<ProfitSide | 'profit', number>;

export interface CategoryTotal {
  /** `sale` includes credit sales. All write-offs share one total, whose `category` is empty. */
  kind: TransactionKind;
  category: string;
  amount: number;
}

export interface ProfitBreakdown {
  period: ReportPeriod;
  totals: ProfitTotals;
  /** Largest first. */
  categories: Record<ProfitSide, CategoryTotal[]>;
  barUnit: ChartAxis['unit'];
  bars: ({ date: LocalDate } & Record<ProfitSide, number>)[];
}

export interface ProfitReport extends ProfitBreakdown {
  comparison: { range: DateRange; totals: ProfitTotals };
}

const PROFIT_KINDS = TRANSACTION_KINDS.filter((kind) => isRevenueKind(kind) || isExpenseKind(kind));

/** Listing the kinds lets each query read only the covering index `daily_totals_by_kind`. */
const isProfitTotalInRange = and(
  inArray(dailyTotals.kind, PROFIT_KINDS),
  isInPlaceholderRange(dailyTotals.date),
);

const getCategoryTotalsQuery = definePreparedQuery((database) => {
  const kind = sql<TransactionKind>`iif(${dailyTotals.kind} = 'credit_sale', 'sale', ${dailyTotals.kind})`;
  const category = sql<string>`iif(${dailyTotals.kind} = 'write_off', '', ${dailyTotals.category})`;
  const amount = sumOrZero(dailyTotals.amount);
  return database
    .select({ kind, category, amount })
    .from(dailyTotals)
    .where(isProfitTotalInRange)
    .groupBy(category, kind)
    .orderBy(desc(amount), category);
});

const getDateTotalsQuery = definePreparedQuery((database) => {
  const { kind, date, amount } = dailyTotals;
  return database
    .select({ kind, date, amount: sumOrZero(amount) })
    .from(dailyTotals)
    .where(isProfitTotalInRange)
    .groupBy(kind, date);
});

const getKindTotalsQuery = definePreparedQuery((database) => {
  const { kind, amount } = dailyTotals;
  return database
    .select({ kind, amount: sumOrZero(amount) })
    .from(dailyTotals)
    .where(isProfitTotalInRange)
    .groupBy(kind);
});

function toProfitTotals({ revenue, expenses }: Record<ProfitSide, number>): ProfitTotals {
  return { revenue, expenses, profit: revenue - expenses };
}

function sumByBar(context: ReadContext, { unit, range, barDates }: ChartAxis): ProfitBreakdown['bars'] {
  const totals = getDateTotalsQuery(context.database).all({ ...range });
  const totalsByBarDate = groupBy(totals, (total) =>
    unit === 'day' ? total.date : total.date.replace(/\d\d$/, '01'),
  );
  return barDates.map((barDate) => ({
    date: barDate,
    ...pick(sumKindTotals(totalsByBarDate[barDate] ?? []), PROFIT_SIDES),
  }));
}

export function getProfitBreakdown(context: ReadContext, period: ReportPeriod): ProfitBreakdown {
  assertOwner(context.actor);
  const categories = getCategoryTotalsQuery(context.database).all({ ...period.range });
  const axis = createChartAxis(period, toLocalDate(context.now));
  return {
    period,
    totals: toProfitTotals(sumKindTotals(categories)),
    categories: {
      revenue: categories.filter(({ kind }) => isRevenueKind(kind)),
      expenses: categories.filter(({ kind }) => isExpenseKind(kind)),
    },
    barUnit: axis.unit,
    bars: sumByBar(context, axis),
  };
}

export function getProfitReport(context: ReadContext, period: ReportPeriod): ProfitReport {
  const breakdown = getProfitBreakdown(context, period);
  const range = getComparisonRange(period, toLocalDate(context.now));
  const totals = getKindTotalsQuery(context.database).all({ ...range });
  return { ...breakdown, comparison: { range, totals: toProfitTotals(sumKindTotals(totals)) } };
}
