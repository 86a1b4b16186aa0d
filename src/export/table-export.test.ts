import { range } from 'es-toolkit';

import { voidTransaction } from '@/db/repositories/transactions';
import { toTimestamp } from '@/domain/dates';
import { PermissionError } from '@/domain/permissions';
import {
  buildCashMovement,
  buildCustomer,
  buildLineItem,
  buildPayable,
  buildReceipt,
  buildTransaction,
} from '@dev/factories';
import { buildExportJob, type ExportJobOptions, parseCsv } from '@dev/testing/export-job';
import { createTestDevice, type TestDevice } from '@dev/testing/test-device';
import { NOW, STAFF } from '@dev/testing/test-shop';

import { ExportCancelledError } from './job';
import { exportTable } from './table-export';
import type { TableName } from './tables';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

async function exportRows(name: TableName, options?: ExportJobOptions) {
  const job = buildExportJob(device, options);
  const file = await exportTable(job, name);
  return parseCsv(await job.files.readBytes(file.uri));
}

function seedSimultaneousSales(saleCount: number) {
  device.seed(
    'transaction',
    range(saleCount).map(() => buildTransaction({ occurredAt: NOW })),
  );
}

test('a transaction is exported in ngultrum and Thimphu time, with names in place of ids', async () => {
  const customer = buildCustomer({ name: 'ཀརྨ་རྡོ་རྗེ' });
  device.seed('customer', [customer]);
  device.seed('transaction', [
    buildTransaction({
      kind: 'credit_sale',
      amount: 135_05,
      customerId: customer.id,
      createdBy: STAFF.id,
      items: [buildLineItem({ quantity: 1500 })],
      occurredAt: toTimestamp('2027-01-09', '00:30'),
    }),
  ]);

  expect(await exportRows('transactions')).toMatchObject([
    {
      Date: '2027-01-09',
      Time: '00:30',
      Type: 'Credit sale',
      'Amount (Nu)': '135.05',
      Customer: 'ཀརྨ་རྡོ་རྗེ',
      Items: 'Red rice 1.5 kg × 90.00',
      'Entered by': 'Pema Lhamo',
    },
  ]);
});

test('a voided amount stays out of the amount column', async () => {
  device.seed('transaction', [buildTransaction({ voided: true, voidReason: 'Typo' })]);

  expect(await exportRows('transactions')).toMatchObject([
    { 'Amount (Nu)': '', Voided: 'Yes', 'Voided amount (Nu)': '500', 'Reason for voiding': 'Typo' },
  ]);
});

test('a range covers its first and last day whole, oldest first', async () => {
  const [start, end] = [toTimestamp('2026-12-01'), toTimestamp('2027-01-01')];
  device.seed(
    'transaction',
    [end, end - 1, start, start - 1].map((occurredAt) => buildTransaction({ occurredAt })),
  );

  expect(await exportRows('transactions', { range: DECEMBER })).toMatchObject([
    { Date: '2026-12-01', Time: '00:00' },
    { Date: '2026-12-31', Time: '23:59' },
  ]);
});

test('rows with the same time are each exported once across pages', async () => {
  seedSimultaneousSales(1000);

  const ids = (await exportRows('transactions')).map((row) => row['Entry ID']);

  expect([ids.length, new Set(ids).size]).toEqual([1000, 1000]);
});

test('progress is reported after each page', async () => {
  seedSimultaneousSales(600);
  const onProgress = jest.fn();

  await exportRows('transactions', { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [{ unit: 'rows', completedCount: 500, totalCount: 600 }],
    [{ unit: 'rows', completedCount: 600, totalCount: 600 }],
  ]);
});

test('cancelling stops the export and empties its file', async () => {
  seedSimultaneousSales(600);
  const controller = new AbortController();
  const job = buildExportJob(device, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(exportTable(job, 'transactions')).rejects.toThrow(ExportCancelledError);

  expect(await job.files.readBytes('memory://cache/Tsideb-Transactions-2027-01-09.csv')).toHaveLength(0);
});

test.each([
  [null, '-250', '2027-01-09'],
  [DECEMBER, '600', '2026-12-31'],
])(
  'a customer has the balance at the end of the range %j',
  async (dateRange, expectedBalance, expectedDate) => {
    const customer = buildCustomer({ openingBalance: 100_00, phoneE164: '+97517123456' });
    const customerId = customer.id;
    device.seed('customer', [customer]);
    device.seed('transaction', [
      buildTransaction({ kind: 'credit_sale', customerId, occurredAt: toTimestamp('2026-12-20') }),
      buildTransaction({ kind: 'credit_sale', customerId, occurredAt: NOW, voided: true }),
      buildTransaction({ kind: 'repayment', customerId, amount: 850_00, occurredAt: NOW }),
    ]);

    expect(await exportRows('customers', { range: dateRange })).toMatchObject([
      { Phone: '17 12 34 56', 'Balance (Nu)': expectedBalance, 'Balance on': expectedDate },
    ]);
  },
);

test('a payable shows what is paid and what is still owed', async () => {
  const payable = buildPayable({ createdAt: NOW });
  device.seed('payable', [payable, buildPayable({ createdAt: NOW + 1, cancelled: true })]);
  device.seed('transaction', [buildTransaction({ kind: 'expense', payableId: payable.id })]);

  expect(await exportRows('payables')).toMatchObject([
    { 'Amount (Nu)': '5000', 'Paid (Nu)': '500', 'Still owed (Nu)': '4500', Status: 'Open' },
    { 'Paid (Nu)': '0', 'Still owed (Nu)': '0', Status: 'Cancelled' },
  ]);
});

test('a receipt keeps every digit of its reference and account ending', async () => {
  device.seed('receipt', [
    buildReceipt({ status: 'verified', extractedReference: '700914482913', payeeAccountEnding: '0821' }),
  ]);

  expect(await exportRows('receipts')).toMatchObject([
    { Status: 'Verified', Reference: "'700914482913", 'Paid to account ending': "'0821" },
  ]);
});

test('cash taken out is a negative number', async () => {
  device.seed('cashMovement', [buildCashMovement({ kind: 'cash_out', amount: -300_00 })]);

  expect(await exportRows('cashMovements')).toMatchObject([{ 'Amount (Nu)': '-300' }]);
});

test('the audit log names the member and the action', async () => {
  const sale = buildTransaction();
  device.seed('transaction', [sale]);
  device.owner.write(voidTransaction, sale.id, 'Typo');

  expect(await exportRows('auditLog')).toMatchObject([
    { By: 'Karma Dorji', Action: 'Voided an entry', 'Record ID': sale.id },
  ]);
});

test('staff cannot export', async () => {
  await expect(exportRows('transactions', { actor: STAFF })).rejects.toThrow(PermissionError);
});
