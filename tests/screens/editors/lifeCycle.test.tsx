import { act, fireEvent, screen } from 'expo-router/testing-library';

import * as ledgerBuilder from '~/domain/ledger/buildLedger';
import { pickDate, pressButton, advanceTimers, typeText } from '~/tests/support/actions';
import {
  buildAccount,
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';
import { renderApp, type TestApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import type { Trip } from '~/types/records';

const trip = buildTrip();

function renderTripEditor() {
  return renderApp({ account: buildAccount({ trips: [trip] }), url: `/trips/${trip.id}/edit` });
}

async function saveOnOtherDevice(app: TestApp, record: Trip) {
  await act(async () => app.server.writeRecords(TEST_EMAIL, [{ recordType: 'trip', record }]));
  await advanceTimers();
}

describe('saving', () => {
  test('a double tap saves once and closes only the editor', async () => {
    const app = await renderApp({ url: '/ledger' });
    await pressButton('Add trip');

    const saveButton = screen.getByRole('button', { name: 'Save trip' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTimers();

    expect(app.getServerAccount().trips).toHaveLength(1);
    expect(screen).toHavePathname('/ledger');
  });

  test('a failed write is reported and keeps the input', async () => {
    const app = await renderApp({ url: '/trips/add' });
    await typeText('Note', 'Forties Alpha');
    app.services.storage.setWritesFailing(true);

    await pressButton('Save trip');

    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Forties Alpha');
  });

  test('a retry after a failed write saves one record', async () => {
    const app = await renderApp({ url: '/trips/add' });
    app.services.storage.setWritesFailing(true);
    await pressButton('Save trip');
    app.services.storage.setWritesFailing(false);

    await pressButton('Save trip');

    expect(app.getServerAccount().trips).toHaveLength(1);
  });
});

describe('the note', () => {
  test('saves 500 emoji', async () => {
    const app = await renderTripEditor();

    await typeText('Note', '🚁'.repeat(500));
    await pressButton('Save trip');

    expect(app.getServerAccount()).toMatchObject({ trips: [{ note: '🚁'.repeat(500) }] });
  });

  test('keeps 501 emoji in the field with a message', async () => {
    await renderTripEditor();

    await typeText('Note', '🚁'.repeat(501));
    await pressButton('Save trip');

    expect(screen.getByText(/^Use at most 500 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('🚁'.repeat(501));
  });

  test('rebuilds no ledger while it is typed', async () => {
    await renderTripEditor();
    const buildLedger = jest.spyOn(ledgerBuilder, 'buildLedger');
    await pressButton('Increase Travel days out');
    expect(buildLedger).toHaveBeenCalledTimes(1);

    await typeText('Note', 'F');
    await typeText('Note', 'Fo');

    expect(buildLedger).toHaveBeenCalledTimes(1);
    buildLedger.mockRestore();
  });
});

describe('Cancel', () => {
  test('closes an untouched form without a prompt', async () => {
    await renderTripEditor();

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });

  test('keeps the edits on Keep editing', async () => {
    await renderTripEditor();
    await typeText('Note', 'Fog');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fog');
  });

  test('saves nothing on Discard', async () => {
    const app = await renderTripEditor();
    await typeText('Note', 'Fog');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(app.getServerAccount()).toMatchObject({ trips: [{ note: '' }] });
  });

  test('prompts for input carried from the leave editor to the activity editor', async () => {
    await renderApp({ url: '/leaves/add' });
    await typeText('Note', 'Flu');
    await pressButton(/^Training, sick or standby/);

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test.each([
  ['trips', 'trips', 'Delete trip', buildTrip()],
  ['leaves', 'leaves', 'Delete leave', buildLeave()],
  ['activities', 'activities', 'Delete these days', buildActivity()],
  ['cashOuts', 'cash-outs', 'Delete cash-out', buildCashOut()],
  ['adjustments', 'adjustments', 'Delete adjustment', buildAdjustment()],
])(
  'Undo restores one of the %s after its deletion has synced',
  async (key, path, label, record) => {
    const account = buildAccount({ [key]: [record] });
    const app = await renderApp({ account, url: `/${path}/${record.id}/edit` });
    await pressButton(label);
    expect(app.getServerAccount()).toMatchObject({ [key]: [{ deleted: true }] });

    await pressButton('Undo');

    expect(app.getServerAccount()).toMatchObject({
      [key]: [{ ...record, updatedAt: expect.any(String) }],
    });
  }
);

test('Undo of a deletion is refused once a new entry has taken the days', async () => {
  const app = await renderTripEditor();
  await pressButton('Delete trip');
  await saveOnOtherDevice(app, buildTrip({ startDate: trip.startDate, endDate: trip.endDate }));

  await pressButton('Undo');

  expect(screen.getByText(/^Can’t undo/)).toBeOnTheScreen();
  expect(app.getServerAccount().trips.filter((record) => !record.deleted)).toHaveLength(1);
});

describe('a change on another device', () => {
  test('an edit is announced and fills the untouched fields', async () => {
    const app = await renderTripEditor();

    await saveOnOtherDevice(app, { ...trip, endDate: '2027-03-16' });

    expect(screen.getByText('Changed on another device')).toBeOnTheScreen();
    expect(screen.getByLabelText('Earns: +16.00')).toBeOnTheScreen();
  });

  test('Save keeps the edits of both devices', async () => {
    const app = await renderTripEditor();
    await pickDate('Back home', '2027-03-12');
    await saveOnOtherDevice(app, { ...trip, note: 'From the tablet' });

    await pressButton('Save trip');

    expect(app.getServerAccount()).toMatchObject({
      trips: [{ endDate: '2027-03-12', note: 'From the tablet' }],
    });
  });

  test('Save keeps the edit made here after two edits on the other device', async () => {
    const app = await renderTripEditor();
    await typeText('Note', 'Fog');
    await saveOnOtherDevice(app, { ...trip, endDate: '2027-03-15' });
    await saveOnOtherDevice(app, { ...trip, endDate: '2027-03-16', note: 'From the tablet' });

    await pressButton('Save trip');

    expect(app.getServerAccount()).toMatchObject({
      trips: [{ endDate: '2027-03-16', note: 'Fog' }],
    });
  });

  test('Cancel still prompts for the edits made here', async () => {
    const app = await renderTripEditor();
    await typeText('Note', 'Fog');
    await saveOnOtherDevice(app, { ...trip, endDate: '2027-03-16' });

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a deletion is announced, and Save restores the record with the edits', async () => {
    const app = await renderTripEditor();
    await typeText('Note', 'Fog');
    await saveOnOtherDevice(app, { ...trip, deleted: true });
    expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();

    await pressButton('Save trip');

    expect(app.getServerAccount()).toMatchObject({ trips: [{ note: 'Fog', deleted: false }] });
  });

  test('a link to a record that is gone says so', async () => {
    await renderApp({ url: `/trips/${trip.id}/edit` });

    expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  });
});
