import { and, desc, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { allocateOpenDebts, type OpenDebt } from '@/domain/open-debts';
import { toPhoneSearchDigits } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search-text';

import { isAmong, selectRows } from '../bulk';
import type { Database } from '../database';
import {
  carryForwards,
  customers,
  customerSummaries,
  openDebts,
  staleCustomers,
  transactions,
} from '../schema';
import { mapSigned, type RecordDiff } from './record-diff';

const INITIAL_CREDIT_SALE_LIMIT = 32;

interface StaleCustomer {
  customer: Customer;
  balance: number;
  lastEntryAt: number | null;
  firstCarryForwardAt: number | null;
}

export function markStaleCustomers<Item>(
  database: Database,
  diff: RecordDiff<Item>,
  getEffect: (record: Item) => [customerId: string | null, balanceEffect: number],
): void {
  const changes = mapSigned(diff, (record, sign) => {
    const [customerId, balanceEffect] = getEffect(record);
    return customerId === null ? [] : [{ customerId, balanceChange: sign * balanceEffect }];
  }).flat();
  if (changes.length === 0) return;
  database
    .insert(staleCustomers)
    .select(selectRows(staleCustomers, changes))
    .onConflictDoUpdate({
      target: staleCustomers.customerId,
      set: { balanceChange: sql`balance_change + excluded.balance_change` },
    })
    .run();
}

/** Leaves out a customer whose entries have arrived before the customer record itself. */
function listStaleCustomers(database: Database): StaleCustomer[] {
  return database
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
    .where(eq(customers.id, staleCustomers.customerId))
    .all();
}

/** Reads only as many of the newest credit sales as it takes to cover `balance`. */
function computeOpenDebts(
  database: Database,
  { customer, balance, firstCarryForwardAt }: StaleCustomer,
): OpenDebt[] {
  if (balance <= 0) return [];
  // Backdated entries can expire, and so be carried forward, from before the customer was created.
  const createdAt = Math.min(customer.createdAt, firstCarryForwardAt ?? Infinity);
  const { id, amount, occurredAt, dueDate, customerId, kind, voided } = transactions;
  for (let limit = INITIAL_CREDIT_SALE_LIMIT; ; limit *= 4) {
    const creditSales = database
      .select({ id, amount, occurredAt, dueDate })
      .from(transactions)
      .where(and(eq(customerId, customer.id), eq(kind, 'credit_sale'), eq(voided, false)))
      .orderBy(desc(occurredAt), desc(id))
      .limit(limit)
      .all();
    if (creditSales.length < limit || sumBy(creditSales, (sale) => sale.amount) >= balance) {
      return allocateOpenDebts({ ...customer, createdAt }, balance, creditSales);
    }
  }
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
  const results = listStaleCustomers(database).map((stale) => {
    const debts = computeOpenDebts(database, stale);
    return {
      summary: buildSummary(stale, debts),
      debts: debts.map((debt) => ({ ...debt, customerId: stale.customer.id })),
    };
  });
  if (results.length === 0) return;

  const summaries = results.map((result) => result.summary);
  const debts = results.flatMap((result) => result.debts);
  const customerIds = summaries.map((summary) => summary.customerId);
  for (const table of [staleCustomers, customerSummaries, openDebts]) {
    database.delete(table).where(isAmong(table.customerId, customerIds)).run();
  }
  database.insert(customerSummaries).select(selectRows(customerSummaries, summaries)).run();
  database.insert(openDebts).select(selectRows(openDebts, debts)).run();
}
