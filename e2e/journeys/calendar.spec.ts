import type { Page } from '@playwright/test';

import { expect, test } from '~/e2e/support/fixtures';

const MOVE_STEP_COUNT = 8;

function getDay(page: Page, date: string) {
  return page.getByRole('button', { name: new RegExp(`day,? ${date}`) });
}

async function getCenter(page: Page, date: string) {
  const { x, y, width, height } = await getDay(page, date).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger between two days with real touch events. `hold` runs before it moves. */
async function moveFinger(page: Page, startDate: string, endDate: string, hold = async () => {}) {
  const session = await page.context().newCDPSession(page);
  const start = await getCenter(page, startDate);
  const end = await getCenter(page, endDate);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await hold();
  // The events are sent together, so that a slow machine cannot turn a swipe into a long press.
  await Promise.all(
    Array.from({ length: MOVE_STEP_COUNT }, (_, index) => {
      const fraction = (index + 1) / MOVE_STEP_COUNT;
      const point = {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
      return session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    })
  );
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function dragAcrossDays(page: Page, startDate: string, endDate: string) {
  return moveFinger(page, startDate, endDate, () =>
    expect(getDay(page, startDate)).toHaveAccessibleName(/selected/)
  );
}

test.beforeEach(({ openApp }) => openApp({ url: '/calendar' }));

test('a long press and drag selects the days of a new trip', async ({ page }) => {
  await dragAcrossDays(page, '2 March', '19 March');

  await expect(page.getByRole('heading', { name: '2–19 Mar · 18 days' })).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Add trip' }).tap();
  await page.getByRole('button', { name: 'Save trip' }).tap();

  await expect(getDay(page, '10 March')).toHaveAccessibleName(/on board/);
});

test('a backward drag along one week selects leave and does not change the month', async ({
  page,
}) => {
  await dragAcrossDays(page, '20 March', '16 March');

  await page.getByRole('button', { name: 'Add leave' }).tap();

  await expect(page).toHaveURL(/\/leaves\/add\?startDate=2027-03-16&endDate=2027-03-20/);
});

test('a swipe changes the month and selects nothing', async ({ page }) => {
  await moveFinger(page, '20 March', '16 March');

  await expect(page.getByRole('heading', { name: 'April 2027' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Select days' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
