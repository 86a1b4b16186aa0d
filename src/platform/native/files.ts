import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../services';

const imageDirectory = new Directory(Paths.document, 'receipts');

function getImageFile(imageId: string): File {
  return new File(imageDirectory, `${imageId}.jpg`);
}

export const fileService: FileService = {
  readBytes: (uri) => new File(uri).bytes(),

  saveImage: async (imageId, bytes) => {
    const file = getImageFile(imageId);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },

  findImage: async (imageId) => {
    const file = getImageFile(imageId);
    return file.exists ? { uri: file.uri, name: file.name, mimeType: 'image/jpeg' } : null;
  },

  deleteImage: async (imageId) => {
    const file = getImageFile(imageId);
    if (file.exists) file.delete();
  },

  createTemporaryFile: (name, mimeType) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    const handle = file.open();
    return {
      write: (bytes) => handle.writeBytes(bytes),
      close: () => {
        handle.close();
        return { uri: file.uri, name, mimeType };
      },
    };
  },

  // React Native's FormData takes this object where the DOM's types, which the API client uses, say Blob.
  createUploadPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }) as unknown as Blob,

  deleteAllFiles: async () => {
    if (imageDirectory.exists) imageDirectory.delete();
    // The system keeps entries in the cache directory that the app may not delete.
    for (const entry of Paths.cache.list()) attempt(() => entry.delete());
  },
};
