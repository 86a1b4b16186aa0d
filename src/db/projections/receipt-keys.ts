import { listDuplicateKeys } from '@/domain/receipts/duplicates';
import type { Receipt } from '@/domain/records';

import { defineBulkDelete, defineBulkInsert } from '../bulk';
import type { Database } from '../database';
import { receiptKeys } from '../schema';
import type { RecordDiff } from './record-diff';

const deleteKeys = defineBulkDelete(receiptKeys.receiptId);
const insertKeys = defineBulkInsert(receiptKeys);

export function updateReceiptKeys(database: Database, { removed, added }: RecordDiff<Receipt>): void {
  const removedIds = removed.map(({ id }) => id);
  const rows = added.flatMap((receipt) =>
    listDuplicateKeys(receipt).map((duplicateKey) => ({ receiptId: receipt.id, duplicateKey })),
  );
  deleteKeys(database, removedIds);
  insertKeys(database, rows);
}
