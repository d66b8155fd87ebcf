import type { AxiosAdapter } from 'axios';
import cloneDeep from 'lodash/cloneDeep';

import { type RecordLog, storeRecord } from './recordLog';
import { findRefusalReason } from './recordRules';
import { createRoutes } from './routes';
import { createSessionRegistry } from './sessionRegistry';
import { createRoutesAdapter, createSocketOpener } from './transports';
import { type CodePurpose, createUserDirectory, type MemoryUser } from './userDirectory';

import type { Clock } from '~/services/clock';
import type { RefusalReason } from '~/services/serviceError';
import { getRecordKey } from '~/services/store/recordEntry';
import { getNextUpdatedAt, getRecordId } from '~/services/store/recordVersions';
import type { OpenLiveSocket } from '~/services/sync/liveSocket';
import { flattenRecordSet, type RecordSet, toRecordSet } from '~/services/sync/recordSet';
import type { Account, RecordChange } from '~/types/records';

export interface SeededUser {
  email: string;
  password: string;
  account?: Account | null;
  /** True by default. */
  isEmailConfirmed?: boolean;
}

/** The API without a network, a database or timers. The other members act on it directly. */
export interface MemoryServer {
  adapter: AxiosAdapter;
  openLiveSocket: OpenLiveSocket;
  /** Returns the user id. */
  seedUser(user: SeededUser): string;
  hasUser(email: string): boolean;
  /** The code in the latest such mail, if one was sent. */
  getMailedCode(email: string, purpose: CodePurpose): string | undefined;
  /** Tombstones included. */
  getRecords(email: string): Required<RecordSet>;
  /** Stores `changes` as another device's edits, and signals the live sockets. */
  writeRecords(email: string, changes: RecordChange[], updatedAt?: string): void;
  /** Makes every push of the record fail with `reason`, or accepts it again for null. */
  setRefusal(recordId: string, reason: RefusalReason | null): void;
  revokeSessions(email: string): void;
  deleteUser(email: string): void;
  createBackup(email: string): RecordLog;
  /** Like the real restore procedure, it also revokes the user's sessions. */
  restoreBackup(email: string, backup: RecordLog): void;
}

export function createMemoryServer(clock: Clock = { now: () => Date.now() }): MemoryServer {
  const users = createUserDirectory(clock);
  const sessions = createSessionRegistry(clock);
  const forcedRefusals = new Map<string, RefusalReason | null>();
  const routes = createRoutes(
    users,
    sessions,
    (record) => forcedRefusals.get(getRecordId(record)) ?? findRefusalReason(record)
  );

  function getUser(email: string): MemoryUser {
    const user = users.findUser(email);
    if (!user) throw new Error(`No user has the email ${email}`);
    return user;
  }

  return {
    adapter: createRoutesAdapter(routes),
    openLiveSocket: createSocketOpener(sessions),
    seedUser({ email, password, account, isEmailConfirmed = true }) {
      const user = users.createUser(email, password);
      user.emailConfirmed = isEmailConfirmed;
      if (!isEmailConfirmed) users.mailCode(user, 'confirm');
      flattenRecordSet(account ?? {}).forEach((record) => storeRecord(user.log, record));
      return user.userId;
    },
    hasUser: (email) => users.findUser(email) !== undefined,
    getMailedCode: (email, purpose) =>
      users.sentMails.filter((mail) => mail.email === email && mail.purpose === purpose).at(-1)
        ?.code,
    getRecords: (email) => toRecordSet([...getUser(email).log.rows.values()]),
    writeRecords(email, changes, updatedAt) {
      const user = getUser(email);
      for (const change of changes) {
        const storedRecord = user.log.rows.get(getRecordKey(change))?.record;
        const record = {
          ...change.record,
          updatedAt: updatedAt ?? getNextUpdatedAt(clock.now(), storedRecord),
        };
        storeRecord(user.log, { recordType: change.recordType, record });
      }
      sessions.signalChange(user);
    },
    setRefusal(recordId, reason) {
      forcedRefusals.set(recordId, reason);
    },
    revokeSessions: (email) => sessions.revokeSessions(getUser(email)),
    deleteUser(email) {
      const user = getUser(email);
      users.deleteUser(user);
      sessions.revokeSessions(user);
    },
    createBackup: (email) => cloneDeep(getUser(email).log),
    restoreBackup(email, backup) {
      getUser(email).log = cloneDeep(backup);
      sessions.revokeSessions(getUser(email));
    },
  };
}
