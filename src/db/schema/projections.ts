/** Tables derived from the synced records by `db/projections`, so that no screen sums the whole history. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PaymentMethod, TransactionKind } from '@/domain/records';

/** Non-voided transactions, summed by Thimphu date. */
export const dailyTotals = sqliteTable(
  'daily_totals',
  {
    date: text().notNull(),
    kind: text().$type<TransactionKind>().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    category: text().notNull(),
    amount: integer().notNull(),
    entryCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.date, table.kind, table.method, table.category] }),
    index('daily_totals_by_kind').on(table.kind, table.date, table.category, table.amount),
  ],
);

/** Non-voided sales, summed by Thimphu date for each item, worker and customer. */
export const dailySaleTotals = sqliteTable(
  'daily_sale_totals',
  {
    dimension: text({ enum: ['item', 'worker', 'customer'] }).notNull(),
    date: text().notNull(),
    /** An item's name, a member's id ('' without `servedBy`) or a customer's id. */
    subject: text().notNull(),
    /** `unit` and `quantity` apply to items, and are otherwise '' and 0. */
    unit: text().notNull(),
    quantity: integer().notNull(),
    amount: integer().notNull(),
    saleCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.dimension, table.date, table.subject, table.unit] }),
    // Covers the rankings, which then read no table row.
    index('daily_sale_totals_for_ranking').on(
      table.dimension,
      table.date,
      table.subject,
      table.unit,
      table.amount,
      table.quantity,
      table.saleCount,
    ),
  ],
);

/** The distinct values in each date's transactions, so that a search reads only the dates that can match. */
export const dailySearchTerms = sqliteTable('daily_search_terms', {
  date: text().primaryKey(),
  tags: text().notNull(),
  texts: text().notNull(),
});

/** One row: the cash on hand. */
export const cashBalance = sqliteTable('cash_balance', {
  id: integer().primaryKey(),
  amount: integer().notNull(),
});

export const customerSummaries = sqliteTable(
  'customer_summaries',
  {
    customerId: text().primaryKey(),
    balance: integer().notNull(),
    archived: integer({ mode: 'boolean' }).notNull(),
    sortName: text().notNull(),
    searchText: text().notNull(),
    lastActivityAt: integer().notNull(),
    /** `Number.MAX_SAFE_INTEGER` when nothing is owed, so that those customers sort last. */
    oldestDebtAt: integer().notNull(),
    earliestDueDate: text(),
  },
  (table) => [
    index('customer_summaries_by_balance').on(table.balance, table.customerId),
    index('customer_summaries_by_name').on(table.sortName, table.customerId),
    index('customer_summaries_by_activity').on(table.lastActivityAt, table.customerId),
    index('customer_summaries_by_debt_age').on(table.oldestDebtAt, table.customerId),
  ],
);

/** Customers whose summary awaits `refreshProjections`, with the balance change that it has yet to apply. */
export const staleCustomers = sqliteTable('stale_customers', {
  customerId: text().primaryKey(),
  balanceChange: integer().notNull(),
});

export const openDebts = sqliteTable(
  'open_debts',
  {
    customerId: text().notNull(),
    transactionId: text(),
    remainingAmount: integer().notNull(),
    occurredAt: integer().notNull(),
    dueDate: text().notNull(),
  },
  (table) => [
    index('open_debts_by_customer').on(table.customerId, table.transactionId),
    index('open_debts_by_due_date').on(table.dueDate, table.remainingAmount),
  ],
);

export const payableBalances = sqliteTable(
  'payable_balances',
  {
    payableId: text().primaryKey(),
    paidAmount: integer().notNull(),
    /** Positive only while the payable is open. */
    openAmount: integer().notNull(),
  },
  (table) => [index('payable_balances_by_open_amount').on(table.openAmount)],
);

/** Every duplicate key of every receipt; the record itself holds only the main one. */
export const receiptKeys = sqliteTable(
  'receipt_keys',
  { receiptId: text().notNull(), duplicateKey: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.receiptId, table.duplicateKey] }),
    index('receipt_keys_by_key').on(table.duplicateKey),
  ],
);

/** Receipts whose status must be evaluated again. */
export const staleReceipts = sqliteTable(
  'stale_receipts',
  {
    receiptId: text().primaryKey(),
    createdAt: integer().notNull(),
  },
  (table) => [index('stale_receipts_by_time').on(table.createdAt)],
);
