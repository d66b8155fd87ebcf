import { expect, type Page } from '@playwright/test';

import { PASSWORD } from './api';

/** The page's clock starts at `now` and keeps running. */
export async function setClock(page: Page, now: string) {
  await page.addInitScript(
    (offsetMs) => {
      const getSystemTime = Date.now;
      Date.now = () => getSystemTime() + offsetMs;
    },
    Date.parse(now) - Date.now()
  );
}

/** Runs `prepare(services)` in the page before each start of the app. It cannot use closures. */
export async function prepareServices(page: Page, prepare: (services: never) => void) {
  await page.addInitScript(
    `addEventListener('shoredays:services', (event) => (${prepare})(event.detail))`
  );
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
}

export async function signUp(page: Page, email: string) {
  await page.getByRole('button', { name: 'Create account' }).tap();
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).tap();
}

/** `value` is `YYYY-MM-DD` for a date field and `hh:mm` for a time field. */
export async function pickDate(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: `${label}, ` }).tap();
  await page.getByLabel('Picker value').fill(value);
  await page.getByRole('button', { name: 'Done', exact: true }).tap();
  await expect(page.getByLabel('Picker value')).toBeHidden();
}

/** Airplane mode. Chromium's emulation does not raise the connection event that NetInfo uses. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.evaluate(() => {
    const { connection } = navigator as Navigator & { connection: EventTarget };
    connection.dispatchEvent(new Event('change'));
  });
}

/** Moves the running page's clock to `now` and resumes the app. A reload undoes the move. */
export async function resumeAt(page: Page, now: string) {
  await page.evaluate((nowMs) => {
    const getPreviousTime = Date.now;
    const offsetMs = nowMs - getPreviousTime();
    Date.now = () => getPreviousTime() + offsetMs;
    document.dispatchEvent(new Event('visibilitychange'));
  }, Date.parse(now));
}
