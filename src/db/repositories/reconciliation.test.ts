import { toLocalDate, toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildCustomer, buildReceipt, buildTransaction } from '@dev/factories';
import { buildStatement } from '@dev/testing/statement-factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, STAFF } from '@dev/testing/test-shop';

import { listRecords } from '../record-store';
import { getCustomerBalance } from './balances';
import { findBankStatus, setManualConfirmation } from './bank-confirmations';
import { sumUnconfirmedPayments } from './bank-entries';
import { findLastImportTime, getReconciliation, importStatement, recordCredit } from './reconciliation';
import { voidTransaction } from './transactions';

const occurredAt = toTimestamp('2026-12-10', '10:00');
const sale = buildTransaction({ method: 'bank', amount: 750_00, occurredAt });
const statement = buildStatement([{ description: 'MBOB/634414482913' }]);

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function recordCredits({ owner }: TestDevice, customerId?: string) {
  const { unrecorded } = owner.read(getReconciliation, statement);
  return unrecorded.map(({ credit }) => owner.write(recordCredit, { credit, customerId }));
}

test('of two verified receipts, the forged one is missing, with the member who accepted it', () => {
  const forgedSale = buildTransaction({ method: 'bank', amount: 750_00, occurredAt });
  device.seed('transaction', [sale, forgedSale]);
  device.seed('receipt', [
    buildReceipt({ status: 'verified', matchedTransactionId: sale.id, extractedReference: '634414482913' }),
    buildReceipt({
      status: 'verified',
      matchedTransactionId: forgedSale.id,
      extractedReference: '634499990000',
      checkedBy: STAFF.id,
    }),
  ]);

  device.owner.write(importStatement, statement);

  expect(device.owner.read(getReconciliation, statement)).toMatchObject({
    confirmed: [{ payment: { id: sale.id } }],
    missing: [{ payment: { id: forgedSale.id, acceptedBy: STAFF.id }, reason: 'absent' }],
    unrecorded: [],
  });
});

test('a payment is dated by its verified receipt, when the entry was made a day later', () => {
  device.seed('transaction', [{ ...sale, occurredAt: toTimestamp('2026-12-11') }]);
  device.seed('receipt', [
    buildReceipt({ status: 'verified', matchedTransactionId: sale.id, extractedAt: occurredAt }),
  ]);

  device.owner.write(importStatement, statement);

  expect(device.owner.read(findBankStatus, sale.id)).toMatchObject({
    confirmation: { creditDate: '2026-12-10' },
  });
});

test.each([{ method: 'cash' }, { kind: 'expense' }, { voided: true }] as const)(
  'an entry with %j is not checked',
  (fields) => {
    device.seed('transaction', [{ ...sale, ...fields }]);

    device.owner.write(importStatement, statement);

    expect(device.owner.read(getReconciliation, statement)).toMatchObject({ confirmed: [], missing: [] });
    expect(device.owner.read(findBankStatus, sale.id)).toBeNull();
  },
);

test('an overlapping statement leaves the earlier confirmation as it is', () => {
  device.seed('transaction', [sale]);
  device.owner.write(importStatement, statement);
  const confirmations = listRecords(device.database, 'bankConfirmation');
  const overlapping = buildStatement([{ date: '2026-12-11' }, { description: 'mbob 634414482913' }]);

  device.owner.write(importStatement, overlapping);

  expect(listRecords(device.database, 'bankConfirmation')).toEqual(confirmations);
  expect(device.owner.read(getReconciliation, overlapping).unrecorded).toMatchObject([
    { credit: { date: '2026-12-11' } },
  ]);
});

test('a confirmation that the owner removed stays removed after another import', () => {
  device.seed('transaction', [sale]);
  device.owner.write(importStatement, statement);
  device.owner.write(setManualConfirmation, sale.id, false);

  device.owner.write(importStatement, statement);

  expect(device.owner.read(findBankStatus, sale.id)).toEqual({ confirmation: null });
});

test('a recorded credit becomes a confirmed bank sale on its date', () => {
  const entries = recordCredits(device);

  expect(
    entries.map((entry) => [entry.kind, entry.method, entry.amount, toLocalDate(entry.occurredAt)]),
  ).toEqual([['sale', 'bank', 750_00, '2026-12-10']]);
  expect(device.owner.read(getReconciliation, statement)).toMatchObject({ missing: [], unrecorded: [] });
});

test('a credit recorded as a repayment lowers the balance', () => {
  const customer = buildCustomer({ openingBalance: 1_000_00 });
  device.seed('customer', [customer]);

  recordCredits(device, customer.id);

  expect(getCustomerBalance(device.database, customer.id)).toBe(250_00);
});

test('two devices that record one credit create the same entry', async () => {
  const entries = [...recordCredits(device), ...recordCredits(await createTestDevice())];

  expect([entries.length, new Set(entries.map((entry) => entry.id)).size]).toEqual([2, 1]);
});

test('voiding a recorded entry lets its credit be recorded again', () => {
  for (const entry of recordCredits(device)) device.owner.write(voidTransaction, entry.id, 'Was a repayment');

  recordCredits(device);

  expect(listRecords(device.database, 'transaction').map((entry) => entry.voided)).toEqual([true, false]);
});

test('a tick by hand takes a payment out of the unconfirmed total', () => {
  device.seed('transaction', [
    { ...sale, occurredAt: NOW },
    buildTransaction({ method: 'bank', occurredAt: NOW }),
  ]);

  device.owner.write(setManualConfirmation, sale.id, true);

  expect(device.owner.read(sumUnconfirmedPayments)).toEqual({ amount: 500_00, entryCount: 1 });
});

test('the time of the last import is kept', () => {
  device.owner.write(importStatement, statement);

  expect(device.owner.read(findLastImportTime)).toBe(NOW);
});

test('staff can neither import a statement nor tick a payment', () => {
  expect(() => device.staff.write(importStatement, statement)).toThrow(PermissionError);
  expect(() => device.staff.write(setManualConfirmation, sale.id, true)).toThrow(PermissionError);
});
