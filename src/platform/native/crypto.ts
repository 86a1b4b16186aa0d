import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../services';

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const cryptoService: CryptoService = {
  createId: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  hashBytes: async (bytes) => encodeHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};
