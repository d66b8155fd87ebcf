import { createEmail } from '~/e2e/support/api';
import {
  chooseOption,
  expectBalances,
  fillField,
  getButton,
  openCalendarDay,
  openTab,
  readSharedFile,
  tapButton,
} from '~/e2e/support/crewSteps';
import { pickDate, resumeAt, setOffline, signUp } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';

const SETUP_TIME = '2027-01-08T04:00:00Z';

test.use({ locale: 'en-PH', timezoneId: 'Asia/Manila' });

test('a year of 60/30 from Manila on two devices, with six weeks offline', async ({
  page: phone,
  openApp,
  openSecondDevice,
}) => {
  const email = createEmail();

  await test.step('8 January: sets up and plans the rota with two travel days each way', async () => {
    await openApp({ isSignedIn: false, now: SETUP_TIME });
    await signUp(phone, email);
    await tapButton(phone, 'Continue');
    await chooseOption(phone, '60/30 days');
    await tapButton(phone, 'Use 0.5');
    await tapButton(phone, 'Continue');
    await fillField(phone, 'Closes on day', '31');
    await fillField(phone, 'Vacation added at each close', '2.5');
    await tapButton(phone, 'Continue');
    await expect(phone.getByRole('heading', { name: 'What are you starting with?' })).toBeVisible();
    await tapButton(phone, 'Continue');
    await tapButton(phone, 'Plan my rota');
    await pickDate(phone, 'Leave home for the first trip', '2027-01-11');
    for (const direction of ['out', 'out', 'back', 'back']) {
      await tapButton(phone, `Increase Travel days ${direction}`);
    }
    await expect(phone.getByLabel('Each cycle: +4.00')).toBeVisible();
    await tapButton(phone, 'Save rota');
  });

  const tablet = await test.step('signs in on the tablet, which stays at home', async () => {
    const page = await openSecondDevice({ email }, SETUP_TIME);
    await page.setViewportSize({ width: 820, height: 1180 });
    await expect(page.getByText('Next trip in 3 days')).toBeVisible();
    return page;
  });

  await test.step('5 February, offline since 18 January: the January payslip matches', async () => {
    await resumeAt(phone, '2027-01-18T04:00:00Z');
    await setOffline(phone, true);
    await resumeAt(phone, '2027-02-05T04:00:00Z');
    await tapButton(phone, /^Check your January payslip/);
    // 13–31 January at 0.5.
    await fillField(phone, 'Days off on your payslip', '9.5');
    await fillField(phone, 'Vacation on your payslip', '2.5');
    await tapButton(phone, 'Save check');
    await expect(getButton(phone, /^January payslip matches/)).toBeVisible();
  });

  await test.step('still offline, learns that the relief is five days late', async () => {
    await tapButton(phone, 'Crew change moved?');
    await pickDate(phone, 'New day back home', '2027-03-20');
    await tapButton(phone, 'Save new date');
    await expect(getButton(phone, '3 pending sync')).toBeVisible();
  });

  await test.step('10 February: the same trip gets a note on the tablet', async () => {
    await resumeAt(tablet, '2027-02-10T04:00:00Z');
    await openCalendarDay(tablet, 'Wednesday, February 10');
    await tapButton(tablet, /^Edit Trip/);
    await fillField(tablet, 'Note', 'Flight home via Doha');
    await tapButton(tablet, 'Save trip');
    await expect(getButton(tablet, 'Synced')).toBeVisible();
  });

  await test.step('1 March: reconnects and keeps both the new date and the note', async () => {
    await resumeAt(phone, '2027-03-01T04:00:00Z');
    await resumeAt(tablet, '2027-03-01T04:00:00Z');
    await setOffline(phone, false);
    await tapButton(phone, /^Review 1 change/);
    await tapButton(phone, 'Use this, with the other’s note');
    await tapButton(phone, 'Back');
    await expect(getButton(phone, 'Synced')).toBeVisible();
    await expectBalances(tablet, '24.00', '5.00');
    await expect(tablet.getByText('Home in 19 days')).toBeVisible();
    await openTab(tablet, 'Settings');
    await tapButton(tablet, /^Export/);
    const { account } = JSON.parse(await readSharedFile(tablet, 'Share all data'));
    expect(account.trips).toContainEqual(
      expect.objectContaining({ endDate: '2027-03-20', note: 'Flight home via Doha' })
    );
    await tapButton(tablet, 'Back');
  });

  await test.step('12 April: a cash-out on the tablet reaches the phone', async () => {
    await resumeAt(phone, '2027-04-12T04:00:00Z');
    await resumeAt(tablet, '2027-04-12T04:00:00Z');
    // 65 days on board at 0.5 − 21 at home.
    await expectBalances(tablet, '11.50', '7.50');
    await tapButton(tablet, 'Cash out');
    await fillField(tablet, 'Days to cash out', '10');
    await tapButton(tablet, 'Save cash-out');
    await expectBalances(phone, '1.50', '7.50');
  });

  await test.step('31 December: both devices agree', async () => {
    for (const device of [phone, tablet]) {
      await resumeAt(device, '2027-12-31T04:00:00Z');
      // 1.5 + 2 cycles of 4 + 30 − 21 days at home; 12 × 2.5.
      await expectBalances(device, '18.50', '30.00');
    }
  });
});
