import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { Database } from '../database';
import { cashBalance } from '../schema';
import type { RecordDiff } from './record-diff';

export function updateCashBalance<Item>(
  database: Database,
  diff: RecordDiff<Item>,
  getEffect: (record: Item) => number,
): void {
  const amount = sumBy(diff.added, getEffect) - sumBy(diff.removed, getEffect);
  if (amount === 0) return;
  database
    .insert(cashBalance)
    .values({ id: 1, amount })
    .onConflictDoUpdate({ target: cashBalance.id, set: { amount: sql`amount + excluded.amount` } })
    .run();
}
