import { like, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { transactions } from '../schema';

/** Returns 0 for an unused `series`. A restored server can assign a series that it has assigned before. */
export function getLastBillSequence(database: Database, series: string): number {
  const prefix = `${series}-`;
  const sequence = sql<
    number | null
  >`max(cast(substr(${transactions.billNumber}, ${prefix.length + 1}) as integer))`;
  const row = database
    .select({ sequence })
    .from(transactions)
    .where(like(transactions.billNumber, `${prefix}%`))
    .get();
  return row?.sequence ?? 0;
}
