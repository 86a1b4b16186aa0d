import type { CoreServices } from '@/platform/services';

import { TEST_PASSWORD } from '../test-logins';
import { OWNER_PIN, StandInServer } from './stand-in-server';
import { SyncingDevice } from './syncing-device';
import { OWNER } from './test-shop';

export const OWNER_LOGIN = {
  email: 'owner@example.com',
  password: TEST_PASSWORD,
  owner: { name: OWNER.name, pin: OWNER_PIN },
};

export const CASH_SALE = { kind: 'sale', method: 'cash', amount: 500_00, category: 'Groceries' } as const;

/** The test shop on a stand-in server. Time passes, for every device too, only when `server.time` is raised. */
export class StandInShop {
  readonly server = new StandInServer();
  private readonly devices: SyncingDevice[] = [];
  private readonly reportedErrors: unknown[] = [];

  async linkDevice(overrides: Partial<CoreServices> = {}): Promise<SyncingDevice> {
    const systemClock = { getWallTime: () => this.server.time, getMonotonicTime: () => this.server.time };
    const reportError = (error: unknown): void => void this.reportedErrors.push(error);
    const device = await SyncingDevice.create(this.server.handleRequest, {
      systemClock,
      reportError,
      ...overrides,
    });
    this.devices.push(device);
    await device.signIn(OWNER_LOGIN);
    return device;
  }

  /** Ends every network fault, and syncs until each device has the others' records. */
  async syncDevices(): Promise<void> {
    for (const device of this.devices) {
      device.network.clearFault();
      await device.syncRecordsAndImages();
    }
    await Promise.all(this.devices.map((device) => device.syncRecords()));
  }

  revokeDevice(device: SyncingDevice): void {
    this.server.records.update('device', device.getSnapshot().deviceId, { revoked: true });
  }

  /** Throws the first unexpected error that a device has reported. */
  async close(): Promise<void> {
    await Promise.all(this.devices.map((device) => device.close()));
    if (this.reportedErrors.length > 0) throw this.reportedErrors[0];
  }
}
