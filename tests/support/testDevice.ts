import { createTestId } from './builders';
import { seedSignedInDevice } from './seedSignedInDevice';

import { createMemoryServer, type MemoryServer } from '~/dev/memoryServer/memoryServer';
import {
  type AccountStandIns,
  createAccountStandIns,
  type ServerConnection,
} from '~/dev/standIns/accountStandIns';
import { createSettableClock } from '~/dev/standIns/settableClock';
import { createSession, type Session } from '~/services/session/session';
import type { Account, RecordChange, Trip } from '~/types/records';

export const START_TIME = '2027-03-01T08:00:00.000Z';

/** The real session, store and sync code on one set of stand-ins, without React. */
export function createTestDevice(standIns: AccountStandIns) {
  let session: Session = createSession(standIns);

  return {
    ...standIns,
    getSession: () => session,
    getActions: () => ({ ...session.accountActions, ...session.recordActions }),
    getState: () => session.state.getValue(),
    getAccount: () => session.account.getValue(),
    getTrips: () => session.account.getValue()?.trips,
    getSyncStatus: () => session.syncStatus.getValue(),
    saveTrip: (trip: Trip) => session.recordActions.saveChanges([toTripChange(trip)]),
    syncNow: () => session.recordActions.syncNow(),
    /** Starts the app, or restarts it with only what the device has stored. */
    async launch() {
      await session.stop();
      session = createSession(standIns);
      await session.start();
    },
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function toTripChange(record: Trip): RecordChange {
  return { recordType: 'trip', record };
}

export function createStandIns(server: ServerConnection): AccountStandIns {
  return createAccountStandIns(server, createSettableClock(START_TIME), createTestId);
}

/** Under fake timers: runs everything that waits for no timer. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Under fake timers: lets the HTTP client's retries run while `action` is awaited. */
export async function runWithRetries<Result>(action: Promise<Result>): Promise<Result> {
  await Promise.allSettled([action, jest.advanceTimersByTimeAsync(2000)]);
  return action;
}

export async function launchSignedOutDevice(server: ServerConnection): Promise<TestDevice> {
  const device = createTestDevice(createStandIns(server));
  await device.launch();
  return device;
}

/** Under fake timers: a running, synced device of the test user, with an empty request log. */
export async function launchSignedInDevice(
  server: MemoryServer,
  account?: Account
): Promise<TestDevice> {
  const device = createTestDevice(createStandIns(server));
  await seedSignedInDevice(device, server, { account });
  await device.launch();
  await flushPromises();
  device.link.routes.length = 0;
  return device;
}

/** Starts fake timers at `START_TIME`. The server's clock follows them, and a device's does not. */
export function startMemoryServer(): MemoryServer {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  return createMemoryServer();
}
