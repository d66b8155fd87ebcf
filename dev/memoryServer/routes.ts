import pick from 'lodash/pick';

import { pullRecords, pushRecords } from './recordLog';
import { ReplyError } from './replyError';
import type { SessionRegistry } from './sessionRegistry';
import type { CodePurpose, MemoryUser, UserDirectory } from './userDirectory';

import { newPasswordSchema } from '~/domain/input';
import type { RefusalReason } from '~/services/serviceError';
import type { RecordVersion } from '~/services/store/recordVersions';
import type { RecordSet } from '~/services/sync/recordSet';

export interface RouteRequest {
  /** Each route reads only its own fields. */
  body: Record<'email' | 'password' | 'code' | 'refreshToken', string> & RecordSet;
  since?: string;
  accessToken: string;
}

export type RouteReply = [status: number, body?: object];
export type Routes = Record<string, (request: RouteRequest) => RouteReply>;

function checkPassword(password: string): void {
  if (!newPasswordSchema.safeParse(password).success) throw new ReplyError(422, 'invalid_request');
}

function getDetails(user: MemoryUser): object {
  return pick(user, 'userId', 'email', 'emailConfirmed');
}

export function createRoutes(
  users: UserDirectory,
  sessions: SessionRegistry,
  findRefusalReason: (record: RecordVersion) => RefusalReason | null
): Routes {
  function withUser(
    handle: (user: MemoryUser, request: RouteRequest) => RouteReply
  ): Routes[string] {
    return (request) => handle(sessions.authenticate(request.accessToken).user, request);
  }

  function mailCodeIfRegistered(email: string, purpose: CodePurpose): RouteReply {
    const user = users.findUser(email);
    if (user) users.mailCode(user, purpose);
    return [202];
  }

  return {
    'POST /auth/signup': ({ body }) => {
      checkPassword(body.password);
      const user = users.createUser(body.email, body.password);
      users.mailCode(user, 'confirm');
      return [200, sessions.createSession(user)];
    },
    'POST /auth/login': ({ body }) => {
      const user = users.findUser(body.email);
      if (user?.password !== body.password) throw new ReplyError(401, 'invalid_credentials');
      return [200, sessions.createSession(user)];
    },
    'POST /auth/refresh': ({ body }) => [200, sessions.refreshSession(body.refreshToken)],
    'POST /auth/logout': ({ body }) => {
      sessions.revokeByRefreshToken(body.refreshToken);
      return [204];
    },
    'POST /auth/magic': ({ body }) => mailCodeIfRegistered(body.email, 'magic'),
    'POST /auth/magic/confirm': ({ body }) => {
      const user = users.consumeCode(users.findUser(body.email), 'magic', body.code);
      if (!user.emailConfirmed) {
        user.password = null;
        user.emailConfirmed = true;
        sessions.revokeSessions(user);
      }
      return [200, { ...sessions.createSession(user), passwordRemoved: user.password === null }];
    },
    'POST /auth/reset': ({ body }) => mailCodeIfRegistered(body.email, 'reset'),
    'POST /auth/reset/confirm': ({ body }) => {
      checkPassword(body.password);
      const user = users.consumeCode(users.findUser(body.email), 'reset', body.code);
      user.password = body.password;
      user.emailConfirmed = true;
      sessions.revokeSessions(user);
      return [200, sessions.createSession(user)];
    },
    'POST /auth/email/resend': withUser((user) => {
      if (!user.emailConfirmed) users.mailCode(user, 'confirm');
      return [202];
    }),
    'POST /auth/email/confirm': withUser((user, { body }) => {
      if (!user.emailConfirmed) users.consumeCode(user, 'confirm', body.code);
      user.emailConfirmed = true;
      return [200, getDetails(user)];
    }),
    'GET /account': withUser((user) => [200, getDetails(user)]),
    'DELETE /account': withUser((user) => {
      users.deleteUser(user);
      sessions.revokeSessions(user);
      return [204];
    }),
    'GET /sync': withUser((user, { since }) => [200, pullRecords(user.log, since)]),
    'POST /sync': withUser((user, { body }) => {
      const previousSequence = user.log.lastSequence;
      const reply = pushRecords(user.log, body, findRefusalReason);
      if (user.log.lastSequence > previousSequence) sessions.signalChange(user);
      return [200, reply];
    }),
    'PUT /push-token': withUser(() => [204]),
    'DELETE /push-token': withUser(() => [204]),
    'GET /health': () => [200, { status: 'ok' }],
  };
}
