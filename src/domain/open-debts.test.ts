import { toTimestamp } from './dates';
import { allocateOpenDebts } from './open-debts';

const customer = { paymentTermDays: 7, createdAt: toTimestamp('2026-12-01') };
const creditSales = [
  { id: 'newer', amount: 300, occurredAt: toTimestamp('2027-01-05'), dueDate: '2027-02-01' },
  { id: 'older', amount: 500, occurredAt: toTimestamp('2027-01-01'), dueDate: null },
];

test('a part repayment reduces the oldest credit sale', () => {
  expect(allocateOpenDebts(customer, 400, creditSales)).toMatchObject([
    { transactionId: 'newer', remainingAmount: 300 },
    { transactionId: 'older', remainingAmount: 100 },
  ]);
});

test('a credit sale without a due date is due after the payment term', () => {
  const dueDates = allocateOpenDebts(customer, 800, creditSales).map((debt) => debt.dueDate);

  expect(dueDates).toEqual(['2027-02-01', '2027-01-08']);
});

test('a balance above all credit sales ends with the opening balance', () => {
  expect(allocateOpenDebts(customer, 1000, creditSales).at(-1)).toMatchObject({
    transactionId: null,
    remainingAmount: 200,
    dueDate: '2026-12-08',
  });
});

test('an advance leaves no open debt', () => {
  expect(allocateOpenDebts(customer, -100, creditSales)).toEqual([]);
});
