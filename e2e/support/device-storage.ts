import type { App } from './app';

/** Reads what the preview's fakes have stored: the secrets, the receipt images and the database file. */
export function inspectDeviceStorage(
  { page }: App,
  searchedText: string,
): Promise<{ secretCount: number; imageCount: number; isTextInDatabase: boolean }> {
  return page.evaluate(async (text) => {
    const readResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const readValues = async (databaseName: string, storeName: string) => {
      const database = await readResult(indexedDB.open(databaseName));
      return readResult(database.transaction(storeName).objectStore(storeName).getAll());
    };
    const [databaseBytes] = await readValues('keyval-store', 'keyval');
    return {
      secretCount: localStorage.length,
      imageCount: (await readValues('receipt-images', 'images')).length,
      isTextInDatabase: new TextDecoder().decode(databaseBytes).includes(text),
    };
  }, searchedText);
}
