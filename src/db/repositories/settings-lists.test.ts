import { PermissionError } from '@/domain/permissions';
import { buildCatalogItem, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';

import { getRecord } from '../record-store';
import { changeSettingsList } from './settings-lists';
import { getShop } from './shop';

const RENAME = { listName: 'saleCategories', previousValue: 'Groceries', nextValue: 'Food' } as const;
const sale = buildTransaction({ category: 'Groceries' });
const item = buildCatalogItem({ category: 'Groceries' });

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.seed('transaction', [sale]);
  device.seed('catalogItem', [item]);
});

test('a saved sale keeps its category after a rename', () => {
  device.owner.write(changeSettingsList, RENAME);

  expect(getShop(device.database).settings.saleCategories).toEqual(['Food', 'Other']);
  expect(getRecord(device.database, 'transaction', sale.id).category).toBe('Groceries');
});

test.each(['Food', null])('a catalog item follows its category to %s', (nextValue) => {
  device.owner.write(changeSettingsList, { ...RENAME, nextValue });

  expect(getRecord(device.database, 'catalogItem', item.id).category).toBe(nextValue);
});

test('staff cannot change a list', () => {
  expect(() => device.staff.write(changeSettingsList, RENAME)).toThrow(PermissionError);
});
