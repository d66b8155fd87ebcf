import { createMemoryNotificationScheduler } from '~/dev/standIns/memoryNotificationScheduler';
import { createSettableClock } from '~/dev/standIns/settableClock';
import { createFormatter } from '~/services/locale/formatter';
import { createReminderReconciler } from '~/services/reminders/reminderReconciler';
import { buildAccount, buildEvent } from '~/tests/support/builders';
import { BRITISH_LOCALE } from '~/tests/support/locales';

const EVENT = buildEvent({ allDay: false, time: '10:30', reminderOffsetMin: 60 });

function buildEventAccount(...events) {
  return buildAccount({ profile: { closeReminderOn: false }, events });
}

function createFixture() {
  const clock = createSettableClock('2027-03-10T12:00Z');
  const scheduler = createMemoryNotificationScheduler(clock);
  const reconciler = createReminderReconciler(scheduler, clock);
  const reconcile = (
    records,
    { canPrompt = true, phoneTimeZone = BRITISH_LOCALE.timeZone } = {}
  ) => {
    const format = createFormatter({ ...BRITISH_LOCALE, timeZone: phoneTimeZone }, 2027);
    return reconciler.reconcile({ records, format, canPrompt });
  };
  const getTitles = () => scheduler.getScheduled().map(({ title }) => title);
  return { clock, scheduler, reconciler, reconcile, getTitles };
}

describe('content', () => {
  test('an event reminder has the title, the time and the route of its day', async () => {
    const { scheduler, reconcile } = createFixture();

    await reconcile(buildEventAccount(EVENT));

    expect(scheduler.getScheduled()).toMatchObject([
      {
        timestampMs: Date.parse('2027-03-20T09:30Z'),
        title: 'Medical',
        body: expect.stringMatching(/^Sat,?\s20\sMar, 10:30$/),
        route: '/calendar?date=2027-03-20',
      },
    ]);
  });

  test("names the profile's time zone when the phone is in another", async () => {
    const { scheduler, reconcile } = createFixture();

    await reconcile(buildEventAccount(EVENT), { phoneTimeZone: 'Africa/Luanda' });

    expect(scheduler.getScheduled()[0].body).toMatch(/10:30 London time$/);
  });

  test.each([
    [0, 'Pay period closes today'],
    [1, 'Pay period closes tomorrow'],
    [3, 'Pay period closes in 3 days'],
  ])('a close reminder with a lead of %i reads "%s"', async (closeReminderLeadDays, title) => {
    const { scheduler, reconcile } = createFixture();

    await reconcile(buildAccount({ profile: { closeReminderLeadDays } }));

    expect(scheduler.getScheduled()[0]).toMatchObject({ title, route: '/payslips/2027-03-25' });
  });
});

describe('reconciling', () => {
  test('cancels the reminder of a deleted event', async () => {
    const { reconcile, getTitles } = createFixture();
    await reconcile(buildEventAccount(EVENT));

    await reconcile(buildEventAccount());

    expect(getTitles()).toEqual([]);
  });

  test('replaces the reminder of a renamed event', async () => {
    const { reconcile, getTitles } = createFixture();
    await reconcile(buildEventAccount(EVENT));

    await reconcile(buildEventAccount({ ...EVENT, title: 'Dentist' }));

    expect(getTitles()).toEqual(['Dentist']);
  });

  test('moves the reminder of a moved event', async () => {
    const { scheduler, reconcile } = createFixture();
    await reconcile(buildEventAccount(EVENT));

    await reconcile(buildEventAccount({ ...EVENT, time: '15:00' }));

    expect(scheduler.getScheduled()).toMatchObject([
      { timestampMs: Date.parse('2027-03-20T14:00Z') },
    ]);
  });

  test('schedules nothing again when nothing changed', async () => {
    const { scheduler, reconcile } = createFixture();
    await reconcile(buildAccount());
    const scheduleSpy = jest.spyOn(scheduler, 'schedule');

    await reconcile(buildAccount());

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test('refills an emptied scheduler', async () => {
    const { scheduler, reconcile, getTitles } = createFixture();
    await reconcile(buildEventAccount(EVENT));
    await scheduler.cancelAll();

    await reconcile(buildEventAccount(EVENT));

    expect(getTitles()).toEqual(['Medical']);
  });

  test('keeps a due reminder that an inexact alarm has not delivered yet', async () => {
    const { clock, scheduler, reconcile } = createFixture();
    await reconcile(buildEventAccount(EVENT));
    jest.spyOn(scheduler, 'getScheduledIds').mockResolvedValue(await scheduler.getScheduledIds());
    clock.setTime('2027-03-20T09:40Z');

    await reconcile(buildEventAccount(EVENT));

    expect(scheduler.getDelivered()).toMatchObject([{ title: 'Medical' }]);
  });

  test('overlapping calls end in the state of the last call', async () => {
    const { reconcile, getTitles } = createFixture();

    await Promise.all([reconcile(buildAccount()), reconcile(buildEventAccount(EVENT))]);

    expect(getTitles()).toEqual(['Medical']);
  });

  test('cancelAll during a run leaves nothing scheduled', async () => {
    const { reconciler, reconcile, getTitles } = createFixture();

    await Promise.all([reconcile(buildAccount()), reconciler.cancelAll()]);

    expect(getTitles()).toEqual([]);
  });

  test('schedules on the next run what a failed run did not', async () => {
    const { scheduler, reconcile, getTitles } = createFixture();
    jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
    await expect(reconcile(buildEventAccount(EVENT))).rejects.toThrow('Simulated failure');

    await reconcile(buildEventAccount(EVENT));

    expect(getTitles()).toEqual(['Medical']);
  });
});

describe('permission', () => {
  test('is not requested while no reminder is needed', async () => {
    const { scheduler, reconcile } = createFixture();

    await reconcile(buildEventAccount());

    expect(scheduler.promptCount).toBe(0);
  });

  test('is not requested when canPrompt is false', async () => {
    const { scheduler, reconcile } = createFixture();

    await reconcile(buildEventAccount(EVENT), { canPrompt: false });

    expect(scheduler.promptCount).toBe(0);
  });

  test('is requested once, even when refused', async () => {
    const { scheduler, reconcile } = createFixture();
    scheduler.promptAnswer = 'denied';

    await reconcile(buildEventAccount(EVENT));
    await reconcile(buildEventAccount(EVENT));

    expect(scheduler.promptCount).toBe(1);
  });

  test('a reminder whose time passes during the prompt does not block later ones', async () => {
    const { clock, scheduler, reconcile, getTitles } = createFixture();
    jest.spyOn(scheduler, 'requestPermission').mockImplementation(async () => {
      clock.setTime('2027-03-20T09:31Z');
      return 'granted';
    });
    const laterEvent = buildEvent({ ...EVENT, id: 'later', title: 'Dentist', time: '15:00' });

    await reconcile(buildEventAccount(EVENT, laterEvent));

    expect(getTitles()).toEqual(['Dentist']);
  });

  test('reminders are scheduled again once exact alarms are allowed', async () => {
    const { scheduler, reconcile } = createFixture();
    scheduler.permission = 'grantedInexact';
    await reconcile(buildEventAccount(EVENT));
    const scheduleSpy = jest.spyOn(scheduler, 'schedule');
    scheduler.permission = 'granted';

    await reconcile(buildEventAccount(EVENT));

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
  });
});
