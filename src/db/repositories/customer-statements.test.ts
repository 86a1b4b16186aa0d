import { range } from 'es-toolkit';

import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { truncateStatement } from '@/domain/statement';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';

import { getCustomerStatement } from './customer-statements';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('the recent statement has the last 10 non-voided entries and brings the rest forward', () => {
  const entries = [...range(12).map(() => ({ amount: 100 })), { voided: true }];
  const { id } = seedLedger(device, { openingBalance: 5 }, entries);

  const statement = device.owner.read(getCustomerStatement, id, 'recent');

  expect(statement.lines).toHaveLength(10);
  expect(statement).toMatchObject({ broughtForward: 205, closingBalance: 1205, overdueAmount: 5 });
});

test('a statement of a past period closes with the balance at its end', () => {
  const { id } = seedLedger(device, { openingBalance: 5 }, [
    { amount: 100, occurredAt: toTimestamp('2026-11-30', '23:59') },
    { amount: 900, occurredAt: toTimestamp('2026-12-01', '00:00') },
    { amount: 400, occurredAt: toTimestamp('2026-12-31', '23:59'), kind: 'repayment' },
    { amount: 70, occurredAt: toTimestamp('2027-01-01', '00:00') },
    { amount: 80, voided: true },
  ]);

  expect(device.owner.read(getCustomerStatement, id, DECEMBER)).toMatchObject({
    ...DECEMBER,
    broughtForward: 105,
    lines: [
      { balanceChange: 900, balance: 1005 },
      { balanceChange: -400, balance: 605 },
    ],
    closingBalance: 605,
    overdueAmount: 0,
  });
});

test('a statement of the current month ends today', () => {
  const january = { startDate: '2027-01-01', endDate: '2027-01-31' };

  expect(device.owner.read(getCustomerStatement, seedLedger(device, {}).id, january).endDate).toBe(
    '2027-01-09',
  );
});

test('a statement for staff brings forward every entry before today', () => {
  const { id } = seedLedger(device, {}, [
    { amount: 900, date: '2027-01-08' },
    { amount: 400, kind: 'repayment' },
  ]);

  expect(device.staff.read(getCustomerStatement, id, 'recent')).toMatchObject({
    broughtForward: 900,
    lines: [{ balanceChange: -400 }],
    closingBalance: 500,
  });
});

test.each(['all', DECEMBER] as const)('staff cannot read the scope %j', (scope) => {
  const { id } = seedLedger(device, {});

  expect(() => device.staff.read(getCustomerStatement, id, scope)).toThrow(PermissionError);
});

test('a statement contains no note or reference', () => {
  const { id } = seedLedger(device, { note: 'private' }, [
    { note: 'private', reference: 'private' },
    { kind: 'write_off', note: 'private' },
  ]);

  expect(JSON.stringify(device.owner.read(getCustomerStatement, id, 'all'))).not.toContain('private');
});

test('truncating 300 lines keeps the last 20 and brings the rest forward', () => {
  const { id } = seedLedger(
    device,
    { openingBalance: 5 },
    range(300).map(() => ({ amount: 100 })),
  );

  const statement = truncateStatement(device.owner.read(getCustomerStatement, id, 'all'));

  expect(statement.lines).toHaveLength(20);
  expect(statement).toMatchObject({ broughtForward: 28_005, omittedLineCount: 280, closingBalance: 30_005 });
});
