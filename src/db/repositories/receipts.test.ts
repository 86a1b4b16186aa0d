import { DAY_MS } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildBankSale, buildExtraction, buildStoredImage, scanReceipt } from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, STAFF } from '@dev/testing/test-shop';

import { listRecords } from '../record-store';
import { listImageUploads } from './image-uploads';
import { countUnsyncedActions } from './outbox';
import {
  clearDuplicate,
  confirmScanTime,
  correctReceiptFields,
  createReceipt,
  linkReceipt,
  rejectReceipt,
  replaceReceiptImage,
  saveExtraction,
  undoRejection,
} from './receipts';

const sale = buildBankSale();
let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('transaction', [sale]);
});

describe('before the image is read', () => {
  test('a scan is processing and counts as one pending action', () => {
    const receipt = device.staff.write(createReceipt, buildStoredImage());

    expect(receipt.status).toBe('processing');
    expect(countUnsyncedActions(device.database).pendingCount).toBe(1);
  });

  test('a typed reference is checked for duplicates', () => {
    const original = scanReceipt(device.staff);
    const { id } = device.staff.write(createReceipt, buildStoredImage());

    const receipt = device.staff.write(correctReceiptFields, id, { reference: '7009 1448 2913' });

    expect(receipt).toMatchObject({ status: 'duplicate', duplicateOfId: original.id });
  });

  test.each([
    [0.99, 570_00],
    [0.4, 750_00],
  ])('a typed Nu 750 and a reading of Nu 570 with confidence %p give %p', (confidence, expectedAmount) => {
    const { id } = device.staff.write(createReceipt, buildStoredImage());
    device.staff.write(correctReceiptFields, id, { amount: '75000' });

    const extraction = buildExtraction({ amount: 570_00, confidences: { amount: confidence } });

    expect(device.staff.write(saveExtraction, id, extraction).extractedAmount).toBe(expectedAmount);
  });
});

describe('corrections', () => {
  test('a correction is evaluated, names its author and keeps the extraction', () => {
    const { id } = scanReceipt(device.staff, { amount: 150_00 });

    expect(device.staff.write(correctReceiptFields, id, { amount: '75000' })).toMatchObject({
      status: 'verified',
      corrections: [{ field: 'amount', value: '75000', correctedBy: STAFF.id, correctedAt: NOW }],
      extraction: { fields: { amount: { value: 150_00 } } },
    });
  });

  test('staff overriding a confident field creates a review item', () => {
    const { id } = scanReceipt(device.staff, { amount: 570_00 });

    device.staff.write(correctReceiptFields, id, { amount: '75000' });

    expect(listRecords(device.database, 'reviewItem')).toMatchObject([
      {
        kind: 'receipt_field_override',
        targetId: id,
        details: { field: 'amount', extractedValue: '57000', correctedValue: '75000' },
      },
    ]);
  });

  test.each([
    ['the owner overriding a confident field', 'owner', { amount: 570_00 }],
    ['staff correcting an uncertain field', 'staff', { amount: 570_00, confidences: { amount: 0.4 } }],
    ['staff confirming a confident field', 'staff', {}],
  ] as const)('%s creates no review item', (_, role, options) => {
    const { id } = scanReceipt(device.staff, options);

    device[role].write(correctReceiptFields, id, { amount: '75000' });

    expect(listRecords(device.database, 'reviewItem')).toEqual([]);
  });

  test("staff cannot correct yesterday's receipt", () => {
    const { id } = scanReceipt(device.staff);
    device.clock.advance(DAY_MS);

    expect(() => device.staff.write(correctReceiptFields, id, { sender: 'Pema' })).toThrow(PermissionError);
  });
});

test('confirming the scan time verifies a receipt without a date', () => {
  const { id } = scanReceipt(device.staff, { date: null, time: null });

  expect(device.staff.write(confirmScanTime, id)).toMatchObject({ status: 'verified', extractedAt: NOW });
});

test('linking by hand does not verify a wrong amount', () => {
  const { id } = scanReceipt(device.owner, { amount: 570_00 });

  expect(device.owner.write(linkReceipt, id, sale.id)).toMatchObject({
    status: 'mismatch',
    reasons: ['amount_differs'],
  });
});

describe('retake', () => {
  test('replaces the image and its reading on the same receipt, and keeps the entry', () => {
    const { id } = scanReceipt(device.staff, { amount: null }, sale.id);
    const image = buildStoredImage();

    device.staff.write(replaceReceiptImage, id, image);

    expect(listRecords(device.database, 'receipt')).toMatchObject([
      { id, ...image, status: 'processing', extraction: null, targetTransactionId: sale.id },
    ]);
    expect(listImageUploads(device.database)).toMatchObject([{ imageId: image.imageId }]);
  });

  test('of a verified receipt is refused for staff', () => {
    const { id } = scanReceipt(device.staff);

    expect(() => device.staff.write(replaceReceiptImage, id, buildStoredImage())).toThrow(PermissionError);
  });
});

describe('rejection', () => {
  test('needs a reason', () => {
    const { id } = scanReceipt(device.staff);

    expect(() => device.staff.write(rejectReceipt, id, ' ')).toThrow('reason must not be blank');
  });

  test('writes an audit entry', () => {
    const { id } = scanReceipt(device.staff);

    device.staff.write(rejectReceipt, id, 'Looks edited');

    expect(listRecords(device.database, 'auditEntry')).toMatchObject([
      { action: 'receipt.rejected', targetId: id, details: { reason: 'Looks edited' } },
    ]);
  });

  test('can be undone by the owner only', () => {
    const { id } = scanReceipt(device.staff);
    device.staff.write(rejectReceipt, id, 'Looks edited');

    expect(() => device.staff.write(undoRejection, id)).toThrow(PermissionError);
    expect(device.owner.write(undoRejection, id).status).toBe('verified');
  });
});

describe('a reused journal number', () => {
  let duplicateId: string;

  beforeEach(() => {
    device.seed('transaction', [buildBankSale({ amount: 90_00 })]);
    scanReceipt(device.staff, { reference: '48291' });
    duplicateId = scanReceipt(device.staff, { reference: '48291', amount: 90_00 }).id;
  });

  test('is cleared by the owner, with an audit entry', () => {
    expect(device.owner.write(clearDuplicate, duplicateId).status).toBe('verified');
    expect(listRecords(device.database, 'auditEntry')).toMatchObject([
      { action: 'receipt.duplicate_cleared' },
    ]);
  });

  test('cannot be cleared by staff', () => {
    expect(() => device.staff.write(clearDuplicate, duplicateId)).toThrow(PermissionError);
  });
});
