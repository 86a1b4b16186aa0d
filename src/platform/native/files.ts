import { attempt } from 'es-toolkit';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from '../services';

const imageDirectory = new Directory(Paths.document, 'receipts');

/** The camera, the pickers and the image manipulator write each file to these, and delete none. */
const MEDIA_CACHE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Call it at startup, when no photo or bank statement is in use. A failure must not prevent the start. */
export function clearMediaCaches(): void {
  for (const name of MEDIA_CACHE_DIRECTORY_NAMES) attempt(() => new Directory(Paths.cache, name).delete());
}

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
