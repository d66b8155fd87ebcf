import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { expect, test } from '~/e2e/support/fixtures';
import { buildSampleAccount } from '~/e2e/support/sampleAccount';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).tap();
  return (await download).path();
}

test.beforeEach(({ openApp }) =>
  openApp({ account: buildSampleAccount(), url: '/settings/export' })
);

test('the ledger tool computes the same balances from the exported records', async ({ page }) => {
  const filePath = await downloadFile(page, 'Share all data');

  const output = execFileSync('npm', ['run', '--silent', 'ledger', '--', filePath]);

  expect(JSON.parse(String(output))).toMatchObject({ daysOff: '20.5', vacation: '10.41' });
});

test('the exported rota has every trip, leave, activity and event', async ({ page }) => {
  const content = await readFile(await downloadFile(page, 'Share rota'), 'utf8');

  expect(new ICAL.Component(ICAL.parse(content)).getAllSubcomponents('vevent')).toHaveLength(12);
});
