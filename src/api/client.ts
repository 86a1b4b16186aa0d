import { type Client, createClient } from './generated/client';

export type ApiClient = Client;

export const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** For a request that a person waits on: an unreachable server is reported after this long. */
export const INTERACTIVE_TIMEOUT_MS = 10_000;

interface ClientOptions {
  token?: string | null;
  timeout?: number;
  signal?: AbortSignal;
}

export function createApiClient(
  baseURL: string,
  { token, timeout = REQUEST_TIMEOUT_MS, signal }: ClientOptions = {},
): ApiClient {
  return createClient({ baseURL, auth: token ?? undefined, timeout, signal, throwOnError: true });
}

/**
 * Request options for a file upload. The generated serializer would JSON-encode React Native's `{ uri }` file
 * parts, and on Android axios would label the body as URL-encoded without the explicit header.
 */
export const UPLOAD_OPTIONS = {
  timeout: UPLOAD_TIMEOUT_MS,
  headers: { 'Content-Type': 'multipart/form-data' },
  bodySerializer: (body: unknown): FormData => {
    const formData = new FormData();
    for (const [name, value] of Object.entries<Blob | string>(Object(body))) formData.append(name, value);
    return formData;
  },
};
