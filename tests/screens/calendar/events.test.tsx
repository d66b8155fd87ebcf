import { act, screen } from 'expo-router/testing-library';

import {
  selectChoice,
  pickDate,
  pressButton,
  advanceTimers,
  toggleSwitch,
  typeText,
} from '~/tests/support/actions';
import { buildAccount, buildEvent } from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';

const SYNC_DELAY_MS = 2000;

function renderEditor(event, profile = {}, options = {}) {
  const account = buildAccount({ profile, events: [event] });
  return renderApp({ account, url: `/events/${event.id}/edit`, ...options });
}

async function saveEvent(app) {
  await pressButton('Save event');
  await advanceTimers(SYNC_DELAY_MS);
  return app.getServerAccount().events[0];
}

async function writeOnOtherDevice(app, record) {
  act(() => app.server.writeRecords(TEST_EMAIL, [{ recordType: 'event', record }]));
  await advanceTimers();
}

describe('event editor', () => {
  it('saves every field', async () => {
    const app = await renderApp({ url: '/events/add' });
    await typeText('Title', ' Offshore medical ');
    await pickDate('First day', '2027-03-23');
    await pickDate('Last day', '2027-03-24');
    await toggleSwitch('All day');
    await pickDate('Time', '10:30');
    await selectChoice('1 hour before');
    await typeText('Note', 'Bring ID');

    expect(await saveEvent(app)).toMatchObject({
      title: 'Offshore medical',
      startDate: '2027-03-23',
      endDate: '2027-03-24',
      allDay: false,
      time: '10:30',
      reminderOffsetMin: 60,
      note: 'Bring ID',
    });
  });

  it('shows a saved event on the calendar', async () => {
    await renderApp({ url: '/calendar?date=2027-03-16' });
    await pressButton('Add event');
    await typeText('Title', 'Dentist');

    await pressButton('Save event');

    expect(screen.getByRole('button', { name: 'Tuesday 16 March, 1 event' })).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await renderApp({ url: '/events/add' });

    await pressButton('Save event');

    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  it('refuses a last day before the first day', async () => {
    await renderEditor(buildEvent());
    await pickDate('Last day', '2027-03-19');

    await pressButton('Save event');

    expect(screen.getByText('The last day can’t be before the first day.')).toBeOnTheScreen();
  });

  it('drops the time of an event that becomes all-day', async () => {
    const app = await renderEditor(buildEvent({ allDay: false, time: '10:30' }));

    await toggleSwitch('All day');

    expect(await saveEvent(app)).toMatchObject({ allDay: true, time: null });
  });

  it('keeps a stored reminder offset that is not a preset', async () => {
    const app = await renderEditor(buildEvent({ reminderOffsetMin: 1 }));
    expect(screen.getByRole('radio', { name: '1 minute before' })).toBeChecked();

    await typeText('Title', 'Dentist');

    expect(await saveEvent(app)).toMatchObject({ title: 'Dentist', reminderOffsetMin: 1 });
  });

  it('says when the reminder will arrive', async () => {
    await renderEditor(buildEvent({ allDay: false, time: '10:30', reminderOffsetMin: 1440 }));

    expect(screen.getByText('You’ll be reminded on 19 Mar, 10:30.')).toBeOnTheScreen();
  });

  it('says when the reminder time has passed', async () => {
    await renderEditor(buildEvent({ startDate: '2027-03-12', reminderOffsetMin: 10_080 }));

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  it('says when event reminders are switched off', async () => {
    await renderEditor(buildEvent({ reminderOffsetMin: 0 }), { eventRemindersOn: false });

    expect(screen.getByText('Event reminders are switched off in Settings.')).toBeOnTheScreen();
  });

  it('explains that a reminder cannot arrive while notifications are denied', async () => {
    const prepare = ({ notificationScheduler }) => {
      notificationScheduler.permission = 'denied';
    };

    await renderEditor(buildEvent({ reminderOffsetMin: 0 }), {}, { prepare });

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
  });

  it('names the time zone when the phone is in another', async () => {
    await renderEditor(buildEvent({ allDay: false, time: '10:30' }), { timeZone: 'Asia/Manila' });

    expect(screen.getByText(/^Manila time/)).toBeOnTheScreen();
  });

  it('deletes the event', async () => {
    const app = await renderEditor(buildEvent());

    await pressButton('Delete event');
    await advanceTimers(SYNC_DELAY_MS);

    expect(app.getServerAccount().events[0].deleted).toBe(true);
  });

  it('merges an edit from another device into the fields that are unchanged here', async () => {
    const event = buildEvent();
    const app = await renderEditor(event);
    await typeText('Title', 'Dentist');

    await writeOnOtherDevice(app, { ...event, note: 'Room 4' });

    expect(await saveEvent(app)).toMatchObject({ title: 'Dentist', note: 'Room 4' });
  });

  it('restores an event that was deleted on another device when it is saved', async () => {
    const event = buildEvent();
    const app = await renderEditor(event);
    await writeOnOtherDevice(app, { ...event, deleted: true });
    expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();

    expect((await saveEvent(app)).deleted).toBe(false);
  });
});
