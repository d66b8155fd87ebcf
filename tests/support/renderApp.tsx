import { renderRouter } from 'expo-router/testing-library';

import { advanceTimers } from './actions';
import { buildAccount, createTestId } from './builders';
import { BRITISH_LOCALE } from './locales';
import { seedSignedInDevice, TEST_EMAIL, TEST_PASSWORD } from './seedSignedInDevice';

import { ServicesContext } from '~/contexts/ServicesContext';
import { createMemoryServer } from '~/dev/memoryServer/memoryServer';
import { createAccountStandIns } from '~/dev/standIns/accountStandIns';
import { createMemoryFileSharing } from '~/dev/standIns/memoryFileSharing';
import { createMemoryNotificationScheduler } from '~/dev/standIns/memoryNotificationScheduler';
import { createSettableClock } from '~/dev/standIns/settableClock';
import { silentHaptics } from '~/dev/standIns/silentHaptics';
import { textDatePicker } from '~/dev/standIns/textDatePicker';
import type { DeviceLocale } from '~/services/locale/deviceLocale';
import type { Account } from '~/types/records';

function createTestApp(now: string, locale: DeviceLocale) {
  const clock = createSettableClock(now);
  const server = createMemoryServer(clock);
  const services = {
    ...createAccountStandIns(server, clock, createTestId),
    datePicker: textDatePicker,
    fileSharing: createMemoryFileSharing(),
    getLocale: () => locale,
    haptics: silentHaptics,
    notificationScheduler: createMemoryNotificationScheduler(clock),
  };
  /** Includes tombstones. */
  const getServerAccount = () => server.getRecords(TEST_EMAIL);
  return { server, services, getServerAccount };
}

export type TestApp = ReturnType<typeof createTestApp>;

interface RenderOptions {
  /** The records of TEST_EMAIL on the server. Null is a user who has not finished Setup. */
  account?: Account | null;
  isSignedIn?: boolean;
  isEmailConfirmed?: boolean;
  now?: string;
  url?: string;
  locale?: Partial<DeviceLocale>;
  /** Changes the stand-ins before the app starts. */
  prepare?(services: TestApp['services'], server: TestApp['server']): unknown;
}

/** Starts the app on the stored state of `services`, as a cold start does. */
export async function startApp(services: TestApp['services'], url = '/') {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers();
  await advanceTimers();
}

/** Renders the whole app on stand-ins and the in-memory server. */
export async function renderApp(options: RenderOptions = {}) {
  const { isSignedIn = true, isEmailConfirmed = true, now = '2027-03-10T12:00:00Z' } = options;
  const account = options.account === null ? undefined : (options.account ?? buildAccount());
  const app = createTestApp(now, { ...BRITISH_LOCALE, ...options.locale });

  if (isSignedIn) {
    await seedSignedInDevice(app.services, app.server, { account, isEmailConfirmed });
  } else {
    app.server.seedUser({ email: TEST_EMAIL, password: TEST_PASSWORD, account, isEmailConfirmed });
  }
  await options.prepare?.(app.services, app.server);
  await startApp(app.services, options.url);
  return app;
}
