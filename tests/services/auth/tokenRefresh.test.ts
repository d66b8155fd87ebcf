import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { PORTAL_HTML } from '~/dev/standIns/faultyLink';
import { buildAccount } from '~/tests/support/builders';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  runWithRetries,
  startMemoryServer,
  type TestDevice,
} from '~/tests/support/testDevice';

const ACCESS_LIFETIME_MS = 15 * 60_000;

let server: MemoryServer;
let device: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  server.seedUser({
    email: TEST_EMAIL,
    password: TEST_PASSWORD,
    account: buildAccount(),
    isEmailConfirmed: false,
  });
  device = await launchSignedInDevice(server);
});

function expireTokenOnServerOnly() {
  jest.setSystemTime(Date.now() + ACCESS_LIFETIME_MS);
}

function expireToken() {
  expireTokenOnServerOnly();
  device.clock.advanceTime(ACCESS_LIFETIME_MS);
}

it('refreshes an expired token before the request', async () => {
  expireToken();

  await device.syncNow();

  expect(device.link.routes).toEqual(['POST /auth/refresh', 'GET /sync']);
});

it('refreshes once after a 401 and repeats the request', async () => {
  expireTokenOnServerOnly();

  await device.syncNow();

  expect(device.link.routes).toEqual(['GET /sync', 'POST /auth/refresh', 'GET /sync']);
});

it('shares one refresh between concurrent 401s', async () => {
  expireTokenOnServerOnly();

  await Promise.all([device.syncNow(), device.getActions().resendConfirmation()]);

  expect(device.link.routes.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
});

it.each(['2019-01-01', '2035-01-01'])(
  'refreshes no more often when the device clock reads %s',
  async (time) => {
    device.clock.setTime(time);
    expireToken();
    await device.syncNow();
    device.link.routes.length = 0;

    await device.syncNow();

    expect(device.link.routes).toEqual(['GET /sync']);
  }
);

it('does not refresh after a 401 for a wrong mailed code', async () => {
  await expect(device.getActions().confirmEmail('WRONG')).rejects.toMatchObject({
    code: 'invalid_code',
  });

  expect(device.link.routes).toEqual(['POST /auth/email/confirm']);
});

it('stays signed in when every refresh reply is lost', async () => {
  expireToken();
  device.link.setFault('lostReply');
  await runWithRetries(device.syncNow());

  device.link.setFault(null);
  await device.syncNow();

  expect(device.getState().status).toBe('ready');
  expect(device.getSyncStatus().failureCode).toBeNull();
});

it('stays signed in when a portal answers the refresh with 401', async () => {
  expireToken();
  device.link.setFault({ status: 401, body: PORTAL_HTML });

  await device.syncNow();
  await flushPromises();

  expect(device.getState().status).toBe('ready');
});

it('stays signed in across a restart after rotated tokens could not be stored', async () => {
  device.tokenStorage.setWritesFailing(true);
  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex += 1) {
    expireToken();
    await device.syncNow();
  }

  device.tokenStorage.setWritesFailing(false);
  await device.launch();
  await flushPromises();

  expect(device.getState().status).toBe('ready');
  expect(device.getSyncStatus().failureCode).toBeNull();
});

it('signs out as expired when the refresh is refused', async () => {
  server.revokeSessions(TEST_EMAIL);
  await flushPromises();

  expect(device.getState()).toEqual({
    status: 'signedOut',
    reason: 'expired',
    lastEmail: TEST_EMAIL,
  });
  expect(await device.tokenStore.load()).toBeNull();
});

it('learns of a deleted account from the refresh', async () => {
  device.connectivity.setOnline(false);
  server.deleteUser(TEST_EMAIL);
  expireToken();

  device.connectivity.setOnline(true);
  await flushPromises();

  expect(device.getState().status).toBe('accountDeleted');
});

it('stores no token from a refresh reply that arrives after sign-out', async () => {
  expireToken();
  const releaseReplies = device.link.holdReplies('POST /auth/refresh');
  void device.syncNow();
  await flushPromises();

  await device.getActions().signOut();
  releaseReplies();
  await flushPromises();

  expect(await device.tokenStore.load()).toBeNull();
});
