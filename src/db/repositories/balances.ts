/** Balances cover every record, whatever the role of the member who sees them. */
import { eq, gt } from 'drizzle-orm';

import { sumOrZero } from '../aggregates';
import type { Database } from '../database';
import { cashBalance, customerSummaries, staleCustomers } from '../schema';

export function getCashOnHand(database: Database): number {
  return database.select().from(cashBalance).get()?.amount ?? 0;
}

/** Negative for an advance. Includes what the running action has saved so far. */
export function getCustomerBalance(database: Database, customerId: string): number {
  const summary = database
    .select({ balance: customerSummaries.balance })
    .from(customerSummaries)
    .where(eq(customerSummaries.customerId, customerId))
    .get();
  const stale = database.select().from(staleCustomers).where(eq(staleCustomers.customerId, customerId)).get();
  return (summary?.balance ?? 0) + (stale?.balanceChange ?? 0);
}

/** One customer's advance does not reduce what the others owe. */
export function getCreditOutstanding(database: Database): number {
  const { balance } = customerSummaries;
  return (
    database
      .select({ amount: sumOrZero(balance) })
      .from(customerSummaries)
      .where(gt(balance, 0))
      .get()?.amount ?? 0
  );
}
