import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';

import { findBillStatus } from './bill-statuses';

let device: TestDevice;

beforeAll(async () => {
  device = await createTestDevice();
  seedLedger(device, {}, [
    { id: 'oldest', amount: 100, date: '2026-11-01' },
    { id: 'partly-repaid', amount: 300, date: '2027-01-01' },
    { id: 'due-yesterday', amount: 400, date: '2027-01-02', dueDate: '2027-01-08' },
    { id: 'due-today', amount: 500, date: '2027-01-03', dueDate: '2027-01-09' },
    { id: 'credit-part', amount: 600, groupId: 'credit-part' },
    { id: 'cash-part', amount: 50, groupId: 'credit-part', kind: 'sale' },
    { id: 'first-credit-part', amount: 700, groupId: 'first-credit-part' },
    { id: 'second-credit-part', amount: 80, groupId: 'first-credit-part' },
    { id: 'voided', voided: true },
    { id: 'repayment', amount: 150, kind: 'repayment' },
  ]);
  seedLedger(device, { openingBalance: -500 }, [{ id: 'covered-by-advance', amount: 500 }]);
});

test.each([
  ['oldest', { state: 'paid' }],
  ['covered-by-advance', { state: 'paid' }],
  ['partly-repaid', { state: 'partPaid', remainingAmount: 250, dueDate: '2027-01-31' }],
  ['due-yesterday', { state: 'overdue', remainingAmount: 400, dueDate: '2027-01-08' }],
  ['due-today', { state: 'unpaid', remainingAmount: 500, dueDate: '2027-01-09' }],
  ['cash-part', { state: 'partPaid', remainingAmount: 600, dueDate: '2027-02-08' }],
  ['second-credit-part', { state: 'unpaid', remainingAmount: 780, dueDate: '2027-02-08' }],
  ['voided', null],
  ['repayment', null],
])('the transaction "%s" has the status %j', (transactionId, expectedStatus) => {
  expect(device.owner.read(findBillStatus, transactionId)).toEqual(expectedStatus);
});

test('staff get no status for a bill of an earlier day', () => {
  expect(device.staff.read(findBillStatus, 'due-today')).toBeNull();
});
