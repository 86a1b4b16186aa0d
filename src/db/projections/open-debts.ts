import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { countBy, differenceBy, groupBy, sumBy } from 'es-toolkit';

import { allocateOpenDebts, type OpenDebt } from '@/domain/open-debts';
import type { Customer } from '@/domain/records';

import { defineBulkInsert, isAmong } from '../bulk';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { openDebts, transactions } from '../schema';

/** The first read of a customer's credit sales takes this many more than were unpaid before. */
const EXTRA_CREDIT_SALE_COUNT = 32;

interface Account {
  customer: Customer;
  balance: number;
  firstCarryForwardAt: number | null;
}

type DebtRow = typeof openDebts.$inferSelect;

const rowId = sql<number>`rowid`;
const insertDebts = defineBulkInsert(openDebts);

const getStoredDebtsQuery = definePreparedQuery((database) =>
  database
    .select({ ...getTableColumns(openDebts), rowId })
    .from(openDebts)
    .where(isAmong(openDebts.customerId, sql.placeholder('customerIds'))),
);

const getNewestCreditSalesQuery = definePreparedQuery((database) => {
  const { id, amount, occurredAt, dueDate, customerId, kind, voided } = transactions;
  return database
    .select({ id, amount, occurredAt, dueDate })
    .from(transactions)
    .where(and(eq(customerId, sql.placeholder('customerId')), eq(kind, 'credit_sale'), eq(voided, false)))
    .orderBy(desc(occurredAt), desc(id))
    .limit(sql.placeholder('limit'));
});

/** Reads only as many of the newest credit sales as it takes to cover `balance`. */
function computeOpenDebts(
  database: Database,
  { customer, balance, firstCarryForwardAt }: Account,
  storedDebtCount: number,
): OpenDebt[] {
  if (balance <= 0) return [];
  // Backdated entries can expire, and so be carried forward, from before the customer was created.
  const createdAt = Math.min(customer.createdAt, firstCarryForwardAt ?? Infinity);
  for (let limit = storedDebtCount + EXTRA_CREDIT_SALE_COUNT; ; limit *= 4) {
    const creditSales = getNewestCreditSalesQuery(database).all({ customerId: customer.id, limit });
    if (creditSales.length < limit || sumBy(creditSales, (sale) => sale.amount) >= balance) {
      return allocateOpenDebts({ ...customer, createdAt }, balance, creditSales);
    }
  }
}

function serializeDebt({ customerId, transactionId, remainingAmount, occurredAt, dueDate }: DebtRow): string {
  return `${customerId}|${transactionId}|${remainingAmount}|${occurredAt}|${dueDate}`;
}

/** Writes only the debts that changed. Returns each customer's debts by their id, newest first. */
export function refreshOpenDebts(database: Database, accounts: Account[]): Record<string, OpenDebt[]> {
  const customerIds = JSON.stringify(accounts.map(({ customer }) => customer.id));
  const storedDebts = getStoredDebtsQuery(database).all({ customerIds });
  const storedDebtCounts = countBy(storedDebts, (debt) => debt.customerId);
  const debts = accounts.flatMap((account) => {
    const customerId = account.customer.id;
    const accountDebts = computeOpenDebts(database, account, storedDebtCounts[customerId] ?? 0);
    return accountDebts.map((debt) => ({ ...debt, customerId }));
  });

  const obsoleteRowIds = differenceBy(storedDebts, debts, serializeDebt).map((debt) => debt.rowId);
  if (obsoleteRowIds.length > 0) database.delete(openDebts).where(isAmong(rowId, obsoleteRowIds)).run();
  insertDebts(database, differenceBy(debts, storedDebts, serializeDebt));
  return groupBy(debts, (debt) => debt.customerId);
}
