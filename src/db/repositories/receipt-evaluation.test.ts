import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/dates';
import { buildCustomer } from '@dev/factories';
import { buildBankSale, buildStoredImage, scanReceipt } from '@dev/testing/receipt-fixtures';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';

import { getRecord, listRecords } from '../record-store';
import { listPendingEntries } from './outbox';
import { findReceiptDetails } from './receipt-details';
import { evaluateStaleReceipts } from './receipt-evaluation';
import { correctReceiptFields, linkReceipt, rejectReceipt, replaceReceiptImage } from './receipts';
import { updateSettings } from './shop';
import { markStaleReceipts } from './stale-receipts';
import { createTransaction, editTransaction, voidTransaction } from './transactions';

const sale = buildBankSale();
let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('transaction', [sale]);
});

const getReceipt = (id: string) => getRecord(device.database, 'receipt', id);

test('adding the sale verifies a receipt that was scanned first', () => {
  const { id } = scanReceipt(device.staff, { amount: 1_280_00 });

  const newSale = device.staff.write(createTransaction, { kind: 'sale', method: 'bank', amount: 1_280_00 });

  expect(getReceipt(id)).toMatchObject({ status: 'verified', matchedTransactionId: newSale.id });
});

test('adding a bank repayment verifies a receipt that was scanned first', () => {
  const customer = buildCustomer();
  device.seed('customer', [customer]);
  const { id } = scanReceipt(device.staff, { amount: 400_00 });

  device.staff.write(createTransaction, {
    kind: 'repayment',
    method: 'bank',
    amount: 400_00,
    customerId: customer.id,
  });

  expect(getReceipt(id).status).toBe('verified');
});

test('editing the amount of the sale ends its verification', () => {
  const { id } = scanReceipt(device.staff);

  device.owner.write(editTransaction, sale.id, { amount: 700_00 });

  expect(getReceipt(id).status).toBe('mismatch');
});

test('correcting the amount of a sale verifies the receipt that was compared with it', () => {
  const { id } = scanReceipt(device.staff, { amount: 570_00 }, sale.id);

  device.owner.write(editTransaction, sale.id, { amount: 570_00 });

  expect(getReceipt(id).status).toBe('verified');
});

test('voiding the sale unlinks its receipt', () => {
  const { id } = scanReceipt(device.staff);

  device.owner.write(voidTransaction, sale.id, 'Entered twice');

  expect(getReceipt(id)).toMatchObject({ reasons: ['no_matching_entry'], matchedTransactionId: null });
});

test('rejecting a receipt frees its sale for a receipt that waits', () => {
  const first = scanReceipt(device.staff);
  const second = scanReceipt(device.staff, { reference: '700900000002' });

  device.owner.write(rejectReceipt, first.id, 'Edited');

  expect(getReceipt(second.id).matchedTransactionId).toBe(sale.id);
});

test('retaking the original ends the duplicate status of its copy', () => {
  const original = scanReceipt(device.staff);
  const copy = scanReceipt(device.staff);

  device.owner.write(replaceReceiptImage, original.id, buildStoredImage());

  expect([copy.status, getReceipt(copy.id).status]).toEqual(['duplicate', 'verified']);
});

test('adding the payee account verifies an older receipt that was paid to it', () => {
  const { id } = scanReceipt(device.staff, { payeeAccountEnding: '9035' });
  device.clock.advance(5 * DAY_MS);

  device.owner.write(updateSettings, { payeeAccountEndings: ['4821', '9035'] });

  expect(getReceipt(id).status).toBe('verified');
});

test('a change that does not affect the status does not save the receipt', () => {
  const receipt = scanReceipt(device.staff);

  device.owner.write(editTransaction, sale.id, { note: 'Eggs' });

  expect(getReceipt(receipt.id)).toEqual(receipt);
});

test('an automatic change is only 1 ms newer than the version that it replaces', () => {
  const receipt = scanReceipt(device.staff);
  device.clock.advance(HOUR_MS);

  device.owner.write(voidTransaction, sale.id, 'Entered twice');

  expect(getReceipt(receipt.id).updatedAt).toBe(receipt.updatedAt + 1);
});

test("yesterday's screenshot is a duplicate for staff, who cannot open the original", () => {
  const original = scanReceipt(device.owner);
  device.clock.advance(DAY_MS);

  const { id } = scanReceipt(device.staff);

  expect(device.staff.read(findReceiptDetails, id)).toMatchObject({
    receipt: { status: 'duplicate' },
    original: { createdAt: original.createdAt, receipt: null },
  });
});

test("a staff scan matches yesterday's sale without showing it", () => {
  device.clock.advance(DAY_MS);

  const { id } = scanReceipt(device.staff);

  expect(device.staff.read(findReceiptDetails, id)).toMatchObject({
    receipt: { status: 'verified' },
    entry: null,
  });
});

describe('after any sequence of actions', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('scan', 'scan', 'sell', 'void', 'link', 'reject', 'correct', 'retake'),
    index: fc.nat(),
    amount: fc.constantFrom(100_00, 200_00),
    reference: fc.constantFrom('A1', 'B2', 'C3', 'D4'),
    secondaryReference: fc.constantFrom(null, null, 'A1', 'E5'),
  });
  type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function runStep({ owner, database, clock }: TestDevice, { action, index, ...fields }: Step) {
    clock.advance(MINUTE_MS);
    const receipts = listRecords(database, 'receipt');
    const entries = listRecords(database, 'transaction').filter(({ voided }) => !voided);
    const [receipt, entry] = [receipts[index % receipts.length], entries[index % entries.length]];
    if (action === 'scan') scanReceipt(owner, fields);
    if (action === 'sell')
      owner.write(createTransaction, { kind: 'sale', method: 'bank', amount: fields.amount });
    if (action === 'void' && entry) owner.write(voidTransaction, entry.id, 'Mistake');
    if (!receipt) return;
    if (action === 'link' && entry) owner.write(linkReceipt, receipt.id, entry.id);
    if (action === 'reject') owner.write(rejectReceipt, receipt.id, 'Edited');
    if (action === 'correct') owner.write(correctReceiptFields, receipt.id, { reference: fields.reference });
    if (action === 'retake') owner.write(replaceReceiptImage, receipt.id, buildStoredImage());
  }

  test('verified receipts are one to one, and evaluating everything again saves nothing', async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
      async (steps) => {
        const testDevice = await createTestDevice();
        const { database, owner } = testDevice;
        for (const step of steps) runStep(testDevice, step);
        const receipts = listRecords(database, 'receipt');
        const pendingEntryCount = listPendingEntries(database, 1000).length;

        markStaleReceipts(database, { receipt: receipts });
        owner.write(evaluateStaleReceipts);

        const verified = receipts.filter(({ status }) => status === 'verified');
        expect(new Set(verified.map((receipt) => receipt.matchedTransactionId)).size).toBe(verified.length);
        expect(new Set(verified.map((receipt) => receipt.duplicateKey)).size).toBe(verified.length);
        expect(listPendingEntries(database, 1000).slice(pendingEntryCount)).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 3, numRuns: 6 });
  });
});
