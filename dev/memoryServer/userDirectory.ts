import type { RecordLog } from './recordLog';
import { ReplyError } from './replyError';

import type { AccountDetails } from '~/services/auth/accountApi';
import type { Clock } from '~/services/clock';

export type CodePurpose = 'magic' | 'reset' | 'confirm';

export interface MemoryUser extends AccountDetails {
  password: string | null;
  isDeleted: boolean;
  log: RecordLog;
  codes: Map<CodePurpose, { code: string; expiresAt: number; attemptCount: number }>;
}

export interface SentMail {
  email: string;
  purpose: CodePurpose;
  code: string;
}

export interface UserDirectory {
  readonly sentMails: SentMail[];
  findUser(email: string): MemoryUser | undefined;
  createUser(email: string, password: string): MemoryUser;
  deleteUser(user: MemoryUser): void;
  mailCode(user: MemoryUser, purpose: CodePurpose): void;
  /** Returns `user` if `code` is its valid code, and throws `invalid_code` otherwise. */
  consumeCode(user: MemoryUser | undefined, purpose: CodePurpose, code: string): MemoryUser;
}

const CODE_LIFETIME_MS = 15 * 60_000;
const MAX_CODE_ATTEMPT_COUNT = 5;

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function normalizeCode(code: string): string {
  return code.replace(/[\s-]/g, '').toUpperCase();
}

export function createUserDirectory(clock: Clock): UserDirectory {
  const usersByEmail = new Map<string, MemoryUser>();
  const sentMails: SentMail[] = [];
  let userCount = 0;

  return {
    sentMails,
    findUser: (email) => usersByEmail.get(normalizeEmail(email)),
    createUser(email, password) {
      if (usersByEmail.has(normalizeEmail(email))) throw new ReplyError(409, 'email_taken');
      userCount += 1;
      const user: MemoryUser = {
        userId: `ffffffff-0000-4000-8000-${String(userCount).padStart(12, '0')}`,
        email: normalizeEmail(email),
        emailConfirmed: false,
        password,
        isDeleted: false,
        log: { rows: new Map(), lastSequence: 0 },
        codes: new Map(),
      };
      usersByEmail.set(user.email, user);
      return user;
    },
    deleteUser(user) {
      user.isDeleted = true;
      usersByEmail.delete(user.email);
    },
    mailCode(user, purpose) {
      const code = `7K2M-9XQ4-${String(sentMails.length + 1).padStart(4, '0')}`;
      user.codes.set(purpose, { code, expiresAt: clock.now() + CODE_LIFETIME_MS, attemptCount: 0 });
      sentMails.push({ email: user.email, purpose, code });
    },
    consumeCode(user, purpose, code) {
      const issued = user?.codes.get(purpose);
      if (!user || !issued) throw new ReplyError(401, 'invalid_code');
      issued.attemptCount += 1;
      const isValid =
        normalizeCode(code) === normalizeCode(issued.code) &&
        issued.attemptCount <= MAX_CODE_ATTEMPT_COUNT &&
        clock.now() < issued.expiresAt;
      if (!isValid) throw new ReplyError(401, 'invalid_code');
      user.codes.delete(purpose);
      return user;
    },
  };
}
