/** The columns of each exported file. */
import type { ReadContext } from '@/db/context';
import * as sources from '@/db/repositories/export-sources';
import { getShop } from '@/db/repositories/shop';
import { type DateRange, formatTimestamp, toLocalDate } from '@/domain/dates';
import { formatQuantity } from '@/domain/line-items';
import { CHHERTUM_PER_NGULTRUM, formatAmountDigits } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import type { LineItem, Receipt } from '@/domain/records';
import { i18n } from '@/locales';
import type texts from '@/locales/en/data-export.json';

import type { CsvValue } from './csv';

export const TABLE_NAMES = [
  'transactions',
  'customers',
  'payables',
  'receipts',
  'cashMovements',
  'auditLog',
] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export interface ExportTable extends sources.ExportSource<CsvValue[]> {
  headings: string[];
}

type TableColumn<Row> = [heading: keyof typeof texts.columns, getValue: (row: Row) => CsvValue];
type NameLookup = (memberId: string | null) => string | undefined;

const t = i18n.getFixedT(null, 'dataExport');

function createTable<Row>(source: sources.ExportSource<Row>, columns: TableColumn<Row>[]): ExportTable {
  return {
    headings: columns.map(([heading]) => t(`columns.${heading}`)),
    countRows: source.countRows,
    *readPages() {
      for (const rows of source.readPages())
        yield rows.map((row) => columns.map(([, getValue]) => getValue(row)));
    },
  };
}

function toNgultrum(amount: number | null): number | null {
  return amount === null ? null : amount / CHHERTUM_PER_NGULTRUM;
}

function toLocalTime(timestamp: number): string {
  return formatTimestamp(timestamp, 'HH:mm');
}

function formatLineItem({ name, quantity, unit, unitPrice }: LineItem): string {
  return [name, formatQuantity(quantity), unit, '×', formatAmountDigits(unitPrice)].filter(Boolean).join(' ');
}

export function buildImagePath({ id, createdAt }: Pick<Receipt, 'id' | 'createdAt'>): string {
  return `photos/${toLocalDate(createdAt)}-${id}.jpg`;
}

function createTransactionTable(scope: sources.ExportScope, findName: NameLookup): ExportTable {
  // Translating once, and not for each cell, matters at 150,000 rows.
  const kinds = i18n.t('kinds', { returnObjects: true });
  const methods = i18n.t('methods', { returnObjects: true });
  const statuses = i18n.t('statuses', { ns: 'receipts', returnObjects: true });
  const { yes, no } = t('values', { returnObjects: true });
  const tillLabel = i18n.t('entry.till');
  return createTable(sources.createEntrySource(scope), [
    ['date', (entry) => toLocalDate(entry.occurredAt)],
    ['time', (entry) => toLocalTime(entry.occurredAt)],
    ['kind', (entry) => kinds[entry.kind]],
    // A voided amount has its own column, so that summing the amounts gives the figures of the app.
    ['amount', (entry) => (entry.voided ? null : toNgultrum(entry.amount))],
    ['method', (entry) => methods[entry.method]],
    ['category', (entry) => entry.category],
    ['customer', (entry) => entry.customerName],
    ['reference', (entry) => entry.reference],
    ['note', (entry) => entry.note],
    ['items', (entry) => entry.items.map(formatLineItem).join('; ')],
    ['discount', (entry) => toNgultrum(entry.discount || null)],
    ['billNumber', (entry) => entry.billNumber],
    ['dueDate', (entry) => entry.dueDate],
    ['enteredBy', (entry) => (entry.source === 'till' ? tillLabel : findName(entry.createdBy))],
    ['servedBy', (entry) => findName(entry.servedBy)],
    ['receipt', (entry) => entry.receiptStatus && statuses[entry.receiptStatus]],
    ['bankConfirmed', (entry) => (entry.isBankConfirmed ? yes : null)],
    ['voided', (entry) => (entry.voided ? yes : no)],
    ['voidedAmount', (entry) => (entry.voided ? toNgultrum(entry.amount) : null)],
    ['voidReason', (entry) => entry.voidReason],
    ['entryId', (entry) => entry.id],
    ['customerId', (entry) => entry.customerId],
    ['payableId', (entry) => entry.payableId],
    ['groupId', (entry) => entry.groupId],
  ]);
}

function createCustomerTable(scope: sources.ExportScope): ExportTable {
  const today = toLocalDate(scope.now);
  const balanceDate = scope.range && scope.range.endDate < today ? scope.range.endDate : today;
  return createTable(sources.createCustomerSource(scope), [
    ['name', (customer) => customer.name],
    ['phone', (customer) => customer.phoneE164 && formatPhone(customer.phoneE164)],
    ['balance', (customer) => toNgultrum(customer.balance)],
    ['balanceDate', () => balanceDate],
    ['openingBalance', (customer) => toNgultrum(customer.openingBalance)],
    ['creditLimit', (customer) => toNgultrum(customer.creditLimit)],
    ['paymentTermDays', (customer) => customer.paymentTermDays],
    ['note', (customer) => customer.note],
    ['archived', (customer) => t(customer.archived ? 'values.yes' : 'values.no')],
    ['customerId', (customer) => customer.id],
  ]);
}

function createPayableTable(scope: sources.ExportScope): ExportTable {
  return createTable(sources.createPayableSource(scope), [
    ['date', (payable) => toLocalDate(payable.createdAt)],
    ['supplier', (payable) => payable.supplierName],
    ['amount', (payable) => toNgultrum(payable.amount)],
    ['paid', (payable) => toNgultrum(payable.paidAmount)],
    ['remaining', (payable) => (payable.cancelled ? 0 : toNgultrum(payable.amount - payable.paidAmount))],
    ['dueDate', (payable) => payable.dueDate],
    [
      'status',
      ({ cancelled, amount, paidAmount }) =>
        cancelled ? t('values.cancelled') : t(paidAmount < amount ? 'values.open' : 'values.paid'),
    ],
    ['category', (payable) => payable.category],
    ['note', (payable) => payable.note],
    ['cancelReason', (payable) => payable.cancelReason],
    ['payableId', (payable) => payable.id],
  ]);
}

function createReceiptTable(scope: sources.ExportScope, findName: NameLookup): ExportTable {
  const kinds = i18n.t('kinds', { ns: 'receipts', returnObjects: true });
  const statuses = i18n.t('statuses', { ns: 'receipts', returnObjects: true });
  const { yes, no } = t('values', { returnObjects: true });
  return createTable(sources.createReceiptSource(scope), [
    ['date', (receipt) => toLocalDate(receipt.createdAt)],
    ['time', (receipt) => toLocalTime(receipt.createdAt)],
    ['kind', (receipt) => kinds[receipt.kind]],
    ['status', (receipt) => statuses[receipt.status]],
    ['amount', (receipt) => toNgultrum(receipt.extractedAmount)],
    ['receiptDate', ({ extractedAt }) => (extractedAt === null ? null : toLocalDate(extractedAt))],
    ['reference', (receipt) => receipt.extractedReference],
    ['sender', (receipt) => receipt.extractedSender],
    ['accountEnding', (receipt) => receipt.payeeAccountEnding],
    ['checkedBy', (receipt) => findName(receipt.checkedBy)],
    ['corrected', (receipt) => (receipt.corrections.length > 0 ? yes : no)],
    ['rejectionReason', (receipt) => receipt.rejectionReason],
    ['photo', buildImagePath],
    ['receiptId', (receipt) => receipt.id],
    ['entryId', (receipt) => receipt.matchedTransactionId],
  ]);
}

function createCashMovementTable(scope: sources.ExportScope, findName: NameLookup): ExportTable {
  return createTable(sources.createCashMovementSource(scope), [
    ['date', (movement) => toLocalDate(movement.occurredAt)],
    ['time', (movement) => toLocalTime(movement.occurredAt)],
    ['kind', (movement) => t(`movementKinds.${movement.kind}`)],
    ['amount', (movement) => (movement.voided ? null : toNgultrum(movement.amount))],
    ['counted', (movement) => toNgultrum(movement.countedAmount)],
    ['note', (movement) => movement.note],
    ['enteredBy', (movement) => findName(movement.createdBy)],
    ['voidedAmount', (movement) => (movement.voided ? toNgultrum(movement.amount) : null)],
    ['voidReason', (movement) => movement.voidReason],
    ['entryId', (movement) => movement.id],
  ]);
}

function createAuditTable(scope: sources.ExportScope, findName: NameLookup): ExportTable {
  return createTable(sources.createAuditEntrySource(scope), [
    ['date', (entry) => toLocalDate(entry.at)],
    ['time', (entry) => toLocalTime(entry.at)],
    ['actor', (entry) => findName(entry.actorId)],
    ['action', ({ action }) => i18n.t(action, { ns: 'audit', defaultValue: action })],
    ['targetId', (entry) => entry.targetId],
    ['details', ({ details }) => (Object.keys(details).length > 0 ? JSON.stringify(details) : null)],
  ]);
}

const TABLE_FACTORIES: Record<TableName, (scope: sources.ExportScope, findName: NameLookup) => ExportTable> =
  {
    transactions: createTransactionTable,
    customers: createCustomerTable,
    payables: createPayableTable,
    receipts: createReceiptTable,
    cashMovements: createCashMovementTable,
    auditLog: createAuditTable,
  };

export function createExportTable(scope: sources.ExportScope, name: TableName): ExportTable {
  const { members } = getShop(scope.database);
  return TABLE_FACTORIES[name](scope, (memberId) => members.find((member) => member.id === memberId)?.name);
}

export function countTableRows(
  context: ReadContext,
  range: DateRange | null,
): { name: TableName; count: number }[] {
  return TABLE_NAMES.map((name) => ({
    name,
    count: createExportTable({ ...context, range }, name).countRows(),
  }));
}
