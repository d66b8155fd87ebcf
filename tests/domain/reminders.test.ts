import * as fc from 'fast-check';

import { toDayNumber, toIsoDate } from '~/domain/dates';
import { getExpectedReminders } from '~/domain/reminders';
import { buildAccount, buildEvent, buildPayRuleChange } from '~/tests/support/builders';

const NOW = '2027-03-10T12:00Z';

function getReminders(accountFields, now = NOW) {
  return getExpectedReminders(buildAccount(accountFields), Date.parse(now));
}

function getTimes(reminders) {
  return reminders.map(({ timestampMs }) => `${new Date(timestampMs).toISOString().slice(0, 16)}Z`);
}

function getEventTimes(event, { timeZone = 'Europe/London', now = NOW } = {}) {
  const profile = { closeReminderOn: false, timeZone };
  return getTimes(getReminders({ profile, events: [buildEvent(event)] }, now));
}

function buildTimedEvent(date, time, reminderOffsetMin) {
  return buildEvent({ startDate: date, endDate: date, allDay: false, time, reminderOffsetMin });
}

describe('period-close reminders', () => {
  test('fire at 09:00 London time on the morning that the clocks go forward', () => {
    const reminders = getReminders({ profile: { closeDayOfMonth: 31, closeReminderLeadDays: 3 } });

    expect(getTimes(reminders)[0]).toBe('2027-03-28T08:00Z');
  });

  test('fire on the close day with a lead of 0', () => {
    const reminders = getReminders({ profile: { closeReminderLeadDays: 0 } });

    expect(getTimes(reminders).slice(0, 2)).toEqual(['2027-03-25T09:00Z', '2027-04-25T08:00Z']);
  });

  test('skip a close whose reminder time has passed', () => {
    const reminders = getReminders({ profile: { closeReminderLeadDays: 3 } }, '2027-03-22T09:00Z');

    expect(reminders[0]).toMatchObject({ closeDay: toDayNumber('2027-04-25') });
  });

  test('use a time zone that is a day ahead of UTC', () => {
    const profile = { timeZone: 'Pacific/Kiritimati', closeReminderLeadDays: 0 };

    expect(getTimes(getReminders({ profile }))[0]).toBe('2027-03-24T19:00Z');
  });

  test('follow a pay rule change', () => {
    const payRuleChanges = [
      buildPayRuleChange({ effectiveDate: '2027-04-01', closeDayOfMonth: 15 }),
    ];

    const reminders = getReminders({ profile: { closeReminderLeadDays: 0 }, payRuleChanges });

    expect(getTimes(reminders).slice(0, 2)).toEqual(['2027-03-25T09:00Z', '2027-04-15T08:00Z']);
  });

  test('are absent when switched off', () => {
    expect(getReminders({ profile: { closeReminderOn: false } })).toEqual([]);
  });

  test('reject a time zone that the device does not know', () => {
    expect(() => getReminders({ profile: { timeZone: 'Atlantic/Unknown' } })).toThrow(RangeError);
  });
});

describe('event reminders', () => {
  test.each([
    [0, '2027-03-20T10:30Z'],
    [1, '2027-03-20T10:29Z'],
    [60, '2027-03-20T09:30Z'],
    [10_080, '2027-03-13T10:30Z'],
  ])('fire %i minutes before the event', (offsetMinutes, expectedTime) => {
    const event = buildTimedEvent('2027-03-20', '10:30', offsetMinutes);

    expect(getEventTimes(event)).toEqual([expectedTime]);
  });

  test('count an all-day event from 09:00 on its first day', () => {
    const event = { startDate: '2027-03-20', endDate: '2027-03-22', reminderOffsetMin: 60 };

    expect(getEventTimes(event)).toEqual(['2027-03-20T08:00Z']);
  });

  test("use the profile's time zone", () => {
    const event = buildTimedEvent('2027-03-20', '10:30', 0);

    expect(getEventTimes(event, { timeZone: 'Asia/Manila' })).toEqual(['2027-03-20T02:30Z']);
  });

  test('include an event whose local date is yesterday in UTC', () => {
    const event = buildTimedEvent('2027-03-09', '23:00', 0);

    const times = getEventTimes(event, { timeZone: 'Pacific/Honolulu', now: '2027-03-10T08:00Z' });

    expect(times).toEqual(['2027-03-10T09:00Z']);
  });

  test('omit a past reminder of a future event', () => {
    expect(getEventTimes(buildTimedEvent('2027-03-10', '12:30', 60))).toEqual([]);
  });

  test('omit an event without a reminder', () => {
    expect(getEventTimes({ reminderOffsetMin: null })).toEqual([]);
  });

  test('are absent when switched off', () => {
    const profile = { closeReminderOn: false, eventRemindersOn: false };

    expect(getReminders({ profile, events: [buildEvent({ reminderOffsetMin: 0 })] })).toEqual([]);
  });
});

describe('the limit', () => {
  const events = Array.from({ length: 100 }, (_, index) =>
    buildTimedEvent('2027-03-11', '12:00', index)
  );

  test('100 future events give 50 reminders', () => {
    expect(getReminders({ events })).toHaveLength(50);
  });

  test('the next close is included after 100 earlier events', () => {
    expect(getReminders({ events }).at(-1)).toMatchObject({ closeDay: toDayNumber('2027-03-25') });
  });

  test('the soonest 49 events fill the remaining slots', () => {
    const times = getTimes(getReminders({ events }));

    expect([times[0], times[48]]).toEqual(['2027-03-11T10:21Z', '2027-03-11T11:09Z']);
  });

  test('any account gives 50 future reminders in order, with a close among them', () => {
    const eventArbitrary = fc
      .tuple(fc.integer({ min: -5, max: 20 }), fc.nat(20_000))
      .map(([dayOffset, offsetMinutes]) =>
        buildTimedEvent(toIsoDate(toDayNumber('2027-03-10') + dayOffset), '18:00', offsetMinutes)
      );

    fc.assert(
      fc.property(
        fc.array(eventArbitrary, { maxLength: 150, size: 'max' }),
        fc.nat(7),
        (events, closeReminderLeadDays) => {
          const reminders = getReminders({ profile: { closeReminderLeadDays }, events });

          const times = getTimes(reminders);
          expect(times).toHaveLength(50);
          expect(times).toEqual([...times].sort());
          expect(reminders[0].timestampMs).toBeGreaterThan(Date.parse(NOW));
          expect(reminders.map(({ kind }) => kind)).toContain('periodClose');
        }
      ),
      { seed: 1, numRuns: 40 }
    );
  });
});
