import type { StoredTokens, TokenStore } from '~/services/auth/tokenStore';
import type { KeyValueStorage } from '~/services/store/keyValueStorage';

const TOKENS_KEY = 'shoredays/devTokens';

/** Keeps tokens unencrypted in `storage`, because a browser has no SecureStore. */
export function createStorageTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async load() {
      const text = await storage.getItem(TOKENS_KEY);
      return text === null ? null : (JSON.parse(text) as StoredTokens);
    },
    save: (tokens) => storage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    clear: () => storage.removeItem(TOKENS_KEY),
  };
}
