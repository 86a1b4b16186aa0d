/**
 * The synced records; each row has exactly the shape of its API record.
 * There are no foreign keys, because a pull can deliver a record before the one it refers to.
 */
import { isNotNull, isNull } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type * as Records from '@/domain/records';

const recordColumns = { id: text().primaryKey(), updatedAt: integer().notNull() };
const booleanColumn = () => integer({ mode: 'boolean' }).notNull();
const enumColumn = <Value extends string>() => text().$type<Value>().notNull();
const jsonColumn = <Value>() => text({ mode: 'json' }).$type<Value>();

export const businesses = sqliteTable('businesses', {
  ...recordColumns,
  name: text().notNull(),
  type: enumColumn<Records.BusinessType>(),
  currency: enumColumn<'BTN'>(),
  openingCash: integer().notNull(),
  createdAt: integer().notNull(),
  ownerUserId: text().notNull(),
});

export const settings = sqliteTable('settings', {
  ...recordColumns,
  payeeAccountEndings: jsonColumn<string[]>().notNull(),
  payeeNames: jsonColumn<string[]>().notNull(),
  saleCategories: jsonColumn<string[]>().notNull(),
  expenseCategories: jsonColumn<string[]>().notNull(),
  phone: text(),
  address: text(),
  paymentInstructions: text(),
  paymentQrImage: text(),
});

export const staffMembers = sqliteTable('staff_members', {
  ...recordColumns,
  name: text().notNull(),
  role: enumColumn<Records.Role>(),
  active: booleanColumn(),
  pinVersion: integer().notNull(),
  lockedUntil: integer(),
});

export const devices = sqliteTable('devices', {
  ...recordColumns,
  label: text().notNull(),
  kind: enumColumn<Records.Device['kind']>(),
  revoked: booleanColumn(),
  lastSeenAt: integer().notNull(),
  billSeries: text().notNull(),
});

export const customers = sqliteTable('customers', {
  ...recordColumns,
  name: text().notNull(),
  phoneE164: text(),
  creditLimit: integer(),
  note: text(),
  archived: booleanColumn(),
  openingBalance: integer().notNull(),
  paymentTermDays: integer(),
  createdAt: integer().notNull(),
});

const entryColumns = {
  amount: integer().notNull(),
  note: text(),
  occurredAt: integer().notNull(),
  createdBy: text().notNull(),
  deviceId: text().notNull(),
  voided: booleanColumn(),
  voidReason: text(),
};

export const transactions = sqliteTable(
  'transactions',
  {
    ...recordColumns,
    ...entryColumns,
    kind: enumColumn<Records.TransactionKind>(),
    method: enumColumn<Records.PaymentMethod>(),
    category: text().notNull(),
    customerId: text(),
    reference: text(),
    source: enumColumn<Records.Transaction['source']>(),
    discount: integer().notNull(),
    billNumber: text(),
    dueDate: text(),
    servedBy: text(),
    payableId: text(),
    groupId: text(),
    limitApprovedBy: text(),
    tillSaleId: text(),
    items: jsonColumn<Records.LineItem[]>().notNull(),
  },
  (table) => [
    index('transactions_by_time').on(table.occurredAt, table.id),
    index('transactions_by_customer')
      .on(table.customerId, table.occurredAt, table.id)
      .where(isNotNull(table.customerId)),
    index('transactions_by_payable').on(table.payableId).where(isNotNull(table.payableId)),
    index('transactions_by_group').on(table.groupId).where(isNotNull(table.groupId)),
  ],
);

export const receipts = sqliteTable(
  'receipts',
  {
    ...recordColumns,
    imageId: text().notNull(),
    imageHash: text().notNull(),
    kind: enumColumn<Records.Receipt['kind']>(),
    status: enumColumn<Records.Receipt['status']>(),
    reasons: jsonColumn<string[]>().notNull(),
    extractedAmount: integer(),
    extractedAt: integer(),
    extractedReference: text(),
    extractedSender: text(),
    payeeAccountEnding: text(),
    confidence: real().notNull(),
    matchedTransactionId: text(),
    targetTransactionId: text(),
    duplicateKey: text(),
    duplicateOfId: text(),
    duplicateClearedBy: text(),
    rejectionReason: text(),
    checkedBy: text().notNull(),
    deviceId: text().notNull(),
    createdAt: integer().notNull(),
    corrections: jsonColumn<Records.Receipt['corrections']>().notNull(),
    extraction: jsonColumn<Records.Receipt['extraction']>(),
  },
  (table) => [
    // The searched columns are in the index, so that a search reads no row that it does not return.
    index('receipts_by_time').on(
      table.createdAt,
      table.id,
      table.extractedSender,
      table.extractedReference,
      table.extractedAmount,
    ),
    index('receipts_by_status').on(table.status, table.createdAt, table.id),
    index('receipts_by_transaction').on(table.matchedTransactionId, table.status),
    index('receipts_by_original').on(table.duplicateOfId),
    index('receipts_by_image_hash').on(table.imageHash),
  ],
);

export const payables = sqliteTable(
  'payables',
  {
    ...recordColumns,
    supplierName: text().notNull(),
    amount: integer().notNull(),
    dueDate: text().notNull(),
    category: text(),
    note: text(),
    expenseTransactionId: text(),
    receiptId: text(),
    cancelled: booleanColumn(),
    cancelReason: text(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('payables_by_due_date').on(table.dueDate, table.id),
    index('payables_by_expense').on(table.expenseTransactionId),
    index('payables_by_receipt').on(table.receiptId),
  ],
);

export const catalogItems = sqliteTable('catalog_items', {
  ...recordColumns,
  name: text().notNull(),
  price: integer().notNull(),
  unit: text(),
  category: text(),
  archived: booleanColumn(),
});

export const cashMovements = sqliteTable(
  'cash_movements',
  {
    ...recordColumns,
    ...entryColumns,
    kind: enumColumn<Records.CashMovement['kind']>(),
    countedAmount: integer(),
  },
  (table) => [index('cash_movements_by_time').on(table.occurredAt, table.id)],
);

export const bankConfirmations = sqliteTable('bank_confirmations', {
  ...recordColumns,
  confirmed: booleanColumn(),
  source: enumColumn<Records.BankConfirmation['source']>(),
  creditKey: text(),
  creditDate: text(),
  confirmedBy: text().notNull(),
});

export const reviewItems = sqliteTable(
  'review_items',
  {
    ...recordColumns,
    kind: enumColumn<Records.ReviewItem['kind']>(),
    targetId: text().notNull(),
    note: text(),
    details: jsonColumn<Records.ReviewItem['details']>().notNull(),
    createdBy: text(),
    createdAt: integer().notNull(),
    resolvedAt: integer(),
    resolvedBy: text(),
  },
  (table) => [index('unresolved_review_items').on(table.createdAt, table.id).where(isNull(table.resolvedAt))],
);

export const auditEntries = sqliteTable(
  'audit_entries',
  {
    ...recordColumns,
    actorId: text().notNull(),
    action: text().notNull(),
    targetId: text().notNull(),
    at: integer().notNull(),
    details: jsonColumn<Records.AuditEntry['details']>().notNull(),
  },
  (table) => [
    index('audit_entries_by_time').on(table.at, table.id),
    index('audit_entries_by_target').on(table.targetId, table.at),
  ],
);

export const carryForwards = sqliteTable(
  'carry_forwards',
  {
    id: text().primaryKey(),
    subject: enumColumn<Records.CarryForward['subject']>(),
    subjectId: text(),
    amount: integer().notNull(),
    cutoffAt: integer().notNull(),
  },
  (table) => [index('carry_forwards_by_subject').on(table.subjectId)],
);
