import type { Page } from '@playwright/test';

import { expect, test } from '~/e2e/support/fixtures';

const MOVE_STEP_COUNT = 8;
const REST_DURATION_MS = 200;

function getDay(page: Page, date: string) {
  return page.getByRole('button', { name: new RegExp(`day,? ${date}`) });
}

async function getCenter(page: Page, date: string) {
  const { x, y, width, height } = await getDay(page, date).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a finger that sends real touch events on the line from one day to another. */
async function createFinger(page: Page, startDate: string, endDate: string) {
  const session = await page.context().newCDPSession(page);
  const start = await getCenter(page, startDate);
  const end = await getCenter(page, endDate);

  function sendTouch(type: 'touchStart' | 'touchMove', step: number) {
    const fraction = step / MOVE_STEP_COUNT;
    const point = {
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    };
    return session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }

  /** Waits for each move, because Chromium merges the moves that arrive within one frame. */
  async function moveAndLift() {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      await sendTouch('touchMove', step);
    }
    // Chromium takes a finger that lifts while moving for a fling, and drops the next tap's click.
    await page.waitForTimeout(REST_DURATION_MS);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  return { sendTouch, moveAndLift };
}

async function dragAcrossDays(page: Page, startDate: string, endDate: string) {
  const finger = await createFinger(page, startDate, endDate);
  await finger.sendTouch('touchStart', 0);
  await expect(getDay(page, startDate)).toHaveAccessibleName(/selected/);
  await finger.moveAndLift();
}

async function swipeAcrossDays(page: Page, startDate: string, endDate: string) {
  const finger = await createFinger(page, startDate, endDate);
  // Sent together, so that a slow round trip is not taken for a long press.
  await Promise.all([finger.sendTouch('touchStart', 0), finger.sendTouch('touchMove', 1)]);
  await finger.moveAndLift();
}

function tapInSheet(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name }).tap();
}

test.beforeEach(({ openApp }) => openApp({ url: '/calendar' }));

test('a long press and drag selects the days of a new trip', async ({ page }) => {
  await dragAcrossDays(page, '2 March', '19 March');

  await expect(page.getByRole('heading', { name: '2–19 Mar · 18 days' })).toBeVisible();
  await tapInSheet(page, 'Add trip');
  await page.getByRole('button', { name: 'Save trip' }).tap();

  await expect(getDay(page, '10 March')).toHaveAccessibleName(/on board/);
});

test('a backward drag along one week selects leave and does not change the month', async ({
  page,
}) => {
  await dragAcrossDays(page, '20 March', '16 March');

  await tapInSheet(page, 'Add leave');

  await expect(page).toHaveURL(/\/leaves\/add\?startDate=2027-03-16&endDate=2027-03-20/);
});

test('a swipe changes the month and selects nothing', async ({ page }) => {
  await swipeAcrossDays(page, '20 March', '16 March');

  await expect(page.getByRole('heading', { name: 'April 2027' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Select days' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
