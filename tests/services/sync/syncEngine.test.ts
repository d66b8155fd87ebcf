import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { PORTAL_HTML } from '~/dev/standIns/faultyLink';
import { buildAccount, buildLeave, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  runWithRetries,
  START_TIME,
  startMemoryServer,
  type TestDevice,
  toTripChange,
} from '~/tests/support/testDevice';

let server: MemoryServer;
let device: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  device = await launchSignedInDevice(server, buildAccount());
});

function countRequests(route: string) {
  return device.link.routes.filter((sentRoute) => sentRoute === route).length;
}

describe('a sync', () => {
  it('is one request when nothing has changed', async () => {
    await device.syncNow();

    expect(device.link.routes).toEqual(['GET /sync']);
  });

  it('pulls before it pushes', async () => {
    await device.saveTrip(buildTrip());
    await flushPromises();

    expect(device.link.routes.slice(0, 2)).toEqual(['GET /sync', 'POST /sync']);
  });

  it('records the time at which it succeeded', async () => {
    device.clock.advanceTime(60_000);

    await device.syncNow();

    expect(device.getSyncStatus().lastSyncedAt).toBe(Date.parse(START_TIME) + 60_000);
  });

  it('keeps the account identity when its own push comes back in a pull', async () => {
    await device.saveTrip(buildTrip());
    const account = device.getAccount();

    await flushPromises();

    expect(device.getAccount()).toBe(account);
  });

  it('reads every page of a pull', async () => {
    const trips = Array.from({ length: 1200 }, () => buildTrip());

    server.writeRecords(TEST_EMAIL, trips.map(toTripChange));
    await flushPromises();

    expect(device.getTrips()).toHaveLength(1200);
    expect(countRequests('GET /sync')).toBe(3);
  });

  it('pushes at most 500 records a request', async () => {
    const trips = Array.from({ length: 501 }, () => buildTrip());

    await device.getActions().saveChanges(trips.map(toTripChange));
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toHaveLength(501);
    expect(countRequests('POST /sync')).toBe(2);
  });

  it('splits a push by size when the notes are long', async () => {
    const trips = Array.from({ length: 100 }, () => buildTrip({ note: '🚢'.repeat(500) }));

    await device.getActions().saveChanges(trips.map(toTripChange));
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toHaveLength(100);
    expect(countRequests('POST /sync')).toBe(3);
  });

  it('does not advance the cursor past records that it could not store', async () => {
    device.storage.setWritesFailing(true);
    server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip({ note: 'Remote' }))]);
    await flushPromises();
    expect(device.getSyncStatus().failureCode).toBe('storage_failed');

    device.storage.setWritesFailing(false);
    await device.launch();
    await flushPromises();

    expect(device.getTrips()).toMatchObject([{ note: 'Remote' }]);
  });
});

describe('a pending record', () => {
  it('waits offline without a request', async () => {
    const trip = buildTrip();
    device.connectivity.setOnline(false);

    await device.saveTrip(trip);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(device.getSyncStatus()).toMatchObject({
      isOnline: false,
      pendingCount: 1,
      pendingRecords: [{ record: { id: trip.id } }],
      failureCode: 'offline',
    });
    expect(device.link.routes).toEqual([]);
  });

  it('is sent on reconnect', async () => {
    device.connectivity.setOnline(false);
    await device.saveTrip(buildTrip({ note: 'Offline' }));

    device.connectivity.setOnline(true);
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ note: 'Offline' }]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, failureCode: null });
  });

  it('is sent after a restart', async () => {
    device.connectivity.setOnline(false);
    await device.saveTrip(buildTrip({ note: 'Offline' }));
    await device.getSession().stop();
    device.connectivity.setOnline(true);

    await device.launch();
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ note: 'Offline' }]);
  });

  it('is sent by the backoff timer however often the link has failed', async () => {
    device.link.setFault('lostRequest');
    await device.saveTrip(buildTrip());
    await jest.advanceTimersByTimeAsync(24 * 3_600_000);

    device.link.setFault(null);
    await jest.advanceTimersByTimeAsync(301_000);

    expect(server.getRecords(TEST_EMAIL).trips).toHaveLength(1);
  });

  it('stays pending when it is edited while its push is in flight', async () => {
    const trip = buildTrip({ note: 'First' });
    const releaseReplies = device.link.holdReplies('POST /sync');
    await device.saveTrip(trip);
    await flushPromises();

    await device.saveTrip({ ...trip, note: 'Second' });
    device.connectivity.setOnline(false);
    releaseReplies();
    await flushPromises();

    expect(device.getTrips()).toMatchObject([{ note: 'Second' }]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, conflicts: [] });
  });

  it('does not conflict with its own earlier version whose reply was lost', async () => {
    const trip = buildTrip({ note: 'First' });
    device.getSession().setForeground(false);
    device.link.setFault((route) => (route === 'POST /sync' ? 'lostReply' : null));
    await runWithRetries(device.saveTrip(trip));

    device.link.setFault(null);
    await device.saveTrip({ ...trip, note: 'Second' });
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ note: 'Second' }]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, conflicts: [] });
  });

  it.each([
    [200, PORTAL_HTML],
    [302, PORTAL_HTML],
    [401, PORTAL_HTML],
    [403, PORTAL_HTML],
    [401, { code: 'login_required', message: 'Buy a data pass' }],
    [200, { results: [], conflicts: {} }],
    [408, ''],
    [429, { code: 'rate_limited', message: 'Too many requests' }],
  ])('stays pending, with the user signed in, after a %i reply of %j', async (status, body) => {
    device.link.setFault((route) => (route === 'POST /sync' ? { status, body } : null));

    await device.saveTrip(buildTrip());
    await flushPromises();

    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 1, conflicts: [] });
    expect(device.getState().status).toBe('ready');
  });

  it('is sent at once when another record of its batch is refused', async () => {
    const leave = buildLeave();
    server.setRefusal(leave.id, 'record_limit_exceeded');

    await device
      .getActions()
      .saveChanges([{ recordType: 'leave', record: leave }, toTripChange(buildTrip())]);
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL)).toMatchObject({ trips: [{}], leaves: [] });
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, unsentCount: 1 });
  });
});

describe('a change on another device', () => {
  it('arrives on a live signal', async () => {
    server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip({ note: 'Remote' }))]);
    await flushPromises();

    expect(device.getTrips()).toMatchObject([{ note: 'Remote' }]);
  });

  it('arrives on resume, after no request in the background', async () => {
    device.getSession().setForeground(false);
    server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip({ note: 'Remote' }))]);
    await flushPromises();
    expect(device.link.routes).toEqual([]);

    device.getSession().setForeground(true);
    await flushPromises();

    expect(device.getTrips()).toMatchObject([{ note: 'Remote' }]);
  });
});
