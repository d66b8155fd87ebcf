import * as SecureStore from 'expo-secure-store';

import type { StoredTokens, TokenStore } from '~/services/auth/tokenStore';

const TOKENS_KEY = 'shoredays.tokens';

// A sync may finish after the screen locks, and a backup must not copy a sign-in to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  async load() {
    const text = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return text === null ? null : (JSON.parse(text) as StoredTokens);
  },
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
