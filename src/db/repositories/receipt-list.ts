/** Receipts as screens show them. The role filter for receipts is here and nowhere else. */
import { and, count, desc, eq, gte, lt, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type DateRange, toTimestampRange } from '@/domain/dates';
import { parseAmount } from '@/domain/money';
import { getVisibleSince } from '@/domain/permissions';
import type { Receipt } from '@/domain/records';

import type { ReadContext } from '../context';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import { findRecord } from '../record-store';
import { receipts } from '../schema';

/** Counting stops after this many rows, so that its cost does not grow with history. */
export const MAX_RECEIPT_COUNT = 1000;

export interface ReceiptFilter {
  status: Receipt['status'] | null;
  /** Applies to the scan time. */
  range: DateRange | null;
  searchText: string;
}

export const NO_RECEIPT_FILTER: ReceiptFilter = { status: null, range: null, searchText: '' };

const COUNTED_STATUSES: ReceiptFilter['status'][] = [
  null,
  'verified',
  'mismatch',
  'duplicate',
  'processing',
  'unreadable',
  'rejected',
];

export function findReceipt({ database, actor, now }: ReadContext, id: string): Receipt | null {
  const receipt = findRecord(database, 'receipt', id);
  return receipt && receipt.createdAt >= getVisibleSince(actor, now) ? receipt : null;
}

function containsText(expression: SQLWrapper, text: string): SQL | undefined {
  return text === '' ? undefined : sql`instr(lower(${expression}), ${text.toLowerCase()}) > 0`;
}

function matchesSearch(searchText: string): SQL | undefined {
  const amount = parseAmount(searchText);
  return or(
    containsText(receipts.extractedSender, searchText.trim()),
    containsText(
      sql`replace(replace(${receipts.extractedReference}, '-', ''), ' ', '')`,
      searchText.replace(/[-\s]/g, ''),
    ),
    amount === null ? undefined : eq(receipts.extractedAmount, amount),
  );
}

function matchesFilter({ actor, now }: ReadContext, filter: ReceiptFilter): SQL | undefined {
  const interval = filter.range && toTimestampRange(filter.range);
  return and(
    filter.status === null ? undefined : eq(receipts.status, filter.status),
    gte(receipts.createdAt, Math.max(interval?.start ?? 0, getVisibleSince(actor, now))),
    interval === null ? undefined : lt(receipts.createdAt, interval.end),
    matchesSearch(filter.searchText),
  );
}

export function listReceipts(
  context: ReadContext,
  filter: ReceiptFilter,
  cursor: PageCursor | null,
): ResultPage<Receipt> {
  const items = context.database
    .select()
    .from(receipts)
    .where(and(isAfterCursor([receipts.createdAt, receipts.id], cursor), matchesFilter(context, filter)))
    .orderBy(desc(receipts.createdAt), desc(receipts.id))
    .limit(PAGE_SIZE)
    .all();
  return toResultPage(items, (receipt) => receipt.createdAt);
}

function countReceipts(context: ReadContext, filter: ReceiptFilter): number {
  const matchingRows = context.database
    .select({ id: receipts.id })
    .from(receipts)
    .where(matchesFilter(context, filter))
    .limit(MAX_RECEIPT_COUNT)
    .as('matching_rows');
  return context.database.select({ rowCount: count() }).from(matchingRows).get()?.rowCount ?? 0;
}

/** The first count, whose `status` is null, covers every status. */
export function countReceiptsByStatus(
  context: ReadContext,
  range: DateRange | null,
): { status: ReceiptFilter['status']; receiptCount: number }[] {
  return COUNTED_STATUSES.map((status) => ({
    status,
    receiptCount: countReceipts(context, { ...NO_RECEIPT_FILTER, status, range }),
  }));
}
