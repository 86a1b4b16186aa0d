import { eq, sql } from 'drizzle-orm';

import type { OpenDebt } from '@/domain/open-debts';
import { toPhoneSearchDigits } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search-text';

import { defineBulkDelete, defineBulkInsert } from '../bulk';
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
      lastEntryAt: sql<
        number | null
      >`(select max(occurred_at) from ${transactions} where customer_id = ${customers.id})`,
      firstCarryForwardAt: sql<
        number | null
      >`(select min(cutoff_at) from ${carryForwards} where subject_id = ${customers.id})`,
    })
    .from(staleCustomers)
    .crossJoin(customers)
    .leftJoin(customerSummaries, eq(customerSummaries.customerId, customers.id))
    .where(eq(customers.id, staleCustomers.customerId)),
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
