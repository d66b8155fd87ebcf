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
import { pickDate, resumeAt, signUp } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { chooseRegion } from '~/e2e/support/setupSteps';

test('a year of 2/3 from Aberdeen with 28-day periods, fog, a course and a sick week', async ({
  page,
  openApp,
}) => {
  await test.step('4 January: sets up and plans the rota from tomorrow', async () => {
    await openApp({ isSignedIn: false, now: '2027-01-04T12:00:00Z' });
    await signUp(page, createEmail());
    await chooseRegion(page, 'Scotland');
    await tapButton(page, 'Continue');
    await chooseOption(page, '2/3');
    await tapButton(page, 'Use 1.5');
    await tapButton(page, 'Continue');
    await chooseOption(page, 'Every few weeks');
    await pickDate(page, 'A date when a period closes', '2027-01-29');
    await tapButton(page, 'Continue');
    await expect(page.getByRole('heading', { name: 'What are you starting with?' })).toBeVisible();
    await tapButton(page, 'Continue');
    await tapButton(page, 'Plan my rota');
    await pickDate(page, 'Leave home for the first trip', '2027-01-05');
    await tapButton(page, 'Save rota');
    await expectBalances(page, '0.00', '0.00');
  });

  await test.step('24 February: gets home two days late because of fog', async () => {
    await resumeAt(page, '2027-02-24T18:00:00Z');
    await tapButton(page, 'Didn’t get home on Mon 22 Feb?');
    await tapButton(page, 'One day later');
    await tapButton(page, 'Save new date');
    // 16 days on board at 1.5.
    await expectBalances(page, '24.00', '0.00');
  });

  await test.step('3 March: the payslip to 26 February matches', async () => {
    await resumeAt(page, '2027-03-03T12:00:00Z');
    await tapButton(page, /^Check your 26 Feb payslip/);
    await fillField(page, 'Days off on your payslip', '22');
    await tapButton(page, 'Save check');
    await expect(getButton(page, /^26 Feb payslip matches/)).toBeVisible();
  });

  await test.step('6 April: books a three-day course that earns leave', async () => {
    await resumeAt(page, '2027-04-06T12:00:00Z');
    await openCalendarDay(page, 'Tuesday 13 April');
    await tapButton(page, 'Training or sick');
    await chooseOption(page, 'Earn leave');
    await chooseOption(page, '3 days');
    await tapButton(page, 'Split it and save');
  });

  await test.step('adds the offshore medical as an event', async () => {
    await openCalendarDay(page, 'Friday 16 April');
    await tapButton(page, 'Add event');
    await fillField(page, 'Title', 'Offshore medical');
    await tapButton(page, 'Save event');
    await expect(getButton(page, /^Friday 16 April, home leave, 1 event/)).toBeVisible();
  });

  await test.step('29 June: is signed off sick for the first week of a trip', async () => {
    await resumeAt(page, '2027-06-29T12:00:00Z');
    await openTab(page, 'Home');
    await tapButton(page, 'Add leave');
    await tapButton(page, /^Training, sick or standby/);
    await chooseOption(page, 'Sick');
    await chooseOption(page, '7 days');
    await tapButton(page, 'Shorten it and save');
    // Fog: 2 × (1.5 + 1). Course: 3 × (1.5 + 1).
    await expectBalances(page, '12.50', '0.00');
  });

  await test.step('20 July: payroll shows one day more, so an adjustment follows', async () => {
    await resumeAt(page, '2027-07-20T12:00:00Z');
    await tapButton(page, /^Check your 16 Jul payslip/);
    // The ledger has 12.5 + 7 × 1.5 − 4 = 19.
    await fillField(page, 'Days off on your payslip', '20');
    await tapButton(page, 'Adjust Days off by +1.00');
    await tapButton(page, 'Save adjustment');
    await expect(getButton(page, /^16 Jul payslip matches/)).toBeVisible();
    await expectBalances(page, '16.00', '0.00');
  });

  await test.step('31 December: shares the rota', async () => {
    await resumeAt(page, '2027-12-31T12:00:00Z');
    // 3 at the end of each cycle + 11 days at 1.5.
    await expectBalances(page, '19.50', '0.00');
    await openTab(page, 'Settings');
    await tapButton(page, /^Export/);
    const calendarText = await readSharedFile(page, 'Share rota');
    expect(calendarText.match(/SUMMARY:Offshore\r\n/g)).toHaveLength(11);
    expect(calendarText).toContain('SUMMARY:Offshore medical');
    await tapButton(page, 'Back');
  });

  await test.step('continues the rota for another year without changing a field', async () => {
    await openTab(page, 'Home');
    await tapButton(page, 'Plan rota');
    await tapButton(page, 'Save rota');
    // 11 more cycles of 35 days from 25 January 2028.
    await expect(page.getByText('Rota planned to 12 Feb 2029')).toBeVisible();
  });
});
