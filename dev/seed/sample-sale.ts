import { v5 as uuidV5 } from 'uuid';

import type { Changes } from '@/api/generated';
import { toLocalDate } from '@/domain/dates';
import type { Transaction } from '@/domain/records';

import { buildLineItem, buildTransaction } from '../factories';
import type { HistoryOptions } from './history-builder';

/** These values appear on the images that `dev/samples` renders. */
export const PAYEE_ACCOUNT_ENDING = '4821';
const MATCHING_AMOUNT = 750_00;
/** No random entry has one of these amounts, so each sample image has one predictable result. */
export const SAMPLE_AMOUNTS = [MATCHING_AMOUNT, 570_00, 1_280_00, 2_340_00];

/**
 * Returns the sale that `matching-payment.png` pays for, or null if today already has it. An unused sale of an
 * earlier day keeps its id and moves to today, so that the image never has two candidates.
 */
export function buildSampleSale(
  stored: Pick<Changes, 'transaction' | 'receipt'>,
  { businessId, ownerId, deviceId, now }: Omit<HistoryOptions, 'memberIds' | 'setupDate'>,
): Transaction | null {
  const usedIds = new Set([
    ...stored.receipt.map(({ matchedTransactionId }) => matchedTransactionId),
    ...stored.transaction.filter(({ voided }) => voided).map(({ id }) => id),
  ]);
  let saleId = uuidV5('sample-sale', businessId);
  while (usedIds.has(saleId)) saleId = uuidV5('sample-sale', saleId);

  const storedSale = stored.transaction.find(({ id }) => id === saleId);
  if (storedSale && toLocalDate(storedSale.occurredAt) === toLocalDate(now)) return null;
  return buildTransaction({
    id: saleId,
    amount: MATCHING_AMOUNT,
    method: 'bank',
    items: [
      buildLineItem({ name: 'Eggs', unit: 'tray', unitPrice: 420_00 }),
      buildLineItem({ name: 'Cooking oil', unit: 'litre', unitPrice: 165_00, quantity: 2000 }),
    ],
    createdBy: ownerId,
    deviceId,
    occurredAt: now,
    updatedAt: now,
  });
}
