import { range } from 'es-toolkit';

import { PermissionError } from '@/domain/permissions';
import { buildCustomer, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { STAFF } from '@dev/testing/test-shop';

import { listActivities } from './activity-log';
import { addAuditEntry } from './audit-entries';

const sale = buildTransaction({ amount: 500_00, category: 'Groceries' });
const customer = buildCustomer({ name: 'Karma Wangmo' });

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('transaction', [sale]);
  device.seed('customer', [customer]);
});

test.each([
  { targetId: sale.id, targetEntity: 'transaction', targetName: 'Groceries', targetAmount: 500_00 },
  { targetId: customer.id, targetEntity: 'customer', targetName: 'Karma Wangmo', targetAmount: null },
  { targetId: STAFF.id, targetEntity: 'staffMember', targetName: 'Pema Lhamo', targetAmount: null },
  { targetId: 'deleted-id', targetEntity: null, targetName: null, targetAmount: null },
])('an activity resolves its target to $targetEntity', (expectedTarget) => {
  device.owner.write(addAuditEntry, 'sync.retried', expectedTarget.targetId);

  expect(device.owner.read(listActivities, null).items).toMatchObject([expectedTarget]);
});

test('activities with the same timestamp are paged without a gap or a repeat', () => {
  device.owner.write((context) => range(45).forEach(() => addAuditEntry(context, 'staff.renamed', STAFF.id)));

  const firstPage = device.owner.read(listActivities, null);
  const secondPage = device.owner.read(listActivities, firstPage.nextCursor);

  expect(secondPage.items).toHaveLength(5);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(45);
});

test('staff cannot read the activity log', () => {
  expect(() => device.staff.read(listActivities, null)).toThrow(PermissionError);
});
