import { getCashOnHand } from '@/db/repositories/balances';
import { createReceipt } from '@/db/repositories/receipts';
import { createSale } from '@/db/repositories/sales';
import { createTransaction } from '@/db/repositories/transactions';
import { buildTransaction } from '@dev/factories';
import { buildBankSale } from '@dev/testing/receipt-fixtures';
import { buildSaleDraft } from '@dev/testing/sale-factories';
import { CASH_SALE, StandInShop } from '@dev/testing/stand-in-shop';
import type { SyncingDevice } from '@dev/testing/syncing-device';
import { OWNER, STAFF } from '@dev/testing/test-shop';

// Each test repeats its scenario dozens of times.
jest.setTimeout(120_000);

interface KillScenario {
  shop: StandInShop;
  device: SyncingDevice;
  /** Kills the app during `operation`, which defaults to a sync, then restarts it and syncs. */
  killDuring(operation?: () => Promise<unknown>): Promise<PromiseSettledResult<unknown>>;
}

/** Repeats `runScenario` with the kill before each storage write in turn, until the operation completes. */
async function runWithEveryKillPoint(runScenario: (scenario: KillScenario) => Promise<void>) {
  let killCount = 0;
  for (let writeCount = 0; writeCount === killCount; writeCount += 1) {
    const shop = new StandInShop();
    const device = await shop.linkDevice();
    const killDuring: KillScenario['killDuring'] = async (
      operation = () => device.syncRecordsAndImages(),
    ) => {
      device.appProcess.remainingWriteCount = writeCount;
      const [result] = await Promise.allSettled([operation()]);
      if (device.appProcess.isKilled) killCount += 1;
      await device.restartApp();
      await device.syncRecordsAndImages();
      return result;
    };
    await runScenario({ shop, device, killDuring }).finally(() => shop.close());
  }
  expect(killCount).toBeGreaterThan(1);
}

test('a kill during a save keeps a confirmed split payment whole, and nothing of an unconfirmed one', () =>
  runWithEveryKillPoint(async ({ shop, device, killDuring }) => {
    const draft = buildSaleDraft({ method: 'bank', partPayments: { cash: 100_00 } });

    const { status } = await killDuring(async () => device.writeAs(STAFF, createSale, draft));

    const figures = [shop.server.records.list('transaction').length, getCashOnHand(device.runtime.database)];
    expect(figures).toEqual(status === 'fulfilled' ? [2, 1_100_00] : [0, 1_000_00]);
  }));

test('a kill during a push loses no sale', () =>
  runWithEveryKillPoint(async ({ shop, device, killDuring }) => {
    device.network.setFault('offline', '/sync/pull');
    const sale = device.writeAs(STAFF, createTransaction, CASH_SALE);

    await killDuring();

    expect(shop.server.records.list('transaction')).toEqual([sale]);
    expect(device.getSnapshot().pendingCount).toBe(0);
  }));

test('a kill during a pull of two pages counts each sale once', () =>
  runWithEveryKillPoint(async ({ shop, device, killDuring }) => {
    shop.server.pageSize = 1;
    shop.server.records.save(
      'transaction',
      buildTransaction({ amount: 500_00 }),
      buildTransaction({ amount: 20_00 }),
    );

    await killDuring();

    expect(getCashOnHand(device.runtime.database)).toBe(1_520_00);
  }));

test('a kill during an upload still ends with the image on the server and the receipt verified', () =>
  runWithEveryKillPoint(async ({ shop, device, killDuring }) => {
    shop.server.records.save('transaction', buildBankSale());
    device.network.setFault('slow', '/image');
    const { imageId } = device.writeAs(STAFF, createReceipt, await device.storeImage());
    await device.network.waitForHeldResponse();

    await killDuring(async () => {
      device.network.clearFault();
      await device.runtime.syncEngine?.waitUntilIdle();
    });

    expect([...shop.server.imageIds]).toEqual([imageId]);
    expect(shop.server.records.list('receipt')).toMatchObject([{ status: 'verified' }]);
  }));

test('a kill during a revocation still ends with the sale held once and the device wiped', () =>
  runWithEveryKillPoint(async ({ shop, device, killDuring }) => {
    const { imageId } = await device.storeImage();
    shop.revokeDevice(device);
    const sale = device.writeAs(STAFF, createTransaction, CASH_SALE);

    await killDuring();

    const { files, secrets } = device.storage;
    const storedItems = [
      files.findImage(imageId),
      secrets.getItem('device-token'),
      secrets.getItem(`pin-verifier.${OWNER.id}`),
    ];
    expect(shop.server.heldRecords).toMatchObject([{ data: sale }]);
    expect(await Promise.all(storedItems)).toEqual([null, null, null]);
    expect(device.getSnapshot().shop).toBeNull();
  }));
