import { PermissionError } from '@/domain/permissions';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { seedLedger } from '@dev/testing/test-ledger';

import { listRecords } from '../record-store';
import { createCustomer, editCustomer, findLikelyDuplicate } from './customers';
import { getTodayFigures } from './totals';

const OWNER_CHANGES = [
  { creditLimit: 0 },
  { paymentTermDays: 7 },
  { openingBalance: -1 },
  { archived: true },
];

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('an opening balance is outstanding credit and not revenue', () => {
  device.owner.write(createCustomer, { name: 'Karma', openingBalance: 900_00 });

  expect(device.owner.read(getTodayFigures)).toMatchObject({ revenue: 0, creditOutstanding: 900_00 });
});

test('a blank name is rejected', () => {
  expect(() => device.owner.write(createCustomer, { name: ' ' })).toThrow('name must not be blank');
});

test.each(OWNER_CHANGES)('staff cannot create a customer with %j', (fields) => {
  expect(() => device.staff.write(createCustomer, { name: 'Karma', ...fields })).toThrow(PermissionError);
});

test.each(OWNER_CHANGES)('staff cannot apply the edit %j', (changes) => {
  const { id } = seedLedger(device, {});

  expect(() => device.staff.write(editCustomer, id, changes)).toThrow(PermissionError);
});

test('staff can rename a customer who has a limit, and the audit entry has only the changed field', () => {
  const { id } = seedLedger(device, { name: 'Karma', creditLimit: 500_00 });

  device.staff.write(editCustomer, id, { name: 'Karma Om', creditLimit: 500_00 });

  expect(listRecords(device.database, 'auditEntry').map((entry) => entry.details)).toEqual([
    { before: { name: 'Karma' }, after: { name: 'Karma Om' } },
  ]);
});

test('an edit without a change writes no audit entry', () => {
  device.owner.write(editCustomer, seedLedger(device, { name: 'Karma' }).id, { name: 'Karma' });

  expect(listRecords(device.database, 'auditEntry')).toEqual([]);
});

test.each([
  [{ name: ' sonam  DORJI' }, 'Sonam Dorji'],
  [{ name: 'Taxi', phoneE164: '+97517111111' }, 'Sonam Dorji'],
  [{ name: 'Aum Zam', phoneE164: '+97517222222' }, 'Aum Zam'],
  [{ name: 'Aum Zam', phoneE164: '+97517111111' }, 'Sonam Dorji'],
  [{ name: 'Sonam Dorji', phoneE164: '+97517222222' }, undefined],
  [{ name: 'Sonam' }, undefined],
])('the likely duplicate of %j is %s', (fields, expectedName) => {
  seedLedger(device, { name: 'Sonam Dorji', phoneE164: '+97517111111' });
  seedLedger(device, { name: 'Aum Zam', archived: true });

  expect(device.staff.read(findLikelyDuplicate, fields)?.name).toBe(expectedName);
});
