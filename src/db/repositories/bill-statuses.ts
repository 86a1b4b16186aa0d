import { and, eq, or } from 'drizzle-orm';

import { type BillStatus, getBillStatus } from '@/domain/bill-status';
import { toLocalDate } from '@/domain/dates';
import type { Transaction } from '@/domain/records';

import { isAmong } from '../bulk';
import type { ReadContext } from '../context';
import { openDebts, transactions } from '../schema';
import { findEntry, listEntries } from './entries';

/** Maps the id of each non-voided credit sale in `entries`, which belong to `customerId`, to its status. */
export function mapBillStatuses(
  { database, now }: ReadContext,
  customerId: string,
  entries: Transaction[],
): Map<string, BillStatus> {
  const creditSales = entries.filter((entry) => entry.kind === 'credit_sale' && !entry.voided);
  const saleIds = creditSales.map((sale) => sale.id);
  const debts = database
    .select()
    .from(openDebts)
    .where(and(eq(openDebts.customerId, customerId), isAmong(openDebts.transactionId, saleIds)))
    .all();
  const debtsBySaleId = new Map(debts.map((debt) => [debt.transactionId, debt]));
  const today = toLocalDate(now);
  return new Map(
    creditSales.map((sale) => [sale.id, getBillStatus(sale, debtsBySaleId.get(sale.id), today)]),
  );
}

/** `transactionId` can be any part of a split payment. Returns null when no part is on a customer's credit. */
export function findBillStatus(context: ReadContext, transactionId: string): BillStatus | null {
  const saleId = findEntry(context, transactionId)?.groupId ?? transactionId;
  const isCreditPart = and(
    or(eq(transactions.id, saleId), eq(transactions.groupId, saleId)),
    eq(transactions.kind, 'credit_sale'),
    eq(transactions.voided, false),
  );
  const [creditSale] = listEntries(context, isCreditPart, 1);
  if (!creditSale?.customerId) return null;
  return mapBillStatuses(context, creditSale.customerId, [creditSale]).get(creditSale.id) ?? null;
}
