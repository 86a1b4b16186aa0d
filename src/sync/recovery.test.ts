import { createTransaction } from '@/db/repositories/transactions';
import { saveRecords } from '@/db/save-record';
import { MINUTE_MS } from '@/domain/dates';
import { buildCustomer } from '@dev/factories';
import { CASH_SALE, StandInShop } from '@dev/testing/stand-in-shop';
import { STAFF } from '@dev/testing/test-shop';

import { createRetryingTask } from './retrying-task';

let shop: StandInShop;

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  shop = new StandInShop();
});

afterEach(async () => {
  await shop.close();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a device pushes by itself once the server is back', async () => {
  const device = await shop.linkDevice();
  device.network.setFault('refusing');
  const sale = device.writeAs(STAFF, createTransaction, CASH_SALE);
  await device.syncRecords();
  device.network.clearFault();

  jest.advanceTimersByTime(1000);
  await device.runtime.syncEngine?.waitUntilIdle();

  expect(shop.server.records.list('transaction')).toEqual([sale]);
});

test('a device pulls within a minute when an announcement is lost', async () => {
  const device = await shop.linkDevice();
  shop.server.records.save('customer', buildCustomer());

  jest.advanceTimersByTime(MINUTE_MS);
  await device.runtime.syncEngine?.waitUntilIdle();

  expect(device.listRecords('customer')).toHaveLength(1);
});

test('a full batch may take longer than the timeout of other requests', async () => {
  const device = await shop.linkDevice();
  const customers = Array.from({ length: 500 }, () => buildCustomer());
  device.network.setFault('slow');
  device.writeAs(STAFF, saveRecords, 'customer', customers);
  await device.network.waitForHeldResponse();

  jest.advanceTimersByTime(50_000);
  device.network.clearFault();
  await device.runtime.syncEngine?.waitUntilIdle();

  expect(device.getSnapshot().pendingCount).toBe(0);
});

describe('a failing task', () => {
  function startFailingTask() {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const abortController = new AbortController();
    const attemptSeconds: number[] = [];
    const run = async () => {
      attemptSeconds.push(Date.now() / 1000);
      throw new Error('request failed');
    };
    void createRetryingTask({ run, onError: jest.fn(), signal: abortController.signal }).request();
    return { abortController, attemptSeconds };
  }

  test('doubles its retry delay up to a minute', async () => {
    const { attemptSeconds } = startFailingTask();

    await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  test('stops retrying when it is aborted', async () => {
    const { abortController, attemptSeconds } = startFailingTask();
    await jest.advanceTimersByTimeAsync(2000);

    abortController.abort();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 1]);
  });
});
