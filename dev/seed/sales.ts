import { maxBy } from 'es-toolkit';

import { BUSINESS_PROFILES } from '@/constants/business-types';
import { QUANTITY_SCALE, sumLineItems } from '@/domain/line-items';
import { getDefaultDueDate } from '@/domain/open-debts';
import type { Customer, PaymentMethod, Transaction } from '@/domain/records';
import { formatBillNumber } from '@/domain/sale-draft';

import { buildLineItem } from '../factories';
import { type HistoryBuilder, roundDown } from './history-builder';
import { SAMPLE_AMOUNTS } from './sample-sale';
import type { CustomerDefinition } from './shop-definition';

/** The series of a business's first device, which the seed creates. */
const BILL_SERIES = 'A';
const REPAID_BALANCE_FRACTION = 0.8;

export interface SeededCustomer {
  record: Customer;
  definition: CustomerDefinition;
}

type SaleContents = Pick<Transaction, 'items' | 'amount' | 'discount' | 'category'>;

function generateSaleContents(builder: HistoryBuilder): SaleContents {
  const { definition, random } = builder;
  const lines = random.helpers
    .arrayElements(definition.catalog, definition.lineItemCount)
    .map(({ name, unit, price, category, quantities = [1] }) => {
      const quantity = random.helpers.arrayElement(quantities) * QUANTITY_SCALE;
      return { category, item: buildLineItem({ name, unit, unitPrice: price, quantity }) };
    });
  const items = lines.map(({ item }) => item);
  const amount = roundDown(sumLineItems(items), definition.roundingUnit);
  if (SAMPLE_AMOUNTS.includes(amount)) return generateSaleContents(builder);
  const category = maxBy(lines, ({ item }) => item.amount)?.category ?? 'Other';
  return { items, amount, discount: sumLineItems(items) - amount, category };
}

function getNextBillNumber({ history }: HistoryBuilder): string {
  const billCount = history.transaction.filter(({ billNumber }) => billNumber !== null).length;
  return formatBillNumber(BILL_SERIES, billCount + 1);
}

function addSale(
  builder: HistoryBuilder,
  occurredAt: number,
  customer: Customer,
  preferredMethod: PaymentMethod,
): void {
  const { features } = BUSINESS_PROFILES[builder.definition.type];
  const contents = generateSaleContents(builder);
  const exceedsLimit = builder.getBalance(customer) + contents.amount > (customer.creditLimit ?? Infinity);
  const method = preferredMethod === 'credit' && exceedsLimit ? 'cash' : preferredMethod;
  const isCredit = method === 'credit';
  const isBill = features.saleDocument === 'numberedBill';
  const memberId = builder.random.helpers.arrayElement(builder.options.memberIds);
  builder.addTransaction(occurredAt, {
    ...contents,
    kind: isCredit ? 'credit_sale' : 'sale',
    method,
    customerId: isCredit || isBill ? customer.id : null,
    createdBy: memberId,
    servedBy: features.saleEntry === 'priceList' ? memberId : null,
    billNumber: isBill ? getNextBillNumber(builder) : null,
    dueDate: isCredit && features.hasPaymentTerms ? getDefaultDueDate(customer, occurredAt) : null,
  });
}

export function addDailySales(builder: HistoryBuilder, dayOffset: number, customers: SeededCustomer[]): void {
  const { dailySaleCount, methodWeights } = builder.definition;
  const { helpers, number } = builder.random;
  const regularCustomers = customers.filter(({ definition }) => definition.repaymentIntervalDays);
  const sales = helpers.multiple(
    () => ({
      customer: helpers.arrayElement(regularCustomers).record,
      method: helpers.weightedArrayElement(methodWeights),
    }),
    { count: dailySaleCount },
  );
  for (const { record, definition } of customers) {
    if (definition.unpaidSaleAges?.includes(-dayOffset)) sales.push({ customer: record, method: 'credit' });
  }
  sales.forEach(({ customer, method }, index) => {
    // Ascending times keep the bill numbers in chronological order.
    const dayFraction = (index + number.float()) / sales.length;
    addSale(builder, builder.getTimestamp(dayOffset, dayFraction), customer, method);
  });
}

export function addDailyRepayments(
  builder: HistoryBuilder,
  dayOffset: number,
  customers: SeededCustomer[],
): void {
  const addRepayment = (fields: Partial<Transaction>): void => {
    const method = builder.random.helpers.arrayElement<PaymentMethod>(['cash', 'bank', 'bank']);
    builder.addTransaction(builder.getTimestamp(dayOffset), { kind: 'repayment', method, ...fields });
  };
  customers.forEach(({ record, definition: { repaymentIntervalDays, advance } }, index) => {
    if (advance?.age === -dayOffset) {
      addRepayment({ customerId: record.id, amount: advance.amount, note: advance.note });
    }
    // Adding the index spreads the customers' repayments over different days.
    if (repaymentIntervalDays && (dayOffset + index) % repaymentIntervalDays === 0) {
      const amount = roundDown(builder.getBalance(record) * REPAID_BALANCE_FRACTION, 100_00);
      if (amount > 0) addRepayment({ customerId: record.id, amount });
    }
  });
}
