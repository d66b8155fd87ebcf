export type KeyValuePair = [key: string, value: string];

/** The part of AsyncStorage that the app uses. Only a write to a single key is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: KeyValuePair[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
