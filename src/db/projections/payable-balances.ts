import { sql } from 'drizzle-orm';

import { defineBulkInsert } from '../bulk';
import type { Database } from '../database';
import { payableBalances } from '../schema';
import { mapSigned, type RecordDiff } from './record-diff';

interface PayableEffect {
  payableId: string | null;
  owedAmount?: number;
  paidAmount?: number;
}

const addToBalances = defineBulkInsert(payableBalances, {
  target: payableBalances.payableId,
  set: {
    paidAmount: sql`paid_amount + excluded.paid_amount`,
    openAmount: sql`open_amount + excluded.open_amount`,
  },
});

export function updatePayableBalances<Item>(
  database: Database,
  diff: RecordDiff<Item>,
  getEffect: (record: Item) => PayableEffect,
): void {
  const changes = mapSigned(diff, (record, sign) => {
    const { payableId, owedAmount = 0, paidAmount = 0 } = getEffect(record);
    return payableId === null
      ? []
      : [{ payableId, paidAmount: sign * paidAmount, openAmount: sign * (owedAmount - paidAmount) }];
  }).flat();
  addToBalances(database, changes);
}
