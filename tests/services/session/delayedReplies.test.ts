import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { buildAccount } from '~/tests/support/builders';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  runWithRetries,
  startMemoryServer,
  type TestDevice,
} from '~/tests/support/testDevice';

const OTHER_EMAIL = 'other@example.com';
const NEW_PASSWORD = 'a new password';

let server: MemoryServer;
let device: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  device = await launchSignedInDevice(server, buildAccount());
});

async function requestResetCode() {
  await device.getActions().requestReset(TEST_EMAIL);
  return server.getMailedCode(TEST_EMAIL, 'reset')!;
}

describe('a sign-in reply', () => {
  it('is dropped when it arrives after sign-out', async () => {
    const code = await requestResetCode();
    const releaseReplies = device.link.holdReplies('POST /auth/reset/confirm');
    const reset = device.getActions().confirmReset(TEST_EMAIL, code, NEW_PASSWORD);
    await device.getActions().signOut();

    releaseReplies();
    await Promise.allSettled([reset]);

    expect([...device.storage.items.keys(), ...device.tokenStorage.items.keys()]).toEqual([]);
  });

  it('is dropped when it arrives after another user has signed in', async () => {
    await device.getActions().signOut();
    const releaseReplies = device.link.holdReplies('POST /auth/login');
    const signIn = device.getActions().signIn(TEST_EMAIL, TEST_PASSWORD);
    await device.getActions().signUp(OTHER_EMAIL, TEST_PASSWORD);

    releaseReplies();
    await Promise.allSettled([signIn]);

    expect(device.getState()).toMatchObject({ user: { email: OTHER_EMAIL } });
  });

  it('counts when it arrives after the reset has revoked the earlier sign-in', async () => {
    const code = await requestResetCode();
    const releaseReplies = device.link.holdReplies('POST /auth/reset/confirm');
    const reset = device.getActions().confirmReset(TEST_EMAIL, code, NEW_PASSWORD);
    await flushPromises();
    expect(device.getState()).toMatchObject({ reason: 'expired' });

    releaseReplies();
    await reset;

    expect(device.getState().status).toBe('ready');
  });
});

describe('a password reset whose first reply is lost', () => {
  function loseNextReply() {
    const routeCount = device.link.routes.length;
    device.link.setFault(() => (device.link.routes.length === routeCount + 1 ? 'lostReply' : null));
  }

  it('signs in with the new password', async () => {
    const code = await requestResetCode();
    loseNextReply();

    await runWithRetries(device.getActions().confirmReset(TEST_EMAIL, code, NEW_PASSWORD));

    expect(device.getState().status).toBe('ready');
  });

  it('still reports a wrong code', async () => {
    await requestResetCode();
    loseNextReply();

    const reset = device.getActions().confirmReset(TEST_EMAIL, 'AAAA-AAAA-AAAA', NEW_PASSWORD);

    await expect(runWithRetries(reset)).rejects.toMatchObject({ code: 'invalid_code' });
  });
});
