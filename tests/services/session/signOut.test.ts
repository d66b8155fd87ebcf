import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { PORTAL_HTML } from '~/dev/standIns/faultyLink';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  runWithRetries,
  startMemoryServer,
  type TestDevice,
  toTripChange,
} from '~/tests/support/testDevice';

const OTHER_EMAIL = 'other@example.com';

let server: MemoryServer;
let device: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  device = await launchSignedInDevice(server, buildAccount({ trips: [buildTrip()] }));
});

function getStoredKeys() {
  return [...device.storage.items.keys(), ...device.tokenStorage.items.keys()];
}

async function signIn(email: string) {
  await device.getActions().signIn(email, TEST_PASSWORD);
  await flushPromises();
}

describe('signing out', () => {
  it("empties the device's storage, other services' keys included", async () => {
    await device.storage.setItem('device:appearance', 'dark');

    await device.getActions().signOut();

    expect(getStoredKeys()).toEqual([]);
    expect(device.getState()).toMatchObject({ status: 'signedOut', reason: 'signedOut' });
  });

  it('unregisters the installation id and revokes the sign-in', async () => {
    await device.getActions().signOut();
    await flushPromises();

    expect(device.pushGateway.calls).toMatchObject([{ method: 'unregister' }]);
    expect(device.link.routes).toEqual(['POST /auth/logout']);
  });

  it('revokes the sign-in also when the push gateway fails', async () => {
    device.pushGateway.setFailing(true);

    await device.getActions().signOut();
    await flushPromises();

    expect(device.link.routes).toEqual(['POST /auth/logout']);
  });

  it('does not wait for the server', async () => {
    device.link.holdReplies();

    await device.getActions().signOut();

    expect(device.getState().status).toBe('signedOut');
  });

  it('drops a pull reply that arrives afterwards', async () => {
    const releaseReplies = device.link.holdReplies('GET /sync');
    server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip())]);
    await flushPromises();

    await device.getActions().signOut();
    releaseReplies();
    await flushPromises();

    expect(getStoredKeys()).toEqual([]);
    expect(device.getAccount()).toBeNull();
  });

  it('is finished by the next start when it was interrupted', async () => {
    device.storage.failWritesAfter(2);
    await expect(device.getActions().signOut()).rejects.toMatchObject({ code: 'storage_failed' });

    device.storage.setWritesFailing(false);
    await device.launch();

    expect(getStoredKeys()).toEqual([]);
  });
});

describe('an expired sign-in with an unsent record', () => {
  beforeEach(async () => {
    device.connectivity.setOnline(false);
    await device.saveTrip(buildTrip({ note: 'Unsent' }));
    server.revokeSessions(TEST_EMAIL);
    server.seedUser({ email: OTHER_EMAIL, password: TEST_PASSWORD, account: buildAccount() });
    device.connectivity.setOnline(true);
    await flushPromises();
  });

  it('remembers the address across a restart', async () => {
    await device.launch();

    expect(device.getState()).toMatchObject({ reason: 'expired', lastEmail: TEST_EMAIL });
  });

  it('sends it when the same user signs in', async () => {
    await signIn(TEST_EMAIL);

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{}, { note: 'Unsent' }]);
  });

  it('neither shows nor sends it when another user signs in', async () => {
    await signIn(OTHER_EMAIL);

    expect(device.getTrips()).toEqual([]);
    expect(server.getRecords(OTHER_EMAIL).trips).toEqual([]);
  });

  it("keeps it through another user's sign-out", async () => {
    await signIn(OTHER_EMAIL);
    await device.getActions().signOut();

    await signIn(TEST_EMAIL);

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{}, { note: 'Unsent' }]);
  });

  it('discards it with removeLocalCopy', async () => {
    await device.getActions().removeLocalCopy();

    expect(getStoredKeys()).toEqual([]);
  });
});

describe('deleting the account', () => {
  it('acceptance check 11: empties the device, and the address can no longer sign in', async () => {
    await device.getActions().deleteAccount();
    await flushPromises();

    expect(getStoredKeys()).toEqual([]);
    await expect(signIn(TEST_EMAIL)).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('never looks like a deletion on another device', async () => {
    const statuses: string[] = [];
    device.getSession().state.subscribe(() => statuses.push(device.getState().status));
    const releaseReplies = device.link.holdReplies('DELETE /account');

    void device.getActions().deleteAccount();
    await flushPromises();
    releaseReplies();
    await flushPromises();

    expect(statuses).toEqual(['signedOut']);
  });

  it('is refused offline', async () => {
    device.connectivity.setOnline(false);

    await expect(device.getActions().deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(device.getTrips()).toHaveLength(1);
  });

  it('keeps the records when a portal answers with 200', async () => {
    device.link.setFault({ status: 200, body: PORTAL_HTML });

    await expect(device.getActions().deleteAccount()).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(device.getTrips()).toHaveLength(1);
  });

  it('succeeds when the reply to the first attempt is lost', async () => {
    device.link.setFault(() => (device.link.routes.length === 1 ? 'lostReply' : null));

    await runWithRetries(device.getActions().deleteAccount());

    expect(device.getState()).toMatchObject({ status: 'signedOut', reason: 'accountDeleted' });
  });
});

describe('a second device of a deleted account', () => {
  beforeEach(async () => {
    server.deleteUser(TEST_EMAIL);
    await flushPromises();
  });

  it('says so and keeps the records readable, also after a restart', async () => {
    await device.launch();

    expect(device.getState().status).toBe('accountDeleted');
    expect(device.getTrips()).toHaveLength(1);
  });

  it('refuses an edit', async () => {
    await expect(device.saveTrip(buildTrip())).rejects.toMatchObject({ code: 'signed_out' });
  });

  it('is emptied by removeLocalCopy', async () => {
    await device.getActions().removeLocalCopy();

    expect(getStoredKeys()).toEqual([]);
    expect(device.getState()).toMatchObject({ status: 'signedOut', reason: 'accountDeleted' });
  });
});
