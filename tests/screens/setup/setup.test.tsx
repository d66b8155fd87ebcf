import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import {
  selectChoice,
  pickDate,
  pressButton,
  advanceTimers,
  typeText,
} from '~/tests/support/actions';
import { AMERICAN_LOCALE, NORWEGIAN_LOCALE } from '~/tests/support/locales';
import { renderApp } from '~/tests/support/renderApp';

const RATE = 'Days off per day on board';
const STEP_NUMBERS = { region: 1, rate: 2, period: 3, opening: 4, summary: 5 };

/** Opens Setup on 10 March 2027 and accepts the defaults up to `step`. */
async function openSetup(step: keyof typeof STEP_NUMBERS, options = {}) {
  const app = await renderApp({ account: null, locale: { countryCode: 'IE' }, ...options });
  await continueTo(step);
  return app;
}

async function continueTo(step: keyof typeof STEP_NUMBERS) {
  for (let stepNumber = getStepNumber(); stepNumber < STEP_NUMBERS[step]; stepNumber += 1) {
    await pressButton('Continue');
  }
  expect(getStepNumber()).toBe(STEP_NUMBERS[step]);
}

function getStepNumber() {
  return Number(/Step (\d)/.exec(screen.getByRole('progressbar').props['aria-label'])![1]);
}

async function finishSetup() {
  await continueTo('summary');
  await pressButton('Go to Home');
}

afterEach(() => jest.restoreAllMocks());

describe('finishing', () => {
  it('saves the default answers and opens Home', async () => {
    const app = await openSetup('summary');

    await pressButton('Go to Home');

    expect(screen.getByRole('button', { name: 'Days off: 0.00' })).toBeOnTheScreen();
    expect(app.getServerAccount().profile).toMatchObject({
      accrualRate: '1',
      vacationPerPeriod: '0',
      periodType: 'monthly',
      periodDays: null,
      closeDayOfMonth: 31,
      openingDaysOff: '0',
      openingVacation: '0',
      openingDate: '2027-03-10',
      openingFromPayslip: false,
      countryCode: 'IE',
      regionCode: null,
      timeZone: 'Europe/London',
      createdAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it('shows the disclaimer before anything is saved', async () => {
    const app = await openSetup('summary');

    expect(screen.getByText(/Your official payslip takes precedence/)).toBeOnTheScreen();
    expect(app.getServerAccount().profile).toBeNull();
  });

  it('opens Plan rota with the picked rota', async () => {
    await openSetup('rate');
    await selectChoice('2/3');
    await continueTo('summary');

    await pressButton('Plan my rota');

    expect(screen).toHavePathnameWithParams('/rota/plan?preset=2%2F3');
    expect(screen.getByRole('radio', { name: '2/3' })).toBeChecked();
  });

  it('opens Plan rota with the days of a custom rota', async () => {
    await openSetup('rate');
    await selectChoice('Custom');
    await typeText('Days on board', '10');
    await typeText('Days at home', '5');
    await continueTo('summary');

    await pressButton('Plan my rota');

    expect(screen).toHavePathnameWithParams('/rota/plan?daysOn=10&daysOff=5');
  });

  it('has Home below Plan rota', async () => {
    await openSetup('summary');
    await pressButton('Plan my rota');
    expect(screen).toHavePathname('/rota/plan');

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });

  it('finishes offline', async () => {
    const app = await openSetup('summary');
    act(() => app.services.connectivity.setOnline(false));

    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });

  it('keeps the answers after a failed write, and saves them on a retry', async () => {
    const app = await openSetup('rate');
    await typeText(RATE, '1.5');
    await continueTo('summary');
    app.services.storage.setWritesFailing(true);
    await pressButton('Plan my rota');
    expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();

    app.services.storage.setWritesFailing(false);
    await pressButton('Go to Home');

    expect(app.getServerAccount().profile?.accrualRate).toBe('1.5');
  });

  it('opens Plan rota once on a double tap', async () => {
    await openSetup('summary');
    const button = screen.getByRole('button', { name: 'Plan my rota' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });
});

describe('moving between steps', () => {
  it('keeps typed text, valid or not, after Back', async () => {
    await openSetup('rate');
    await typeText(RATE, '1,5');
    await continueTo('period');
    await typeText('Closes on day', '4x');

    await pressButton('Back');
    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('1,5');
    await pressButton('Continue');

    expect(screen.getByLabelText('Closes on day')).toHaveDisplayValue('4x');
  });

  it('advances one step on a double tap', async () => {
    await openSetup('rate');
    const button = screen.getByRole('button', { name: 'Continue' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTimers();

    expect(getStepNumber()).toBe(3);
  });

  it('goes to the previous step on Android’s back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await openSetup('region');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await continueTo('period');
    const [, handleBack] = addListener.mock.lastCall!;

    act(() => expect(handleBack({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));

    expect(getStepNumber()).toBe(2);
  });

  it('signs out after a confirmation', async () => {
    await openSetup('rate');
    await pressButton('Sign out');

    await pressButton('Yes, sign out');

    expect(screen).toHavePathname('/auth/sign-in');
  });
});

describe('country and time zone', () => {
  it('prefills both from the phone', async () => {
    await openSetup('region', { locale: AMERICAN_LOCALE });

    expect(screen.getByRole('button', { name: 'Country, United States' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Time zone, Chicago' })).toBeOnTheScreen();
  });

  it('requires the region of a country whose holidays differ', async () => {
    await openSetup('region', { locale: { countryCode: 'GB' } });

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: /Choose your region/ })).toBeOnTheScreen();
    expect(getStepNumber()).toBe(1);
  });

  it('shows the next holiday of the chosen region', async () => {
    await openSetup('region', { locale: { countryCode: 'GB' } });

    await pressButton(/^Region, /);
    await selectChoice('Northern Ireland');

    expect(screen.getByText(/Patrick's Day/)).toBeOnTheScreen();
  });

  it('dates the opening in the chosen time zone', async () => {
    const app = await openSetup('region');
    await pressButton(/^Time zone, /);
    await typeText('Search', 'auckland');
    await selectChoice(/^Auckland/);

    await finishSetup();

    expect(app.getServerAccount().profile).toMatchObject({
      timeZone: 'Pacific/Auckland',
      openingDate: '2027-03-11',
    });
  });

  it('shows a phone’s former zone name under the current one', async () => {
    await openSetup('region', { locale: { countryCode: 'IN', timeZone: 'Asia/Calcutta' } });

    expect(screen.getByRole('button', { name: 'Time zone, Kolkata' })).toBeOnTheScreen();
  });

  it('asks for a time zone when the phone has only an offset', async () => {
    await openSetup('region', { locale: { countryCode: 'PH', timeZone: 'Etc/GMT-8' } });

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: 'Choose your time zone.' })).toBeOnTheScreen();
  });
});

describe('the rate', () => {
  it('takes a decimal comma and shows what a trip earns', async () => {
    await openSetup('rate', { locale: NORWEGIAN_LOCALE });

    await typeText(RATE, ' 1,25 ');

    expect(screen.getByLabelText('14 days on board earn 17,5 days off')).toBeOnTheScreen();
  });

  it.each([
    ['2 days', 'Use digits only, with no words or symbols.'],
    ['1,2,3', 'Use one decimal point or comma, and no thousands separator.'],
    ['2.5', 'Enter a rate from 0 to 2.'],
  ])('names what is wrong with "%s" and keeps the text', async (text, message) => {
    await openSetup('rate');
    await typeText(RATE, text);

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByLabelText(RATE)).toHaveDisplayValue(text);
  });

  it('offers the break-even rate of a 2/3 rota', async () => {
    await openSetup('rate');
    await selectChoice('2/3');

    await pressButton('Use 1.5');

    expect(screen.getByLabelText('14 days on board earn 21 days off')).toBeOnTheScreen();
  });

  it('rounds the break-even rate of a custom rota up at the sixth decimal', async () => {
    await openSetup('rate');
    await selectChoice('Custom');
    await typeText('Days on board', '21');
    await typeText('Days at home', '7');

    await pressButton('Use 0.333334');

    expect(screen.getByLabelText(RATE)).toHaveDisplayValue('0.333334');
  });

  it('says when the break-even rate is above the limit', async () => {
    await openSetup('rate');
    await selectChoice('Custom');
    await typeText('Days on board', '14');
    await typeText('Days at home', '35');

    expect(screen.getByText(/rate of 2.5, which is above the limit of 2/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });
});

describe('the pay period', () => {
  it('shows month-end closes in short months', async () => {
    await openSetup('period');

    expect(screen.getByLabelText('Your next three closes: 31 Mar, 30 Apr, 31 May')).toBeVisible();
  });

  it('shows the closes of 28-day periods', async () => {
    await openSetup('period');
    await selectChoice('Every few weeks');

    await pickDate('A date when a period closes', '2027-01-08');

    expect(screen.getByLabelText('Your next three closes: 2 Apr, 30 Apr, 28 May')).toBeVisible();
  });

  it('saves 28-day periods, ignoring bad text in the hidden monthly field', async () => {
    const app = await openSetup('period');
    await typeText('Closes on day', 'last');
    await selectChoice('Every few weeks');
    await pickDate('A date when a period closes', '2027-01-08');

    await finishSetup();

    expect(app.getServerAccount().profile).toMatchObject({
      periodType: 'interval',
      periodDays: 28,
      periodAnchor: '2027-01-08',
      closeDayOfMonth: 31,
    });
  });

  it('shows the vacation that a year adds', async () => {
    await openSetup('period');

    await typeText('Vacation added at each close', '2,08');

    expect(screen.getByLabelText('Vacation in a year 24.96 days')).toBeOnTheScreen();
  });
});

describe('opening balances', () => {
  it('preselects no source, and requires one for a balance that is not zero', async () => {
    await openSetup('opening');
    await typeText('Vacation', '3');

    await pressButton('Continue');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByRole('alert', { name: /Choose where these figures/ })).toBeOnTheScreen();
  });

  it('saves a negative balance entered with the ± button', async () => {
    const app = await openSetup('opening');
    await typeText('Days off', '4,5');
    await pressButton('Switch Days off between plus and minus');
    await selectChoice('From before the first entry I log');

    await finishSetup();

    expect(app.getServerAccount().profile).toMatchObject({
      openingDaysOff: '-4.5',
      openingFromPayslip: false,
    });
  });

  it('moves the suggested payslip date with an edit of the pay period', async () => {
    await openSetup('opening');
    await selectChoice('From my payslip for the period ending 28 Feb');

    await pressButton('Back');
    await typeText('Closes on day', '5');
    await pressButton('Continue');

    expect(screen.getByRole('radio', { name: /period ending 5 Mar$/ })).toBeChecked();
  });

  it('refuses a payslip date in the future', async () => {
    await openSetup('opening');
    await selectChoice(/^From my payslip/);
    await pickDate('Period ending', '2027-03-11');

    await pressButton('Continue');

    expect(screen.getByRole('alert', { name: /hasn’t ended yet/ })).toBeOnTheScreen();
    expect(getStepNumber()).toBe(4);
  });

  it('gives 27 days off to a user who joins mid-trip from a payslip of 20', async () => {
    await openSetup('period', { now: '2027-02-01T12:00:00Z' });
    await typeText('Closes on day', '25');
    await continueTo('opening');
    await typeText('Days off', '20');
    await selectChoice('From my payslip for the period ending 25 Jan');
    await finishSetup();

    await pressButton('Add trip');
    await pickDate('Leave home', '2027-01-13');
    await pickDate('Back home', '2027-02-09');
    await pressButton('Save trip');

    expect(screen.getByRole('button', { name: 'Days off: 27.00' })).toBeOnTheScreen();
  });
});
