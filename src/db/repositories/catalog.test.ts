import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import { buildCatalogItem, buildLineItem, buildTransaction } from '@dev/factories';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW } from '@dev/testing/test-shop';

import { listCatalogItems, listQuickItems, saveCatalogItem } from './catalog';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

test("items are ordered by the shop's categories, then by name in any case", () => {
  device.seed('catalogItem', [
    buildCatalogItem({ name: 'Bag', category: null }),
    buildCatalogItem({ name: 'Candle', category: 'Other' }),
    buildCatalogItem({ name: 'Sugar', category: 'Groceries' }),
    buildCatalogItem({ name: 'eggs', category: 'Groceries' }),
  ]);

  expect(device.staff.read(listCatalogItems).map((item) => item.name)).toEqual([
    'eggs',
    'Sugar',
    'Candle',
    'Bag',
  ]);
});

test.each([listCatalogItems, listQuickItems])('%p omits an archived item', (listItems) => {
  const item = device.owner.write(saveCatalogItem, buildCatalogItem());

  device.owner.write(saveCatalogItem, { ...item, archived: true });

  expect(device.owner.read(listItems)).toEqual([]);
});

test('quick items are ordered by their sales before today', () => {
  device.seed(
    'catalogItem',
    ['Doma', 'Milk', 'Zaw'].map((name) => buildCatalogItem({ name })),
  );
  device.seed('transaction', [
    buildTransaction({ items: [buildLineItem({ name: 'Zaw' })], occurredAt: toTimestamp('2027-01-08') }),
    buildTransaction({ items: [buildLineItem({ name: 'Milk' })], occurredAt: NOW }),
  ]);

  expect(device.staff.read(listQuickItems).map((item) => item.name)).toEqual(['Zaw', 'Doma', 'Milk']);
});

test('a search matches its words in any order and case', () => {
  device.seed(
    'catalogItem',
    ['Rice, 25 kg', 'Flour, 25 kg'].map((name) => buildCatalogItem({ name })),
  );

  expect(device.staff.read(listCatalogItems, ' 25 RICE')).toMatchObject([{ name: 'Rice, 25 kg' }]);
});

test('staff cannot change the catalogue', () => {
  expect(() => device.staff.write(saveCatalogItem, buildCatalogItem())).toThrow(PermissionError);
});

test('a negative price is refused', () => {
  expect(() => device.owner.write(saveCatalogItem, buildCatalogItem({ price: -1 }))).toThrow(RangeError);
});
