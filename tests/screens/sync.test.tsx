import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, advanceTimers, typeText } from '~/tests/support/actions';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { renderApp, type TestApp } from '~/tests/support/renderApp';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';

const trip = buildTrip({ note: 'Original' });

async function setOnline({ services }: TestApp, isOnline: boolean) {
  await act(async () => services.connectivity.setOnline(isOnline));
  await advanceTimers();
}

async function editNoteOffline() {
  const app = await renderApp({
    account: buildAccount({ trips: [trip] }),
    url: `/trips/${trip.id}/edit`,
  });
  await setOnline(app, false);
  await typeText('Note', 'Mine');
  await pressButton('Save trip');
  return app;
}

async function openReview(app: TestApp) {
  await setOnline(app, true);
  await pressButton('1 to review');
  // Home, below the sheet, has the same row.
  fireEvent.press(screen.getAllByRole('button', { name: /Review 1 change/ }).at(-1));
  await advanceTimers();
}

async function openLostEdit() {
  const app = await editNoteOffline();
  app.server.writeRecords(
    TEST_EMAIL,
    [{ recordType: 'trip', record: { ...trip, note: 'Theirs' } }],
    '2027-03-11T00:00:00.000Z'
  );
  await openReview(app);
  return app;
}

async function openRefusedEdit() {
  const app = await editNoteOffline();
  app.server.setRefusal(trip.id, 'invalid_text');
  await openReview(app);
  return app;
}

describe('The sync badge', () => {
  test('it shows pending sync when offline with nothing to send', async () => {
    await setOnline(await renderApp(), false);
    expect(screen.getByRole('button', { name: 'Pending sync' })).toBeOnTheScreen();
  });

  test('its sheet lists an unsent change', async () => {
    await editNoteOffline();
    await pressButton('1 pending sync');
    expect(screen.getByRole('heading', { name: '1 change waiting to be sent' })).toBeOnTheScreen();
  });

  test('it clears once the change reaches the server', async () => {
    const app = await editNoteOffline();
    await setOnline(app, true);
    expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
    expect(app.getServerAccount().trips[0].note).toBe('Mine');
  });

  test('"Sync now" sends a change that an unreachable server left pending', async () => {
    const app = await editNoteOffline();
    app.services.link.setFault('lostRequest');
    await setOnline(app, true);
    await advanceTimers(2000);
    app.services.link.setFault(null);
    await pressButton('1 pending sync');
    await pressButton('Sync now');
    expect(app.getServerAccount().trips[0].note).toBe('Mine');
  });
});

describe('Conflict review', () => {
  test('it shows what differs between the versions', async () => {
    await openLostEdit();
    expect(
      screen.getAllByLabelText(/^\w+: /).map((element) => element.props['aria-label'])
    ).toEqual(['Note: Theirs', 'Note: Mine']);
  });

  test('"Keep this" keeps the other device’s version', async () => {
    const app = await openLostEdit();
    await pressButton('Keep this');
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
    expect(app.getServerAccount().trips[0].note).toBe('Theirs');
  });

  test('"Restore mine" sends this device’s version', async () => {
    const app = await openLostEdit();
    await pressButton('Restore mine');
    expect(app.getServerAccount().trips[0].note).toBe('Mine');
  });

  test('a refused record names the reason', async () => {
    await openRefusedEdit();
    expect(screen.getByText(/Its text is too long or has a broken character/)).toBeOnTheScreen();
  });

  test('a refused edit can be discarded', async () => {
    await openRefusedEdit();
    await pressButton('Discard my change');
    await pressButton('Discard');
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

test('an unsent edit survives an expired sign-in', async () => {
  const app = await editNoteOffline();
  app.server.revokeSessions(TEST_EMAIL);
  await setOnline(app, true);
  await typeText('Password', TEST_PASSWORD);
  await pressButton('Sign in');
  expect(app.getServerAccount().trips[0].note).toBe('Mine');
});

test('Undo does not overwrite a later edit from another device', async () => {
  const app = await renderApp({
    account: buildAccount({ trips: [trip] }),
    url: `/trips/${trip.id}/edit`,
  });
  await pressButton('Delete trip');
  await act(async () =>
    app.server.writeRecords(
      TEST_EMAIL,
      [{ recordType: 'trip', record: { ...trip, note: 'Theirs' } }],
      '2027-03-11T00:00:00.000Z'
    )
  );
  await advanceTimers();
  await pressButton('Undo');
  expect(app.getServerAccount().trips[0].note).toBe('Theirs');
});
