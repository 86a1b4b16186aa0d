import { randomBytes, randomUUID } from 'node:crypto';

import type {
  CashMovementRecord,
  CatalogItemRecord,
  CustomerRecord,
  LineItem,
  PayableRecord,
  ReceiptRecord,
  ReviewItemRecord,
  TransactionRecord,
} from '@/api/generated';
import { addToDate, toLocalDate } from '@/domain/dates';
import { computeLineAmount, QUANTITY_SCALE } from '@/domain/line-items';

/** No real shop has these ids; spread `shop.author` into the overrides of a record that is pushed to one. */
const DEFAULT_MEMBER_ID = '00000000-0000-4000-8000-000000000001';
const DEFAULT_DEVICE_ID = '00000000-0000-4000-8000-000000000002';

export function buildCustomer(overrides: Partial<CustomerRecord> = {}): CustomerRecord {
  return {
    id: randomUUID(),
    name: 'Karma Wangmo',
    phoneE164: null,
    creditLimit: null,
    note: null,
    archived: false,
    openingBalance: 0,
    paymentTermDays: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** Builds a cash sale of Nu 500. The default `method` is valid for whichever `kind` is given. */
export function buildTransaction(overrides: Partial<TransactionRecord> = {}): TransactionRecord {
  return {
    id: randomUUID(),
    kind: 'sale',
    amount: 500_00,
    method: overrides.kind === 'credit_sale' || overrides.kind === 'write_off' ? 'credit' : 'cash',
    category: overrides.kind === 'expense' ? 'Stock' : 'Groceries',
    customerId: null,
    reference: null,
    note: null,
    occurredAt: Date.now(),
    createdBy: DEFAULT_MEMBER_ID,
    deviceId: DEFAULT_DEVICE_ID,
    source: 'app',
    voided: false,
    voidReason: null,
    items: [],
    discount: 0,
    billNumber: null,
    dueDate: null,
    servedBy: null,
    payableId: null,
    groupId: null,
    limitApprovedBy: null,
    tillSaleId: null,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildLineItem(overrides: Partial<LineItem> = {}): LineItem {
  const { quantity = QUANTITY_SCALE, unitPrice = 90_00 } = overrides;
  const amount = computeLineAmount(quantity, unitPrice);
  return { name: 'Red rice', unit: 'kg', quantity, unitPrice, amount, ...overrides };
}

/** Builds a screenshot that has not been extracted yet. */
export function buildReceipt(overrides: Partial<ReceiptRecord> = {}): ReceiptRecord {
  return {
    id: randomUUID(),
    imageId: randomUUID(),
    imageHash: randomBytes(32).toString('hex'),
    kind: 'screenshot',
    status: 'processing',
    reasons: [],
    extraction: null,
    corrections: [],
    extractedAmount: null,
    extractedAt: null,
    extractedReference: null,
    extractedSender: null,
    payeeAccountEnding: null,
    confidence: 0,
    matchedTransactionId: null,
    targetTransactionId: null,
    duplicateKey: null,
    duplicateOfId: null,
    duplicateClearedBy: null,
    rejectionReason: null,
    checkedBy: DEFAULT_MEMBER_ID,
    deviceId: DEFAULT_DEVICE_ID,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildReviewItem(overrides: Partial<ReviewItemRecord> = {}): ReviewItemRecord {
  return {
    id: randomUUID(),
    kind: 'mistake_report',
    targetId: randomUUID(),
    note: null,
    details: {},
    createdBy: null,
    createdAt: Date.now(),
    resolvedAt: null,
    resolvedBy: null,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildPayable(overrides: Partial<PayableRecord> = {}): PayableRecord {
  return {
    id: randomUUID(),
    supplierName: 'Norbu Wholesale',
    amount: 5_000_00,
    dueDate: addToDate(toLocalDate(Date.now()), 7),
    category: null,
    note: null,
    expenseTransactionId: null,
    receiptId: null,
    cancelled: false,
    cancelReason: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildCatalogItem(overrides: Partial<CatalogItemRecord> = {}): CatalogItemRecord {
  return {
    id: randomUUID(),
    name: 'Red rice',
    price: 90_00,
    unit: 'kg',
    category: null,
    archived: false,
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildCashMovement(overrides: Partial<CashMovementRecord> = {}): CashMovementRecord {
  return {
    id: randomUUID(),
    kind: 'cash_in',
    amount: 1_000_00,
    countedAmount: null,
    note: null,
    occurredAt: Date.now(),
    createdBy: DEFAULT_MEMBER_ID,
    deviceId: DEFAULT_DEVICE_ID,
    voided: false,
    voidReason: null,
    updatedAt: Date.now(),
    ...overrides,
  };
}
