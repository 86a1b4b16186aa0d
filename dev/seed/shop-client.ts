import { randomUUID } from 'node:crypto';

import { chunk, keyBy, mergeWith } from 'es-toolkit';

import * as api from '@/api/generated';
import type { Client } from '@/api/generated/client';
import { BUSINESS_PROFILES } from '@/constants/business-types';
import type { BusinessType, RecordByEntity, Role, WritableEntity } from '@/domain/records';

import { createApiClient } from '../api-client';
import { type MemberLogin, type ShopLogin, TEST_PASSWORD } from '../test-logins';

const MAX_PUSH_RECORD_COUNT = 500;
const DEFAULT_DEVICE: api.NewDevice = { label: 'Counter tablet', kind: 'tablet' };

type OwnerLogin = Omit<ShopLogin, 'staff'>;
type ShopMember = MemberLogin & { id: string };

export interface ShopOptions extends Partial<OwnerLogin> {
  type?: BusinessType;
  openingCash?: number;
  settings?: Partial<api.SettingsRecord>;
}

/** One linked device of a business, which acts through the HTTP API. */
export class ShopClient {
  readonly email: string;
  readonly password: string;
  readonly businessName: string;
  readonly businessId: string;
  readonly deviceId: string;
  readonly owner: ShopMember;
  /** Factory overrides that attribute a transaction or cash movement to the owner on this device. */
  readonly author: { createdBy: string; deviceId: string };
  /** Carries the device token; pass it as `client` to a function of the generated SDK. */
  readonly client: Client;
  /** Starts at the time in microseconds, above every sequence number of an earlier client of this device. */
  private nextSequence = Date.now() * 1000;

  constructor(
    readonly apiUrl: string,
    login: OwnerLogin,
    readonly deviceLink: api.DeviceLink,
  ) {
    this.email = login.email;
    this.password = login.password;
    this.businessName = login.businessName;
    this.businessId = deviceLink.business.id;
    this.deviceId = deviceLink.deviceId;
    this.owner = { ...login.owner, id: deviceLink.memberId };
    this.author = { createdBy: deviceLink.memberId, deviceId: deviceLink.deviceId };
    this.client = createApiClient(apiUrl, deviceLink.deviceToken);
  }

  /** Returns a client with a new owner token, for staff, device and till changes. */
  async createOwnerClient(): Promise<Client> {
    const body = { memberId: this.owner.id, pin: this.owner.pin };
    const { data } = await api.verifyPin({ client: this.client, body });
    if (!data.ownerToken) throw new Error(`Member ${this.owner.id} no longer has the role owner`);
    return createApiClient(this.apiUrl, data.ownerToken);
  }

  async addStaffMember({ name, pin, role = 'staff' }: MemberLogin & { role?: Role }): Promise<ShopMember> {
    const client = await this.createOwnerClient();
    const { data } = await api.createStaffMember({ client, body: { name, pin, role } });
    return { id: data.id, name, pin };
  }

  async createPairingCode(): Promise<string> {
    const { data } = await api.createPairingCode({ client: await this.createOwnerClient() });
    return data.code;
  }

  async revokeDevice(deviceId: string): Promise<void> {
    await api.revokeDevice({ client: await this.createOwnerClient(), path: { deviceId } });
  }

  async updateSettings(changes: Partial<api.SettingsRecord>): Promise<void> {
    const { settings } = await this.pullAllChanges();
    await this.pushRecords(
      'settings',
      settings.map((record) => ({ ...record, ...changes, updatedAt: Date.now() })),
    );
  }

  /** Throws if the server rejects a record. */
  async pushRecords<E extends WritableEntity>(
    entity: E,
    records: RecordByEntity[E][],
    actorId = this.owner.id,
  ): Promise<void> {
    for (const batch of chunk(records, MAX_PUSH_RECORD_COUNT)) {
      const pushedRecords = batch.map((data) => ({ sequence: this.nextSequence++, actorId, entity, data }));
      const { data } = await this.client.post<api.PushRecordsResponses, unknown, true>({
        url: '/sync/push',
        security: [{ scheme: 'bearer', type: 'http' }],
        body: { records: pushedRecords },
      });
      data.results.forEach(({ outcome, code }, index) => {
        if (outcome === 'rejected') {
          throw new Error(`The server rejected a ${entity} with ${code}: ${JSON.stringify(batch[index])}`);
        }
      });
    }
  }

  /** Returns the latest version of every record after the cursor `since`, or of all records. */
  async pullAllChanges(since?: string): Promise<api.Changes> {
    const { data } = await api.pullChanges({ client: this.client, query: { since } });
    if (data.remainingCount === 0) return data.changes;
    return mergeWith(data.changes, await this.pullAllChanges(data.cursor), mergeRecordVersions);
  }
}

function mergeRecordVersions<T extends { id: string }>(earlierRecords: T[], laterRecords: T[]): T[] {
  return Object.values(keyBy([...earlierRecords, ...laterRecords], ({ id }) => id));
}

/** Signs up an owner, by default under a unique address, and creates the business with its first device. */
export async function createShop(apiUrl: string, options: ShopOptions = {}): Promise<ShopClient> {
  const {
    email = `owner-${randomUUID()}@example.com`,
    password = TEST_PASSWORD,
    businessName = 'Karma General Shop',
    owner = { name: 'Karma Dorji', pin: '2580' },
    type = 'retail',
    openingCash = 1_000_00,
  } = options;
  const session = await api.signUp({ client: createApiClient(apiUrl), body: { email, password } });
  const { data: deviceLink } = await api.createBusiness({
    client: createApiClient(apiUrl, session.data.sessionToken),
    body: {
      name: businessName,
      type,
      openingCash,
      ownerName: owner.name,
      ownerPin: owner.pin,
      saleCategories: BUSINESS_PROFILES[type].defaultSaleCategories,
      expenseCategories: BUSINESS_PROFILES[type].defaultExpenseCategories,
      device: DEFAULT_DEVICE,
    },
  });
  const shop = new ShopClient(apiUrl, { email, password, businessName, owner }, deviceLink);
  if (options.settings) await shop.updateSettings(options.settings);
  return shop;
}

/** Links one more device to an existing business. `login` may be a `ShopClient` or one of `TEST_LOGINS`. */
export async function linkShop(
  apiUrl: string,
  login: OwnerLogin,
  device = DEFAULT_DEVICE,
): Promise<ShopClient> {
  const { email, password, owner } = login;
  const session = await api.logIn({ client: createApiClient(apiUrl), body: { email, password } });
  const { data: deviceLink } = await api.linkDevice({
    client: createApiClient(apiUrl, session.data.sessionToken),
    body: { ownerPin: owner.pin, device },
  });
  return new ShopClient(apiUrl, login, deviceLink);
}
