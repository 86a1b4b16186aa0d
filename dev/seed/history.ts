import { omit, sumBy } from 'es-toolkit';

import { countDaysBetween, toLocalDate } from '@/domain/dates';
import { getCashEffect } from '@/domain/effects';

import { buildCashMovement, buildCatalogItem, buildCustomer } from '../factories';
import { addDailyExpenses } from './expenses';
import { type History, HistoryBuilder, type HistoryOptions, roundDown } from './history-builder';
import { addDailyRepayments, addDailySales, type SeededCustomer } from './sales';
import type { CustomerDefinition, ShopDefinition } from './shop-definition';

const FIRST_DAY_OFFSET = -60;
/** Early enough for an unpaid opening balance to be more than 60 days overdue. */
const CUSTOMER_CREATION_DAY_OFFSET = -100;
const DEPOSIT_INTERVAL_DAYS = 3;

function addCatalog(builder: HistoryBuilder): void {
  const updatedAt = builder.getTimestamp(FIRST_DAY_OFFSET, 0);
  for (const item of builder.definition.catalog) {
    const id = builder.getNextId('catalogItem');
    builder.history.catalogItem.push(buildCatalogItem({ ...omit(item, ['quantities']), id, updatedAt }));
  }
}

function addCustomer(builder: HistoryBuilder, definition: CustomerDefinition): SeededCustomer {
  const createdAt = builder.getTimestamp(CUSTOMER_CREATION_DAY_OFFSET);
  const record = buildCustomer({
    ...omit(definition, ['repaymentIntervalDays', 'unpaidSaleAges', 'advance']),
    id: builder.getNextId('customer'),
    createdAt,
    updatedAt: createdAt,
  });
  builder.history.customer.push(record);
  return { record, definition };
}

function addBankDeposit(builder: HistoryBuilder, dayOffset: number): void {
  const { history, options } = builder;
  const surplus =
    sumBy(history.transaction, getCashEffect) + sumBy(history.cashMovement, ({ amount }) => amount);
  const depositAmount = roundDown(surplus, 1_000_00);
  if (depositAmount <= 0) return;
  const occurredAt = builder.getTimestamp(dayOffset, 0.1);
  history.cashMovement.push(
    buildCashMovement({
      id: builder.getNextId('cashMovement'),
      kind: 'bank_deposit',
      amount: -depositAmount,
      createdBy: options.ownerId,
      deviceId: options.deviceId,
      occurredAt,
      updatedAt: occurredAt,
    }),
  );
}

/** Generates the records from two months before `setupDate` until `now`. A later `now` only appends records. */
export function generateHistory(definition: ShopDefinition, options: HistoryOptions): History {
  const builder = new HistoryBuilder(definition, options);
  addCatalog(builder);
  const customers = definition.customers.map((customer) => addCustomer(builder, customer));
  const lastDayOffset = countDaysBetween(options.setupDate, toLocalDate(options.now));
  for (let dayOffset = FIRST_DAY_OFFSET; dayOffset <= lastDayOffset; dayOffset++) {
    if ((dayOffset + 1) % DEPOSIT_INTERVAL_DAYS === 0) addBankDeposit(builder, dayOffset);
    addDailyRepayments(builder, dayOffset, customers);
    addDailySales(builder, dayOffset, customers);
    addDailyExpenses(builder, dayOffset);
  }
  return builder.history;
}
