import type { HistoryBuilder } from './history-builder';
import { SAMPLE_AMOUNTS } from './sample-sale';
import type { OpenPayableDefinition, RecurringExpense } from './shop-definition';

function generateAmount(builder: HistoryBuilder, range: RecurringExpense['amount']): number {
  if (typeof range === 'number') return range;
  const amount = builder.random.number.int({ ...range, multipleOf: 10_00 });
  return SAMPLE_AMOUNTS.includes(amount) ? generateAmount(builder, range) : amount;
}

function addRecurringExpense(builder: HistoryBuilder, dayOffset: number, expense: RecurringExpense): void {
  const { category, note, payment } = expense;
  const fields = { category, note, amount: generateAmount(builder, expense.amount) };
  const occurredAt = builder.getTimestamp(dayOffset);
  if (typeof payment === 'string') {
    builder.addTransaction(occurredAt, { ...fields, kind: 'expense', method: payment });
    return;
  }
  const transaction = builder.addTransaction(occurredAt, { ...fields, kind: 'expense', method: 'credit' });
  builder.addPayable(occurredAt, {
    ...fields,
    supplierName: payment.supplierName,
    dueDate: builder.getDate(dayOffset + payment.termDays),
    expenseTransactionId: transaction.id,
  });
}

function addOpenPayable(builder: HistoryBuilder, definition: OpenPayableDefinition): void {
  const { age, termDays, paidAmount, ...fields } = definition;
  const createdAt = builder.getTimestamp(-age);
  const payable = builder.addPayable(createdAt, { ...fields, dueDate: builder.getDate(termDays - age) });
  if (!paidAmount) return;
  builder.addTransaction(createdAt, {
    kind: 'expense',
    method: 'bank',
    amount: paidAmount,
    category: fields.category,
    note: fields.supplierName,
    payableId: payable.id,
  });
}

function payDueSupplierBills(builder: HistoryBuilder, dayOffset: number): void {
  const date = builder.getDate(dayOffset);
  for (const payable of builder.history.payable) {
    if (payable.expenseTransactionId === null || payable.dueDate !== date) continue;
    builder.addTransaction(builder.getTimestamp(dayOffset), {
      kind: 'supplier_payment',
      method: 'bank',
      amount: payable.amount,
      note: payable.supplierName,
      payableId: payable.id,
    });
  }
}

export function addDailyExpenses(builder: HistoryBuilder, dayOffset: number): void {
  for (const expense of builder.definition.recurringExpenses) {
    if ((dayOffset + expense.age) % expense.intervalDays === 0)
      addRecurringExpense(builder, dayOffset, expense);
  }
  for (const payable of builder.definition.openPayables) {
    if (payable.age === -dayOffset) addOpenPayable(builder, payable);
  }
  payDueSupplierBills(builder, dayOffset);
}
