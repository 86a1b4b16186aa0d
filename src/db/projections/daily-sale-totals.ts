import { and, eq, inArray, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { toLocalDate } from '@/domain/dates';
import { isRevenueKind } from '@/domain/effects';
import type { Transaction } from '@/domain/records';

import { defineBulkInsert, isAmong } from '../bulk';
import type { Database } from '../database';
import { dailySaleTotals } from '../schema';
import { mapSigned, type RecordDiff } from './record-diff';

type SaleTotalRow = typeof dailySaleTotals.$inferSelect;

const addToTotals = defineBulkInsert(dailySaleTotals, {
  target: [dailySaleTotals.dimension, dailySaleTotals.date, dailySaleTotals.subject, dailySaleTotals.unit],
  set: {
    amount: sql`amount + excluded.amount`,
    quantity: sql`quantity + excluded.quantity`,
    saleCount: sql`sale_count + excluded.sale_count`,
  },
});

function listChanges(transaction: Transaction, sign: number): SaleTotalRow[] {
  if (transaction.voided || !isRevenueKind(transaction.kind)) return [];
  const { id, groupId, customerId, servedBy } = transaction;
  const date = toLocalDate(transaction.occurredAt);
  const isFirstPart = groupId === null || groupId === id;
  const saleChange = {
    date,
    unit: '',
    amount: sign * transaction.amount,
    quantity: 0,
    saleCount: isFirstPart ? sign : 0,
  };
  const changes = transaction.items.map((item): SaleTotalRow => ({
    dimension: 'item',
    date,
    subject: item.name,
    unit: item.unit ?? '',
    amount: sign * item.amount,
    quantity: sign * item.quantity,
    saleCount: sign,
  }));
  changes.push({ ...saleChange, dimension: 'worker', subject: servedBy ?? '' });
  if (customerId !== null) changes.push({ ...saleChange, dimension: 'customer', subject: customerId });
  return changes;
}

export function updateDailySaleTotals(database: Database, diff: RecordDiff<Transaction>): void {
  const changes = mapSigned(diff, listChanges).flat();
  addToTotals(database, changes);
  if (diff.removed.length === 0) return;
  const { dimension, date, amount, saleCount } = dailySaleTotals;
  const changedDates = uniq(changes.map((change) => change.date));
  // The condition on `dimension` is always true, and lets SQLite search the primary key.
  const isChangedRow = and(inArray(dimension, dimension.enumValues), isAmong(date, changedDates));
  database
    .delete(dailySaleTotals)
    .where(and(isChangedRow, eq(amount, 0), eq(saleCount, 0)))
    .run();
}
