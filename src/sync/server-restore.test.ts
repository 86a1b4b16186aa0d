import { randomUUID } from 'node:crypto';

import { createCustomer } from '@/db/repositories/customers';
import { createPayable, payPayable } from '@/db/repositories/payables';
import { createReceipt } from '@/db/repositories/receipts';
import { getNextBillNumber } from '@/db/repositories/sales';
import { updateSettings } from '@/db/repositories/shop';
import { createTransaction, editTransaction, voidTransaction } from '@/db/repositories/transactions';
import { MINUTE_MS } from '@/domain/dates';
import { unlinkDevice } from '@/runtime/device-link';
import type { StandInRecords } from '@dev/testing/stand-in-records';
import { CASH_SALE, OWNER_LOGIN, StandInShop } from '@dev/testing/stand-in-shop';
import type { SyncingDevice } from '@dev/testing/syncing-device';
import { createTestSession } from '@dev/testing/test-device';
import { OWNER, STAFF, TODAY } from '@dev/testing/test-shop';

let shop: StandInShop;
let device: SyncingDevice;
let backup: StandInRecords;

beforeEach(async () => {
  shop = new StandInShop();
  device = await shop.linkDevice();
  await createBackup();
});

afterEach(() => shop.close());

async function createBackup() {
  await shop.syncDevices();
  backup = shop.server.records.createBackup();
  shop.server.time += MINUTE_MS;
}

async function syncThenRestoreBackup() {
  await shop.syncDevices();
  shop.server.restoreBackup(backup);
}

test('a payable and its payment made since the backup return to the server', async () => {
  const payable = device.writeAs(OWNER, createPayable, {
    supplierName: 'Norbu',
    amount: 900_00,
    dueDate: TODAY,
    note: null,
  });
  const payment = device.writeAs(OWNER, payPayable, { ...CASH_SALE, payableId: payable.id });
  await syncThenRestoreBackup();

  await device.syncRecords();

  expect(shop.server.records.list('payable')).toEqual([payable]);
  expect(shop.server.records.list('transaction')).toEqual([payment]);
});

test("a void made since the backup replaces the backup's version", async () => {
  const { id } = device.writeAs(STAFF, createTransaction, CASH_SALE);
  await createBackup();
  const voidedSale = device.writeAs(OWNER, voidTransaction, id, 'Entered twice');
  await syncThenRestoreBackup();

  await device.syncRecords();

  expect(shop.server.records.list('transaction')).toEqual([voidedSale]);
  expect(device.listRecords('transaction')).toEqual([voidedSale]);
});

test("a device that is behind the backup takes the backup's version", async () => {
  const { id } = device.writeAs(STAFF, createTransaction, CASH_SALE);
  await device.syncRecords();
  const tablet = await shop.linkDevice();
  shop.server.time += MINUTE_MS;
  const editedSale = tablet.writeAs(OWNER, editTransaction, id, { amount: 700_00 });
  await tablet.syncRecords();
  shop.server.restoreBackup(shop.server.records.createBackup());

  await device.syncRecords();

  expect(device.listRecords('transaction')).toEqual([editedSale]);
});

test('a pending sale to a customer whom the backup lacks is applied after that customer', async () => {
  const { id: customerId } = device.writeAs(OWNER, createCustomer, { name: 'Sonam' });
  await syncThenRestoreBackup();

  const sale = device.writeAs(STAFF, createTransaction, { ...CASH_SALE, method: 'credit', customerId });
  await device.syncRecords();

  expect(shop.server.records.list('transaction')).toEqual([sale]);
  expect(device.getSnapshot()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

test('an owner whom the backup lacks is deactivated, and their sale is kept', async () => {
  const partner = { ...OWNER, id: randomUUID(), name: 'Ap Dorji' };
  shop.server.records.save('staffMember', partner);
  const sale = device.writeAs(partner, createTransaction, CASH_SALE);
  await syncThenRestoreBackup();

  await device.syncRecords();

  expect(shop.server.records.list('transaction')).toEqual([sale]);
  expect(device.listRecords('staffMember').filter(({ active }) => !active)).toMatchObject([
    { id: partner.id },
  ]);
});

test('an image is uploaded again although another device has already uploaded its receipt', async () => {
  const tablet = await shop.linkDevice();
  await createBackup();
  const { imageId } = device.writeAs(STAFF, createReceipt, await device.storeImage());
  await syncThenRestoreBackup();

  await tablet.syncRecordsAndImages();
  await device.syncRecordsAndImages();

  expect([...shop.server.imageIds]).toEqual([imageId]);
});

test('an image is uploaded again although a response from before the restore arrives late', async () => {
  device.network.setFault('slow', '/image');
  const { imageId } = device.writeAs(STAFF, createReceipt, await device.storeImage());
  await device.network.waitForHeldResponse();
  shop.server.restoreBackup(backup);
  await device.syncRecords();

  await shop.syncDevices();

  expect([...shop.server.imageIds]).toEqual([imageId]);
});

describe('an interrupted resync', () => {
  beforeEach(async () => {
    device.writeAs(STAFF, createTransaction, CASH_SALE);
    await syncThenRestoreBackup();
    device.network.setFault('offline', '/receipts/images');
    await device.syncRecords();
    device.network.clearFault();
  });

  test('continues after a restart', async () => {
    await device.restartApp();
    await device.syncRecords();

    expect(shop.server.records.list('transaction')).toHaveLength(1);
  });

  test('continues after signing out and in', async () => {
    await unlinkDevice(device.runtime, 'requested');
    await device.signIn(OWNER_LOGIN);

    expect(shop.server.records.list('transaction')).toHaveLength(1);
  });
});

describe('a device linked after the backup', () => {
  let tablet: SyncingDevice;

  beforeEach(async () => {
    device.network.setFault('offline');
    tablet = await shop.linkDevice();
    tablet.writeAs(STAFF, createTransaction, { ...CASH_SALE, billNumber: 'B-0041' });
    tablet.writeAs(OWNER, updateSettings, { payeeAccountEndings: ['7310'] });
    await tablet.syncRecords();
  });

  async function restoreBackupAndSignIn() {
    shop.server.restoreBackup(backup);
    await tablet.syncRecords();
    await tablet.signIn(OWNER_LOGIN);
  }

  test('uploads its records after the owner signs in again', async () => {
    await restoreBackupAndSignIn();

    expect(shop.server.records.list('transaction')).toHaveLength(1);
    expect(shop.server.records.list('settings')).toMatchObject([{ payeeAccountEndings: ['7310'] }]);
  });

  test('repeats no bill number when it gets the same series again', async () => {
    await restoreBackupAndSignIn();

    expect(createTestSession(tablet.runtime, OWNER).read(getNextBillNumber)).toBe('B-0042');
  });

  test('counts as revoked on the other devices', async () => {
    await syncThenRestoreBackup();

    await device.syncRecords();

    expect(device.listRecords('device').filter(({ revoked }) => revoked)).toMatchObject([
      { billSeries: 'B' },
    ]);
  });
});
