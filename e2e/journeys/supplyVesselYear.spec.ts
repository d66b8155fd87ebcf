import { createEmail } from '~/e2e/support/api';
import {
  chooseOption,
  expectBalances,
  fillField,
  getButton,
  openTab,
  readSharedFile,
  tapButton,
} from '~/e2e/support/crewSteps';
import { pickDate, resumeAt, signUp } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';

test.use({ locale: 'nb-NO', timezoneId: 'Europe/Oslo' });

test('a year of 4/4 on a Norwegian phone, from a payslip, with a promotion', async ({
  page,
  openApp,
}) => {
  await test.step('1 February: sets up from the January payslip', async () => {
    await openApp({ isSignedIn: false, now: '2027-02-01T12:00:00Z' });
    await signUp(page, createEmail());
    await tapButton(page, 'Continue');
    await chooseOption(page, '4/4');
    await tapButton(page, 'Continue');
    await fillField(page, 'Closes on day', '25');
    await fillField(page, 'Vacation added at each close', '2,08');
    await tapButton(page, 'Continue');
    await fillField(page, 'Days off', '20,5');
    await fillField(page, 'Vacation', '4,16');
    await chooseOption(page, /^From my payslip for the period ending 25/);
    await tapButton(page, 'Continue');
    await tapButton(page, 'Plan my rota');
  });

  await test.step('plans the rota from the trip that began on 13 January', async () => {
    await pickDate(page, 'Leave home for the first trip', '2027-01-13');
    await tapButton(page, 'Save rota');
    // 20.5 + 7 days on board since the payslip.
    await expectBalances(page, '27,50', '4,16');
    // Every cycle ends on 20.5 + 15 − 28.
    await expect(page.getByLabel('Safe to cash out: 7,5 days')).toBeVisible();
  });

  await test.step('1 March: the February payslip matches', async () => {
    await resumeAt(page, '2027-03-01T12:00:00Z');
    await tapButton(page, /^Check your Februar payslip/);
    // 20.5 + 15 on board − 16 at home; 4.16 + 2.08.
    await fillField(page, 'Days off on your payslip', '19,5');
    await fillField(page, 'Vacation on your payslip', '6,24');
    await tapButton(page, 'Save check');
    await expect(getButton(page, /payslip matches/)).toBeVisible();
  });

  await test.step('cashes out two and a half days', async () => {
    await tapButton(page, 'Cash out');
    await fillField(page, 'Days to cash out', '2,5');
    await tapButton(page, 'Save cash-out');
    await expectBalances(page, '13,00', '6,24');
    await expect(page.getByLabel('Safe to cash out: 5 days')).toBeVisible();
  });

  await test.step('5 July: enters a promotion that applies from 1 July', async () => {
    await resumeAt(page, '2027-07-05T12:00:00Z');
    await openTab(page, 'Settings');
    await tapButton(page, /^Pay rules/);
    await tapButton(page, 'Change pay rules');
    await pickDate(page, 'Applies from', '2027-07-01');
    await fillField(page, 'Days off per day on board', '1,25');
    await fillField(page, 'Vacation added at each close', '2,5');
    await tapButton(page, 'Save pay rules');
    await tapButton(page, 'Back');
    // 5 + 30 June at 1 + 5 days at 1.25; 4.16 + 5 × 2.08.
    await expectBalances(page, '12,25', '14,56');
  });

  await test.step('2 August: the July payslip matches at both rates', async () => {
    await resumeAt(page, '2027-08-02T12:00:00Z');
    await tapButton(page, /^Check your Juli payslip/);
    await fillField(page, 'Days off on your payslip', '37,25');
    await fillField(page, 'Vacation on your payslip', '17,06');
    await tapButton(page, 'Save check');
    await expect(getButton(page, /payslip matches/)).toBeVisible();
  });

  await test.step('takes a week of vacation in the middle of home leave', async () => {
    await tapButton(page, 'Add leave');
    await pickDate(page, 'First day', '2027-08-09');
    await tapButton(page, 'Split it and save');
  });

  await test.step('31 December: exports the ledger with decimal commas', async () => {
    await resumeAt(page, '2027-12-31T12:00:00Z');
    // 18.75 on 24 August + 2 cycles of 7 + 17 days at 1.25; 17.06 + 5 × 2.5 − 7.
    await expectBalances(page, '54,00', '22,56');
    await openTab(page, 'Settings');
    await tapButton(page, /^Export/);
    const ledgerText = await readSharedFile(page, 'Share ledger');
    expect(ledgerText).toContain('2027-07-25;Days off;On board;31,25;37,25;2027-07-01;25;1,25');
  });
});
