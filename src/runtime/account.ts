/** The owner's e-mail sign-in, and the steps from there to a linked, unlocked device. */
import * as api from '@/api/generated';
import { BUSINESS_PROFILES } from '@/constants/business-types';
import { storeRecords } from '@/db/record-store';

import { hasUnsyncedRecords, storeDeviceLink } from './device-link';
import { startPinSession } from './pin-session';
import { storePinVerifier } from './pin-verifier';
import type { Runtime } from './runtime';

export type BusinessSetup = Pick<
  api.CreateBusinessRequest,
  'name' | 'type' | 'openingCash' | 'ownerName' | 'ownerPin'
>;

/** The device is linked to, or holds unsynced records of, a business that is not this account's. */
export class OtherBusinessError extends Error {
  constructor(readonly businessName: string) {
    super('accountSession.businessId differs from the id of the business on this device');
  }
}

function assertDeviceAccepts(runtime: Runtime, businessId: string | null): void {
  const { shop } = runtime.stores.device.getState();
  const isInUse = runtime.syncEngine !== null || hasUnsyncedRecords(runtime);
  if (shop && isInUse && shop.business.id !== businessId) throw new OtherBusinessError(shop.business.name);
}

export async function signUp(runtime: Runtime, body: api.SignUpRequest): Promise<void> {
  assertDeviceAccepts(runtime, null);
  const { data: accountSession } = await api.signUp({ client: runtime.getClient('none'), body });
  runtime.stores.session.setState({ accountSession });
}

export async function signIn(runtime: Runtime, body: api.LogInRequest): Promise<api.AccountSession> {
  const { data: accountSession } = await api.logIn({ client: runtime.getClient('none'), body });
  assertDeviceAccepts(runtime, accountSession.businessId);
  runtime.stores.session.setState({ accountSession });
  return accountSession;
}

async function openShop(
  runtime: Runtime,
  link: api.DeviceLink,
  ownerPin: string,
  isRestoring: boolean,
): Promise<void> {
  const owner = link.staffMembers.find((member) => member.id === link.memberId);
  if (!owner) throw new Error(`link.staffMembers has no member with id ${link.memberId}`);
  await storePinVerifier(runtime, { ...owner, deviceId: link.deviceId }, ownerPin);
  await storeDeviceLink(runtime, link, isRestoring);
  startPinSession(runtime, owner.id);
}

export async function setUpBusiness(runtime: Runtime, setup: BusinessSetup): Promise<void> {
  const profile = BUSINESS_PROFILES[setup.type];
  const body = {
    ...setup,
    saleCategories: profile.defaultSaleCategories,
    expenseCategories: profile.defaultExpenseCategories,
    device: runtime.services.deviceDescription,
  };
  const { data: link } = await api.createBusiness({ client: runtime.getClient('account'), body });
  await openShop(runtime, link, setup.ownerPin, false);
}

export async function linkThisDevice(runtime: Runtime, ownerPin: string): Promise<void> {
  const body = { ownerPin, device: runtime.services.deviceDescription };
  const { data: link } = await api.linkDevice({ client: runtime.getClient('account'), body });
  await openShop(runtime, link, ownerPin, true);
}

/** Sets a new owner PIN after an e-mail sign-in, and unlocks with it. */
export async function resetOwnerPin(runtime: Runtime, pin: string): Promise<void> {
  const { data: owner } = await api.resetOwnerPin({ client: runtime.getClient('account'), body: { pin } });
  if (runtime.syncEngine === null) return linkThisDevice(runtime, pin);

  runtime.database.transaction(() => storeRecords(runtime.database, 'staffMember', [owner]));
  await storePinVerifier(runtime, { ...owner, deviceId: runtime.stores.device.getState().deviceId }, pin);
  startPinSession(runtime, owner.id);
}
