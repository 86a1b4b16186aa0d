import { and, eq, sql } from 'drizzle-orm';

import { toLocalDate } from '@/domain/dates';
import type { Transaction } from '@/domain/records';

import { defineBulkInsert, isAmong } from '../bulk';
import type { Database } from '../database';
import { dailyTotals } from '../schema';
import { mapSigned, type RecordDiff } from './record-diff';

const addToTotals = defineBulkInsert(dailyTotals, {
  target: [dailyTotals.date, dailyTotals.kind, dailyTotals.method, dailyTotals.category],
  set: { amount: sql`amount + excluded.amount`, entryCount: sql`entry_count + excluded.entry_count` },
});

export function updateDailyTotals(database: Database, diff: RecordDiff<Transaction>): void {
  const changes = mapSigned(diff, ({ occurredAt, kind, method, category, amount, voided }, sign) =>
    voided
      ? []
      : [{ date: toLocalDate(occurredAt), kind, method, category, amount: sign * amount, entryCount: sign }],
  ).flat();
  addToTotals(database, changes);
  if (diff.removed.length === 0) return;

  const changedDates = changes.map((change) => change.date);
  database
    .delete(dailyTotals)
    .where(and(isAmong(dailyTotals.date, changedDates), eq(dailyTotals.entryCount, 0)))
    .run();
}
