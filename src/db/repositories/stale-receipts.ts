/** Tracks which receipts a change may affect. The marks are stored, so an interrupted pull loses none. */
import { and, desc, eq, gte, inArray, like, or, type SQL } from 'drizzle-orm';

import { DAY_MS } from '@/domain/dates';
import { listDuplicateKeys } from '@/domain/receipts/duplicates';
import { MATCH_WINDOW_MS } from '@/domain/receipts/payment-time';
import type { Receipt, Settings, Transaction } from '@/domain/records';

import { isAmong } from '../bulk';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { receiptKeys, receipts, staleReceipts } from '../schema';

interface ChangedRecords {
  transaction: Transaction[];
  receipt: Receipt[];
  settings: Settings[];
}

const getLatestMarkQuery = definePreparedQuery((database) =>
  database.select().from(staleReceipts).orderBy(desc(staleReceipts.createdAt)).limit(1),
);

/** Selects the receipts that have the image or a reference of one of `sources`. */
export function sharesImageOrReference(database: Database, sources: Receipt[]): SQL | undefined {
  const idsByKey = database
    .select({ id: receiptKeys.receiptId })
    .from(receiptKeys)
    .where(isAmong(receiptKeys.duplicateKey, sources.flatMap(listDuplicateKeys)));
  const imageHashes = sources.map(({ imageHash }) => imageHash);
  return or(isAmong(receipts.imageHash, imageHashes), inArray(receipts.id, idsByKey));
}

function markReceipts(database: Database, condition: SQL | undefined): void {
  const rows = database
    .select({ receiptId: receipts.id, createdAt: receipts.createdAt })
    .from(receipts)
    .where(condition);
  database.insert(staleReceipts).select(rows).onConflictDoNothing().run();
}

function dependsOnTransactions(transactions: Transaction[]): SQL | undefined {
  const ids = transactions.map(({ id }) => id);
  const amounts = transactions.map(({ amount }) => amount);
  // One window separates an entry from the printed day, and another that day from the scan.
  const earliestScanTime =
    Math.min(...transactions.map(({ occurredAt }) => occurredAt)) - 2 * MATCH_WINDOW_MS - DAY_MS;
  return or(
    isAmong(receipts.matchedTransactionId, ids),
    and(
      eq(receipts.status, 'mismatch'),
      gte(receipts.createdAt, earliestScanTime),
      or(isAmong(receipts.extractedAmount, amounts), isAmong(receipts.targetTransactionId, ids)),
    ),
  );
}

function dependsOnReceipts(database: Database, changedReceipts: Receipt[]): SQL | undefined {
  const ids = changedReceipts.map(({ id }) => id);
  return or(sharesImageOrReference(database, changedReceipts), isAmong(receipts.duplicateOfId, ids));
}

function dependsOnSettings({ updatedAt }: Settings): SQL | undefined {
  return or(
    gte(receipts.createdAt, updatedAt - MATCH_WINDOW_MS),
    and(eq(receipts.status, 'mismatch'), like(receipts.reasons, '%payee%')),
  );
}

export function markStaleReceipts(
  database: Database,
  { transaction = [], receipt = [], settings = [] }: Partial<ChangedRecords>,
): void {
  if (transaction.length > 0) markReceipts(database, dependsOnTransactions(transaction));
  if (receipt.length > 0) markReceipts(database, dependsOnReceipts(database, receipt));
  for (const record of settings) markReceipts(database, dependsOnSettings(record));
}

/** Returns the latest scan first: of two receipts that wait for a new sale, it is the nearer in time. */
export function findStaleReceiptId(database: Database): string | null {
  return getLatestMarkQuery(database).get()?.receiptId ?? null;
}

export function unmarkStaleReceipt(database: Database, receiptId: string): void {
  database.delete(staleReceipts).where(eq(staleReceipts.receiptId, receiptId)).run();
}
