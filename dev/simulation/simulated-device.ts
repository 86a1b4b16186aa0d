import { en, Faker } from '@faker-js/faker';
import axios from 'axios';
import { pick } from 'es-toolkit';

import type { OutboxPayload } from '@/db/schema';
import { DAY_MS, formatTimestamp, MINUTE_MS, toLocalDate } from '@/domain/dates';
import type { Role } from '@/domain/records';

import type { ShopClient } from '../seed/shop-client';
import { buildExtraction } from '../testing/receipt-fixtures';
import { SyncingDevice } from '../testing/syncing-device';
import { type ApiRequest, type ApiResponse, buildResponse, type NetworkFault } from '../testing/test-network';
import { AMOUNTS, USER_ACTIONS } from './user-actions';

const FAULTS: NetworkFault[] = ['offline', 'refusing', 'lostResponse', 'lostResponse', 'replay'];
const FAULT_PROBABILITY = 0.3;
const CLOCK_SKEWS_MS = [-DAY_MS, -MINUTE_MS, 0, MINUTE_MS, DAY_MS];
const REFERENCES = ['700914482913', '700914482914', '700914482915'];
/** Enough storage writes to reach into a push, an image upload or a pull. */
const MAX_WRITES_BEFORE_KILL = 25;

export interface SimulatedShop {
  client: ShopClient;
  memberIdByRole: Record<Role, string>;
  /** Every record version that a device has confirmed to its user. */
  savedRecords: OutboxPayload[];
  /** Errors that a device reported, and responses with a 5xx status. */
  errors: unknown[];
}

async function forwardRequest(
  { client, errors }: SimulatedShop,
  { method, url, headers, body }: ApiRequest,
): Promise<ApiResponse> {
  const { status, data } = await axios.request<string>({
    method,
    url: client.apiUrl + url.pathname + url.search,
    headers: pick(headers, ['authorization', 'content-type']),
    data: body,
    responseType: 'text',
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
  if (status >= 500) errors.push(new Error(`${url.pathname} answered ${status}: ${data}`));
  return { status, json: data };
}

/** Replaces the server's OCR, which would cost a second of CPU for each receipt. */
function generateExtractionResponse(faker: Faker): ApiResponse {
  const [amount, reference] = [faker.helpers.arrayElement(AMOUNTS), faker.helpers.arrayElement(REFERENCES)];
  const [date, time] = [toLocalDate(Date.now()), formatTimestamp(Date.now(), 'HH:mm')];
  return buildResponse(buildExtraction({ amount, reference, date, time }));
}

/** A device whose members, network and clock act at random. */
export class SimulatedDevice {
  private isOffline = false;

  private constructor(
    readonly device: SyncingDevice,
    private readonly shop: SimulatedShop,
    private readonly faker: Faker,
  ) {}

  static async create(shop: SimulatedShop, seed: number): Promise<SimulatedDevice> {
    const faker = new Faker({ locale: en, seed });
    const device = await SyncingDevice.create(
      (request) =>
        request.url.pathname.endsWith('/extract')
          ? generateExtractionResponse(faker)
          : forwardRequest(shop, request),
      { reportError: (error) => shop.errors.push(error) },
    );
    return new SimulatedDevice(device, shop, faker);
  }

  async signInAndEnableFaults(): Promise<void> {
    const { device, faker } = this;
    this.changeClock();
    await device.signIn(this.shop.client);
    this.isOffline = faker.datatype.boolean();
    device.network.selectFault = () => {
      if (this.isOffline) return 'offline';
      return faker.datatype.boolean(FAULT_PROBABILITY) ? faker.helpers.arrayElement(FAULTS) : null;
    };
  }

  async runStep(): Promise<void> {
    const step = this.faker.helpers.weightedArrayElement<() => unknown>([
      { weight: 14, value: () => this.performUserAction() },
      { weight: 2, value: () => (this.isOffline = !this.isOffline) },
      { weight: 2, value: () => this.changeClock() },
      { weight: 2, value: () => this.restartDuringSync() },
    ]);
    await step();
    // Otherwise the next step overlaps the sync that this one started.
    if (this.faker.datatype.boolean(0.6)) await this.device.runtime.syncEngine?.waitUntilIdle();
  }

  private changeClock(): void {
    this.device.setClockSkew(this.faker.helpers.arrayElement(CLOCK_SKEWS_MS));
  }

  private async performUserAction(): Promise<void> {
    const { device, faker } = this;
    const { memberIdByRole, savedRecords } = this.shop;
    const { role, perform } = faker.helpers.weightedArrayElement(
      USER_ACTIONS.map((value) => ({ weight: value.weight, value })),
    );
    const input = {
      faker,
      amount: faker.helpers.arrayElement(AMOUNTS),
      customerId: faker.helpers.arrayElement(device.listRecords('customer')).id,
      image: await device.storeImage(),
    };
    const records = device.runtime.performAction(
      { id: memberIdByRole[role], role },
      (context) => {
        perform(context, input);
        return context.savedRecords;
      },
      memberIdByRole.owner,
    );
    savedRecords.push(...records);
  }

  private async restartDuringSync(): Promise<void> {
    await this.performUserAction();
    this.device.appProcess.remainingWriteCount = this.faker.number.int(MAX_WRITES_BEFORE_KILL);
    await this.device.runtime.syncEngine?.waitUntilIdle();
    await this.device.restartApp();
  }
}
