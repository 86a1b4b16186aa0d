import { randomUUID } from 'node:crypto';

import { createReceipt } from '@/db/repositories/receipts';
import { createTransaction } from '@/db/repositories/transactions';
import { buildTransaction } from '@dev/factories';
import { CASH_SALE, OWNER_LOGIN, StandInShop } from '@dev/testing/stand-in-shop';
import type { SyncingDevice } from '@dev/testing/syncing-device';
import { DEVICE_LINK, STAFF } from '@dev/testing/test-shop';

import { OtherBusinessError, signUp } from './account';
import { storeDeviceLink, unlinkDevice } from './device-link';

let shop: StandInShop;
let device: SyncingDevice;

const getSession = () => device.runtime.stores.session.getState();

beforeEach(async () => {
  shop = new StandInShop();
  device = await shop.linkDevice();
});

afterEach(() => shop.close());

async function createPendingSale() {
  device.network.setFault('offline');
  const sale = device.writeAs(STAFF, createTransaction, CASH_SALE);
  await device.syncRecords();
  device.network.clearFault();
  return sale;
}

async function invalidateToken() {
  await device.storage.secrets.setItem('device-token', 'invalid');
  await device.restartApp();
  await device.syncRecords();
}

describe('a revoked device', () => {
  test('uploads its pending records and images for review, then wipes itself', async () => {
    shop.revokeDevice(device);
    const receipt = device.writeAs(STAFF, createReceipt, await device.storeImage());

    await device.syncRecords();

    expect(shop.server.heldRecords).toMatchObject([{ data: receipt }]);
    expect([...shop.server.imageIds]).toEqual([receipt.imageId]);
    expect(device.getSnapshot().shop).toBeNull();
    expect(getSession()).toMatchObject({ deviceToken: null, signOutReason: 'revoked' });
  });

  test('needs no pull to learn that its records were held', async () => {
    await createPendingSale();
    shop.revokeDevice(device);
    device.network.setFault('offline', '/sync/pull');

    await device.syncRecords();

    expect(getSession().signOutReason).toBe('revoked');
  });

  test('accepts no entry and keeps its data until its images are uploaded', async () => {
    shop.revokeDevice(device);
    device.network.setFault('refusing', '/image');
    const { imageId } = device.writeAs(STAFF, createReceipt, await device.storeImage());

    await device.syncRecords();

    expect(await device.storage.files.findImage(imageId)).not.toBeNull();
    expect(() => device.writeAs(STAFF, createTransaction, CASH_SALE)).toThrow('isRevoked=true');
  });

  test('also submits the records that were rejected earlier', async () => {
    const sale = await createPendingSale();
    shop.server.rejectionCodeByRecordId.set(sale.id, 'forbidden');
    await device.syncRecords();

    shop.revokeDevice(device);
    await device.syncRecords();

    expect(shop.server.heldRecords).toMatchObject([{ data: sale }]);
  });
});

describe.each([
  ['signing out', () => unlinkDevice(device.runtime, 'requested')],
  ['an invalid token', invalidateToken],
])('after %s with a pending sale', (_, signOut) => {
  beforeEach(async () => {
    await createPendingSale();
    await signOut();
    await device.restartApp();
  });

  test('the next sign-in uploads the sale', async () => {
    expect(getSession().deviceToken).toBeNull();

    await device.signIn(OWNER_LOGIN);

    expect(shop.server.records.list('transaction')).toHaveLength(1);
  });

  test('another business cannot sign in', async () => {
    shop.server.business = { ...DEVICE_LINK.business, id: randomUUID() };

    await expect(device.signIn(OWNER_LOGIN)).rejects.toThrow(OtherBusinessError);

    expect(device.getSnapshot().pendingCount).toBe(1);
  });

  test('nobody can sign up', async () => {
    await expect(signUp(device.runtime, OWNER_LOGIN)).rejects.toThrow(OtherBusinessError);
  });
});

test('another business that takes over a device without pending records sees none of its data', async () => {
  device.writeAs(STAFF, createTransaction, CASH_SALE);
  await device.syncRecords();
  await invalidateToken();
  shop.server.business = { ...DEVICE_LINK.business, id: randomUUID() };
  device.network.setFault('offline', '/sync/pull');

  await device.signIn(OWNER_LOGIN);

  expect(device.listRecords('business')).toEqual([shop.server.business]);
  expect(device.listRecords('transaction')).toEqual([]);
});

test('a deleted account wipes the device, pending records included', async () => {
  await createPendingSale();
  shop.server.isAccountDeleted = true;

  await device.syncRecords();

  expect(device.getSnapshot()).toMatchObject({ shop: null, pendingCount: 0 });
});

test('a pull that is answered during a sign-out stores nothing', async () => {
  shop.server.records.save('transaction', buildTransaction());
  device.network.setFault('slow');
  const sync = device.syncRecords();
  await device.network.waitForHeldResponse();

  const signOut = unlinkDevice(device.runtime, 'requested');
  device.network.clearFault();
  await Promise.all([sync, signOut]);

  expect(device.listRecords('transaction')).toEqual([]);
});

test('a link made while a wipe is running survives that wipe', async () => {
  device.network.setFault('offline');

  await Promise.all([
    unlinkDevice(device.runtime, 'requested'),
    storeDeviceLink(device.runtime, DEVICE_LINK, true),
  ]);
  await device.restartApp();

  expect(getSession().deviceToken).toBe(DEVICE_LINK.deviceToken);
});
