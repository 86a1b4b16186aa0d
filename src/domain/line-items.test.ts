import { buildLineItem } from '@dev/factories';

import { computeLineAmount, formatQuantity, parseQuantity, sumLineItems } from './line-items';

test.each([
  [1500, 90_00, 135_00],
  [333, 10_00, 3_33],
  [500, 1, 1],
  [499, 1, 0],
  [1005, 1_00, 1_01],
  [999_999_999, 99_99, 9_998_999_990],
])('%i thousandths at %i chhertum cost %i chhertum', (quantity, unitPrice, expectedAmount) => {
  expect(computeLineAmount(quantity, unitPrice)).toBe(expectedAmount);
});

test('a total is the sum of the rounded line amounts', () => {
  const item = buildLineItem({ quantity: 500, unitPrice: 1_01 });

  expect(sumLineItems([item, item])).toBe(1_02);
});

test.each([
  ['2', 2000],
  [' 1.5 ', 1500],
  ['.25', 250],
  ['1.005', 1005],
  ['999999.999', 999_999_999],
])('the quantity %j parses to %i thousandths', (text, expectedQuantity) => {
  expect(parseQuantity(text)).toBe(expectedQuantity);
});

test.each(['', '.', '0', '-1', '1.2345', '1,5', '1e3', '1000000'])('the quantity %j is invalid', (text) => {
  expect(parseQuantity(text)).toBeNull();
});

test.each([
  [2000, null, '2'],
  [1250, 'kg', '1.25 kg'],
  [1, '', '0.001'],
])('%i thousandths of the unit %j format as %j', (quantity, unit, expectedText) => {
  expect(formatQuantity(quantity, unit)).toBe(expectedText);
});
