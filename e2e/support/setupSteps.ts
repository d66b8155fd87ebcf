import { expect, type Page } from '@playwright/test';

interface SetupAnswers {
  /** Chosen only when the browser's country has regions with different holidays. */
  region?: string;
  rate?: string;
  /** The label of a rota pill, such as `2/3`. */
  rota?: string;
  closeDay?: string;
  vacationPerPeriod?: string;
  finish?: 'Go to Home' | 'Plan my rota';
}

/** Presses Continue and waits for step `stepNumber`. */
export async function continueToStep(page: Page, stepNumber: number): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByRole('progressbar', { name: `Step ${stepNumber} of 5` })).toBeVisible();
}

export async function chooseRegion(page: Page, region: string): Promise<void> {
  await page.getByRole('button', { name: /^Region,/ }).tap();
  await page.getByRole('radio', { name: region }).tap();
  await expect(page.getByRole('radiogroup', { name: 'Region' })).toBeHidden();
}

/** Completes Setup from its first step, with zero opening balances. */
export async function completeSetup(page: Page, answers: SetupAnswers = {}): Promise<void> {
  const { region = 'Scotland', rate = '1', closeDay = '25', vacationPerPeriod = '0' } = answers;
  await expect(page.getByRole('heading', { name: 'Where’s home?' })).toBeVisible();
  if (await page.getByRole('button', { name: 'Region, Choose your region' }).isVisible()) {
    await chooseRegion(page, region);
  }

  await continueToStep(page, 2);
  await page.getByRole('textbox', { name: 'Days off per day on board' }).fill(rate);
  if (answers.rota) {
    await page.getByRole('radio', { name: answers.rota, exact: true }).tap();
  }

  await continueToStep(page, 3);
  await page.getByRole('textbox', { name: 'Closes on day' }).fill(closeDay);
  await page.getByRole('textbox', { name: 'Vacation added at each close' }).fill(vacationPerPeriod);

  await continueToStep(page, 4);
  await continueToStep(page, 5);
  await page.getByRole('button', { name: answers.finish ?? 'Go to Home' }).tap();
  await expect(page.getByRole('heading', { name: 'Ready to go' })).toBeHidden();
}
