import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';

import { openEncryptedDatabase } from './database';

const NEW_KEY = 'ab'.repeat(32);
const mockStatement = { executeForRawResultSync: jest.fn(), finalizeSync: jest.fn() };
const mockDatabase = { execSync: jest.fn(), closeSync: jest.fn(), prepareSync: () => mockStatement };

jest.mock('expo-secure-store');
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: jest.fn(() => mockDatabase),
  deleteDatabaseSync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount: number) => new Uint8Array(byteCount).fill(0xab),
}));

beforeEach(() => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('0123');
});

test('the first statement sets the stored key', async () => {
  await openEncryptedDatabase();

  expect(mockDatabase.execSync.mock.calls[0][0]).toMatch(/^PRAGMA key = "x'0123'";/);
});

test('a database with a stored key is kept', async () => {
  await openEncryptedDatabase();

  expect(deleteDatabaseSync).not.toHaveBeenCalled();
});

test('a database that a backup restored without its key is deleted', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  await openEncryptedDatabase();

  expect(deleteDatabaseSync).toHaveBeenCalledWith('tsideb.db');
});

test('the first start stores a 256-bit key that stays out of backups', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);
  jest.mocked(deleteDatabaseSync).mockImplementationOnce(() => {
    throw new Error('database not found');
  });

  await openEncryptedDatabase();

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('database-key', NEW_KEY, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a secure store failure leaves the key and the database unchanged', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain unavailable'));

  await expect(openEncryptedDatabase()).rejects.toThrow('keychain unavailable');

  expect(SecureStore.setItemAsync).not.toHaveBeenCalled();
  expect(openDatabaseSync).not.toHaveBeenCalled();
  expect(deleteDatabaseSync).not.toHaveBeenCalled();
});

test('erase finalizes the open statements', async () => {
  const connection = await openEncryptedDatabase();
  mockStatement.executeForRawResultSync.mockReturnValue({ getAllSync: () => [] });
  connection.queryArrays('select 1', []);

  await connection.erase();

  expect(mockStatement.finalizeSync).toHaveBeenCalledTimes(1);
});

test('erase deletes the file and continues under a new key', async () => {
  await (await openEncryptedDatabase()).erase();

  expect(deleteDatabaseSync).toHaveBeenCalledWith('tsideb.db');
  expect(mockDatabase.execSync).toHaveBeenLastCalledWith(expect.stringContaining(NEW_KEY));
});
