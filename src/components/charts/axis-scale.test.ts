import { computeAxisMaximum, formatAxisAmount } from './axis-scale';

test.each([
  [0, '10'],
  [500_00, '500'],
  [11_385_00, '12k'],
  [1_300_00, '1.6k'],
  [99_999_999_00, '100M'],
])('the axis for %i chhertum ends at %s', (amount, expectedLabel) => {
  expect(formatAxisAmount(computeAxisMaximum(amount))).toBe(expectedLabel);
});
