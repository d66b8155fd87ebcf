import { act, screen } from 'expo-router/testing-library';

import { createDeletion, createProfileEdit } from '~/domain/recordChanges';
import {
  selectChoice,
  pickDate,
  pressButton,
  advanceTimers,
  typeText,
} from '~/tests/support/actions';
import { buildAccount, buildPayRuleChange, buildTrip } from '~/tests/support/builders';
import { NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { removeTimeZones } from '~/tests/support/removeTimeZones';
import { renderApp, type TestApp } from '~/tests/support/renderApp';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import type { Account, PayRuleChange, RecordChange } from '~/types/records';

const RATE = 'Days off per day on board';

/** 20 days on board in January and 20 in March, at a starting rate of 0.5. */
function buildRotaAccount(payRuleChanges: PayRuleChange[] = []) {
  return buildAccount({
    profile: { accrualRate: '0.5' },
    trips: [
      buildTrip({ startDate: '2027-01-05', endDate: '2027-01-24' }),
      buildTrip({ startDate: '2027-03-01', endDate: '2027-03-20' }),
    ],
    payRuleChanges,
  });
}

const buildPromotion = () => buildPayRuleChange({ effectiveDate: '2027-03-01', accrualRate: '1' });

function openScreen(url: string, account: Account, options = {}) {
  return renderApp({ account, url, now: '2027-03-31T12:00:00Z', ...options });
}

async function openChangeForm(account: Account, options = {}) {
  const app = await openScreen('/settings/pay-rules', account, options);
  await pressButton('Change pay rules');
  return app;
}

async function writeFromOtherDevice(app: TestApp, change: RecordChange) {
  await act(async () => app.server.writeRecords(TEST_EMAIL, [change]));
  await advanceTimers();
}

function listLiveChanges(app: TestApp) {
  return app.getServerAccount().payRuleChanges.filter((change) => !change.deleted);
}

describe('changing pay rules from a date', () => {
  it('is the default, from today', async () => {
    await openChangeForm(buildRotaAccount());

    expect(screen.getByRole('radio', { name: 'From a date' })).toBeChecked();
    expect(screen.getByRole('button', { name: /^Applies from, Wed,? 31 Mar/ })).toBeOnTheScreen();
  });

  it('gives 30 for 20 days at 0.5, a change to 1.0 and 20 more days', async () => {
    await openChangeForm(buildRotaAccount());
    await pickDate('Applies from', '2027-03-01');
    await typeText(RATE, '1.0');

    await pressButton('Save pay rules');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Days off: 30.00' })).toBeOnTheScreen();
  });

  it('previews today’s balance', async () => {
    await openChangeForm(buildRotaAccount());
    await typeText(RATE, '1');

    await pickDate('Applies from', '2027-03-01');

    expect(screen.getByLabelText('Days off today, was 20.00: 30.00')).toBeOnTheScreen();
  });

  it('saves a move to 28-day periods', async () => {
    const app = await openChangeForm(buildRotaAccount());
    await selectChoice('Every few weeks');
    await pickDate('A date when a period closes', '2027-04-16');

    await pressButton('Save pay rules');

    expect(screen.getByText(/^Next close Fri,? 16 Apr/)).toBeOnTheScreen();
    expect(listLiveChanges(app)).toMatchObject([{ periodType: 'interval', periodDays: 28 }]);
  });

  it('takes the untouched fields from the rules on the chosen date', async () => {
    const july = buildPayRuleChange({ effectiveDate: '2027-07-01', accrualRate: '1.2' });
    await openChangeForm(buildRotaAccount([july]));
    await typeText('Vacation added at each close', '2.5');

    await pickDate('Applies from', '2027-09-01');

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('1.2');
    expect(screen.getByLabelText('Vacation added at each close')).toHaveDisplayValue('2.5');
  });

  it('keeps a typed rate while the date passes over rules with the same rate', async () => {
    const july = buildPayRuleChange({ effectiveDate: '2027-07-01', accrualRate: '1.2' });
    await openChangeForm(buildRotaAccount([july]));
    await typeText(RATE, '1.2');
    await pickDate('Applies from', '2027-09-01');

    await pickDate('Applies from', '2027-04-01');

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('1.2');
  });

  it('replaces a change that starts on the same date', async () => {
    const app = await openChangeForm(buildRotaAccount([buildPromotion()]));
    await pickDate('Applies from', '2027-03-01');
    await typeText(RATE, '1.5');
    expect(screen.getByRole('alert', { name: /This replaces the change/ })).toBeOnTheScreen();

    await pressButton('Save pay rules');

    expect(listLiveChanges(app)).toMatchObject([{ accrualRate: '1.5' }]);
  });

  it('cannot be saved until a rule differs', async () => {
    await openChangeForm(buildRotaAccount());

    expect(screen.getByRole('button', { name: 'Save pay rules' })).toBeDisabled();
  });

  it('shows the rate with the phone’s decimal comma', async () => {
    await openChangeForm(buildRotaAccount(), { locale: NORWEGIAN_LOCALE });

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('0,5');
  });

  it('names what is wrong with bad input and keeps the text', async () => {
    await openChangeForm(buildRotaAccount());
    await typeText('Closes on day', '32');

    await pressButton('Save pay rules');

    expect(screen.getByRole('alert', { name: 'Enter a day from 1 to 31.' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Closes on day')).toHaveDisplayValue('32');
  });

  it('asks before discarding edits', async () => {
    await openChangeForm(buildRotaAccount());
    await typeText(RATE, '1');

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('correcting a mistake', () => {
  it('edits the profile when no change applies today', async () => {
    const app = await openChangeForm(buildRotaAccount());
    await selectChoice('Correct a mistake');
    await typeText(RATE, '1');
    expect(screen.getByLabelText('Days off today, was 20.00: 40.00')).toBeOnTheScreen();

    await pressButton('Save pay rules');

    expect(app.getServerAccount()).toMatchObject({
      profile: { accrualRate: '1' },
      payRuleChanges: [],
    });
  });

  it('edits the change that applies today', async () => {
    const promotion = buildPromotion();
    const app = await openChangeForm(buildRotaAccount([promotion]));
    await selectChoice('Correct a mistake');
    await typeText(RATE, '1.5');

    await pressButton('Save pay rules');

    expect(app.getServerAccount()).toMatchObject({
      profile: { accrualRate: '0.5' },
      payRuleChanges: [{ id: promotion.id, effectiveDate: '2027-03-01', accrualRate: '1.5' }],
    });
  });

  it('can be undone', async () => {
    const app = await openChangeForm(buildRotaAccount());
    await selectChoice('Correct a mistake');
    await typeText(RATE, '1');
    await pressButton('Save pay rules');

    await pressButton('Undo');

    expect(app.getServerAccount().profile?.accrualRate).toBe('0.5');
  });
});

describe('pay rule history', () => {
  it('moves a change to another date', async () => {
    await openScreen('/settings/pay-rules', buildRotaAccount([buildPromotion()]));
    await pressButton(/^From 1 Mar/);
    await pickDate('Applies from', '2027-03-11');

    await pressButton('Save pay rules');

    expect(screen.getByRole('button', { name: /^From 11 Mar.*Current/ })).toBeOnTheScreen();
  });

  it('edits the starting rules and leaves a later change alone', async () => {
    await openScreen('/settings/pay-rules', buildRotaAccount([buildPromotion()]));
    await pressButton(/^Starting rules/);

    await typeText(RATE, '0.75');

    expect(screen.getByLabelText('Days off today, was 30.00: 35.00')).toBeOnTheScreen();
  });

  it('deletes a change, and restores it with Undo', async () => {
    await openScreen('/settings/pay-rules', buildRotaAccount([buildPromotion()]));
    await pressButton(/^From 1 Mar/);
    await pressButton('Delete this change');
    expect(screen.getByText('0.5 days off per day on board')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('1 day off per day on board')).toBeOnTheScreen();
  });

  it('Undo returns to the change that applied, of two with one date', async () => {
    const replaced = buildPromotion();
    const current = { ...buildPromotion(), accrualRate: '2', updatedAt: '2027-03-02T00:00:00Z' };
    await openScreen('/settings/pay-rules', buildRotaAccount([replaced, current]));
    await pressButton(/^From 1 Mar.*Current/);
    await typeText(RATE, '1.5');
    await pressButton('Save pay rules');

    await pressButton('Undo');

    expect(screen.getByText('2 days off per day on board')).toBeOnTheScreen();
  });

  it('says when the open change is deleted on another device', async () => {
    const promotion = buildPromotion();
    const app = await openScreen(`/pay-rules/${promotion.id}/edit`, buildRotaAccount([promotion]));

    await writeFromOtherDevice(app, createDeletion('payRuleChange', promotion));

    expect(screen.getByRole('alert', { name: /Deleted on another device/ })).toBeOnTheScreen();
  });
});

describe('opening balances', () => {
  const URL = '/settings/opening-balances';

  it('requires a source when a zero balance becomes another', async () => {
    await openScreen(URL, buildRotaAccount());
    await typeText('Days off', '12');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /Choose where these figures/ })).toBeOnTheScreen();
  });

  it('previews a payslip balance without the days that it already includes', async () => {
    await openScreen(URL, buildRotaAccount());
    await typeText('Days off', '12');
    await selectChoice(/^From my payslip/);

    await pickDate('Period ending', '2027-02-25');

    expect(screen.getByLabelText('Days off today, was 20.00: 22.00')).toBeOnTheScreen();
  });

  it('returns to the setup day when the balances are no longer from a payslip', async () => {
    const profile = { openingFromPayslip: true, openingDate: '2026-11-25', openingDaysOff: '9' };
    const app = await openScreen(URL, buildAccount({ profile }));
    await selectChoice('From before the first entry I log');

    await pressButton('Save');

    expect(app.getServerAccount().profile).toMatchObject({
      openingFromPayslip: false,
      openingDate: '2027-01-01',
    });
  });

  it('keeps another device’s edits to fields that the user did not touch', async () => {
    const account = buildAccount({ profile: { openingDaysOff: '9' } });
    const app = await openScreen(URL, account);
    await typeText('Days off', '10');
    await writeFromOtherDevice(
      app,
      createProfileEdit(account.profile, { openingVacation: '4', accrualRate: '1.5' })
    );

    await pressButton('Save');

    expect(app.getServerAccount().profile).toMatchObject({
      openingDaysOff: '10',
      openingVacation: '4',
      accrualRate: '1.5',
    });
  });
});

describe('country and time zone', () => {
  const URL = '/settings/region';

  afterEach(() => jest.restoreAllMocks());

  it('clears the region when the country changes', async () => {
    const app = await openScreen(URL, buildAccount({ profile: { regionCode: 'GB-SCT' } }));
    await pressButton(/^Country, /);
    await typeText('Search', 'phil');
    await selectChoice('Philippines');

    await pressButton('Save');

    expect(app.getServerAccount().profile).toMatchObject({ countryCode: 'PH', regionCode: null });
  });

  it('finds a time zone by its former name', async () => {
    const app = await openScreen(URL, buildAccount());
    await pressButton(/^Time zone, /);
    await typeText('Search', 'kiev');
    await selectChoice(/^Kyiv/);

    await pressButton('Save');

    expect(app.getServerAccount().profile?.timeZone).toBe('Europe/Kyiv');
  });

  it('keeps the time zone when the phone does not know the chosen one', async () => {
    await openScreen(URL, buildAccount());
    removeTimeZones('Europe/Oslo');
    await pressButton(/^Time zone, /);
    await typeText('Search', 'stavanger');

    await selectChoice(/^Oslo/);

    expect(screen.getByRole('alert', { name: /doesn’t know Oslo time/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Time zone, London' })).toBeOnTheScreen();
  });

  it('opens on an older phone when the profile has a zone’s new name', async () => {
    removeTimeZones('Europe/Kyiv');

    await openScreen(URL, buildAccount({ profile: { timeZone: 'Europe/Kyiv' } }));

    expect(screen.getByText('Today in Kyiv')).toBeOnTheScreen();
  });

  it('says what to try when a search finds nothing', async () => {
    await openScreen(URL, buildAccount());
    await pressButton(/^Time zone, /);

    await typeText('Search', 'Peterhead');

    expect(screen.getByText('Try your country, or the nearest large city.')).toBeOnTheScreen();
  });
});
