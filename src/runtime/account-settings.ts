/** The account's password and deletion, and signing this device out. */
import { createApiClient, INTERACTIVE_TIMEOUT_MS } from '@/api/client';
import { isServerUnreachable } from '@/api/errors';
import * as api from '@/api/generated';

import { logOwnerAction } from './administration';
import { unlinkDevice } from './device-link';
import type { OwnerContext } from './owner-request';
import type { Runtime } from './runtime';

export interface PasswordChange {
  credential: { password: string } | { code: string };
  newPassword: string;
}

/** Returns the address that the code was sent to. */
export async function sendAccountCode({ runtime, client }: OwnerContext): Promise<string> {
  const { email } = (await api.getAccount({ client })).data;
  await api.sendCode({ client: runtime.getClient('none'), body: { email } });
  return email;
}

export async function changePassword(
  context: OwnerContext,
  { credential, newPassword }: PasswordChange,
): Promise<void> {
  const { runtime, client } = context;
  const { email } = (await api.getAccount({ client })).data;
  const { data } = await api.logIn({ client: runtime.getClient('none'), body: { email, ...credential } });
  // The session token stays out of the store, where it would open the route that resets the owner PIN.
  const accountClient = createApiClient(runtime.services.apiUrl, {
    token: data.sessionToken,
    timeout: INTERACTIVE_TIMEOUT_MS,
  });
  await api.setPassword({ client: accountClient, body: { password: newPassword } });
  logOwnerAction(context, 'account.password_changed');
}

export async function deleteAccount({ runtime, client }: OwnerContext): Promise<void> {
  await api.deleteAccount({ client });
  // The server answers `account_deleted`, and this device then wipes itself as every other one does.
  await runtime.syncEngine?.requestSync();
}

/** Unlinks first: a running sync engine would take the log-out for a revocation. It works offline. */
export async function signOutDevice(runtime: Runtime): Promise<void> {
  const client = runtime.getClient('device');
  await unlinkDevice(runtime, 'requested');
  try {
    await api.logOut({ client });
  } catch (error) {
    if (!isServerUnreachable(error)) throw error;
  }
}
