import type { ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { Actor } from '@/domain/permissions';

import type { Runtime } from './runtime';

/** The first parameter of every function that needs the owner token, which `client` carries. */
export interface OwnerContext {
  runtime: Runtime;
  actor: Actor;
  client: ApiClient;
}

/**
 * Runs `request`. If the owner token is missing or expired, it calls `renewToken` and runs `request` once more,
 * so `request` must change nothing before its first use of `client`.
 */
export async function sendOwnerRequest<Result>(
  runtime: Runtime,
  request: (client: ApiClient) => Promise<Result>,
  renewToken: () => Promise<boolean>,
): Promise<Result> {
  try {
    return await request(runtime.getClient('owner'));
  } catch (error) {
    if (!hasErrorCode(error, 'owner_token_required') || !(await renewToken())) throw error;
    return request(runtime.getClient('owner'));
  }
}
