import { applyKey, evaluateExpression } from './keypad-expression';

test.each([
  ['3×45+120', 25500],
  ['120+3×45', 25500],
  ['0.1+0.2', 30],
  ['1.5×0.01', 2],
  ['45×', 4500],
  ['', 0],
])('evaluateExpression evaluates "%s" to %i chhertum', (expression, expectedAmount) => {
  expect(evaluateExpression(expression)).toBe(expectedAmount);
});

test('an operator replaces a trailing operator', () => {
  expect(applyKey('12+', '×')).toBe('12×');
});

test('a third decimal digit is ignored', () => {
  expect(applyKey('5+1.25', '9')).toBe('5+1.25');
});

test('a leading decimal point gets a zero', () => {
  expect(applyKey('5+', '.')).toBe('5+0.');
});

test('a digit replaces a leading zero', () => {
  expect(applyKey('0', '7')).toBe('7');
});
