import { buildExtractedReceipt, type ExtractionOptions } from '@dev/testing/receipt-fixtures';
import { NOW, OWNER } from '@dev/testing/test-shop';

import { HOUR_MS } from '../dates';
import type { Receipt } from '../records';
import { findDuplicate } from './duplicates';

function buildEarlierReceipt(options: ExtractionOptions = {}, overrides: Partial<Receipt> = {}) {
  return buildExtractedReceipt(options, { createdAt: NOW - HOUR_MS, ...overrides });
}

test.each([
  ['482-915306', '482 915306'],
  ['ft10a7', 'FTIOA7'],
])('the references %s and %s are the same', (firstReference, reference) => {
  const original = buildEarlierReceipt({ reference: firstReference });

  expect(findDuplicate(buildExtractedReceipt({ reference }), [original])).toEqual({
    original,
    reason: 'duplicate_reference',
  });
});

test('a receipt that shows only the second reference of an earlier one is a duplicate', () => {
  const original = buildEarlierReceipt({ secondaryReference: 'AB12CD34EF56GH78' });

  expect(findDuplicate(buildExtractedReceipt({ reference: 'AB12CD34EF56GH78' }), [original])?.original).toBe(
    original,
  );
});

test('the same image is a duplicate before it has been read', () => {
  const original = buildEarlierReceipt();
  const receipt = buildExtractedReceipt({}, { extraction: null, imageHash: original.imageHash });

  expect(findDuplicate(receipt, [original])?.reason).toBe('duplicate_image');
});

test('two receipts without a reference are not duplicates', () => {
  expect(
    findDuplicate(buildExtractedReceipt({ reference: null }), [buildEarlierReceipt({ reference: null })]),
  ).toBeNull();
});

test('the earlier scan is not a duplicate of the later one', () => {
  expect(findDuplicate(buildEarlierReceipt(), [buildExtractedReceipt()])).toBeNull();
});

test('an earlier scan is a duplicate of a later one that is already verified', () => {
  const original = buildExtractedReceipt({}, { status: 'verified' });

  expect(findDuplicate(buildEarlierReceipt(), [original])?.original).toBe(original);
});

test('a receipt is never a duplicate of its own duplicate', () => {
  const original = buildExtractedReceipt();
  const duplicate = buildEarlierReceipt({}, { status: 'duplicate', duplicateOfId: original.id });

  expect(findDuplicate(original, [duplicate])).toBeNull();
});

test('a rejected receipt that is scanned again is a duplicate', () => {
  const original = buildEarlierReceipt({}, { status: 'rejected', rejectionReason: 'Edited' });

  expect(findDuplicate(buildExtractedReceipt(), [original])?.original).toBe(original);
});

test('a completed payment is not a duplicate of its pending screen', () => {
  expect(
    findDuplicate(buildExtractedReceipt(), [buildEarlierReceipt({ paymentState: 'pending' })]),
  ).toBeNull();
});

test.each([
  [{}, 'duplicate_reference'],
  [{ amount: 80_00 }, undefined],
  [{ date: '2027-01-08' }, undefined],
])('a paper bill with the same number and the changes %j gives %p', (changes, expectedReason) => {
  const bill = { kind: 'paper', reference: '42' } as const;

  expect(
    findDuplicate(buildExtractedReceipt({ ...bill, ...changes }), [buildEarlierReceipt(bill)])?.reason,
  ).toBe(expectedReason);
});

test('a cleared receipt with a reused reference is not a duplicate', () => {
  expect(
    findDuplicate(buildExtractedReceipt({}, { duplicateClearedBy: OWNER.id }), [buildEarlierReceipt()]),
  ).toBeNull();
});

test('a cleared receipt with the same image stays a duplicate', () => {
  const original = buildEarlierReceipt();
  const receipt = buildExtractedReceipt({}, { duplicateClearedBy: OWNER.id, imageHash: original.imageHash });

  expect(findDuplicate(receipt, [original])?.reason).toBe('duplicate_image');
});
