import type { KeyValueStorage } from './store/keyValueStorage';

const APPEARANCE_KEY = 'device:appearance';

export type Appearance = 'system' | 'light' | 'dark';

/** Resolves with `system` when no choice is stored or the storage cannot be read. */
export async function loadAppearance(storage: KeyValueStorage): Promise<Appearance> {
  const value = await storage.getItem(APPEARANCE_KEY).catch(() => null);
  return value === 'light' || value === 'dark' ? value : 'system';
}

export function saveAppearance(storage: KeyValueStorage, appearance: Appearance): Promise<void> {
  return storage.setItem(APPEARANCE_KEY, appearance);
}
