import { listDuplicateKeys } from '@/domain/receipts/duplicates';
import type { Receipt } from '@/domain/records';

import { isAmong, selectRows } from '../bulk';
import type { Database } from '../database';
import { receiptKeys } from '../schema';
import type { RecordDiff } from './record-diff';

export function updateReceiptKeys(database: Database, { removed, added }: RecordDiff<Receipt>): void {
  const removedIds = removed.map(({ id }) => id);
  const rows = added.flatMap((receipt) =>
    listDuplicateKeys(receipt).map((duplicateKey) => ({ receiptId: receipt.id, duplicateKey })),
  );
  database.delete(receiptKeys).where(isAmong(receiptKeys.receiptId, removedIds)).run();
  database.insert(receiptKeys).select(selectRows(receiptKeys, rows)).run();
}
