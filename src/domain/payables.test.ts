import { buildPayable } from '@dev/factories';

import { getPayableStatus } from './payables';

const TODAY = '2027-01-09';

test.each([
  ['2027-01-08', 'overdue'],
  ['2027-01-09', 'dueThisWeek'],
  ['2027-01-15', 'dueThisWeek'],
  ['2027-01-16', 'later'],
])('an open payable due on %s is %s', (dueDate, expectedStatus) => {
  expect(getPayableStatus({ ...buildPayable({ dueDate }), remainingAmount: 1 }, TODAY)).toBe(expectedStatus);
});

test('a payable with no remainder is paid, even after its due date', () => {
  expect(getPayableStatus({ ...buildPayable({ dueDate: '2027-01-01' }), remainingAmount: 0 }, TODAY)).toBe(
    'paid',
  );
});
