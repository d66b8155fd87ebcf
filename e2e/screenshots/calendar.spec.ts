import { setOffline } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import {
  buildAccount,
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildEvent,
  buildLeave,
  buildTrip,
} from '~/tests/support/builders';

const LONG_TEXT = 'Bring the survival certificate and the seaman’s book. '.repeat(10).slice(0, 500);

/** Every kind of band and mark, an overlap and a gap, in a month of six weeks. */
function buildCrowdedAccount() {
  return buildAccount({
    profile: {
      countryCode: 'NO',
      timeZone: 'Europe/Oslo',
      openingDaysOff: '-1234.56',
      closeDayOfMonth: 17,
    },
    trips: [
      buildTrip({
        startDate: '2027-05-03',
        endDate: '2027-05-17',
        travelOutDays: 2,
        travelBackDays: 1,
        note: LONG_TEXT,
      }),
    ],
    leaves: [
      buildLeave({ startDate: '2027-05-17', endDate: '2027-05-20' }),
      buildLeave({ kind: 'vacation', startDate: '2027-05-26', endDate: '2027-06-02' }),
    ],
    activities: [buildActivity({ kind: 'sick', startDate: '2027-05-21', endDate: '2027-05-21' })],
    cashOuts: [buildCashOut({ date: '2027-05-17' })],
    adjustments: [buildAdjustment({ date: '2027-05-28' })],
    events: [
      buildEvent({
        title: LONG_TEXT.slice(0, 100),
        startDate: '2027-05-16',
        endDate: '2027-05-18',
        allDay: false,
        time: '10:30',
      }),
    ],
  });
}

function tapButton(page, name) {
  return page.getByRole('button', { name }).first().tap();
}

test('month', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/calendar' });
  await capture('calendar-month', { isFullLength: true });
});

test('first use', async ({ openApp, capture }) => {
  await openApp({ url: '/calendar' });
  await capture('calendar-first-use');
});

test('crowded month and day', async ({ page, openApp, capture }) => {
  await openApp({ account: buildCrowdedAccount(), url: '/calendar', now: '2027-05-12T12:00:00Z' });
  await capture('calendar-crowded', { isFullLength: true });
  await tapButton(page, /^Monday,? 17 May/);
  await capture('calendar-day-crowded');
});

test('day sheet', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/calendar?date=2027-03-12' });
  await expect(page.getByRole('heading', { name: /12 March/ })).toBeVisible();
  await capture('calendar-day');
});

test('unlogged day', async ({ openApp, capture }) => {
  await openApp({ account: buildCrowdedAccount(), url: '/calendar?date=2027-05-24' });
  await capture('calendar-day-unlogged');
});

test('selection', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/calendar' });
  await tapButton(page, 'Select days');
  await tapButton(page, /^Thursday,? 4 March/);
  await capture('calendar-selecting');
  await tapButton(page, /^Tuesday,? 16 March/);
  await capture('calendar-range');
});

test('add sheet', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/calendar' });
  await tapButton(page, 'Add to calendar');
  await capture('calendar-add');
});

test('year', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/calendar' });
  await tapButton(page, 'Show the year');
  await capture('calendar-year');
});

test('holidays unavailable offline', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/calendar', now: '2025-09-10T12:00:00Z' });
  await setOffline(page, true);
  await expect(page.getByText('Holidays unavailable offline')).toBeVisible();
  await capture('calendar-offline');
});

test('new event with an error', async ({ page, openApp, capture }) => {
  await openApp({ url: '/events/add' });
  await capture('event-add');
  await tapButton(page, 'Save event');
  await capture('event-error');
});

test('event in another time zone', async ({ page, openApp, capture }) => {
  const event = buildEvent({
    title: 'Offshore medical',
    allDay: false,
    time: '10:30',
    reminderOffsetMin: 1,
    note: LONG_TEXT,
  });
  const account = buildAccount({ profile: { timeZone: 'Asia/Manila' }, events: [event] });
  const user = await openApp({ account, url: `/events/${event.id}/edit` });
  await capture('event-edit', { isFullLength: true });
  await user.pushRecords({
    events: [{ ...event, deleted: true, updatedAt: '2027-03-10T12:00:00.000Z' }],
  });
  await expect(page.getByText('Deleted on another device')).toBeVisible();
  await capture('event-deleted-elsewhere');
});

test('year with every kind of day', async ({ page, openApp, capture }) => {
  await openApp({ account: buildCrowdedAccount(), url: '/calendar', now: '2027-05-12T12:00:00Z' });
  await tapButton(page, 'Show the year');
  await capture('calendar-year-crowded');
});

test('year without entries', async ({ page, openApp, capture }) => {
  await openApp({ url: '/calendar' });
  await tapButton(page, 'Show the year');
  await capture('calendar-year-empty');
});
