import { randomUUID } from 'node:crypto';

import { createTransaction, voidTransaction } from '@/db/repositories/transactions';
import { DAY_MS } from '@/domain/dates';
import type { CarryForward } from '@/domain/records';
import {
  buildCashMovement,
  buildCustomer,
  buildPayable,
  buildReceipt,
  buildTransaction,
} from '@dev/factories';
import { readBalanceSheet } from '@dev/testing/balance-sheet';
import { CASH_SALE, StandInShop } from '@dev/testing/stand-in-shop';
import { NOW, OWNER, STAFF } from '@dev/testing/test-shop';

const occurredAt = NOW - 800 * DAY_MS;
const customer = buildCustomer({ openingBalance: 50_00 });
const payable = buildPayable({ amount: 5_000_00 });
const receipt = buildReceipt({ createdAt: occurredAt });
const expiredMovement = buildCashMovement({ amount: 3_000_00, occurredAt });
const expiredSale = buildTransaction({ amount: 500_00, occurredAt });
const expiredEntries = [
  expiredSale,
  buildTransaction({ kind: 'credit_sale', amount: 900_00, customerId: customer.id, occurredAt }),
  buildTransaction({ kind: 'repayment', amount: 200_00, customerId: customer.id, occurredAt }),
  buildTransaction({ kind: 'expense', amount: 1_200_00, payableId: payable.id, occurredAt }),
];
const recentRepayment = buildTransaction({
  kind: 'repayment',
  amount: 100_00,
  customerId: customer.id,
  occurredAt: NOW,
});

const EXPECTED_BALANCES = {
  cashOnHand: 3_600_00,
  balanceByCustomerId: { [customer.id]: 650_00 },
  remainderByPayableId: { [payable.id]: 3_800_00 },
};

let shop: StandInShop;

beforeEach(() => {
  shop = new StandInShop();
  shop.server.pageSize = 4;
  const { records } = shop.server;
  records.save('customer', customer);
  records.save('payable', payable);
  records.save('receipt', receipt);
  records.save('cashMovement', expiredMovement);
  records.save('transaction', ...expiredEntries, recentRepayment);
});

afterEach(() => shop.close());

function buildCarryForward(subject: CarryForward['subject'], subjectId: string | null, amount: number) {
  return { id: randomUUID(), subject, subjectId, amount, cutoffAt: NOW - 730 * DAY_MS };
}

function runRetention() {
  const { records, rejectionCodeByRecordId } = shop.server;
  for (const { id } of expiredEntries) rejectionCodeByRecordId.set(id, 'record_expired');
  records.applyRetentionBatch({
    id: randomUUID(),
    updatedAt: NOW,
    carryForwards: [
      buildCarryForward('cash', null, 2_500_00),
      buildCarryForward('customer', customer.id, 700_00),
      buildCarryForward('payable', payable.id, 1_200_00),
    ],
    deletedIds: {
      transaction: expiredEntries.map(({ id }) => id),
      receipt: [receipt.id],
      cashMovement: [expiredMovement.id],
      payable: [],
      bankConfirmation: [],
      reviewItem: [],
      auditEntry: [],
    },
  });
}

test('an existing device deletes the expired entries and keeps every balance', async () => {
  const device = await shop.linkDevice();
  expect(readBalanceSheet(device.runtime)).toEqual(EXPECTED_BALANCES);

  runRetention();
  await device.syncRecords();

  expect(device.listRecords('transaction')).toEqual([recentRepayment]);
  expect(readBalanceSheet(device.runtime)).toEqual(EXPECTED_BALANCES);
});

test("an expired receipt's image is deleted from the device", async () => {
  const device = await shop.linkDevice();
  await device.storage.files.saveImage(receipt.imageId, new Uint8Array([1]));

  runRetention();
  await device.syncRecords();

  expect(await device.storage.files.findImage(receipt.imageId)).toBeNull();
});

test('a new device has the same balances, although the carry-forwards arrive before their subjects', async () => {
  runRetention();
  shop.server.pageSize = 1;
  shop.server.records.save('customer', customer);
  shop.server.records.save('payable', payable);

  const device = await shop.linkDevice();

  expect(readBalanceSheet(device.runtime)).toEqual(EXPECTED_BALANCES);
});

test('a device that was offline across the run keeps its new sale, but not its void of an expired one', async () => {
  const device = await shop.linkDevice();
  device.network.setFault('offline');
  device.writeAs(OWNER, voidTransaction, expiredSale.id, 'Entered twice');
  device.writeAs(STAFF, createTransaction, { ...CASH_SALE, amount: 40_00 });

  runRetention();
  await shop.syncDevices();

  expect(readBalanceSheet(device.runtime)).toEqual({ ...EXPECTED_BALANCES, cashOnHand: 3_640_00 });
  expect(device.getSnapshot()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

test.each(['before', 'after'])(
  'balances stay the same when a backup from %s the run is restored',
  async (order) => {
    const device = await shop.linkDevice();
    const earlierBackup = shop.server.records.createBackup();
    runRetention();
    await device.syncRecords();

    shop.server.restoreBackup(order === 'before' ? earlierBackup : shop.server.records.createBackup());
    await device.syncRecords();

    expect(device.listRecords('transaction')).toHaveLength(order === 'before' ? 5 : 1);
    expect(readBalanceSheet(device.runtime)).toEqual(EXPECTED_BALANCES);
  },
);
