import { assertValidAmount, formatAmount, formatAmountInput, parseAmount } from './money';

test.each([
  [125000, 'Nu 1,250.00'],
  [5, 'Nu 0.05'],
  [0, 'Nu 0.00'],
  [-20050, '−Nu 200.50'],
  [9_999_999_900, 'Nu 99,999,999.00'],
])('formatAmount formats %i chhertum as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

test.each([
  [125000, '1250'],
  [125005, '1250.05'],
])('formatAmountInput formats %i chhertum as %s', (amount, expectedText) => {
  expect(formatAmountInput(amount)).toBe(expectedText);
});

test.each([
  ['1250', 125000],
  ['19.99', 1999],
  ['.5', 50],
  ['12.', 1200],
  ['1,25,000.00', 12500000],
  [' Nu. 125,000 ', 12500000],
])('parseAmount parses "%s" as %i chhertum', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

test.each(['', '.', 'abc', '-5', '1.234', '12,50', '1e3'])('parseAmount returns null for "%s"', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test.each([0, -5, 1.5, 10_000_000_000])('assertValidAmount throws for %d', (amount) => {
  expect(() => assertValidAmount(amount)).toThrow(RangeError);
});
