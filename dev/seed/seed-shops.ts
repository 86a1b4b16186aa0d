import { differenceBy } from 'es-toolkit';

import type { Changes } from '@/api/generated';
import { toLocalDate } from '@/domain/dates';

import type { StackConfig } from '../stack/config';
import { type MemberLogin, TEST_LOGINS } from '../test-logins';
import { generateHistory } from './history';
import type { History, HistoryOptions } from './history-builder';
import { buildSampleSale } from './sample-sale';
import { openSeedDevice } from './seed-device';
import type { ShopClient } from './shop-client';
import type { ShopDefinition } from './shop-definition';
import { GROCERY } from './shops/grocery';
import { SALON } from './shops/salon';
import { WHOLESALER } from './shops/wholesaler';

function findMissingRecords<T extends { id: string }>(records: T[], storedRecords: T[]): T[] {
  return differenceBy(records, storedRecords, ({ id }) => id);
}

async function pushMissingRecords(shop: ShopClient, history: History, stored: Changes): Promise<void> {
  // A record must follow the records that it references.
  await shop.pushRecords('catalogItem', findMissingRecords(history.catalogItem, stored.catalogItem));
  await shop.pushRecords('customer', findMissingRecords(history.customer, stored.customer));
  await shop.pushRecords('payable', findMissingRecords(history.payable, stored.payable));
  await shop.pushRecords('transaction', findMissingRecords(history.transaction, stored.transaction));
  await shop.pushRecords('cashMovement', findMissingRecords(history.cashMovement, stored.cashMovement));
}

/** Returns the ids of the owner and `staff`. Their count is fixed, because the random sequence depends on it. */
async function addMissingStaff(
  shop: ShopClient,
  staff: readonly MemberLogin[],
  stored: Changes,
): Promise<string[]> {
  const memberIds = stored.staffMember.map(({ id }) => id);
  for (const member of staff.slice(memberIds.length - 1))
    memberIds.push((await shop.addStaffMember(member)).id);
  return memberIds.slice(0, staff.length + 1);
}

async function seedShop(stack: StackConfig, definition: ShopDefinition): Promise<void> {
  const shop = await openSeedDevice(stack, definition);
  const stored = await shop.pullAllChanges();
  const memberIds = await addMissingStaff(shop, TEST_LOGINS[definition.type].staff, stored);
  const options: HistoryOptions = {
    businessId: shop.businessId,
    deviceId: shop.deviceId,
    ownerId: shop.owner.id,
    memberIds,
    setupDate: toLocalDate(shop.deviceLink.business.createdAt),
    now: Date.now(),
  };
  await pushMissingRecords(shop, generateHistory(definition, options), stored);
  const sampleSale = definition === GROCERY ? buildSampleSale(stored, options) : null;
  if (sampleSale) await shop.pushRecords('transaction', [sampleSale]);
}

/** Creates the three test shops if they are missing, and adds the entries of the days since the last run. */
export async function seedShops(stack: StackConfig): Promise<void> {
  await Promise.all([GROCERY, SALON, WHOLESALER].map((definition) => seedShop(stack, definition)));
}
