import { and, eq, sql } from 'drizzle-orm';

import { toLocalDate } from '@/domain/dates';
import type { Transaction } from '@/domain/records';

import { isAmong, selectRows } from '../bulk';
import type { Database } from '../database';
import { dailyTotals } from '../schema';
import { mapSigned, type RecordDiff } from './record-diff';

export function updateDailyTotals(database: Database, diff: RecordDiff<Transaction>): void {
  const changes = mapSigned(diff, ({ occurredAt, kind, method, category, amount, voided }, sign) => {
    const entryCount = voided ? 0 : sign;
    return { date: toLocalDate(occurredAt), kind, method, category, amount: entryCount * amount, entryCount };
  });
  database
    .insert(dailyTotals)
    .select(selectRows(dailyTotals, changes))
    .onConflictDoUpdate({
      target: [dailyTotals.date, dailyTotals.kind, dailyTotals.method, dailyTotals.category],
      set: { amount: sql`amount + excluded.amount`, entryCount: sql`entry_count + excluded.entry_count` },
    })
    .run();

  const changedDates = changes.map((change) => change.date);
  database
    .delete(dailyTotals)
    .where(and(isAmong(dailyTotals.date, changedDates), eq(dailyTotals.entryCount, 0)))
    .run();
}
