import { noop } from 'es-toolkit';

import { getCashOnHand } from '@/db/repositories/balances';
import { findEntry } from '@/db/repositories/entries';
import { createSale } from '@/db/repositories/sales';
import { createTransaction, editTransaction, voidTransaction } from '@/db/repositories/transactions';
import { saveRecords } from '@/db/save-record';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { buildCustomer } from '@dev/factories';
import { buildSaleDraft } from '@dev/testing/sale-factories';
import { CASH_SALE, StandInShop } from '@dev/testing/stand-in-shop';
import type { SyncingDevice } from '@dev/testing/syncing-device';
import { createTestSession } from '@dev/testing/test-device';
import { NOW, OWNER, STAFF } from '@dev/testing/test-shop';

let shop: StandInShop;
let phone: SyncingDevice;
let tablet: SyncingDevice;

beforeEach(async () => {
  shop = new StandInShop();
  [phone, tablet] = [await shop.linkDevice(), await shop.linkDevice()];
});

afterEach(() => shop.close());

async function createSyncedSale() {
  const sale = phone.writeAs(STAFF, createTransaction, CASH_SALE);
  await shop.syncDevices();
  return sale;
}

test.each(['offline', 'refusing'] as const)('a sale stays pending while the server is %s', async (fault) => {
  phone.network.setFault(fault);
  const sale = phone.writeAs(STAFF, createTransaction, CASH_SALE);
  await phone.syncRecords();
  expect(phone.getSnapshot().pendingCount).toBe(1);
  expect(phone.runtime.stores.connection.getState().isServerReachable).toBe(false);

  await shop.syncDevices();

  expect(phone.getSnapshot().pendingCount).toBe(0);
  expect(tablet.listRecords('transaction')).toEqual([sale]);
});

test('a response lost after the server committed does not duplicate a sale', async () => {
  phone.network.setFault('lostResponse');
  const sale = phone.writeAs(STAFF, createTransaction, CASH_SALE);
  await phone.syncRecords();
  expect(shop.server.records.list('transaction')).toEqual([sale]);
  expect(phone.getSnapshot().pendingCount).toBe(1);

  await shop.syncDevices();

  expect(tablet.listRecords('transaction')).toEqual([sale]);
  expect(getCashOnHand(phone.runtime.database)).toBe(1_500_00);
});

test('a rejected record stays visible and does not block those behind it', async () => {
  const rejected = phone.writeAs(STAFF, createTransaction, CASH_SALE);
  const next = phone.writeAs(STAFF, createTransaction, CASH_SALE);
  shop.server.rejectionCodeByRecordId.set(rejected.id, 'forbidden');

  await shop.syncDevices();

  expect(tablet.listRecords('transaction')).toEqual([next]);
  expect(phone.getSnapshot()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect(createTestSession(phone.runtime, OWNER).read(findEntry, rejected.id)?.syncState).toBe('conflict');
});

test("a rejected edit gives way to the server's version", async () => {
  const sale = await createSyncedSale();
  shop.server.rejectionCodeByRecordId.set(sale.id, 'forbidden');

  phone.writeAs(OWNER, editTransaction, sale.id, { amount: 1_00 });
  await phone.syncRecords();

  expect(phone.listRecords('transaction')).toEqual([sale]);
});

test('a slow pull does not overwrite an edit made meanwhile', async () => {
  phone.network.setFault('slow', '/sync/pull');
  const sale = phone.writeAs(STAFF, createTransaction, CASH_SALE);
  await phone.network.waitForHeldResponse();

  phone.writeAs(OWNER, editTransaction, sale.id, { amount: 700_00 });
  phone.network.clearFault();
  phone.network.setFault('offline');
  await phone.syncRecords();

  expect(phone.listRecords('transaction')).toMatchObject([{ amount: 700_00 }]);
});

test('a full batch ends before a split payment rather than inside it', async () => {
  phone.network.setFault('lostResponse');
  phone.writeAs(
    OWNER,
    saveRecords,
    'customer',
    Array.from({ length: 499 }, () => buildCustomer()),
  );
  phone.writeAs(STAFF, createSale, buildSaleDraft({ method: 'bank', partPayments: { cash: 100_00 } }));

  await phone.syncRecords();

  expect(shop.server.records.list('customer')).toHaveLength(499);
  expect(shop.server.records.list('transaction')).toEqual([]);
});

test.each(['first', 'last'])('a void that arrives %s wins over a later edit', async (order) => {
  const sale = await createSyncedSale();
  (order === 'first' ? tablet : phone).network.setFault('offline');
  phone.writeAs(OWNER, voidTransaction, sale.id, 'Entered twice');
  shop.server.time += MINUTE_MS;
  tablet.writeAs(OWNER, editTransaction, sale.id, { amount: 700_00 });
  await Promise.all([phone.syncRecords(), tablet.syncRecords()]);

  await shop.syncDevices();

  expect([phone, tablet].map(({ runtime }) => getCashOnHand(runtime.database))).toEqual([1_000_00, 1_000_00]);
});

describe.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('a clock that is a day %s', (_, skewMs) => {
  test('dates a sale by the server time, also after an offline restart', async () => {
    phone.setClockSkew(skewMs);
    await phone.syncRecords();
    phone.network.setFault('offline');
    await phone.restartApp();

    expect(phone.writeAs(STAFF, createTransaction, CASH_SALE).occurredAt).toBe(NOW);
  });

  test.each(['earlier', 'later'])('lets the later edit win when its own is the %s one', async (order) => {
    phone.setClockSkew(skewMs);
    const sale = await createSyncedSale();
    const [first, second] = order === 'earlier' ? [phone, tablet] : [tablet, phone];
    first.network.setFault('offline');
    first.writeAs(OWNER, editTransaction, sale.id, { amount: 600_00 });
    shop.server.time += MINUTE_MS;
    second.writeAs(OWNER, editTransaction, sale.id, { amount: 700_00 });
    await second.syncRecords();

    await shop.syncDevices();

    expect(first.listRecords('transaction')).toMatchObject([{ amount: 700_00 }]);
  });

  test('loses no edit when it is changed offline', async () => {
    const sale = await createSyncedSale();
    phone.setClockSkew(skewMs);

    phone.writeAs(OWNER, editTransaction, sale.id, { amount: 600_00 });
    await shop.syncDevices();

    expect(tablet.listRecords('transaction')).toMatchObject([{ amount: 600_00 }]);
  });
});

test.each(['subscribeToNetwork', 'subscribeToForeground'])('an event of %s starts a sync', async (name) => {
  const subscribe = jest.fn((_listener: (isConnected: boolean) => void) => noop);
  const device = await shop.linkDevice({
    connectivity: { ...phone.storage.connectivity, [name]: subscribe },
  });
  shop.server.records.save('customer', buildCustomer());

  subscribe.mock.lastCall?.[0](true);
  await device.runtime.syncEngine?.waitUntilIdle();

  expect(device.listRecords('customer')).toHaveLength(1);
});
