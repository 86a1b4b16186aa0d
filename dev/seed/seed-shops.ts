import { differenceBy } from 'es-toolkit';

import type { Changes } from '@/api/generated';
import { toLocalDate } from '@/domain/dates';

import type { StackConfig } from '../stack/config';
import { TEST_LOGINS } from '../test-logins';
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

async function seedShop(stack: StackConfig, definition: ShopDefinition): Promise<void> {
  const shop = await openSeedDevice(stack, definition);
  const stored = await shop.pullAllChanges();
  // The owner replaces a renamed member, which keeps the random sequence unchanged.
  const staffIds = TEST_LOGINS[definition.type].staff.map(
    ({ name }) => stored.staffMember.find((member) => member.name === name)?.id ?? shop.owner.id,
  );
  const options: HistoryOptions = {
    businessId: shop.businessId,
    deviceId: shop.deviceId,
    ownerId: shop.owner.id,
    memberIds: [shop.owner.id, ...staffIds],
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
