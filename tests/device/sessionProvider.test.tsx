import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesContext } from '~/contexts/ServicesContext';
import { SessionProvider } from '~/contexts/SessionContext';
import { useAccount } from '~/hooks/useAccount';
import { useSession } from '~/hooks/useSession';
import { useSyncNow } from '~/hooks/useSyncStatus';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { seedSignedInDevice, TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import {
  createStandIns,
  flushPromises,
  startMemoryServer,
  toTripChange,
} from '~/tests/support/testDevice';

function WhenLoaded({ children }) {
  return useSession().status === 'loading' ? null : children;
}

async function renderSignedInHook(useValue) {
  const server = startMemoryServer();
  const services = createStandIns(server);
  await seedSignedInDevice(services, server, { account: buildAccount() });
  const rendered = renderHook(useValue, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SessionProvider>
          <WhenLoaded>{children}</WhenLoaded>
        </SessionProvider>
      </ServicesContext>
    ),
  });
  await act(flushPromises);
  return { ...rendered, server, services };
}

async function setAppState(appState) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(appState);
  await act(flushPromises);
}

it('pulls what changed in the background when the app resumes', async () => {
  const { result, server } = await renderSignedInHook(useAccount);
  await setAppState('background');
  server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip())]);
  await act(flushPromises);
  expect(result.current.trips).toHaveLength(0);

  await setAppState('active');

  expect(result.current.trips).toHaveLength(1);
});

it('renders no screen again for a sync that changes nothing', async () => {
  const useScreenHooks = jest.fn(() => ({ ...useSession(), ...useAccount(), sync: useSyncNow() }));
  const { result } = await renderSignedInHook(useScreenHooks);
  useScreenHooks.mockClear();

  await act(result.current.sync);

  expect(useScreenHooks).not.toHaveBeenCalled();
});

it('gives the last account to a screen that is still mounted after sign-out', async () => {
  const { result } = await renderSignedInHook(() => ({ ...useSession(), account: useAccount() }));
  const { account } = result.current;

  await act(result.current.signOut);

  expect(result.current.status).toBe('signedOut');
  expect(result.current.account).toBe(account);
});

it('sends no request after it unmounts', async () => {
  const { server, services, unmount } = await renderSignedInHook(useAccount);
  unmount();
  await flushPromises();
  services.link.routes.length = 0;

  server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip())]);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(services.link.routes).toEqual([]);
});
