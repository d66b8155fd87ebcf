import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).tap();
}

export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).tap();
}

/** Opens the Day sheet for a day of the month that the calendar shows. */
export async function openCalendarDay(page: Page, dayName: string): Promise<void> {
  await openTab(page, 'Calendar');
  await tapButton(page, new RegExp(`^${dayName},`));
}

/** Opens Home and compares both balances with their displayed text. */
export async function expectBalances(page: Page, daysOff: string, vacation: string): Promise<void> {
  await openTab(page, 'Home');
  await expect(getButton(page, `Days off: ${daysOff}`)).toBeVisible();
  await expect(getButton(page, `Vacation: ${vacation}`)).toBeVisible();
}

/** Taps a share button, which the preview answers with a download, and returns the file's text. */
export async function readSharedFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return readFile(await (await download).path(), 'utf8');
}
