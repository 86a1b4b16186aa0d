import { createTestDevice } from '@dev/testing/test-device';

import { sendOwnerRequest } from './owner-request';
import type { Runtime } from './runtime';

function buildApiError(code: string): Error {
  return Object.assign(new Error(code), { isAxiosError: true, response: { data: { error: { code } } } });
}

let runtime: Runtime;

beforeEach(async () => {
  ({ runtime } = await createTestDevice());
  runtime.stores.session.setState({ ownerToken: 'expired-token' });
});

async function renewToken(): Promise<boolean> {
  runtime.stores.session.setState({ ownerToken: 'new-token' });
  return true;
}

test('a request with an expired token runs again with the new token', async () => {
  const request = jest
    .fn()
    .mockRejectedValueOnce(buildApiError('owner_token_required'))
    .mockResolvedValue('result');

  await expect(sendOwnerRequest(runtime, request, renewToken)).resolves.toBe('result');

  expect(request.mock.calls.map(([client]) => client.getConfig().auth)).toEqual([
    'expired-token',
    'new-token',
  ]);
});

test('a request fails when the PIN prompt is cancelled', async () => {
  const request = jest.fn().mockRejectedValueOnce(buildApiError('owner_token_required'));

  await expect(sendOwnerRequest(runtime, request, async () => false)).rejects.toThrow('owner_token_required');
});

test('a request with any other error does not run again', async () => {
  const request = jest.fn().mockRejectedValueOnce(buildApiError('last_owner'));

  await expect(sendOwnerRequest(runtime, request, renewToken)).rejects.toThrow('last_owner');
});
