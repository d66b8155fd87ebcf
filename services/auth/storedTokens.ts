import { jwtDecode } from 'jwt-decode';

import type { TokenResponse } from './accountApi';
import type { StoredTokens } from './tokenStore';

const EXPIRY_MARGIN_MS = 30_000;

export function toStoredTokens(response: TokenResponse, nowMs: number): StoredTokens {
  const { userId, accessToken, refreshToken } = response;
  return { userId, accessToken, refreshToken, receivedAt: nowMs };
}

/** Returns Infinity for an unreadable token, which leaves the decision to the server's 401. */
function getLifetimeMs(accessToken: string): number {
  try {
    const { iat, exp } = jwtDecode(accessToken);
    return iat === undefined || exp === undefined ? Infinity : (exp - iat) * 1000;
  } catch {
    return Infinity;
  }
}

/** Compares durations, because `exp` cannot be compared with a device clock that is wrong. */
export function isAccessTokenExpired(tokens: StoredTokens, nowMs: number): boolean {
  return nowMs - tokens.receivedAt >= getLifetimeMs(tokens.accessToken) - EXPIRY_MARGIN_MS;
}
