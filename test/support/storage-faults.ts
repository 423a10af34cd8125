import type { Page } from '@playwright/test';

export const JOURNAL_KEY = 'hisn-reader.journal';

/** Fails every write to localStorage and IndexedDB. Returns a function that ends the fault. */
export async function setStorageFull(page: Page) {
  const handle = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    const { transaction } = IDBDatabase.prototype;
    Storage.prototype.setItem = IDBDatabase.prototype.transaction = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    return () => {
      Storage.prototype.setItem = setItem;
      IDBDatabase.prototype.transaction = transaction;
    };
  });
  return () => handle.evaluate((restoreStorage) => restoreStorage());
}

/** Aborts every IndexedDB load from the next navigation on. Returns a function that ends the fault. */
export async function setDatabaseUnreadable(page: Page) {
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function () {
      const request = getAllKeys.call(this);
      if (!sessionStorage.getItem('isDatabaseReadable')) this.transaction.abort();
      return request;
    };
  });
  return () => page.evaluate(() => sessionStorage.setItem('isDatabaseReadable', 'true'));
}

/** Resolves once the journaled rows have been saved to IndexedDB. */
export async function waitForCheckpoint(page: Page) {
  await page.waitForFunction((key) => localStorage.getItem(key) === null, JOURNAL_KEY);
}
