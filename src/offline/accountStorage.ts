import { storageKeys } from '../constants/storageKeys';
import type { KeyValueStorage } from '../device/types';

export interface AccountStorage extends KeyValueStorage {
  /** Removes every key of the account and ignores later writes, such as a throttled cache save. */
  erase(): Promise<void>;
  /** The same for the query cache alone, so that note drafts survive. */
  eraseQueryCache(): Promise<void>;
}

/** A view of `storage` that holds one account's keys. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  const prefix = `${storageKeys.accountPrefix}${userId}.`;
  let isKeyErased = (_key: string) => false;

  const removeItem = (key: string) => storage.removeItem(prefix + key);

  async function getAllKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isKeyErased(key)) {
        await storage.setItem(prefix + key, value);
      }
    },
    removeItem,
    getAllKeys,
    async erase() {
      isKeyErased = () => true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
    async eraseQueryCache() {
      isKeyErased = (key) => key === storageKeys.queryCache;
      await removeItem(storageKeys.queryCache);
    },
  };
}
