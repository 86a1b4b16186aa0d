import { range } from 'es-toolkit';

import { toTimestamp } from '@/domain/dates';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';

import { listLedgerRows } from './ledger';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('each row has the balance after it, down to the opening balance', () => {
  const { id } = seedLedger(device, { openingBalance: 100 }, [
    { amount: 900 },
    { amount: 50, kind: 'sale' },
    { amount: 700, voided: true },
    { amount: 400, kind: 'repayment' },
  ]);

  expect(device.owner.read(listLedgerRows, id, null).items).toMatchObject([
    { amount: 400, balance: 600 },
    { amount: 700, balance: 1000, voided: true },
    { amount: 900, balance: 1000 },
    { id: 'opening', balance: 100 },
  ]);
});

test('staff get the entries of today and one earlier balance', () => {
  const { id } = seedLedger(device, { openingBalance: 100 }, [
    { amount: 900, occurredAt: toTimestamp('2027-01-08', '23:59') },
    { amount: 200, occurredAt: toTimestamp('2027-01-09', '00:00') },
  ]);

  expect(device.staff.read(listLedgerRows, id, null).items).toMatchObject([
    { amount: 200, balance: 1200 },
    { id: 'earlier', balance: 1000 },
  ]);
});

test('a carry-forward and the opening balance form one earlier balance', () => {
  const { id } = seedLedger(device, { openingBalance: 100 });
  device.seed('carryForward', [
    { id: 'carried', subject: 'customer', subjectId: id, amount: 250, cutoffAt: 1 },
  ]);

  expect(device.owner.read(listLedgerRows, id, null).items).toEqual([{ id: 'earlier', balance: 350 }]);
});

test('the running balance continues on the next page', () => {
  const { id } = seedLedger(
    device,
    { openingBalance: 5 },
    range(41).map(() => ({ amount: 100 })),
  );

  const { nextCursor } = device.owner.read(listLedgerRows, id, null);

  expect(device.owner.read(listLedgerRows, id, nextCursor)).toMatchObject({
    items: [{ balance: 105 }, { id: 'opening', balance: 5 }],
    nextCursor: null,
  });
});
