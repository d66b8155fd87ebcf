import { ReplyError } from './replyError';
import type { MemoryUser } from './userDirectory';

import type { TokenResponse } from '~/services/auth/accountApi';
import type { Clock } from '~/services/clock';
import type { LiveSocketHandlers } from '~/services/sync/liveSocket';
import { UNAUTHORIZED_CLOSE_CODE } from '~/services/sync/liveUpdates';

const ACCESS_LIFETIME_SECONDS = 15 * 60;
const REFRESH_LIFETIME_MS = 180 * 24 * 3_600_000;

export interface MemorySession {
  id: number;
  user: MemoryUser;
  /** The newest refresh token's number. It and the one before it are accepted. */
  generation: number;
  lastRefreshedAt: number;
  isRevoked: boolean;
  sockets: Set<LiveSocketHandlers>;
}

export interface SessionRegistry {
  createSession(user: MemoryUser): TokenResponse;
  refreshSession(refreshToken: string): TokenResponse;
  authenticate(accessToken: string): MemorySession;
  revokeByRefreshToken(refreshToken: string): void;
  revokeSessions(user: MemoryUser): void;
  signalChange(user: MemoryUser): void;
}

/** The tokens have the API's lifetimes and rotation, but no signature. */
export function createSessionRegistry(clock: Clock): SessionRegistry {
  const sessions: MemorySession[] = [];
  const accessTokens = new Map<string, { session: MemorySession; expiresAt: number }>();
  const refreshTokens = new Map<string, { session: MemorySession; generation: number }>();

  function issueTokens(session: MemorySession): TokenResponse {
    const iat = Math.floor(clock.now() / 1000);
    const claims = { iat, exp: iat + ACCESS_LIFETIME_SECONDS, jti: accessTokens.size };
    const accessToken = `header.${btoa(JSON.stringify(claims)).replace(/=/g, '')}.signature`;
    const refreshToken = `refresh-${session.id}-${session.generation}`;
    accessTokens.set(accessToken, { session, expiresAt: claims.exp * 1000 });
    refreshTokens.set(refreshToken, { session, generation: session.generation });
    session.lastRefreshedAt = clock.now();
    const { userId, email, emailConfirmed } = session.user;
    return { accessToken, refreshToken, userId, email, emailConfirmed, passwordRemoved: false };
  }

  function revokeSession(session: MemorySession): void {
    session.isRevoked = true;
    session.sockets.forEach((socket) => socket.onClose(UNAUTHORIZED_CLOSE_CODE));
    session.sockets.clear();
  }

  function listSessions(user: MemoryUser): MemorySession[] {
    return sessions.filter((session) => session.user === user);
  }

  return {
    createSession(user) {
      const session: MemorySession = {
        id: sessions.length,
        user,
        generation: 0,
        lastRefreshedAt: clock.now(),
        isRevoked: false,
        sockets: new Set(),
      };
      sessions.push(session);
      return issueTokens(session);
    },
    refreshSession(refreshToken) {
      const token = refreshTokens.get(refreshToken);
      if (token?.session.user.isDeleted) throw new ReplyError(401, 'account_deleted');
      if (
        !token ||
        token.session.isRevoked ||
        token.generation < token.session.generation - 1 ||
        clock.now() - token.session.lastRefreshedAt > REFRESH_LIFETIME_MS
      ) {
        throw new ReplyError(401, 'session_expired');
      }
      token.session.generation = token.generation + 1;
      return issueTokens(token.session);
    },
    authenticate(accessToken) {
      const token = accessTokens.get(accessToken);
      if (!token || clock.now() >= token.expiresAt) throw new ReplyError(401, 'invalid_token');
      if (token.session.user.isDeleted) throw new ReplyError(401, 'account_deleted');
      if (token.session.isRevoked) throw new ReplyError(401, 'invalid_token');
      return token.session;
    },
    revokeByRefreshToken(refreshToken) {
      const token = refreshTokens.get(refreshToken);
      if (token) revokeSession(token.session);
    },
    revokeSessions: (user) => listSessions(user).forEach(revokeSession),
    signalChange(user) {
      for (const session of listSessions(user)) {
        session.sockets.forEach((socket) => socket.onMessage('{"type":"changed"}'));
      }
    },
  };
}
