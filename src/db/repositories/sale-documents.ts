import { and, eq, notInArray } from 'drizzle-orm';
import { pick, sumBy } from 'es-toolkit';

import { getBalanceEffect, isRevenueKind } from '@/domain/effects';
import { computeSaleFigures, getLeadPart, type SaleFigures } from '@/domain/sale-document';

import { sumOrZero } from '../aggregates';
import type { ReadContext } from '../context';
import { isAfterCursor } from '../paging';
import { transactions } from '../schema';
import { getCustomerBalance } from './balances';
import type { Entry } from './entries';
import { findEntryDetails } from './entry-details';

/** The note is private, and so is not among these. */
const SHARED_FIELDS = [
  'id',
  'billNumber',
  'occurredAt',
  'customerName',
  'servedBy',
  'dueDate',
  'reference',
  'voided',
] as const;

export type SaleDocument = SaleFigures & Pick<Entry, (typeof SHARED_FIELDS)[number]>;

/** Works back from the current balance, so that a recent bill reads only the few entries after it. */
function getPreviousBalance({ database }: ReadContext, parts: Entry[], leadPart: Entry): number {
  const { customerId } = leadPart;
  if (customerId === null) return 0;
  const { id, kind, method, amount, occurredAt, voided } = transactions;
  const laterTotals = database
    .select({ kind, method, voided, amount: sumOrZero(amount) })
    .from(transactions)
    .where(
      and(
        eq(transactions.customerId, customerId),
        isAfterCursor([occurredAt, id], { sortValue: leadPart.occurredAt, id: leadPart.id }, 'asc'),
        notInArray(
          id,
          parts.map((part) => part.id),
        ),
      ),
    )
    .groupBy(kind, method, voided)
    .all();
  const ownParts = parts.filter((part) => part.customerId === customerId);
  return getCustomerBalance(database, customerId) - sumBy([...laterTotals, ...ownParts], getBalanceEffect);
}

/** `transactionId` can be any part of the sale. Returns null unless it is a sale that the actor may see. */
export function findSaleDocument(context: ReadContext, transactionId: string): SaleDocument | null {
  const details = findEntryDetails(context, transactionId);
  if (details === null || !isRevenueKind(details.entry.kind)) return null;
  const { firstPart, parts } = details;
  const leadPart = getLeadPart(firstPart, parts);
  return {
    ...pick(leadPart, SHARED_FIELDS),
    ...computeSaleFigures(parts, leadPart, getPreviousBalance(context, parts, leadPart)),
  };
}
