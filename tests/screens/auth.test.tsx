import { act, screen } from 'expo-router/testing-library';

import { openTab, pressButton, advanceTimers, typeText } from '~/tests/support/actions';
import { setAppState } from '~/tests/support/appState';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';

const NEW_PASSWORD = 'a new password';
const accountWithTrip = () => buildAccount({ trips: [buildTrip({ endDate: '2027-03-05' })] });

async function signIn(email = TEST_EMAIL, password = TEST_PASSWORD) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function requestCode(entryButton: string) {
  await typeText('E-mail', TEST_EMAIL);
  await pressButton(entryButton);
  await pressButton('Send code');
}

describe('Sign-in', () => {
  test('a new device shows the account’s balance without Setup', async () => {
    await renderApp({ isSignedIn: false, account: accountWithTrip() });
    await signIn();
    expect(screen.getByRole('button', { name: 'Days off: 5.00' })).toBeOnTheScreen();
  });

  test('the address may have capitals and surrounding spaces', async () => {
    await renderApp({ isSignedIn: false });
    await signIn(` ${TEST_EMAIL.toUpperCase()} `);
    expect(screen).toHavePathname('/');
  });

  test('a wrong password is reported inline and the address stays', async () => {
    await renderApp({ isSignedIn: false });
    await signIn(TEST_EMAIL, 'wrong password');
    expect(screen.getByRole('alert')).toHaveTextContent(/address and password don’t match/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
  });

  test('a malformed address is reported under its field', async () => {
    await renderApp({ isSignedIn: false });
    await signIn('crew.example.com');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an address like name@example.com/);
  });

  test('offline, it says to connect', async () => {
    await renderApp({
      isSignedIn: false,
      prepare: (services) => services.connectivity.setOnline(false),
    });
    await signIn();
    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });

  test('a link to an account screen leads a signed-out user to Sign-in', async () => {
    await renderApp({ isSignedIn: false, url: '/trips/add' });
    expect(screen).toHavePathname('/auth/sign-in');
  });

  test('a failed first sync offers a retry and never Setup', async () => {
    const { services } = await renderApp({ isSignedIn: false, account: accountWithTrip() });
    services.link.setFault((route) => (route.includes('/sync') ? 'lostRequest' : null));
    await signIn();
    await advanceTimers(3000);
    services.link.setFault(null);
    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'Days off: 5.00' })).toBeOnTheScreen();
  });
});

describe('After an expired sign-in', () => {
  const renderExpiredSignIn = () =>
    renderApp({
      account: accountWithTrip(),
      prepare: (_services, server) => server.revokeSessions(TEST_EMAIL),
    });

  test('the entries can be removed without signing in', async () => {
    const { services } = await renderExpiredSignIn();
    await pressButton('Remove my entries from this phone');
    await pressButton('Remove');
    expect([...services.storage.items.keys()]).toEqual([]);
  });

  test('sign-out warns while the entries have not been compared with the account', async () => {
    const { services } = await renderExpiredSignIn();
    services.link.setFault((route) => (route === 'GET /sync' ? { status: 408 } : null));
    await signIn();
    await openTab('Settings');
    await pressButton('Sign out');
    expect(screen.getByText(/hasn’t finished checking/)).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  async function createAccount(email: string, password: string) {
    await renderApp({ isSignedIn: false, url: '/auth/create-account' });
    await typeText('E-mail', email);
    await typeText('Password', password);
    await pressButton('Create account');
  }

  test('a new account continues to Setup', async () => {
    await createAccount('new@example.com', NEW_PASSWORD);
    expect(screen).toHavePathname('/setup');
  });

  test('a taken address is reported inline', async () => {
    await createAccount(TEST_EMAIL, NEW_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent(/already has an account/);
  });

  test('a short password is reported with the minimum', async () => {
    await createAccount('new@example.com', 'short');
    expect(screen.getByRole('alert')).toHaveTextContent(/at least 8 characters/);
  });
});

describe('Magic link', () => {
  test('a typed code signs in', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await requestCode('E-mail me a sign-in link');
    await typeText('Code', server.getMailedCode(TEST_EMAIL, 'magic'));
    await pressButton('Sign in');
    expect(screen).toHavePathname('/');
  });

  test('a wrong code is reported inline', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode('E-mail me a sign-in link');
    await typeText('Code', 'AAAA-AAAA-AAAA');
    await pressButton('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent(/code is wrong or has expired/);
  });

  test('a paste of more than the code is reported under its field', async () => {
    await renderApp({ isSignedIn: false });
    await requestCode('E-mail me a sign-in link');
    await typeText(
      'Code',
      'Type this code into the app to sign in. 7K2M-9XQ4-TB6D It works once, for 15 minutes.'
    );
    await pressButton('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter only the code/);
  });

  test('a cold start from the link fills in the code', async () => {
    await renderApp({
      isSignedIn: false,
      url: '/auth/magic?email=crew%2Bsea%40example.com&code=7K2M-9XQ4-TB6D',
    });
    expect(screen.getByText('Continue as crew+sea@example.com.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('7K2M-9XQ4-TB6D');
  });

  test('the owner of an unconfirmed address is told that its password was removed', async () => {
    const { server } = await renderApp({ isSignedIn: false, isEmailConfirmed: false });
    await requestCode('E-mail me a sign-in link');
    await typeText('Code', server.getMailedCode(TEST_EMAIL, 'magic'));
    await pressButton('Sign in');
    await pressButton('Set a new password');
    expect(screen).toHavePathname('/auth/reset');
  });
});

describe('Password reset', () => {
  async function saveNewPassword(code: string) {
    await typeText('Code', code);
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save password');
  }

  test('a signed-out user ends on Home', async () => {
    const { server } = await renderApp({ isSignedIn: false });
    await requestCode('Forgot password?');
    await saveNewPassword(server.getMailedCode(TEST_EMAIL, 'reset'));
    expect(screen).toHavePathname('/');
  });

  test('a user whose sign-in expired ends on Home', async () => {
    const { server } = await renderApp({
      prepare: (_services, server) => server.revokeSessions(TEST_EMAIL),
    });
    await requestCode('Forgot password?');
    await saveNewPassword(server.getMailedCode(TEST_EMAIL, 'reset'));
    expect(screen).toHavePathname('/');
  });

  test('a signed-in user returns to Settings', async () => {
    const { server } = await renderApp();
    await openTab('Settings');
    await pressButton(/Change password/);
    await pressButton('Send code');
    await saveNewPassword(server.getMailedCode(TEST_EMAIL, 'reset'));
    expect(screen).toHavePathname('/settings');
  });

  test('a reply that arrives after the user has left closes no other screen', async () => {
    const { server, services } = await renderApp();
    await openTab('Settings');
    await pressButton(/Change password/);
    await pressButton('Send code');
    // Without a live socket the device does not learn that the reset revoked its sign-in.
    await setAppState('background');
    const releaseReplies = services.link.holdReplies('POST /auth/reset/confirm');
    await saveNewPassword(server.getMailedCode(TEST_EMAIL, 'reset'));
    await pressButton('Back');
    await pressButton('Delete account');

    await act(async () => releaseReplies());
    await advanceTimers();

    expect(screen).toHavePathname('/settings/delete-account');
  });

  test('a link for another address cannot switch a signed-in user’s account', async () => {
    await renderApp({ url: '/auth/reset?email=other%40example.com&code=7K2M-9XQ4-TB6D' });
    expect(screen.getByText(`Continue as ${TEST_EMAIL}.`)).toBeOnTheScreen();
  });
});

test('a typed code confirms the address', async () => {
  const { server } = await renderApp({ isEmailConfirmed: false, url: '/confirm-email' });
  await pressButton('Send a new code');
  await typeText('Code', server.getMailedCode(TEST_EMAIL, 'confirm'));
  await pressButton('Confirm address');
  expect(screen.getByRole('heading', { name: 'Address confirmed' })).toBeOnTheScreen();
});

describe('Delete account', () => {
  async function deleteAccount() {
    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');
  }

  test('the button is disabled until DELETE is typed', async () => {
    await renderApp({ url: '/settings/delete-account' });
    await typeText('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('offline, it is refused', async () => {
    await renderApp({
      url: '/settings/delete-account',
      prepare: (services) => services.connectivity.setOnline(false),
    });
    await deleteAccount();
    expect(screen.getByText('Connect to delete your account')).toBeOnTheScreen();
  });

  test('acceptance check 11: after deletion, sign-in fails and the device is empty', async () => {
    const { services } = await renderApp({
      account: accountWithTrip(),
      url: '/settings/delete-account',
    });
    await deleteAccount();
    await signIn();
    expect(screen.getByRole('alert')).toHaveTextContent(/don’t match/);
    expect([...services.storage.items.keys()]).toEqual([]);
  });
});

describe('A second device of a deleted account', () => {
  const renderDeletedAccount = () =>
    renderApp({
      account: accountWithTrip(),
      prepare: (_services, server) => server.deleteUser(TEST_EMAIL),
    });

  test('it can export its copy', async () => {
    const { services } = await renderDeletedAccount();
    await pressButton('Export my data');
    expect(JSON.parse(services.fileSharing.sharedFiles[0].content).account.trips).toHaveLength(1);
  });

  test('it can remove its copy', async () => {
    const { services } = await renderDeletedAccount();
    await pressButton('Remove from this phone');
    await pressButton('Remove');
    expect([...services.storage.items.keys()]).toEqual([]);
  });
});
