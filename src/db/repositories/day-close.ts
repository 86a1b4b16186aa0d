import { and, desc, eq, lt, ne, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { groupBy, orderBy, sumBy } from 'es-toolkit';
import { v5 as createNameBasedId } from 'uuid';

import { getPeriodRange, MINUTE_MS, toLocalDate } from '@/domain/dates';
import { getCashEffect } from '@/domain/effects';
import { sumKindTotals } from '@/domain/kind-totals';
import { assertValidAmount } from '@/domain/money';
import { assertOwner } from '@/domain/permissions';
import type { CashMovement, Device } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import { isWithinDates } from '../conditions';
import type { ReadContext, WriteContext } from '../context';
import { cashMovements, devices, transactions } from '../schema';
import { addAuditEntry } from './audit-entries';
import { getCashOnHand } from './balances';
import { isBankPaymentIn } from './bank-entries';
import { saveNewMovement } from './cash';
import { getDeviceState } from './device-state';
import { type Entry, listEntries } from './entries';
import { getShop } from './shop';
import { getTodayMethodTotals, type MethodKindTotals } from './totals';

/** The server publishes a connected device's `lastSeenAt` about every 5 minutes. */
const UNSYNCED_AFTER_MS = 10 * MINUTE_MS;

export interface AuthorTotal {
  /** Null for the till. */
  memberId: string | null;
  revenue: number;
  cashEffect: number;
}

export interface DaySummary {
  expectedCash: number;
  /** Today's latest count that is not voided. */
  lastCount: CashMovement | null;
  methodTotals: MethodKindTotals[];
  authorTotals: AuthorTotal[];
  unverifiedBankEntries: Entry[];
  /** Other devices, which may hold entries that this one lacks. */
  unsyncedDevices: Device[];
}

function isToday(column: SQLiteColumn, now: number): SQL {
  return isWithinDates(column, getPeriodRange(toLocalDate(now), 'day'));
}

function listTodayCounts({ database, now }: ReadContext): CashMovement[] {
  return database
    .select()
    .from(cashMovements)
    .where(and(isToday(cashMovements.occurredAt, now), eq(cashMovements.kind, 'count_difference')))
    .orderBy(desc(cashMovements.occurredAt))
    .all();
}

function sumByAuthor({ database, now }: ReadContext): AuthorTotal[] {
  const { source, createdBy, kind, method, amount, occurredAt, voided } = transactions;
  const rows = database
    .select({ source, createdBy, kind, method, amount: sumOrZero(amount) })
    .from(transactions)
    .where(and(isToday(occurredAt, now), eq(voided, false)))
    .groupBy(source, createdBy, kind, method)
    .all();
  const rowsByAuthor = groupBy(rows, (row) => (row.source === 'till' ? row.source : row.createdBy));
  const totals = Object.entries(rowsByAuthor).map(([author, authorRows]) => ({
    memberId: author === 'till' ? null : author,
    revenue: sumKindTotals(authorRows).revenue,
    cashEffect: sumBy(authorRows, getCashEffect),
  }));
  return orderBy(totals, ['revenue'], ['desc']);
}

function listUnverifiedBankEntries(context: ReadContext): Entry[] {
  const isIncoming = isBankPaymentIn(getPeriodRange(toLocalDate(context.now), 'day'));
  return listEntries(context, isIncoming).filter((entry) => entry.receiptStatus !== 'verified');
}

function listUnsyncedDevices({ database, now }: ReadContext): Device[] {
  const { id, revoked, lastSeenAt } = devices;
  const isOtherDevice = ne(id, getDeviceState(database).deviceId ?? '');
  return database
    .select()
    .from(devices)
    .where(and(isOtherDevice, eq(revoked, false), lt(lastSeenAt, now - UNSYNCED_AFTER_MS)))
    .orderBy(desc(lastSeenAt))
    .all();
}

export function getDaySummary(context: ReadContext): DaySummary {
  assertOwner(context.actor);
  return {
    expectedCash: getCashOnHand(context.database),
    lastCount: listTodayCounts(context).find((count) => !count.voided) ?? null,
    methodTotals: getTodayMethodTotals(context),
    authorTotals: sumByAuthor(context),
    unverifiedBankEntries: listUnverifiedBankEntries(context),
    unsyncedDevices: listUnsyncedDevices(context),
  };
}

/** Records the difference from the expected cash, after which cash on hand equals `countedAmount`. */
export function closeDay(
  context: WriteContext,
  { countedAmount, note }: { countedAmount: number; note: string | null },
): CashMovement {
  const { database, actor, now } = context;
  assertOwner(actor);
  const amount = countedAmount - getCashOnHand(database);
  assertValidAmount(countedAmount, 0);
  assertValidAmount(Math.abs(amount), 0);
  // Two offline devices that record the same count derive the same id, so its difference applies once.
  const id = createNameBasedId(
    `count:${toLocalDate(now)}:${listTodayCounts(context).length}`,
    getShop(database).business.id,
  );
  const count = saveNewMovement(context, {
    id,
    kind: 'count_difference',
    amount,
    countedAmount,
    note,
    occurredAt: now,
  });
  addAuditEntry(context, 'cash.day_closed', id, { countedAmount, difference: amount });
  return count;
}
