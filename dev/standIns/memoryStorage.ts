import type { KeyValueStorage } from '~/services/store/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  /** The stored values, for direct inspection and seeding. */
  readonly items: Map<string, string>;
  setReadsFailing(isFailing: boolean): void;
  setWritesFailing(isFailing: boolean): void;
  /** Lets `keyCount` more keys be written or removed, then fails every write. */
  failWritesAfter(keyCount: number): void;
}

/** Like AsyncStorage on iOS, it writes key by key, so a failed `multiSet` is partly applied. */
export function createMemoryStorage(items = new Map<string, string>()): MemoryStorage {
  let areReadsFailing = false;
  let remainingWriteCount = Infinity;

  function checkRead(): void {
    if (areReadsFailing) throw new Error('Storage read failed');
  }

  function writeKey(key: string, value: string | null): void {
    if (remainingWriteCount <= 0) throw new Error(`Storage write failed for key ${key}`);
    remainingWriteCount -= 1;
    if (value === null) items.delete(key);
    else items.set(key, value);
  }

  return {
    items,
    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },
    setWritesFailing(isFailing) {
      remainingWriteCount = isFailing ? 0 : Infinity;
    },
    failWritesAfter(keyCount) {
      remainingWriteCount = keyCount;
    },
    async getItem(key) {
      checkRead();
      return items.get(key) ?? null;
    },
    async getAllKeys() {
      checkRead();
      return [...items.keys()];
    },
    async multiGet(keys) {
      checkRead();
      return keys.map((key) => [key, items.get(key) ?? null]);
    },
    setItem: async (key, value) => writeKey(key, value),
    removeItem: async (key) => writeKey(key, null),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeKey(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeKey(key, null)),
  };
}
