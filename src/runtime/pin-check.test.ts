import { getRecord } from '@/db/record-store';
import { DAY_MS, MINUTE_MS } from '@/domain/dates';
import { OWNER_PIN, STAFF_PIN } from '@dev/testing/stand-in-server';
import { StandInShop } from '@dev/testing/stand-in-shop';
import type { SyncingDevice } from '@dev/testing/syncing-device';
import { OWNER, STAFF } from '@dev/testing/test-shop';

import { checkPin } from './pin-check';

const WRONG_PIN = '0000';
const NEW_PIN = '8642';
const ACCEPTED = { outcome: 'accepted' };
const NEEDS_CONNECTION = { outcome: 'needs_connection' };
const buildLockout = (minuteCount: number) => ({ outcome: 'locked', remainingMs: minuteCount * MINUTE_MS });

let shop: StandInShop;
let device: SyncingDevice;

beforeEach(async () => {
  shop = new StandInShop();
  device = await shop.linkDevice();
});

afterEach(() => shop.close());

function enterPin(pin: string, { runtime } = device) {
  return checkPin(runtime, getRecord(runtime.database, 'staffMember', STAFF.id), pin);
}

async function enterWrongPins(attemptCount: number) {
  const results = [];
  while (results.length < attemptCount) results.push(await enterPin(WRONG_PIN));
  return results;
}

async function closeAppFor(durationMs: number) {
  await device.killApp();
  shop.server.time += durationMs;
  await device.restartApp();
}

function resetPinOnServer() {
  shop.server.pinByMemberId[STAFF.id] = NEW_PIN;
  shop.server.records.update('staffMember', STAFF.id, { pinVersion: 2, lockedUntil: null });
}

test("linking lets the owner unlock offline, but a member's first unlock needs the server", async () => {
  device.network.setFault('offline');

  expect(await checkPin(device.runtime, OWNER, OWNER_PIN)).toEqual(ACCEPTED);
  expect(await enterPin(STAFF_PIN)).toEqual(NEEDS_CONNECTION);
});

describe('after one online unlock', () => {
  beforeEach(() => enterPin(STAFF_PIN));

  test.each(['offline', 'refusing'] as const)('the PIN works while the server is %s', async (fault) => {
    device.network.setFault(fault);
    await device.restartApp();

    expect(await enterPin(STAFF_PIN)).toEqual(ACCEPTED);
  });

  test('a device without a network sends no request', async () => {
    device.runtime.stores.connection.setState({ hasNetwork: false });
    device.network.requestedPaths.length = 0;

    expect(await enterPin(STAFF_PIN)).toEqual(ACCEPTED);
    expect(device.network.requestedPaths).toEqual([]);
  });

  test.each([
    [5, 0, 0],
    [0, 5, 0],
    [3, 2, 0],
    [0, 3, 2],
    [2, 2, 1],
  ])('%i wrong PINs online, %i offline and %i online lock for 15 minutes', async (...attemptCounts) => {
    const results = await enterWrongPins(attemptCounts[0]);
    device.network.setFault('offline');
    results.push(...(await enterWrongPins(attemptCounts[1])));
    device.network.clearFault();
    results.push(...(await enterWrongPins(attemptCounts[2])));

    const expectedWarnings = [4, 3, 2, 1].map((remainingAttempts) => ({
      outcome: 'wrong',
      remainingAttempts,
    }));
    expect(results).toEqual([...expectedWarnings, buildLockout(15)]);
    expect(await enterPin(STAFF_PIN)).toEqual(buildLockout(15));
  });

  test('a correct PIN resets the count', async () => {
    device.network.setFault('offline');
    await enterWrongPins(4);

    await enterPin(STAFF_PIN);

    expect(await enterPin(WRONG_PIN)).toEqual({ outcome: 'wrong', remainingAttempts: 4 });
  });

  test('a lockout on another device also holds offline on this one', async () => {
    const tablet = await shop.linkDevice();
    await enterPin(STAFF_PIN, tablet);
    await enterWrongPins(5);
    await tablet.syncRecords();
    tablet.network.setFault('offline');

    expect(await enterPin(STAFF_PIN, tablet)).toEqual(buildLockout(15));
  });

  describe('an offline lockout', () => {
    beforeEach(() => device.network.setFault('offline'));

    test.each([-DAY_MS, 0, DAY_MS])(
      'that starts with a clock skew of %i ms ends after 15 minutes',
      async (skewMs) => {
        device.setClockSkew(skewMs);
        await enterWrongPins(5);

        shop.server.time += 14 * MINUTE_MS;
        expect(await enterPin(STAFF_PIN)).toEqual(buildLockout(1));
        shop.server.time += MINUTE_MS;
        expect(await enterPin(STAFF_PIN)).toEqual(ACCEPTED);
      },
    );

    test('counts attempts across a restart', async () => {
      await enterWrongPins(4);

      await device.restartApp();

      expect(await enterPin(WRONG_PIN)).toEqual(buildLockout(15));
    });

    test('survives a restart with the clock set a day ahead', async () => {
      await enterWrongPins(5);

      device.setClockSkew(DAY_MS);
      await device.restartApp();

      expect(await enterPin(STAFF_PIN)).toEqual(buildLockout(15));
    });

    test('survives the first sync after a day without one', async () => {
      await closeAppFor(DAY_MS);
      await enterWrongPins(5);

      await shop.syncDevices();

      expect(await enterPin(STAFF_PIN)).toEqual(buildLockout(15));
    });

    test('ends once the server confirms that its time passed while the app was closed', async () => {
      await enterWrongPins(5);
      await closeAppFor(15 * MINUTE_MS);

      await shop.syncDevices();

      expect(await enterPin(STAFF_PIN)).toEqual(ACCEPTED);
    });

    test('ends with a PIN reset', async () => {
      await enterWrongPins(5);

      resetPinOnServer();
      await shop.syncDevices();

      expect(await enterPin(NEW_PIN)).toEqual(ACCEPTED);
    });
  });

  test.each([
    ['a PIN reset', resetPinOnServer],
    ['a deactivation', () => shop.server.records.update('staffMember', STAFF.id, { active: false })],
  ])('%s deletes the verifier at the next pull', async (_, changeMember) => {
    changeMember();
    await device.syncRecords();
    device.network.setFault('offline');

    expect(await enterPin(STAFF_PIN)).toEqual(NEEDS_CONNECTION);
    expect(await device.storage.secrets.getItem(`pin-verifier.${STAFF.id}`)).toBeNull();
  });

  test('an old PIN that the server has refused no longer works offline', async () => {
    resetPinOnServer();
    await enterPin(STAFF_PIN);
    device.network.setFault('offline');

    expect(await enterPin(STAFF_PIN)).toEqual(NEEDS_CONNECTION);
  });
});
