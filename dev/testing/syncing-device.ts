import type { WriteContext } from '@/db/context';
import { listRecords } from '@/db/record-store';
import type { StoredImage } from '@/db/repositories/receipts';
import type { Actor } from '@/domain/permissions';
import type { Entity, RecordByEntity } from '@/domain/records';
import { systemClock } from '@/platform/native/system-clock';
import type { CoreServices, SystemClock } from '@/platform/services';
import { linkThisDevice, signIn } from '@/runtime/account';
import { resumeDeviceLink } from '@/runtime/device-link';
import { createRuntime, type Runtime } from '@/runtime/runtime';
import type { DeviceSnapshot } from '@/stores';

import type { ShopLogin } from '../test-logins';
import { AppProcess } from './app-process';
import { createMemoryServices } from './memory-services';
import { buildStoredImage } from './receipt-fixtures';
import { createTestSession } from './test-device';
import { type RequestHandler, TestNetwork } from './test-network';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);

interface SkewedClock extends SystemClock {
  skewMs: number;
}

function createSkewedClock(trueClock: SystemClock): SkewedClock {
  const clock: SkewedClock = {
    ...trueClock,
    skewMs: 0,
    getWallTime: () => trueClock.getWallTime() + clock.skewMs,
  };
  return clock;
}

/** A device with the real runtime and sync engine, on memory storage and a network of its own. */
export class SyncingDevice {
  private constructor(
    readonly network: TestNetwork,
    readonly storage: CoreServices,
    private readonly clock: SkewedClock,
    public appProcess: AppProcess,
    public runtime: Runtime,
  ) {}

  static async create(
    handleRequest: RequestHandler,
    overrides: Partial<CoreServices> = {},
  ): Promise<SyncingDevice> {
    const network = new TestNetwork(handleRequest);
    const clock = createSkewedClock(overrides.systemClock ?? systemClock);
    const storage = createMemoryServices({
      ...overrides,
      apiUrl: await network.listen(),
      systemClock: clock,
    });
    const appProcess = new AppProcess(storage);
    return new SyncingDevice(network, storage, clock, appProcess, await createRuntime(appProcess.services));
  }

  async signIn({ email, password, owner }: Pick<ShopLogin, 'email' | 'password' | 'owner'>): Promise<void> {
    await signIn(this.runtime, { email, password });
    await linkThisDevice(this.runtime, owner.pin);
    await this.runtime.syncEngine?.waitUntilIdle();
  }

  /** Calls a repository function as one action of `actor`. */
  writeAs<Arguments extends unknown[], Result>(
    actor: Actor,
    write: (context: WriteContext, ...args: Arguments) => Result,
    ...args: Arguments
  ): Result {
    return createTestSession(this.runtime, actor).write(write, ...args);
  }

  /** Acts as a user who sets the device's clock `skewMs` ahead of the true time. */
  setClockSkew(skewMs: number): void {
    this.clock.skewMs = skewMs;
  }

  async storeImage(): Promise<StoredImage> {
    const image = buildStoredImage();
    await this.storage.files.saveImage(image.imageId, ONE_PIXEL_PNG);
    return image;
  }

  /** Resolves after one attempt to push and pull, and after the sign-out that it may have caused. */
  async syncRecords(): Promise<void> {
    const { syncEngine, linkMutex } = this.runtime;
    await syncEngine?.requestSync();
    await linkMutex.acquire();
    linkMutex.release();
  }

  /** Also attempts each queued image, and pushes the extractions. */
  async syncRecordsAndImages(): Promise<void> {
    await this.syncRecords();
    await this.runtime.syncEngine?.waitUntilIdle();
    await this.syncRecords();
  }

  /** Kills the app, whatever it is doing, and starts it on the same storage. */
  async restartApp(): Promise<void> {
    await this.killApp();
    this.appProcess = new AppProcess(this.storage);
    this.runtime = await createRuntime(this.appProcess.services);
    await resumeDeviceLink(this.runtime);
  }

  async killApp(): Promise<void> {
    this.appProcess.isKilled = true;
    await this.runtime.syncEngine?.stop();
  }

  async close(): Promise<void> {
    await this.killApp();
    this.network.close();
    // WebAssembly memory is not garbage-collected.
    await (await this.storage.openDatabase()).erase();
  }

  getSnapshot(): DeviceSnapshot {
    return this.runtime.stores.device.getState();
  }

  listRecords<E extends Entity>(entity: E): RecordByEntity[E][] {
    return listRecords(this.runtime.database, entity);
  }
}
