import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { isAxiosError } from 'axios';

import { type DeviceLink, type ErrorCode, type ErrorResponse, getTillStatus } from '@/api/generated';

import type { StackConfig } from '../stack/config';
import { type ShopLogin, TEST_LOGINS } from '../test-logins';
import { PAYEE_ACCOUNT_ENDING } from './sample-sale';
import { createShop, linkShop, ShopClient } from './shop-client';
import type { ShopDefinition } from './shop-definition';

function hasErrorCode(error: unknown, codes: ErrorCode[]): boolean {
  return isAxiosError<ErrorResponse>(error) && codes.some((code) => code === error.response?.data.error.code);
}

async function restoreDevice(apiUrl: string, login: ShopLogin, linkPath: string): Promise<ShopClient | null> {
  if (!existsSync(linkPath)) return null;
  const deviceLink: DeviceLink = JSON.parse(await readFile(linkPath, 'utf8'));
  const shop = new ShopClient(apiUrl, login, deviceLink);
  try {
    // The cheapest request that validates a device token.
    await getTillStatus({ client: shop.client });
    return shop;
  } catch (error) {
    if (hasErrorCode(error, ['invalid_token', 'device_revoked', 'account_deleted'])) return null;
    throw error;
  }
}

async function createOrLinkShop(
  apiUrl: string,
  login: ShopLogin,
  definition: ShopDefinition,
): Promise<ShopClient> {
  const { type, openingCash, contact } = definition;
  const settings = {
    ...contact,
    payeeAccountEndings: [PAYEE_ACCOUNT_ENDING],
    payeeNames: [login.businessName],
    paymentInstructions: `Pay at the counter, or transfer to account 20017${PAYEE_ACCOUNT_ENDING} (${login.businessName}).`,
  };
  try {
    return await createShop(apiUrl, { ...login, type, openingCash, settings });
  } catch (error) {
    if (hasErrorCode(error, ['email_taken'])) return linkShop(apiUrl, login);
    throw error;
  }
}

/** Returns the seed's device in the shop. Its link is saved, so that a restart adds no device. */
export async function openSeedDevice(stack: StackConfig, definition: ShopDefinition): Promise<ShopClient> {
  const login = TEST_LOGINS[definition.type];
  const linkPath = path.join(stack.dataDirectory, 'seed-devices', `${definition.type}.json`);
  const shop =
    (await restoreDevice(stack.apiUrl, login, linkPath)) ??
    (await createOrLinkShop(stack.apiUrl, login, definition));
  await mkdir(path.dirname(linkPath), { recursive: true });
  await writeFile(linkPath, JSON.stringify(shop.deviceLink));
  return shop;
}
