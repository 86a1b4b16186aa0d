import { sortBy } from 'es-toolkit';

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
