import { sortBy } from 'es-toolkit';

import { diffFields } from '@/domain/field-diff';
import { assertOwner } from '@/domain/permissions';
import type { Business, Settings, StaffMember } from '@/domain/records';

import type { WriteContext } from '../context';
import type { Database } from '../database';
import { listRecords } from '../record-store';
import { saveRecord } from '../save-record';
import { addAuditEntry } from './audit-entries';

export interface Shop {
  business: Business;
  settings: Settings;
  /** Owners first; includes deactivated members, whom old entries still name. */
  members: StaffMember[];
}

export function findShop(database: Database): Shop | null {
  const [business] = listRecords(database, 'business');
  const [settings] = listRecords(database, 'settings');
  if (!business || !settings) return null;
  return { business, settings, members: sortBy(listRecords(database, 'staffMember'), ['role', 'name']) };
}

export function getShop(database: Database): Shop {
  const shop = findShop(database);
  if (shop === null) throw new Error('the database has no business record');
  return shop;
}

export function updateSettings(
  context: WriteContext,
  changes: Partial<Omit<Settings, 'id' | 'updatedAt'>>,
): Settings {
  assertOwner(context.actor);
  const settings = saveRecord(context, 'settings', { ...getShop(context.database).settings, ...changes });
  addAuditEntry(context, 'settings.edited', settings.id, { fields: Object.keys(changes) });
  return settings;
}

export type BusinessDetails = Pick<Business, 'name' | 'type' | 'openingCash'> &
  Pick<Settings, 'phone' | 'address'>;

/** Saves only the records that change, so that it cannot supersede another device's edit of the other one. */
export function updateBusinessDetails(
  context: WriteContext,
  { phone, address, ...businessFields }: BusinessDetails,
): void {
  assertOwner(context.actor);
  const { business, settings } = getShop(context.database);
  const settingsDiff = diffFields(settings, { phone, address });
  if (settingsDiff.fields.length > 0) updateSettings(context, settingsDiff.after);

  const businessDiff = diffFields(business, businessFields);
  if (businessDiff.fields.length === 0) return;
  saveRecord(context, 'business', { ...business, ...businessFields });
  addAuditEntry(context, 'business.edited', business.id, businessDiff);
}
