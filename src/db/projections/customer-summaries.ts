import { eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { partition } from 'es-toolkit';

import { getBalanceEffect } from '@/domain/effects';
import type { OpenDebt } from '@/domain/open-debts';
import { toPhoneSearchDigits } from '@/domain/phone';
import type { Customer, Transaction } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search-text';

import { defineBulkDelete, defineBulkInsert, isAmong } from '../bulk';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { carryForwards, customers, customerSummaries, staleCustomers, transactions } from '../schema';
import { refreshOpenDebts } from './open-debts';
import { mapSigned, type RecordDiff } from './record-diff';

interface StaleCustomer {
  customer: Customer;
  balance: number;
  lastEntryAt: number | null;
}

function selectLastEntryTime(customerId: SQLiteColumn): SQL<number | null> {
  return sql`(select max(occurred_at) from ${transactions} where customer_id = ${customerId})`;
}

const addBalanceChanges = defineBulkInsert(staleCustomers, {
  target: staleCustomers.customerId,
  set: { balanceChange: sql`balance_change + excluded.balance_change` },
});
const unmarkStaleCustomers = defineBulkDelete(staleCustomers.customerId);
const deleteSummaries = defineBulkDelete(customerSummaries.customerId);
const insertSummaries = defineBulkInsert(customerSummaries);

/** Leaves out a customer whose entries have arrived before the customer record itself. */
const getStaleCustomersQuery = definePreparedQuery((database) =>
  database
    .select({
      customer: customers,
      balance: sql<number>`coalesce(${customerSummaries.balance}, 0) + ${staleCustomers.balanceChange}`,
      lastEntryAt: selectLastEntryTime(customers.id),
      firstCarryForwardAt: sql<
        number | null
      >`(select min(cutoff_at) from ${carryForwards} where subject_id = ${customers.id})`,
    })
    .from(staleCustomers)
    .crossJoin(customers)
    .leftJoin(customerSummaries, eq(customerSummaries.customerId, customers.id))
    .where(eq(customers.id, staleCustomers.customerId)),
);

const getActivityUpdateQuery = definePreparedQuery((database) =>
  database
    .update(customerSummaries)
    .set({ lastActivityAt: selectLastEntryTime(customerSummaries.customerId) })
    .where(isAmong(customerSummaries.customerId, sql.placeholder('customerIds'))),
);

export function markStaleCustomers<Item>(
  database: Database,
  diff: RecordDiff<Item>,
  getEffect: (record: Item) => [customerId: string | null, balanceEffect: number],
): void {
  const changes = mapSigned(diff, (record, sign) => {
    const [customerId, balanceEffect] = getEffect(record);
    return customerId === null ? [] : [{ customerId, balanceChange: sign * balanceEffect }];
  }).flat();
  addBalanceChanges(database, changes);
}

/** A sale that is paid at once changes no debt, so it only updates its customer's last activity. */
export function updateCustomerEntries(database: Database, { removed, added }: RecordDiff<Transaction>): void {
  const [paidSales, otherEntries] = partition(added, ({ kind }) => kind === 'sale');
  markStaleCustomers(database, { removed, added: otherEntries }, (entry) => [
    entry.customerId,
    getBalanceEffect(entry),
  ]);
  const customerIds = paidSales.flatMap((sale) => sale.customerId ?? []);
  if (customerIds.length > 0)
    getActivityUpdateQuery(database).run({ customerIds: JSON.stringify(customerIds) });
}

function buildSummary(
  { customer, balance, lastEntryAt }: StaleCustomer,
  debts: OpenDebt[],
): typeof customerSummaries.$inferSelect {
  return {
    customerId: customer.id,
    balance,
    archived: customer.archived,
    sortName: normalizeSearchText(customer.name),
    searchText: normalizeSearchText(
      [customer.name, toPhoneSearchDigits(customer.phoneE164 ?? ''), customer.note].join(' '),
    ),
    lastActivityAt: lastEntryAt ?? customer.createdAt,
    oldestDebtAt: debts.at(-1)?.occurredAt ?? Number.MAX_SAFE_INTEGER,
    earliestDueDate: debts.map((debt) => debt.dueDate).sort()[0] ?? null,
  };
}

export function refreshCustomerSummaries(database: Database): void {
  const accounts = getStaleCustomersQuery(database).all();
  if (accounts.length === 0) return;

  const debtsByCustomerId = refreshOpenDebts(database, accounts);
  const summaries = accounts.map((account) =>
    buildSummary(account, debtsByCustomerId[account.customer.id] ?? []),
  );
  const customerIds = summaries.map((summary) => summary.customerId);
  unmarkStaleCustomers(database, customerIds);
  deleteSummaries(database, customerIds);
  insertSummaries(database, summaries);
}
