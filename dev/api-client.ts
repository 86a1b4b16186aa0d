import { isAxiosError } from 'axios';

import { type Client, createClient } from '@/api/generated/client';

/** Returns a client for the generated SDK whose error messages name the request and the server's answer. */
export function createApiClient(apiUrl: string, token?: string): Client {
  const client = createClient({ baseURL: apiUrl, auth: token, proxy: false, throwOnError: true });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.url} answered ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return client;
}
