/** Gives `evaluateReceipt` its input and saves its result. It reads every row, whatever the actor's role. */
import { and, between, eq, isNotNull, ne, or } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { listDuplicateKeys } from '@/domain/receipts/duplicates';
import { evaluateReceipt } from '@/domain/receipts/evaluation';
import { applyFieldValues, getAmount } from '@/domain/receipts/fields';
import type { CandidateEntry } from '@/domain/receipts/matching';
import { getPaymentInterval, MATCH_WINDOW_MS } from '@/domain/receipts/payment-time';
import type { Receipt } from '@/domain/records';

import { isAmong } from '../bulk';
import type { WriteContext } from '../context';
import type { Database } from '../database';
import { findRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { outbox, receipts, transactions } from '../schema';
import { getShop } from './shop';
import {
  findStaleReceiptId,
  markStaleReceipts,
  sharesImageOrReference,
  unmarkStaleReceipt,
} from './stale-receipts';

/** Returns the receipt's target entry, and the entries with its amount around its payment time. */
export function listCandidateEntries(database: Database, receipt: Receipt): CandidateEntry[] {
  const { start, end } = getPaymentInterval(receipt);
  const isNearbyWithSameAmount = and(
    between(transactions.occurredAt, start - MATCH_WINDOW_MS, end + MATCH_WINDOW_MS),
    eq(transactions.amount, getAmount(receipt) ?? 0),
  );
  const entries = database
    .select()
    .from(transactions)
    .where(or(isNearbyWithSameAmount, eq(transactions.id, receipt.targetTransactionId ?? '')))
    .all();
  const entryIds = entries.map(({ id }) => id);
  const linkedReceipts = database
    .select({ entryId: receipts.matchedTransactionId, status: receipts.status, reasons: receipts.reasons })
    .from(receipts)
    .where(and(isAmong(receipts.matchedTransactionId, entryIds), ne(receipts.id, receipt.id)))
    .all();
  return entries.map((entry) => ({
    ...entry,
    otherReceipts: linkedReceipts.filter(({ entryId }) => entryId === entry.id),
  }));
}

function applyEvaluation(database: Database, receipt: Receipt): Receipt {
  const evaluation = evaluateReceipt({
    receipt,
    entries: listCandidateEntries(database, receipt),
    otherReceipts: database
      .select()
      .from(receipts)
      .where(sharesImageOrReference(database, [receipt]))
      .all(),
    settings: getShop(database).settings,
  });
  return { ...receipt, ...evaluation };
}

function storeEvaluation(context: WriteContext, previous: Receipt, evaluated: Receipt): Receipt {
  // The previous entry may now be free for a receipt that waits for one.
  const previousEntry = findRecord(context.database, 'transaction', previous.matchedTransactionId ?? '');
  const receipt = saveRecord(context, 'receipt', evaluated);
  markStaleReceipts(context.database, {
    receipt: [receipt],
    transaction: previousEntry ? [previousEntry] : [],
  });
  return receipt;
}

/** Saves a new or changed receipt with the field values and status that follow from it. */
export function saveReceipt(context: WriteContext, draft: Omit<Receipt, 'updatedAt'>): Receipt {
  const receipt = applyFieldValues({ ...draft, updatedAt: context.now });
  const duplicateKey = listDuplicateKeys(receipt)[0] ?? null;
  return storeEvaluation(context, receipt, applyEvaluation(context.database, { ...receipt, duplicateKey }));
}

/** After a rejection the server sends its version back, so saving the same change again would never end. */
function wasRejectedByServer(database: Database, receipt: Receipt): boolean {
  const condition = and(eq(outbox.recordId, receipt.id), isNotNull(outbox.rejectionCode));
  const rejectedEntries = database.select().from(outbox).where(condition).all();
  return rejectedEntries.some(({ payload }) =>
    isEqual({ ...payload.data, updatedAt: receipt.updatedAt }, receipt),
  );
}

/** Evaluates the marked receipts, and those that their changes affect in turn. Saves only what changes. */
export function evaluateStaleReceipts(context: WriteContext): void {
  const { database } = context;
  // With `now` at 0 a version is just 1 ms newer than the stored one, so any member's edit outranks it.
  const automaticContext = { ...context, now: 0 };
  for (let id = findStaleReceiptId(database); id !== null; id = findStaleReceiptId(database)) {
    const stored = findRecord(database, 'receipt', id);
    if (stored !== null) {
      const evaluated = applyEvaluation(database, stored);
      if (!isEqual(evaluated, stored) && !wasRejectedByServer(database, evaluated))
        storeEvaluation(automaticContext, stored, evaluated);
    }
    unmarkStaleReceipt(database, id);
  }
}

/** Evaluates the receipts that the records saved by the running action may affect. */
export function evaluateAffectedReceipts(context: WriteContext): void {
  const { database, savedRecords } = context;
  markStaleReceipts(database, {
    transaction: savedRecords.flatMap((record) => (record.entity === 'transaction' ? record.data : [])),
    receipt: savedRecords.flatMap((record) => (record.entity === 'receipt' ? record.data : [])),
    settings: savedRecords.flatMap((record) => (record.entity === 'settings' ? record.data : [])),
  });
  evaluateStaleReceipts(context);
}
