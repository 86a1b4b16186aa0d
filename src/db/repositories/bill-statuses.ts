import { and, eq, or } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { type BillStatus, getBillStatus } from '@/domain/bill-status';
import { toLocalDate } from '@/domain/dates';
import type { OpenDebt } from '@/domain/open-debts';
import type { Transaction } from '@/domain/records';

import { isAmong } from '../bulk';
import type { ReadContext } from '../context';
import type { Database } from '../database';
import { openDebts, transactions } from '../schema';
import { findEntry, listEntries } from './entries';

function listOpenDebts(database: Database, customerId: string, sales: Transaction[]): OpenDebt[] {
  const saleIds = sales.map((sale) => sale.id);
  return database
    .select()
    .from(openDebts)
    .where(and(eq(openDebts.customerId, customerId), isAmong(openDebts.transactionId, saleIds)))
    .all();
}

/** Maps the id of each non-voided credit sale in `entries`, which belong to `customerId`, to its status. */
export function mapBillStatuses(
  { database, now }: ReadContext,
  customerId: string,
  entries: Transaction[],
): Map<string, BillStatus> {
  const creditSales = entries.filter((entry) => entry.kind === 'credit_sale' && !entry.voided);
  const debts = listOpenDebts(database, customerId, creditSales);
  const today = toLocalDate(now);
  return new Map(
    creditSales.map((sale) => {
      const saleDebts = debts.filter((debt) => debt.transactionId === sale.id);
      return [sale.id, getBillStatus(sale, saleDebts, today)];
    }),
  );
}

/**
 * Returns the status of the whole sale that `transactionId` is a part of; an edit can put several parts on credit.
 * Returns null when no part is on a customer's credit.
 */
export function findBillStatus(context: ReadContext, transactionId: string): BillStatus | null {
  const saleId = findEntry(context, transactionId)?.groupId ?? transactionId;
  const { id, groupId, voided } = transactions;
  const parts = listEntries(context, and(or(eq(id, saleId), eq(groupId, saleId)), eq(voided, false)));
  const customerId = parts.find((part) => part.kind === 'credit_sale')?.customerId;
  if (!customerId) return null;

  const wholeSale = { amount: sumBy(parts, (part) => part.amount), groupId: null };
  return getBillStatus(
    wholeSale,
    listOpenDebts(context.database, customerId, parts),
    toLocalDate(context.now),
  );
}
