import { randomUUID } from 'node:crypto';

import { CreditLimitError } from '@/domain/credit-limit';
import { PermissionError } from '@/domain/permissions';
import type { ReviewItem } from '@/domain/records';
import { buildCustomer, buildPayable, buildReceipt, buildReviewItem, buildTransaction } from '@dev/factories';
import { buildBankSale, scanReceipt } from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, STAFF } from '@dev/testing/test-shop';

import { getRecord, listRecords } from '../record-store';
import type { OutboxPayload } from '../schema';
import { getCashOnHand, getCustomerBalance } from './balances';
import { listImageUploads } from './image-uploads';
import { listPendingEntries } from './outbox';
import { correctReceiptFields } from './receipts';
import {
  acceptHeldRecord,
  applyRepeatedTillSale,
  assignTillCustomer,
  resolveReviewItem,
  restoreExtractedValue,
} from './review-decisions';
import { countUnresolvedReviewItems, listUnresolvedReviewItems } from './review-items';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function getItem(targetId: string) {
  const item = device.owner
    .read(listUnresolvedReviewItems)
    .find((candidate) => candidate.targetId === targetId);
  if (!item) throw new Error(`no unresolved review item has targetId ${targetId}`);
  return item;
}

function seedHeldRecords(...payloads: OutboxPayload[]) {
  const buildHeldItem = (payload: OutboxPayload): ReviewItem =>
    buildReviewItem({
      kind: 'revoked_device_record',
      targetId: payload.data.id,
      details: { ...payload, actorId: STAFF.id, deviceId: randomUUID() },
    });
  device.seed('reviewItem', payloads.map(buildHeldItem));
}

test('staff can neither list nor resolve review items', () => {
  const item = { ...buildReviewItem(), relatedItems: [] };

  expect(() => device.staff.read(listUnresolvedReviewItems)).toThrow(PermissionError);
  expect(() => device.staff.write(resolveReviewItem, item, 'done')).toThrow(PermissionError);
});

test('resolving an item removes it from the list and writes an audit entry', () => {
  const item = buildReviewItem();
  device.seed('reviewItem', [item]);

  device.owner.write(resolveReviewItem, getItem(item.targetId), 'done');

  expect(device.owner.read(countUnresolvedReviewItems)).toBe(0);
  expect(listRecords(device.database, 'auditEntry')).toMatchObject([{ action: 'review.resolved' }]);
});

test('restoring the extracted amount undoes the verification that an override produced', () => {
  device.seed('transaction', [buildBankSale()]);
  const { id } = scanReceipt(device.staff, { amount: 570_00 });
  device.staff.write(correctReceiptFields, id, { amount: '75000' });

  device.owner.write(restoreExtractedValue, getItem(id));

  expect(getRecord(device.database, 'receipt', id)).toMatchObject({
    status: 'mismatch',
    extractedAmount: 570_00,
  });
});

describe('a till sale on credit', () => {
  const sale = buildTransaction({ kind: 'credit_sale', source: 'till' });

  beforeEach(() => {
    device.seed('transaction', [sale]);
    device.seed('reviewItem', [buildReviewItem({ kind: 'till_credit_sale', targetId: sale.id })]);
  });

  test('is added to the balance of the assigned customer', () => {
    const customer = buildCustomer();
    device.seed('customer', [customer]);

    device.owner.write(assignTillCustomer, getItem(sale.id), customer.id);

    expect(getCustomerBalance(device.database, customer.id)).toBe(500_00);
  });

  test('stays in the list while an exceeded credit limit is not approved', () => {
    const customer = buildCustomer({ creditLimit: 100_00 });
    device.seed('customer', [customer]);

    expect(() => device.owner.write(assignTillCustomer, getItem(sale.id), customer.id)).toThrow(
      CreditLimitError,
    );
    expect(device.owner.read(countUnresolvedReviewItems)).toBe(1);
  });
});

test('the repeated version of a till sale replaces the first, and on credit waits for its customer', () => {
  const sale = buildTransaction({ source: 'till' });
  const items = [{ name: 'Rice', quantity: 1.5, unit: 'kg', unitPrice: 90_00 }];
  const details = { amount: 130_00, method: 'credit', items, occurredAt: '2027-01-09T14:00:00+06:00' };
  device.seed('transaction', [sale]);
  device.seed('reviewItem', [
    buildReviewItem({ kind: 'till_sale_conflict', targetId: sale.id, details, createdAt: NOW }),
  ]);

  device.owner.write(applyRepeatedTillSale, getItem(sale.id));

  expect(getRecord(device.database, 'transaction', sale.id)).toMatchObject({
    kind: 'credit_sale',
    amount: 130_00,
    discount: 5_00,
    items: [{ quantity: 1500, amount: 135_00 }],
    occurredAt: NOW,
  });
  expect(getItem(sale.id).kind).toBe('till_credit_sale');
});

describe('a record held from a revoked device', () => {
  const sale = buildTransaction({ createdBy: STAFF.id, occurredAt: NOW, updatedAt: NOW });

  test('counts once it is accepted, and keeps its author', () => {
    seedHeldRecords({ entity: 'transaction', data: sale });

    device.owner.write(acceptHeldRecord, getItem(sale.id));

    expect(getCashOnHand(device.database)).toBe(1_500_00);
    expect(getRecord(device.database, 'transaction', sale.id).createdBy).toBe(STAFF.id);
  });

  test('changes nothing when it is discarded', () => {
    seedHeldRecords({ entity: 'transaction', data: sale });

    device.owner.write(resolveReviewItem, getItem(sale.id), 'declined');

    expect(listRecords(device.database, 'transaction')).toEqual([]);
  });

  test('is one decision with its earlier version and its payable', () => {
    const expense = { ...sale, kind: 'expense', method: 'credit' } as const;
    seedHeldRecords(
      { entity: 'payable', data: buildPayable({ expenseTransactionId: expense.id }) },
      { entity: 'transaction', data: { ...expense, note: 'Rice', updatedAt: NOW + 1 } },
      { entity: 'transaction', data: expense },
    );
    expect(device.owner.read(countUnresolvedReviewItems)).toBe(1);

    device.owner.write(acceptHeldRecord, getItem(expense.id));

    expect(listRecords(device.database, 'transaction')).toMatchObject([{ note: 'Rice' }]);
    expect(listRecords(device.database, 'payable')).toHaveLength(1);
    expect(device.owner.read(countUnresolvedReviewItems)).toBe(0);
  });

  test('is pushed after the held customer that it needs', () => {
    const customer = buildCustomer();
    seedHeldRecords(
      { entity: 'transaction', data: { ...sale, customerId: customer.id } },
      { entity: 'customer', data: customer },
    );

    device.owner.write(acceptHeldRecord, getItem(sale.id));

    const pushedIds = listPendingEntries(device.database, 10).map(({ recordId }) => recordId);
    expect(pushedIds.slice(-2)).toEqual([customer.id, sale.id]);
    expect(device.owner.read(countUnresolvedReviewItems)).toBe(0);
  });

  test.each([
    ['a void', { voided: true, updatedAt: NOW - 1 }],
    ['a later edit', { updatedAt: NOW + 1 }],
  ])('does not replace %s', (_, storedFields) => {
    const stored = { ...sale, amount: 90_00, ...storedFields };
    device.seed('transaction', [stored]);
    seedHeldRecords({ entity: 'transaction', data: sale });

    device.owner.write(acceptHeldRecord, getItem(sale.id));

    expect(getRecord(device.database, 'transaction', sale.id)).toEqual(stored);
  });

  test('is queued for extraction when it is an unread receipt', () => {
    const receipt = buildReceipt();
    seedHeldRecords({ entity: 'receipt', data: receipt });

    device.owner.write(acceptHeldRecord, getItem(receipt.id));

    expect(listImageUploads(device.database)).toMatchObject([{ imageId: receipt.imageId }]);
  });
});
