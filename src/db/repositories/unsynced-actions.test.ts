import type { RejectionCode } from '@/api/generated';
import { PermissionError } from '@/domain/permissions';
import { buildReceipt, buildTransaction } from '@dev/factories';
import { scanReceipt } from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, OWNER } from '@dev/testing/test-shop';

import { getRecord } from '../record-store';
import { saveRecord } from '../save-record';
import { imageUploads } from '../schema';
import { getCashOnHand } from './balances';
import { listImageUploads } from './image-uploads';
import { applyPushResults, countUnsyncedActions, listPendingEntries } from './outbox';
import { createTransaction, editTransaction } from './transactions';
import { deleteRejectedAction, listUnsyncedActions, retryRejectedAction } from './unsynced-actions';

const CASH_SALE = { kind: 'sale', method: 'cash', amount: 250_00 } as const;

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

/** Rejects every pending record with `code`, or applies it if `code` is null. Returns the first action's id. */
function answerPush(code: RejectionCode | null): string {
  const entries = listPendingEntries(device.database, 100);
  applyPushResults(
    device.database,
    entries.map(({ sequence }) => ({ sequence, outcome: code ? 'rejected' : 'applied', code })),
  );
  return entries[0]?.actionId ?? '';
}

function saveReceiptWithImage(imageId: string): void {
  device.staff.write((context) => {
    const receipt = saveRecord(context, 'receipt', buildReceipt({ imageId }));
    context.database
      .insert(imageUploads)
      .values({ imageId, receiptId: receipt.id, actionId: context.actionId })
      .run();
  });
}

test('a sale with its audit entry is listed once, as the sale', () => {
  const sale = device.owner.write(createTransaction, CASH_SALE);
  answerPush(null);
  device.owner.write(editTransaction, sale.id, { amount: 300_00 });

  expect(device.owner.read(listUnsyncedActions)).toMatchObject([
    { payload: { entity: 'transaction', data: { amount: 300_00 } } },
  ]);
});

test('a rejected action is listed with its code, before the pending ones', () => {
  device.staff.write(createTransaction, CASH_SALE);
  answerPush('forbidden');
  device.staff.write(createTransaction, CASH_SALE);

  expect(device.owner.read(listUnsyncedActions).map((action) => action.rejectionCode)).toEqual([
    'forbidden',
    null,
  ]);
});

test('a receipt is listed once, whether its record or only its image is pending', () => {
  saveReceiptWithImage('first-image');
  answerPush(null);
  saveReceiptWithImage('second-image');

  expect(device.owner.read(listUnsyncedActions).map((action) => action.payload.data)).toMatchObject([
    { imageId: 'second-image' },
    { imageId: 'first-image' },
  ]);
});

test('a retry queues the record under a new sequence number with the owner as its actor', () => {
  const sale = device.staff.write(createTransaction, CASH_SALE);

  device.owner.write(retryRejectedAction, answerPush('forbidden'));

  expect(listPendingEntries(device.database, 10)).toMatchObject([
    { sequence: 2, payload: { data: { action: 'sync.retried', targetId: sale.id } } },
    { sequence: 3, actorId: OWNER.id, payload: { data: sale } },
  ]);
  expect(countUnsyncedActions(device.database)).toEqual({ pendingCount: 1, rejectedCount: 0 });
});

test('a discarded new sale no longer counts in cash on hand', () => {
  device.staff.write(createTransaction, CASH_SALE);

  device.owner.write(deleteRejectedAction, answerPush('invalid_record'));

  expect(getCashOnHand(device.database)).toBe(1_000_00);
  expect(countUnsyncedActions(device.database).rejectedCount).toBe(0);
});

test('a discarded edit keeps the version that the pull restored', () => {
  const serverVersion = buildTransaction({ amount: 500_00, updatedAt: NOW - 1 });
  device.seed('transaction', [serverVersion]);
  device.owner.write(editTransaction, serverVersion.id, { amount: 900_00 });
  const actionId = answerPush('forbidden');
  device.seed('transaction', [serverVersion]);

  device.owner.write(deleteRejectedAction, actionId);

  expect(getCashOnHand(device.database)).toBe(1_500_00);
});

test('a discarded sale no longer verifies its receipt', () => {
  device.staff.write(createTransaction, { kind: 'sale', method: 'bank', amount: 750_00 });
  const actionId = answerPush('invalid_record');
  const receipt = scanReceipt(device.staff, { amount: 750_00 });

  device.owner.write(deleteRejectedAction, actionId);

  expect([receipt.status, getRecord(device.database, 'receipt', receipt.id).status]).toEqual([
    'verified',
    'mismatch',
  ]);
});

test('a discarded receipt no longer uploads its image', () => {
  saveReceiptWithImage('first-image');

  const imageIds = device.owner.write(deleteRejectedAction, answerPush('invalid_record'));

  expect(imageIds).toEqual(['first-image']);
  expect(listImageUploads(device.database)).toEqual([]);
});

test('staff cannot retry or discard a rejected action', () => {
  device.staff.write(createTransaction, CASH_SALE);
  const actionId = answerPush('forbidden');

  expect(() => device.staff.write(retryRejectedAction, actionId)).toThrow(PermissionError);
  expect(() => device.staff.write(deleteRejectedAction, actionId)).toThrow(PermissionError);
});
