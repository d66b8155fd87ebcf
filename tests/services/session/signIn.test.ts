import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { buildAccount, buildProfile, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedOutDevice,
  runWithRetries,
  startMemoryServer,
  type TestDevice,
} from '~/tests/support/testDevice';
import type { Account } from '~/types/records';

let server: MemoryServer;
let device: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  device = await launchSignedOutDevice(server);
});

function seedUser(account?: Account, isEmailConfirmed = true) {
  return server.seedUser({ email: TEST_EMAIL, password: TEST_PASSWORD, account, isEmailConfirmed });
}

async function signIn() {
  await device.getActions().signIn(TEST_EMAIL, TEST_PASSWORD);
  await flushPromises();
}

describe('signing up', () => {
  it('leads to Setup, and saving a Profile to ready', async () => {
    await device.getActions().signUp(TEST_EMAIL, TEST_PASSWORD);
    await flushPromises();
    expect(device.getState().status).toBe('needsSetup');

    await device.getActions().saveChanges([{ recordType: 'profile', record: buildProfile() }]);

    expect(device.getState().status).toBe('ready');
  });

  it('rejects a taken address', async () => {
    seedUser();

    await expect(device.getActions().signUp(TEST_EMAIL, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'email_taken',
    });
  });

  it('succeeds when the reply to the first attempt is lost', async () => {
    device.link.setFault(() => (device.link.routes.length === 1 ? 'lostReply' : null));

    await runWithRetries(device.getActions().signUp(TEST_EMAIL, TEST_PASSWORD));

    expect(device.getState().status).toBe('needsSetup');
  });

  it("rejects somebody else's address also after a retry", async () => {
    seedUser();
    device.link.setFault(() => (device.link.routes.length === 1 ? 'lostRequest' : null));

    const signUp = device.getActions().signUp(TEST_EMAIL, 'another password');

    await expect(runWithRetries(signUp)).rejects.toMatchObject({ code: 'email_taken' });
  });
});

describe('signing in', () => {
  it('rejects a wrong password and stays signed out', async () => {
    seedUser();

    await expect(device.getActions().signIn(TEST_EMAIL, 'wrong')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    expect(device.getState()).toEqual({ status: 'signedOut', reason: 'none', lastEmail: null });
  });

  it('never offers Setup on a second device', async () => {
    seedUser(buildAccount());
    const statuses = new Set<string>();
    device.getSession().state.subscribe(() => statuses.add(device.getState().status));

    await signIn();

    expect([...statuses]).toEqual(['firstSync', 'ready']);
  });

  it('reports a failed first pull, which retryLoading repeats', async () => {
    seedUser(buildAccount());
    device.link.setFault((route) => (route === 'GET /sync' ? { status: 408 } : null));
    await signIn();
    expect(device.getState()).toMatchObject({ status: 'firstSync', errorCode: 'unreachable' });

    device.link.setFault(null);
    await device.getActions().retryLoading();

    expect(device.getState().status).toBe('ready');
  });

  it('shows no account until the last page of the first pull, also after a restart', async () => {
    seedUser(buildAccount({ trips: Array.from({ length: 600 }, () => buildTrip()) }));
    device.link.setFault(() => (device.link.routes.length > 2 ? { status: 408 } : null));
    await signIn();

    await device.launch();

    expect(device.getState().status).toBe('firstSync');
    expect(device.getAccount()).toBeNull();
  });

  it('resumes the first pull at the page that failed', async () => {
    seedUser(buildAccount({ trips: Array.from({ length: 600 }, () => buildTrip()) }));
    device.link.setFault(() => (device.link.routes.length > 2 ? { status: 408 } : null));
    await signIn();
    device.link.setFault(null);
    device.link.routes.length = 0;

    await device.getActions().retryLoading();

    expect(device.link.routes).toEqual(['GET /sync']);
    expect(device.getTrips()).toHaveLength(600);
  });

  it('rejects and stays signed out when the device cannot store the sign-in', async () => {
    seedUser();
    device.tokenStorage.setWritesFailing(true);

    await expect(signIn()).rejects.toMatchObject({ code: 'storage_failed' });
    expect(device.getState().status).toBe('signedOut');
  });

  it('registers an installation id with the push gateway', async () => {
    const userId = seedUser();

    await signIn();

    expect(device.pushGateway.calls).toEqual([
      { method: 'register', userId, token: expect.any(String), platform: 'ios' },
    ]);
  });

  it('succeeds when the push gateway fails', async () => {
    seedUser(buildAccount());
    device.pushGateway.setFailing(true);

    await signIn();

    expect(device.getState().status).toBe('ready');
  });
});

describe('mailed codes', () => {
  async function signInByMagicLink() {
    await device.getActions().requestMagicLink(TEST_EMAIL);
    const code = server.getMailedCode(TEST_EMAIL, 'magic')!;
    await device.getActions().confirmMagicLink(TEST_EMAIL, code);
    await flushPromises();
  }

  it('report a removed password until the notice is dismissed', async () => {
    seedUser(buildAccount(), false);
    await signInByMagicLink();
    await device.launch();
    expect(device.getState()).toMatchObject({ user: { wasPasswordRemoved: true } });

    await device.getActions().dismissPasswordNotice();

    expect(device.getState()).toMatchObject({ user: { wasPasswordRemoved: false } });
  });

  it('keep the user signed in after a reset on a device that was already signed in', async () => {
    seedUser(buildAccount());
    await signIn();
    await device.getActions().requestReset(TEST_EMAIL);
    const code = server.getMailedCode(TEST_EMAIL, 'reset')!;

    await device.getActions().confirmReset(TEST_EMAIL, code, 'a new password');
    await flushPromises();

    expect(device.getState().status).toBe('ready');
  });

  it('confirm the address', async () => {
    seedUser(buildAccount(), false);
    await signIn();

    await device.getActions().confirmEmail(server.getMailedCode(TEST_EMAIL, 'confirm')!);

    expect(device.getState()).toMatchObject({ user: { isEmailConfirmed: true } });
  });

  it('are resent while the address is unconfirmed', async () => {
    seedUser(buildAccount(), false);
    await signIn();
    const firstCode = server.getMailedCode(TEST_EMAIL, 'confirm');

    await device.getActions().resendConfirmation();

    expect(server.getMailedCode(TEST_EMAIL, 'confirm')).not.toBe(firstCode);
  });

  it('are not resent when another device has confirmed the address', async () => {
    seedUser(buildAccount(), false);
    await signIn();
    const otherDevice = await launchSignedOutDevice(server);
    await otherDevice.getActions().signIn(TEST_EMAIL, TEST_PASSWORD);
    await otherDevice.getActions().confirmEmail(server.getMailedCode(TEST_EMAIL, 'confirm')!);

    await device.getActions().resendConfirmation();

    expect(device.getState()).toMatchObject({ user: { isEmailConfirmed: true } });
  });
});

describe('starting the app', () => {
  beforeEach(async () => {
    seedUser(buildAccount({ trips: [buildTrip()] }));
    await signIn();
  });

  it('is ready from local data while offline', async () => {
    device.connectivity.setOnline(false);

    await device.launch();

    expect(device.getState()).toMatchObject({ status: 'ready', user: { email: TEST_EMAIL } });
    expect(device.getTrips()).toHaveLength(1);
  });

  it('is ready before any reply arrives on a slow link', async () => {
    device.link.holdReplies();

    await device.launch();

    expect(device.getState().status).toBe('ready');
  });

  it.each(['storage', 'tokenStorage'] as const)(
    'reports unreadable %s, which retryLoading reads again',
    async (storageName) => {
      device[storageName].setReadsFailing(true);
      await device.launch();
      expect(device.getState().status).toBe('storageUnreadable');

      device[storageName].setReadsFailing(false);
      await device.getActions().retryLoading();

      expect(device.getState().status).toBe('ready');
    }
  );

  it('ignores tokens that the keychain kept from an earlier installation', async () => {
    device.storage.items.clear();

    await device.launch();

    expect(device.getState()).toMatchObject({ status: 'signedOut', reason: 'none' });
  });
});
