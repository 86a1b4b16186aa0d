/** The records that an export contains, oldest first, in pages that bound its memory. */
import { and, count, eq, getTableColumns, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { groupBy, omit, sumBy } from 'es-toolkit';

import { type DateRange, toTimestampRange } from '@/domain/dates';
import { getBalanceEffect } from '@/domain/effects';
import { assertOwner } from '@/domain/permissions';
import type { AuditEntry, CashMovement, Customer, Payable, Receipt } from '@/domain/records';

import { sumOrZero } from '../aggregates';
import { isAmong } from '../bulk';
import type { ReadContext } from '../context';
import { isAfterCursor, type PageCursor } from '../paging';
import * as schema from '../schema';
import { type Entry, listEntries } from './entries';

const EXPORT_PAGE_SIZE = 500;

export interface ExportScope extends ReadContext {
  /** Null stands for all dates. */
  range: DateRange | null;
}

export interface ExportSource<Row> {
  countRows(): number;
  readPages(): Iterable<Row[]>;
}

function getInterval(range: DateRange | null): { start: number; end: number } {
  return range ? toTimestampRange(range) : { start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER };
}

/** Pages through the ids from `start` to `end`; `readRows` may return a page's rows in any order. */
function createSource<Row extends { id: string }>(
  { database, actor, range }: ExportScope,
  [timeColumn, idColumn]: [SQLiteColumn, SQLiteColumn],
  readRows: (isInPage: SQL) => Row[],
  { start, end } = getInterval(range),
): ExportSource<Row> {
  assertOwner(actor);

  function listKeysAfter(cursor: PageCursor): PageCursor[] {
    return database
      .select({ sortValue: timeColumn.getSQL().mapWith(Number), id: idColumn.getSQL().mapWith(String) })
      .from(idColumn.table)
      .where(and(isAfterCursor([timeColumn, idColumn], cursor, 'asc'), lt(timeColumn, end)))
      .orderBy(timeColumn, idColumn)
      .limit(EXPORT_PAGE_SIZE)
      .all();
  }

  return {
    countRows: () =>
      database
        .select({ rowCount: count() })
        .from(idColumn.table)
        .where(and(gte(timeColumn, start), lt(timeColumn, end)))
        .get()?.rowCount ?? 0,

    *readPages() {
      let cursor: PageCursor | undefined = { sortValue: start, id: '' };
      while (cursor) {
        const keys = listKeysAfter(cursor);
        const ids = keys.map((key) => key.id);
        const rowsById = new Map(readRows(isAmong(idColumn, ids)).map((row) => [row.id, row]));
        yield ids.flatMap((id) => rowsById.get(id) ?? []);
        cursor = keys[EXPORT_PAGE_SIZE - 1];
      }
    },
  };
}

export function createEntrySource(scope: ExportScope): ExportSource<Entry> {
  const { occurredAt, id } = schema.transactions;
  return createSource(scope, [occurredAt, id], (isInPage) => listEntries(scope, isInPage, EXPORT_PAGE_SIZE));
}

export function createReceiptSource(scope: ExportScope): ExportSource<Omit<Receipt, 'extraction'>> {
  const { receipts } = schema;
  const columns = omit(getTableColumns(receipts), ['extraction']);
  return createSource(scope, [receipts.createdAt, receipts.id], (isInPage) =>
    scope.database.select(columns).from(receipts).where(isInPage).all(),
  );
}

export function createCashMovementSource(scope: ExportScope): ExportSource<CashMovement> {
  const { cashMovements } = schema;
  return createSource(scope, [cashMovements.occurredAt, cashMovements.id], (isInPage) =>
    scope.database.select().from(cashMovements).where(isInPage).all(),
  );
}

export function createAuditEntrySource(scope: ExportScope): ExportSource<AuditEntry> {
  const { auditEntries } = schema;
  return createSource(scope, [auditEntries.at, auditEntries.id], (isInPage) =>
    scope.database.select().from(auditEntries).where(isInPage).all(),
  );
}

/** Covers the payables added in the range, with what has been paid until now. */
export function createPayableSource(scope: ExportScope): ExportSource<Payable & { paidAmount: number }> {
  const { payables, payableBalances } = schema;
  return createSource(scope, [payables.createdAt, payables.id], (isInPage) =>
    scope.database
      .select({ ...getTableColumns(payables), paidAmount: payableBalances.paidAmount })
      .from(payables)
      .innerJoin(payableBalances, eq(payableBalances.payableId, payables.id))
      .where(isInPage)
      .all(),
  );
}

/** Covers every customer, with the balance at the end of the range. */
export function createCustomerSource(scope: ExportScope): ExportSource<Customer & { balance: number }> {
  const { customers, customerSummaries, transactions } = schema;
  const { kind, method, amount, customerId, occurredAt, voided } = transactions;

  function readCustomers(isInPage: SQL): (Customer & { balance: number })[] {
    const laterTotals = scope.database
      .select({ id: customers.id, kind, method, amount: sumOrZero(amount) })
      .from(customers)
      .innerJoin(transactions, eq(customerId, customers.id))
      .where(and(isInPage, gte(occurredAt, getInterval(scope.range).end), eq(voided, false)))
      .groupBy(customers.id, kind, method)
      .all();
    const laterTotalsById = groupBy(laterTotals, (total) => total.id);
    return scope.database
      .select({ ...getTableColumns(customers), balance: customerSummaries.balance })
      .from(customers)
      .innerJoin(customerSummaries, eq(customerSummaries.customerId, customers.id))
      .where(isInPage)
      .all()
      .map((row) => ({
        ...row,
        balance: row.balance - sumBy(laterTotalsById[row.id] ?? [], getBalanceEffect),
      }));
  }

  return createSource(scope, [customers.createdAt, customers.id], readCustomers, getInterval(null));
}
