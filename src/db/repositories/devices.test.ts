import type { Device } from '@/domain/records';
import { createTestDevice } from '@dev/testing/test-device';
import { DEVICE_LINK, NOW } from '@dev/testing/test-shop';

import { listShopDevices } from './devices';

function buildDevice(label: string, lastSeenAt: number, revoked = false): Device {
  return { id: label, label, kind: 'phone', billSeries: 'B', updatedAt: NOW, lastSeenAt, revoked };
}

test('the current device is listed first and a revoked one last', async () => {
  const { owner, seed } = await createTestDevice();
  seed('device', [
    buildDevice('Revoked', NOW + 3, true),
    buildDevice('Earlier', NOW + 1),
    buildDevice('Later', NOW + 2),
  ]);

  const devices = owner.read(listShopDevices, DEVICE_LINK.deviceId);

  expect(devices.map((device) => device.label)).toEqual(['Test phone', 'Later', 'Earlier', 'Revoked']);
});
