import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildCustomer, buildLineItem, buildPayable, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import { getRecord } from '../record-store';
import { setManualConfirmation } from './bank-confirmations';
import { findEntry } from './entries';
import { editEntry, reportMistake, voidEntry } from './entry-corrections';
import { findEntryDetails } from './entry-details';

const customer = buildCustomer();
const payable = buildPayable();
const splitFields = { groupId: 'cash', occurredAt: NOW };
const oldSale = buildTransaction({ occurredAt: toTimestamp('2027-01-08', '20:00') });

let device: TestDevice;

const getParts = () => ['cash', 'bank'].map((id) => getRecord(device.database, 'transaction', id));

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('customer', [customer]);
  device.seed('payable', [payable]);
  device.seed('transaction', [
    buildTransaction({
      ...splitFields,
      id: 'cash',
      amount: 300_00,
      items: [buildLineItem({ unitPrice: 500_00 })],
    }),
    buildTransaction({ ...splitFields, id: 'bank', amount: 200_00, method: 'bank' }),
    oldSale,
  ]);
});

describe('voidEntry', () => {
  test('voids every part of a split payment', () => {
    device.owner.write(voidEntry, { id: 'bank', reason: 'Returned' });

    expect(getParts().map((part) => part.voidReason)).toEqual(['Returned', 'Returned']);
  });

  test('refuses staff', () => {
    expect(() => device.staff.write(voidEntry, { id: 'bank', reason: 'Returned' })).toThrow(PermissionError);
  });
});

describe('editEntry', () => {
  test('applies the date and category to every part, and the note to one', () => {
    device.owner.write(editEntry, {
      id: 'bank',
      date: '2027-01-05',
      shared: { category: 'Other' },
      part: { note: 'mBoB' },
    });

    const expectedFields = { occurredAt: toTimestamp('2027-01-05', '14:00'), category: 'Other' };
    expect(getParts()).toMatchObject([
      { ...expectedFields, note: null },
      { ...expectedFields, note: 'mBoB' },
    ]);
  });

  test('keeps items on the first part when another part is edited', () => {
    const contents = { items: [buildLineItem({ unitPrice: 600_00 })], discount: 50_00 };

    device.owner.write(editEntry, { id: 'bank', contents, amountsByPartId: { bank: 250_00 } });

    expect(getParts()).toMatchObject([
      { ...contents, amount: 300_00 },
      { items: [], discount: 0, amount: 250_00 },
    ]);
  });

  test('changes no part when the amounts would fall below the items', () => {
    const correction = { id: 'cash', amountsByPartId: { cash: 100_00, bank: 399_99 } };

    expect(() => device.owner.write(editEntry, correction)).toThrow(RangeError);
    expect(getParts().map((part) => part.amount)).toEqual([300_00, 200_00]);
  });

  test.each([
    { kind: 'repayment', customerId: customer.id },
    { kind: 'supplier_payment', payableId: payable.id },
    { kind: 'expense', payableId: payable.id },
  ] as const)('refuses the method credit for kind $kind', (fields) => {
    device.seed('transaction', [buildTransaction({ ...fields, id: 'payment' })]);

    expect(() => device.owner.write(editEntry, { id: 'payment', part: { method: 'credit' } })).toThrow(
      'method cannot change',
    );
  });

  test('never moves an entry into the future', () => {
    device.owner.write(editEntry, { id: oldSale.id, date: '2027-01-09' });

    expect(device.owner.read(findEntry, oldSale.id)?.occurredAt).toBe(NOW);
  });

  test.each([
    [{ amountsByPartId: { bank: 900_00 } }, false],
    [{ part: { note: 'mBoB' } }, true],
  ])('after the change %j, the bank confirmation is %s', (changes, isConfirmed) => {
    device.owner.write(setManualConfirmation, 'bank', true);

    device.owner.write(editEntry, { id: 'bank', ...changes });

    expect(device.owner.read(findEntry, 'bank')?.isBankConfirmed).toBe(isConfirmed);
  });

  test('writes an audit trail that only the owner can read', () => {
    device.owner.write(editEntry, { id: 'bank', part: { note: 'mBoB' } });

    expect(device.owner.read(findEntryDetails, 'bank')?.auditTrail).toMatchObject([
      { action: 'transaction.edited' },
    ]);
    expect(device.staff.read(findEntryDetails, 'bank')?.auditTrail).toEqual([]);
  });
});

describe('reportMistake', () => {
  test('shows the report to the owner on the entry', () => {
    device.staff.write(reportMistake, { id: 'cash', reason: 'Wrong amount' });

    expect(device.owner.read(findEntryDetails, 'cash')?.openReports).toMatchObject([
      { note: 'Wrong amount' },
    ]);
  });

  test('refuses an entry that staff cannot see', () => {
    expect(() => device.staff.write(reportMistake, { id: oldSale.id, reason: 'Wrong' })).toThrow(
      PermissionError,
    );
  });
});
