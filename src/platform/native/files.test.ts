import { File, Paths } from 'expo-file-system';

import { clearMediaCaches, fileService } from './files';

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => fileService.deleteAllFiles());

test('a saved image reads back with the same bytes', async () => {
  await fileService.saveImage('image-id', BYTES);

  const image = await fileService.findImage('image-id');

  expect(await fileService.readBytes(image?.uri ?? '')).toEqual(BYTES);
});

test('deleting an image that is not on the device succeeds', async () => {
  await expect(fileService.deleteImage('unknown-id')).resolves.toBeUndefined();
});

test('a temporary file holds its chunks in order, and nothing of an earlier file with its name', async () => {
  const earlierWriter = fileService.createTemporaryFile('export.csv', 'text/csv');
  earlierWriter.write(new Uint8Array(10));
  earlierWriter.close();
  const writer = fileService.createTemporaryFile('export.csv', 'text/csv');

  writer.write(BYTES);
  writer.write(new Uint8Array([4]));

  expect(await fileService.readBytes(writer.close().uri)).toEqual(new Uint8Array([1, 2, 3, 4]));
});

test('deleteAllFiles deletes receipt images', async () => {
  await fileService.saveImage('image-id', BYTES);

  await fileService.deleteAllFiles();

  expect(await fileService.findImage('image-id')).toBeNull();
});

test('deleteAllFiles deletes shared documents from the cache', async () => {
  const { uri } = fileService.createTemporaryFile('export.csv', 'text/csv').close();

  await fileService.deleteAllFiles();

  await expect(fileService.readBytes(uri)).rejects.toThrow();
});

test('clearMediaCaches deletes the copy of a picked statement', () => {
  const statement = new File(Paths.cache, 'DocumentPicker', 'statement.csv');
  statement.create({ intermediates: true });

  clearMediaCaches();

  expect(statement.exists).toBe(false);
});

test('clearMediaCaches keeps receipt images', async () => {
  await fileService.saveImage('image-id', BYTES);

  clearMediaCaches();

  expect(await fileService.findImage('image-id')).not.toBeNull();
});

test('an upload part has the shape that FormData takes in React Native', async () => {
  const part = await fileService.createUploadPart({
    uri: 'file:///a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(part).toEqual({ uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' });
});
