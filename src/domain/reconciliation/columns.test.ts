import { assignColumn, hasRequiredColumns } from './columns';

test('a column has one role at a time', () => {
  expect(assignColumn({ date: 0, debit: 2 }, 2, 'credit')).toEqual({ date: 0, debit: null, credit: 2 });
});

test('an amount column replaces the credit column', () => {
  expect(assignColumn({ credit: 2 }, 3, 'amount')).toEqual({ credit: null, amount: 3 });
});

test.each([
  [{ date: 1, credit: 0 }, true],
  [{ date: 0, amount: 1 }, true],
  [{ date: 0, debit: 1 }, false],
  [{ date: null, credit: 1 }, false],
])('hasRequiredColumns(%j) is %s', (columns, expected) => {
  expect(hasRequiredColumns(columns)).toBe(expected);
});
