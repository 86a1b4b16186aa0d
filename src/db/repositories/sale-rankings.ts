import { and, between, desc, eq, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import { assertOwner } from '@/domain/permissions';
import type { Customer } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import { isAmong } from '../bulk';
import type { ReadContext } from '../context';
import { customers, dailySaleTotals } from '../schema';

const TOP_COUNT = 5;
const NO_LIMIT = -1;

type SaleTotalRow = typeof dailySaleTotals.$inferSelect;
export type SaleTotal = Omit<SaleTotalRow, 'dimension' | 'date'>;
export type BuyerTotal = SaleTotal & Pick<Customer, 'name' | 'note'>;

export function isSaleTotalIn(dimension: SaleTotalRow['dimension'], range: DateRange): SQL | undefined {
  return and(
    eq(dailySaleTotals.dimension, dimension),
    between(dailySaleTotals.date, range.startDate, range.endDate),
  );
}

function listRanking(
  { database, actor }: ReadContext,
  dimension: SaleTotalRow['dimension'],
  range: DateRange,
  limit: number,
): SaleTotal[] {
  assertOwner(actor);
  const { subject, unit, amount, quantity, saleCount } = dailySaleTotals;
  return database
    .select({
      subject,
      unit,
      amount: sumOrZero(amount),
      quantity: sumOrZero(quantity),
      saleCount: sumOrZero(saleCount),
    })
    .from(dailySaleTotals)
    .where(isSaleTotalIn(dimension, range))
    .groupBy(subject, unit)
    .orderBy(desc(sumOrZero(amount)), subject)
    .limit(limit)
    .all();
}

/** Amounts are those of the lines, before any discount on the sale. */
export function listTopItems(context: ReadContext, range: DateRange): SaleTotal[] {
  return listRanking(context, 'item', range, TOP_COUNT);
}

/** The amounts add up to the revenue of `range`. */
export function listWorkerTakings(context: ReadContext, range: DateRange): SaleTotal[] {
  return listRanking(context, 'worker', range, NO_LIMIT);
}

export function listTopBuyers(context: ReadContext, range: DateRange): BuyerTotal[] {
  const totals = listRanking(context, 'customer', range, TOP_COUNT);
  const buyers = context.database
    .select({ id: customers.id, name: customers.name, note: customers.note })
    .from(customers)
    .where(
      isAmong(
        customers.id,
        totals.map((total) => total.subject),
      ),
    )
    .all();
  return totals.flatMap((total) => {
    const buyer = buyers.find(({ id }) => id === total.subject);
    return buyer ? [{ ...total, name: buyer.name, note: buyer.note }] : [];
  });
}
