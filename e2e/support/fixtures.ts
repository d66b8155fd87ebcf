import { type Page, test as base, expect } from '@playwright/test';

import { createUser, type User } from './api';
import { type CaptureOptions, captureScreen } from './capture';
import { prepareServices, setClock, signIn } from './device';

import { buildAccount } from '~/tests/support/builders';
import type { Account } from '~/types/records';

export { expect };

const DEFAULT_NOW = '2027-03-10T12:00:00Z';

/** Messages that the app's code does not cause. */
const FOREIGN_MESSAGES = [
  // Chromium logs each 4xx reply and each request made while offline.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Raised by react-native-web for props that the navigation and sheet libraries pass.
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

interface OpenOptions {
  /** The records on the server. Null is a user who has not finished Setup. */
  account?: Account | null;
  isSignedIn?: boolean;
  now?: string;
  url?: string;
  /** Runs in the page with the app's services before each start. It cannot use closures. */
  prepare?(services: never): void;
}

interface Fixtures {
  consoleProblems: string[];
  openApp(options?: OpenOptions): Promise<User>;
  /** Signs `user` in on a second browser context. */
  openSecondDevice(user: Pick<User, 'email'>, now?: string): Promise<Page>;
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

async function startDevice(page: Page, now: string, consoleProblems: string[]) {
  page.on('pageerror', (error) => consoleProblems.push(String(error.stack)));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      consoleProblems.push(message.text());
    }
  });
  // Without the bundler's sockets, saving a file does not reload a page under test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await setClock(page, now);
}

async function signInAndSync(page: Page, user: Pick<User, 'email'>) {
  await page.goto('/auth/sign-in');
  await signIn(page, user.email);
  await page.waitForURL((url) => ['/', '/setup'].includes(url.pathname));
}

export const test = base.extend<Fixtures>({
  consoleProblems: async ({ page: _page }, provide) => {
    const problems: string[] = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  openApp: ({ page, consoleProblems }, provide) =>
    provide(
      async ({
        account = buildAccount(),
        isSignedIn = true,
        now = DEFAULT_NOW,
        url,
        prepare,
      } = {}) => {
        const user = await createUser(account);
        await startDevice(page, now, consoleProblems);
        if (prepare) {
          await prepareServices(page, prepare);
        }
        if (isSignedIn) {
          await signInAndSync(page, user);
        }
        if (!isSignedIn || (url && url !== new URL(page.url()).pathname)) {
          await page.goto(url ?? '/');
        }
        await expect(page.getByRole('button').first()).toBeVisible();
        return user;
      }
    ),

  openSecondDevice: async ({ browser, consoleProblems }, provide) => {
    const context = await browser.newContext();
    await provide(async (user, now = DEFAULT_NOW) => {
      const page = await context.newPage();
      await startDevice(page, now, consoleProblems);
      await signInAndSync(page, user);
      return page;
    });
    await context.close();
  },

  capture: ({ page }, provide) => provide((name, options) => captureScreen(page, name, options)),
});
