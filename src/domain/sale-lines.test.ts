import { buildCatalogItem } from '@dev/factories';
import { buildSaleLine } from '@dev/testing/sale-factories';

import { addUnits, findMainCategory, getItemLine, splitTrailingQuantity, upsertLine } from './sale-lines';

test('adding an item again raises the quantity of its line and keeps an edited price', () => {
  const item = buildCatalogItem({ price: 90_00 });
  const lines = [buildSaleLine({ id: item.id, quantity: 1500, unitPrice: 85_00 })];

  expect(upsertLine(lines, addUnits(getItemLine(lines, item), 1))).toMatchObject([
    { quantity: 2500, unitPrice: 85_00 },
  ]);
});

test('a new item is appended at its catalogue price', () => {
  const lines = [buildSaleLine({ name: 'Milk' })];
  const line = addUnits(getItemLine(lines, buildCatalogItem({ name: 'Zaw', price: 100_00 })), 1);

  expect(upsertLine(lines, line)).toMatchObject([
    { name: 'Milk' },
    { name: 'Zaw', quantity: 1000, unitPrice: 100_00 },
  ]);
});

test('subtracting a unit from half a unit removes the line', () => {
  const line = buildSaleLine({ quantity: 500 });

  expect(upsertLine([line], addUnits(line, -1))).toEqual([]);
});

test.each([
  ['', '', 1000],
  ['3×', '', 3000],
  ['120+0.5×', '120+', 500],
  ['120', '120+', 1000],
  ['2×45×', '2×45+', 1000],
])('an item after %j leaves the expression %j and has the quantity %i', (input, expression, quantity) => {
  expect(splitTrailingQuantity(input)).toEqual({ expression, quantity });
});

test('the main category is that of the largest line whose category still exists', () => {
  const lines = [
    buildSaleLine({ unitPrice: 50_00, category: 'Snacks' }),
    buildSaleLine({ unitPrice: 80_00, category: 'Drinks' }),
    buildSaleLine({ unitPrice: 900_00, category: 'Deleted' }),
  ];

  expect(findMainCategory(lines, ['Snacks', 'Drinks'])).toBe('Drinks');
});
