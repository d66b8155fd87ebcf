import type { Page } from '@playwright/test';

import { pickDate } from '~/e2e/support/device';
import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';
import { chooseRegion, continueToStep } from '~/e2e/support/setupSteps';
import { buildAccount, buildPayRuleChange } from '~/tests/support/builders';

const RATE = 'Days off per day on board';

async function fillField(page: Page, name: string, text: string) {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.blur();
}

const tapRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).tap();
const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).tap();

/** Accepts the defaults from the first step up to `stepNumber`. */
async function skipToStep(page: Page, stepNumber: number) {
  await chooseRegion(page, 'Scotland');
  for (let nextStep = 2; nextStep <= stepNumber; nextStep += 1) {
    await continueToStep(page, nextStep);
  }
}

function buildAccountWithHistory() {
  return {
    ...buildSampleAccount(),
    payRuleChanges: [
      buildPayRuleChange({
        effectiveDate: '2027-02-01',
        accrualRate: '1.25',
        vacationPerPeriod: '2.08',
      }),
      buildPayRuleChange({
        effectiveDate: '2027-07-01',
        accrualRate: '1.5',
        vacationPerPeriod: '2',
        periodType: 'interval',
        periodDays: 28,
        periodAnchor: '2027-07-23',
      }),
    ],
  };
}

test.describe('setup', () => {
  test.beforeEach(({ openApp }) => openApp({ account: null }));

  test('region step', async ({ page, capture }) => {
    await chooseRegion(page, 'Scotland');
    await capture('setup-region');
  });

  test('missing region', async ({ page, capture }) => {
    await tapButton(page, 'Continue');
    await capture('setup-region-error');
  });

  test('region sheet', async ({ page, capture }) => {
    await tapButton(page, /^Region, /);
    await capture('setup-region-sheet');
  });

  test('country sheet', async ({ page, capture }) => {
    await tapButton(page, /^Country, /);
    await capture('setup-country-sheet');
  });

  test('time zone search', async ({ page, capture }) => {
    await tapButton(page, /^Time zone, /);
    await fillField(page, 'Search', 'brazil');
    await capture('setup-time-zone-search');
    await fillField(page, 'Search', 'Peterhead');
    await capture('setup-time-zone-no-match');
  });

  test('rate step', async ({ page, capture }) => {
    await skipToStep(page, 2);
    await tapRadio(page, '2/3');
    await capture('setup-rate');
  });

  test('rate above the limit', async ({ page, capture }) => {
    await skipToStep(page, 2);
    await tapRadio(page, 'Custom');
    await fillField(page, 'Days on board', '14');
    await fillField(page, 'Days at home', '35');
    await fillField(page, RATE, '2,5');
    await tapButton(page, 'Continue');
    await capture('setup-rate-above-limit', { isFullLength: true });
  });

  test('monthly period', async ({ page, capture }) => {
    await skipToStep(page, 3);
    await fillField(page, 'Closes on day', '25');
    await fillField(page, 'Vacation added at each close', '2.08');
    await capture('setup-period-monthly');
  });

  test('interval period', async ({ page, capture }) => {
    await skipToStep(page, 3);
    await tapRadio(page, 'Every few weeks');
    await pickDate(page, 'A date when a period closes', '2027-03-05');
    await capture('setup-period-interval');
  });

  test('opening without a source', async ({ page, capture }) => {
    await skipToStep(page, 4);
    await fillField(page, 'Days off', '25.5');
    await tapButton(page, 'Continue');
    await capture('setup-opening-error');
  });

  test('opening from before the first entry', async ({ page, capture }) => {
    await skipToStep(page, 4);
    await fillField(page, 'Days off', '12');
    await tapRadio(page, 'From before the first entry I log');
    await capture('setup-opening-first-entry');
  });

  test('failed save', async ({ page, capture }) => {
    await skipToStep(page, 5);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The storage is full.', 'QuotaExceededError');
      };
    });
    await tapButton(page, 'Go to Home');
    await expect(page.getByText('Couldn’t save to this phone')).toBeVisible();
    await capture('setup-save-failed');
  });

  test('opening from a payslip and summary', async ({ page, capture }) => {
    await skipToStep(page, 3);
    await fillField(page, 'Vacation added at each close', '2.08');
    await continueToStep(page, 4);
    await fillField(page, 'Days off', '−1234.56');
    await fillField(page, 'Vacation', '6.25');
    await tapRadio(page, /^From my payslip/);
    await capture('setup-opening-payslip');
    await continueToStep(page, 5);
    await capture('setup-summary');
  });
});

test('pay rules without history', async ({ openApp, capture }) => {
  await openApp({ account: buildAccount(), url: '/settings/pay-rules' });
  await capture('pay-rules-first-use');
});

test('pay rules with history', async ({ openApp, capture }) => {
  await openApp({ account: buildAccountWithHistory(), url: '/settings/pay-rules' });
  await capture('pay-rules-history');
});

test('pay rule change', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/pay-rules/add' });
  await pickDate(page, 'Applies from', '2027-03-01');
  await fillField(page, RATE, '1.5');
  await capture('pay-rules-from-date', { isFullLength: true });
  await tapRadio(page, 'Correct a mistake');
  await capture('pay-rules-correction');
});

test('pay rule editor', async ({ page, openApp, capture }) => {
  const account = buildAccountWithHistory();
  const user = await openApp({ account, url: '/settings/pay-rules' });
  await tapButton(page, /^From 1 Jul/);
  await expect(page.getByRole('heading', { name: 'Edit pay rules' })).toBeVisible();
  await capture('pay-rules-edit', { isFullLength: true });

  await user.pushRecords({
    payRuleChanges: [
      { ...account.payRuleChanges[1], deleted: true, updatedAt: '2027-03-10T12:00:00.000Z' },
    ],
  });
  await expect(page.getByText('Deleted on another device')).toBeVisible();
  await capture('pay-rules-deleted-elsewhere');
});

test('opening balances settings', async ({ page, openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/settings/opening-balances' });
  await fillField(page, 'Days off', '21');
  await capture('settings-opening-balances');
});

test('country and time zone settings', async ({ openApp, capture }) => {
  await openApp({ account: buildSampleAccount(), url: '/settings/region' });
  await capture('settings-region');
});
