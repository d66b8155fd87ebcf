import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDeletion } from '~/domain/recordChanges';
import {
  selectChoice,
  pickDate,
  pressButton,
  advanceTimers,
  toggleSwitch,
  typeText,
} from '~/tests/support/actions';
import { setAppState } from '~/tests/support/appState';
import { buildAccount, buildEvent } from '~/tests/support/builders';
import { renderApp, startApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';

const ONE_MINUTE_MS = 60_000;
const EVENT = buildEvent({ allDay: false, time: '10:30', reminderOffsetMin: 60 });
const ACCOUNT = buildAccount({ profile: { closeReminderOn: false }, events: [EVENT] });

const getScheduled = (app) => app.services.notificationScheduler.getScheduled();
const getTitles = (app) => getScheduled(app).map(({ title }) => title);
const getDaySheetHeading = () => screen.getByRole('heading', { name: /^Saturday,? 20 March$/ });
const denyPrompt = (services) => (services.notificationScheduler.promptAnswer = 'denied');

async function pressFirstReminder(app) {
  act(() => app.services.notificationScheduler.pressNotification(getScheduled(app)[0]));
  await advanceTimers();
}

describe('scheduling', () => {
  test('acceptance check 9: an event 2 minutes away with an offset of 1 notifies after 1 minute', async () => {
    const event = buildEvent({ ...EVENT, reminderOffsetMin: 1 });
    const { services } = await renderApp({
      account: buildAccount({ events: [event] }),
      now: '2027-03-20T08:00:00Z',
      url: `/events/${event.id}/edit`,
    });
    await pickDate('Time', '08:02');
    await pressButton('Save event');

    services.clock.advanceTime(ONE_MINUTE_MS - 1);
    expect(services.notificationScheduler.getDelivered()).toEqual([]);
    services.clock.advanceTime(1);
    expect(services.notificationScheduler.getDelivered()).toMatchObject([{ title: 'Medical' }]);
  });

  test('an event deleted on this device loses its reminder', async () => {
    const app = await renderApp({ account: ACCOUNT, url: `/events/${EVENT.id}/edit` });
    expect(getTitles(app)).toEqual(['Medical']);

    await pressButton('Delete event');

    expect(getTitles(app)).toEqual([]);
  });

  test('an event deleted on another device loses its reminder after the sync', async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings' });
    expect(getTitles(app)).toEqual(['Medical']);

    app.server.writeRecords(TEST_EMAIL, [createDeletion('event', EVENT)]);
    await advanceTimers();

    expect(getTitles(app)).toEqual([]);
  });

  test('an emptied scheduler is refilled at start, also offline', async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings' });
    screen.unmount();
    await app.services.notificationScheduler.cancelAll();
    app.services.connectivity.setOnline(false);

    await startApp(app.services, '/settings');

    expect(getTitles(app)).toEqual(['Medical']);
  });

  test('a delivered reminder is replaced by a later one on resume', async () => {
    const app = await renderApp({ url: '/settings' });
    app.services.clock.setTime('2027-03-26T12:00:00Z');
    expect(getScheduled(app)).toHaveLength(49);

    await setAppState('active');

    expect(getScheduled(app)).toHaveLength(50);
  });

  test('an account deleted on another device loses all reminders', async () => {
    const app = await renderApp({ url: '/settings' });

    app.server.deleteUser(TEST_EMAIL);
    await advanceTimers(ONE_MINUTE_MS);

    expect(getTitles(app)).toEqual([]);
  });

  test('deleting the account cancels all reminders', async () => {
    const app = await renderApp({ url: '/settings/delete-account' });

    await typeText('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    expect(getTitles(app)).toEqual([]);
  });
});

describe('the Reminders screen', () => {
  test('a longer lead time moves the close reminder', async () => {
    const profile = { closeDayOfMonth: 31, closeReminderLeadDays: 2 };
    const app = await renderApp({ account: buildAccount({ profile }), url: '/settings/reminders' });

    await pressButton('Increase Days before');

    expect(getScheduled(app)[0].timestampMs).toBe(Date.parse('2027-03-28T08:00Z'));
    expect(screen.getByText('Reminder Sun 28 Mar, 09:00')).toBeOnTheScreen();
  });

  test('switching the close reminder off leaves only event reminders', async () => {
    const account = buildAccount({ events: [EVENT] });
    const app = await renderApp({ account, url: '/settings/reminders' });

    await toggleSwitch('Period close');

    expect(getTitles(app)).toEqual(['Medical']);
  });

  test('switching event reminders off reaches the server', async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings/reminders' });

    await toggleSwitch('Events');

    expect(app.getServerAccount().profile.eventRemindersOn).toBe(false);
    expect(screen.getByText('No reminders coming up')).toBeOnTheScreen();
  });

  test('a switch that cannot be saved stays as it was and says so', async () => {
    const app = await renderApp({ url: '/settings/reminders' });
    app.services.storage.setWritesFailing(true);

    await toggleSwitch('Events');

    expect(screen.getByRole('switch', { name: 'Events' })).toBeChecked();
    expect(screen.getByText(/^Couldn’t save this setting/)).toBeOnTheScreen();
  });

  test("names the profile's time zone when the phone is in another", async () => {
    await renderApp({ url: '/settings/reminders', locale: { timeZone: 'Asia/Manila' } });

    expect(screen.getByText('The day before, at 09:00 London time')).toBeOnTheScreen();
  });

  test('a scheduling failure offers a retry', async () => {
    const app = await renderApp({
      account: ACCOUNT,
      url: '/settings/reminders',
      prepare: ({ notificationScheduler }) =>
        jest.spyOn(notificationScheduler, 'schedule').mockRejectedValue(new Error('Refused')),
    });
    jest.mocked(app.services.notificationScheduler.schedule).mockRestore();

    await pressButton('Try again');

    expect(getTitles(app)).toEqual(['Medical']);
  });
});

describe('permission', () => {
  test.each([
    ['Sign-in', { isSignedIn: false }],
    ['Setup', { account: null }],
  ])('is not requested on %s', async (_screenName, options) => {
    const { services } = await renderApp(options);

    expect(services.notificationScheduler.promptCount).toBe(0);
  });

  test('is requested when the first reminder is saved', async () => {
    const account = buildAccount({ profile: { closeReminderOn: false } });
    const { services } = await renderApp({ account, url: '/events/add?startDate=2027-03-20' });
    await typeText('Title', 'Medical');
    await selectChoice('1 hour before');
    expect(services.notificationScheduler.promptCount).toBe(0);

    await pressButton('Save event');

    expect(services.notificationScheduler.promptCount).toBe(1);
  });

  test("a refusal shows a banner in Settings that opens the phone's settings", async () => {
    const { services } = await renderApp({ url: '/settings', prepare: denyPrompt });

    await pressButton('Open phone settings');

    expect(services.notificationScheduler.openedSettingsPages).toEqual(['notifications']);
  });

  test("allowing notifications in the phone's settings takes effect on resume", async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings', prepare: denyPrompt });
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();

    app.services.notificationScheduler.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
    expect(getTitles(app)).toEqual(['Medical']);
  });

  test('the banner goes when every reminder is switched off', async () => {
    await renderApp({ account: ACCOUNT, url: '/settings/reminders', prepare: denyPrompt });

    await toggleSwitch('Events');

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });

  test('a phone without exact alarms is offered the alarm setting', async () => {
    const { services } = await renderApp({
      url: '/settings/reminders',
      prepare: ({ notificationScheduler }) => (notificationScheduler.permission = 'grantedInexact'),
    });

    await pressButton('Allow alarms');

    expect(services.notificationScheduler.openedSettingsPages).toEqual(['exactAlarms']);
  });
});

describe('a press', () => {
  test('on a close reminder opens the payslip check of the open period', async () => {
    const app = await renderApp({ url: '/settings' });

    await pressFirstReminder(app);

    expect(screen).toHavePathname('/payslips/2027-03-25');
    expect(screen.getByText('This period is still open')).toBeOnTheScreen();
  });

  test("on an event reminder opens the event's day", async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings' });

    await pressFirstReminder(app);

    expect(getDaySheetHeading()).toBeOnTheScreen();
  });

  test('on a second reminder for the same day opens the day again', async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings' });
    await pressFirstReminder(app);
    await pressButton('Close');

    await pressFirstReminder(app);

    expect(getDaySheetHeading()).toBeOnTheScreen();
  });

  test('on an event reminder above a sub-screen returns to the existing tabs', async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/settings/about' });

    await pressFirstReminder(app);

    expect(getDaySheetHeading()).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test("at cold start opens the event's day", async () => {
    await renderApp({
      prepare: ({ notificationScheduler }) =>
        notificationScheduler.pressNotification({ route: '/calendar?date=2027-03-20' }),
    });

    expect(getDaySheetHeading()).toBeOnTheScreen();
  });

  test('at cold start opens the payslip check above Home', async () => {
    await renderApp({
      prepare: ({ notificationScheduler }) =>
        notificationScheduler.pressNotification({ route: '/payslips/2027-03-25' }),
    });
    expect(screen).toHavePathname('/payslips/2027-03-25');

    await pressButton(/^(Back|Cancel)$/);

    expect(screen).toHavePathname('/');
  });

  test('on an event reminder asks before it closes an editor with typed text', async () => {
    const app = await renderApp({ account: ACCOUNT, url: '/events/add' });
    await typeText('Title', 'Dentist');

    await pressFirstReminder(app);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });

  test('on a close reminder while an editor is open keeps the typed text', async () => {
    const app = await renderApp({ url: '/events/add' });
    await typeText('Title', 'Dentist');

    await pressFirstReminder(app);
    await pressButton(/^(Back|Cancel)$/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });
});

test('two switches changed within one storage write are both saved', async () => {
  const app = await renderApp({ url: '/settings/reminders' });

  fireEvent.press(screen.getByRole('switch', { name: 'Period close' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Events' }));
  await advanceTimers();

  expect(app.getServerAccount().profile).toMatchObject({
    closeReminderOn: false,
    eventRemindersOn: false,
  });
});
