import { and, desc, eq, sql } from 'drizzle-orm';

import type { DateRange } from '@/domain/dates';
import { assertOwner } from '@/domain/permissions';
import type { Customer } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import { isInPlaceholderRange } from '../conditions';
import type { ReadContext } from '../context';
import { definePreparedQuery } from '../prepared-query';
import { findRecords } from '../record-store';
import { dailySaleTotals } from '../schema';

const TOP_COUNT = 5;
const NO_LIMIT = -1;

type SaleTotalRow = typeof dailySaleTotals.$inferSelect;
export type SaleTotal = Omit<SaleTotalRow, 'dimension' | 'date'>;
export type BuyerTotal = SaleTotal & Pick<Customer, 'name' | 'note'>;

const getRankingQuery = definePreparedQuery((database) => {
  const { dimension, date, subject, unit, amount, quantity, saleCount } = dailySaleTotals;
  return database
    .select({
      subject,
      unit,
      amount: sumOrZero(amount),
      quantity: sumOrZero(quantity),
      saleCount: sumOrZero(saleCount),
    })
    .from(dailySaleTotals)
    .where(and(eq(dimension, sql.placeholder('dimension')), isInPlaceholderRange(date)))
    .groupBy(subject, unit)
    .orderBy(desc(sumOrZero(amount)), subject)
    .limit(sql.placeholder('limit'));
});

function listRanking(
  { database, actor }: ReadContext,
  dimension: SaleTotalRow['dimension'],
  range: DateRange,
  limit: number,
): SaleTotal[] {
  assertOwner(actor);
  return getRankingQuery(database).all({ ...range, dimension, limit });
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
  const buyerIds = totals.map((total) => total.subject);
  const buyers = findRecords(context.database, 'customer', buyerIds);
  return totals.flatMap((total) => {
    const buyer = buyers.find(({ id }) => id === total.subject);
    return buyer ? [{ ...total, name: buyer.name, note: buyer.note }] : [];
  });
}
