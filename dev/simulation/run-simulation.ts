import assert from 'node:assert/strict';

import { range, uniq } from 'es-toolkit';

import { listReceiptImages, pullChanges } from '@/api/generated';
import { getDeviceState } from '@/db/repositories/device-state';
import { listImageUploads } from '@/db/repositories/image-uploads';

import { buildCustomer, buildPayable, buildTransaction } from '../factories';
import { createShop, type ShopClient } from '../seed/shop-client';
import type { StackConfig } from '../stack/config';
import type { SyncingDevice } from '../testing/syncing-device';
import { runThenRestoreBackup } from './business-backup';
import { assertConsistentBooks, assertNothingLost, assertSameBooks } from './invariants';
import { SimulatedDevice, type SimulatedShop } from './simulated-device';

const DEVICE_COUNT = 3;
const STEPS_PER_PHASE = 4;
const SEEDS_PER_SERVER_RESTORE = 5;
const MAX_SYNC_ROUNDS = 10;

/** Starts with a customer and an expense on credit, which all devices can then change. */
async function createSimulatedShop(apiUrl: string): Promise<SimulatedShop> {
  const client = await createShop(apiUrl);
  const staff = await client.addStaffMember({ name: 'Pema Lhamo', pin: '1357' });
  const expense = buildTransaction({ ...client.author, kind: 'expense', method: 'credit' });
  await client.pushRecords('customer', [buildCustomer()]);
  await client.pushRecords('transaction', [expense]);
  await client.pushRecords('payable', [
    buildPayable({ amount: expense.amount, expenseTransactionId: expense.id }),
  ]);
  return {
    client,
    memberIdByRole: { owner: client.owner.id, staff: staff.id },
    savedRecords: [{ entity: 'transaction', data: expense }],
    errors: [],
  };
}

function hasQueuedWork(device: SyncingDevice): boolean {
  return device.getSnapshot().pendingCount > 0 || listImageUploads(device.runtime.database).length > 0;
}

async function haveConverged({ client }: ShopClient, devices: SyncingDevice[]): Promise<boolean> {
  const [since, ...otherCursors] = uniq(
    devices.map(({ runtime }) => getDeviceState(runtime.database).pullCursor),
  );
  if (otherCursors.length > 0 || devices.some(hasQueuedWork)) return false;
  return (await pullChanges({ client, query: { since } })).data.cursor === since;
}

/** Takes several rounds, because a pull can change a receipt's status, which is then pushed. */
async function syncUntilConverged(client: ShopClient, devices: SyncingDevice[]): Promise<void> {
  for (const device of devices) device.network.clearFault();
  for (let round = 0; round < MAX_SYNC_ROUNDS; round += 1) {
    for (const device of devices) {
      await device.syncRecords();
      await device.runtime.syncEngine?.waitUntilIdle();
    }
    if (await haveConverged(client, devices)) return;
  }
  throw new Error(`devices have not converged after ${MAX_SYNC_ROUNDS} rounds`);
}

async function runSteps(simulatedDevice: SimulatedDevice): Promise<void> {
  for (let step = 0; step < STEPS_PER_PHASE; step += 1) await simulatedDevice.runStep();
}

async function runPhase(simulatedDevices: SimulatedDevice[]): Promise<void> {
  await Promise.all(simulatedDevices.map(runSteps));
}

/**
 * Runs three devices of a new business against the API of `stack`, and throws if an invariant fails.
 * `seed` fixes their random numbers but not their timing. Returns the number of record versions that they saved.
 */
export async function runSimulation(stack: StackConfig, seed: number): Promise<number> {
  const shop = await createSimulatedShop(stack.apiUrl);
  const simulatedDevices = await Promise.all(
    range(DEVICE_COUNT).map((index) => SimulatedDevice.create(shop, seed * DEVICE_COUNT + index)),
  );
  const devices = simulatedDevices.map(({ device }) => device);
  try {
    await Promise.all(simulatedDevices.map((device) => device.signInAndEnableFaults()));
    await runPhase(simulatedDevices);
    if (seed % SEEDS_PER_SERVER_RESTORE === 0)
      await runThenRestoreBackup(stack.databaseUrl, shop.client.businessId, () => runPhase(simulatedDevices));
    await runPhase(simulatedDevices);
    await syncUntilConverged(shop.client, devices);

    const serverRecords = await shop.client.pullAllChanges();
    const { data } = await listReceiptImages({ client: shop.client.client });
    assert.ifError(shop.errors[0]);
    assertNothingLost(shop.savedRecords, serverRecords, data.imageIds);
    assertConsistentBooks(shop.savedRecords, serverRecords);
    for (const device of devices) assertSameBooks(device, serverRecords);
    return shop.savedRecords.length;
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}
