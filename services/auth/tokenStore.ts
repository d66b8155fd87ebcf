export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
  /** When the access token arrived, in milliseconds on the device clock. */
  receivedAt: number;
}

export interface TokenStore {
  load(): Promise<StoredTokens | null>;
  save(tokens: StoredTokens): Promise<void>;
  clear(): Promise<void>;
}
