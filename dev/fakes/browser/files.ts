import { clear, createStore, del, get, set } from 'idb-keyval';

import type { FileService, LocalFile } from '@/platform/services';

const imageStore = createStore('receipt-images', 'images');

export function createBlobFile(parts: BlobPart[], name: string, mimeType: string): LocalFile {
  return { uri: URL.createObjectURL(new Blob(parts, { type: mimeType })), name, mimeType };
}

export const browserFileService: FileService = {
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  saveImage: (imageId, bytes) => set(imageId, bytes, imageStore),
  findImage: async (imageId) => {
    const bytes = await get<Uint8Array<ArrayBuffer>>(imageId, imageStore);
    return bytes ? createBlobFile([bytes], `${imageId}.jpg`, 'image/jpeg') : null;
  },
  deleteImage: (imageId) => del(imageId, imageStore),
  createTemporaryFile: (name, mimeType) => {
    const chunks: BlobPart[] = [];
    return {
      write: (bytes) => chunks.push(bytes.slice()),
      close: () => createBlobFile(chunks, name, mimeType),
    };
  },
  createUploadPart: async ({ uri, name, mimeType }) =>
    new File([await (await fetch(uri)).blob()], name, { type: mimeType }),
  deleteAllFiles: () => clear(imageStore),
};
