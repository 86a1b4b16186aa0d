import { PermissionError } from '@/domain/permissions';
import { buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';

import { listRecords } from '../record-store';
import { getCashOnHand } from './balances';
import { listPendingEntries } from './outbox';
import { type BusinessDetails, updateBusinessDetails } from './shop';

const CURRENT_DETAILS: BusinessDetails = {
  name: 'Karma General Shop',
  type: 'retail',
  openingCash: 1_000_00,
  phone: null,
  address: null,
};

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test('a new opening cash changes cash on hand by the difference', () => {
  device.seed('transaction', [buildTransaction({ amount: 500_00 })]);

  device.owner.write(updateBusinessDetails, { ...CURRENT_DETAILS, openingCash: 200_00 });

  expect(getCashOnHand(device.database)).toBe(700_00);
});

test('the audit entry holds the previous and the new opening cash', () => {
  device.owner.write(updateBusinessDetails, { ...CURRENT_DETAILS, openingCash: 200_00 });

  expect(listRecords(device.database, 'auditEntry').map((entry) => entry.details)).toEqual([
    { fields: ['openingCash'], before: { openingCash: 1_000_00 }, after: { openingCash: 200_00 } },
  ]);
});

test.each<[Partial<BusinessDetails>, string[]]>([
  [{}, []],
  [{ type: 'wholesale' }, ['business', 'auditEntry']],
  [{ address: 'Chang Lam' }, ['settings', 'auditEntry']],
])('the change %j queues only %j', (changes, expectedEntities) => {
  device.owner.write(updateBusinessDetails, { ...CURRENT_DETAILS, ...changes });

  expect(listPendingEntries(device.database, 10).map((entry) => entry.payload.entity)).toEqual(
    expectedEntities,
  );
});

test('staff cannot change the business details', () => {
  expect(() => device.staff.write(updateBusinessDetails, CURRENT_DETAILS)).toThrow(PermissionError);
});
