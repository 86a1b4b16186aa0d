import { buildCandidateEntry, buildExtractedReceipt } from '@dev/testing/receipt-fixtures';
import { NOW } from '@dev/testing/test-shop';

import { HOUR_MS } from '../dates';
import { listMatchingEntries, selectEntry } from './matching';

const receipt = buildExtractedReceipt();

test.each([
  ['screenshot', 'sale', 'bank', true],
  ['screenshot', 'repayment', 'bank', true],
  ['screenshot', 'sale', 'cash', false],
  ['screenshot', 'expense', 'bank', false],
  ['paper', 'sale', 'cash', true],
  ['paper', 'credit_sale', 'credit', true],
  ['paper', 'expense', 'card', true],
  ['paper', 'repayment', 'bank', false],
] as const)('a %s matches a %s by %s: %p', (receiptKind, kind, method, isExpected) => {
  const entry = buildCandidateEntry({ kind, method });

  expect(selectEntry(buildExtractedReceipt({ kind: receiptKind }), [entry]) === entry).toBe(isExpected);
});

test('a voided entry is not matched', () => {
  expect(selectEntry(receipt, [buildCandidateEntry({ voided: true })])).toBeNull();
});

test('an entry 49 hours away is not matched', () => {
  expect(selectEntry(receipt, [buildCandidateEntry({ occurredAt: NOW - 49 * HOUR_MS })])).toBeNull();
});

test.each(['verified', 'processing'] as const)('an entry with a %s receipt is not matched', (status) => {
  expect(
    selectEntry(receipt, [buildCandidateEntry({ otherReceipts: [{ status, reasons: [] }] })]),
  ).toBeNull();
});

test('an entry whose receipt shows a failed payment is matched to the second attempt', () => {
  const entry = buildCandidateEntry({ otherReceipts: [{ status: 'mismatch', reasons: ['payment_failed'] }] });

  expect(selectEntry(receipt, [entry])).toBe(entry);
});

describe('with several matching entries', () => {
  const earlierSale = buildCandidateEntry({ occurredAt: NOW - 3 * HOUR_MS });
  const nearestSale = buildCandidateEntry({ occurredAt: NOW + HOUR_MS });

  test('the nearest in time is selected', () => {
    expect(selectEntry(receipt, [earlierSale, nearestSale])).toBe(nearestSale);
  });

  test('all are listed, nearest first', () => {
    expect(listMatchingEntries(receipt, [earlierSale, nearestSale])).toEqual([nearestSale, earlierSale]);
  });

  test('a matched receipt keeps its entry', () => {
    const matchedReceipt = { ...receipt, matchedTransactionId: earlierSale.id };

    expect(selectEntry(matchedReceipt, [earlierSale, nearestSale])).toBe(earlierSale);
  });
});
