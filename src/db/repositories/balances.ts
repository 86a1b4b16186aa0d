/** Balances cover every record, whatever the role of the member who sees them. */
import { eq, gt, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { sumOrZero } from '../aggregates';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { cashBalance, customerSummaries, staleCustomers } from '../schema';

const getCashQuery = definePreparedQuery((database) => database.select().from(cashBalance));

const getBalancePartsQuery = definePreparedQuery((database) => {
  const customerId = sql.placeholder('customerId');
  const pendingChange = database
    .select({ amount: staleCustomers.balanceChange })
    .from(staleCustomers)
    .where(eq(staleCustomers.customerId, customerId));
  return database
    .select({ amount: customerSummaries.balance })
    .from(customerSummaries)
    .where(eq(customerSummaries.customerId, customerId))
    .unionAll(pendingChange);
});

const getOutstandingQuery = definePreparedQuery((database) => {
  const { balance } = customerSummaries;
  return database
    .select({ amount: sumOrZero(balance) })
    .from(customerSummaries)
    .where(gt(balance, 0));
});

export function getCashOnHand(database: Database): number {
  return getCashQuery(database).get()?.amount ?? 0;
}

/** Negative for an advance. Includes what the running action has saved so far. */
export function getCustomerBalance(database: Database, customerId: string): number {
  return sumBy(getBalancePartsQuery(database).all({ customerId }), (part) => part.amount);
}

/** One customer's advance does not reduce what the others owe. */
export function getCreditOutstanding(database: Database): number {
  return getOutstandingQuery(database).get()?.amount ?? 0;
}
