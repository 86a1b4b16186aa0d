import { createHash, randomUUID } from 'node:crypto';

import { noop, once } from 'es-toolkit';
import initSqlJs from 'sql.js';

import { systemClock } from '@/platform/native/system-clock';
import type { CoreServices, FileService, SecretStore } from '@/platform/services';

import { openSqlJsConnection } from '../fakes/sql-js-connection';

function createMemorySecretStore(): SecretStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

function createMemoryFileService(): FileService {
  const bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  const getImageUri = (imageId: string): string => `memory://receipts/${imageId}.jpg`;

  async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`no file has uri ${uri}`);
    return bytes;
  }

  return {
    readBytes,
    saveImage: async (imageId, bytes) => void bytesByUri.set(getImageUri(imageId), bytes),
    findImage: async (imageId) => {
      const uri = getImageUri(imageId);
      return bytesByUri.has(uri) ? { uri, name: `${imageId}.jpg`, mimeType: 'image/jpeg' } : null;
    },
    deleteImage: async (imageId) => void bytesByUri.delete(getImageUri(imageId)),
    createTemporaryFile: (name, mimeType) => {
      const uri = `memory://cache/${name}`;
      const chunks: Uint8Array[] = [];
      return {
        write: (bytes) => chunks.push(bytes.slice()),
        close: () => {
          bytesByUri.set(uri, Buffer.concat(chunks));
          return { uri, name, mimeType };
        },
      };
    },
    createUploadPart: async ({ uri, name, mimeType }) =>
      new File([await readBytes(uri)], name, { type: mimeType }),
    deleteAllFiles: async () => bytesByUri.clear(),
  };
}

async function hashData(data: string | Uint8Array): Promise<string> {
  return createHash('sha256').update(data).digest('hex');
}

/** One device's storage, in Node. A second runtime on the same services is that device after a restart. */
export function createMemoryServices(overrides: Partial<CoreServices> = {}): CoreServices {
  return {
    apiUrl: '',
    deviceDescription: { label: 'Test phone', kind: 'phone' },
    openDatabase: once(async () => openSqlJsConnection(await initSqlJs())),
    secrets: createMemorySecretStore(),
    crypto: { createId: randomUUID, hashText: hashData, hashBytes: hashData },
    systemClock,
    files: createMemoryFileService(),
    connectivity: { subscribeToNetwork: () => noop, subscribeToForeground: () => noop },
    reportError: (error) => console.error(error),
    ...overrides,
  };
}
