/** Staff, device and till changes. The server makes each one; this device stores the result and logs it. */
import * as api from '@/api/generated';
import { findRecord, storeRecords } from '@/db/record-store';
import { addAuditEntry, type AuditAction } from '@/db/repositories/audit-entries';
import { getShop } from '@/db/repositories/shop';
import type { RecordByEntity, StaffMember } from '@/domain/records';

import type { OwnerContext } from './owner-request';
import { storePinVerifier } from './pin-verifier';

export type MemberChange =
  Pick<StaffMember, 'name'> | Pick<StaffMember, 'role'> | Pick<StaffMember, 'active'>;

/** `targetId` defaults to the business. */
export function logOwnerAction(
  { runtime, actor }: OwnerContext,
  action: AuditAction,
  targetId?: string,
): void {
  runtime.performAction(actor, (context) =>
    addAuditEntry(context, action, targetId ?? getShop(context.database).business.id),
  );
}

function storeChangedRecord<E extends 'staffMember' | 'device'>(
  context: OwnerContext,
  entity: E,
  record: RecordByEntity[E],
  action: AuditAction,
): void {
  const { database } = context.runtime;
  // A pull can deliver a later version before the response arrives.
  if (record.updatedAt > (findRecord(database, entity, record.id)?.updatedAt ?? 0))
    database.transaction(() => storeRecords(database, entity, [record]));
  logOwnerAction(context, action, record.id);
}

export async function addMember(context: OwnerContext, body: api.CreateStaffMemberRequest): Promise<void> {
  const { data } = await api.createStaffMember({ client: context.client, body });
  storeChangedRecord(context, 'staffMember', data, 'staff.added');
}

function getMemberAuditAction(change: MemberChange): AuditAction {
  if ('role' in change) return change.role === 'owner' ? 'staff.promoted' : 'staff.demoted';
  if ('active' in change) return change.active ? 'staff.reactivated' : 'staff.deactivated';
  return 'staff.renamed';
}

export async function updateMember(
  context: OwnerContext,
  memberId: string,
  change: MemberChange,
): Promise<void> {
  const { data } = await api.updateStaffMember({ client: context.client, path: { memberId }, body: change });
  storeChangedRecord(context, 'staffMember', data, getMemberAuditAction(change));
}

export async function setMemberPin(context: OwnerContext, memberId: string, pin: string): Promise<void> {
  const { runtime, actor, client } = context;
  const { data } = await api.setStaffPin({ client, path: { memberId }, body: { pin } });
  // The reset invalidates the actor's verifier, without which they could not unlock or approve offline.
  if (memberId === actor.id)
    await storePinVerifier(runtime, { ...data, deviceId: runtime.stores.device.getState().deviceId }, pin);
  storeChangedRecord(context, 'staffMember', data, 'staff.pin_reset');
}

export async function renameDevice(context: OwnerContext, deviceId: string, label: string): Promise<void> {
  const { data } = await api.renameDevice({ client: context.client, path: { deviceId }, body: { label } });
  storeChangedRecord(context, 'device', data, 'device.renamed');
}

export async function revokeDevice(context: OwnerContext, deviceId: string): Promise<void> {
  const { data } = await api.revokeDevice({ client: context.client, path: { deviceId } });
  storeChangedRecord(context, 'device', data, 'device.revoked');
}

export async function createPairingCode(context: OwnerContext): Promise<api.PairingCode> {
  const { data } = await api.createPairingCode({ client: context.client });
  logOwnerAction(context, 'till.code_created');
  return data;
}

export async function unpairTill(context: OwnerContext, tillDeviceId: string): Promise<void> {
  await api.unpairTill({ client: context.client });
  logOwnerAction(context, 'till.unpaired', tillDeviceId);
}
