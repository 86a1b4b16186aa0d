import { computePercentDiscount, suggestTenderedAmounts } from './sale-suggestions';

test.each([
  [35_00, [50_00, 100_00, 500_00, 1_000_00]],
  [255_00, [300_00, 500_00, 1_000_00]],
  [1_980_00, [2_000_00]],
])('%i chhertum due suggests the tendered amounts %j', (cashDue, expectedAmounts) => {
  expect(suggestTenderedAmounts(cashDue)).toEqual(expectedAmounts);
});

test.each([
  [1_250_00, 5, 63_00],
  [1_240_00, 1, 12_00],
])('on %i chhertum, a discount of %i percent rounds to %i', (subtotal, percent, expectedDiscount) => {
  expect(computePercentDiscount(subtotal, percent)).toBe(expectedDiscount);
});
