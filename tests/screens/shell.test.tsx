import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { openTab, pressButton, advanceTimers } from '~/tests/support/actions';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';

const account = buildAccount({ trips: [buildTrip()] });

describe('Today', () => {
  test('it follows the profile’s time zone, not the phone’s', async () => {
    await renderApp({
      account,
      now: '2027-03-10T12:00:00Z',
      locale: { timeZone: 'Pacific/Kiritimati' },
    });
    expect(screen.getByRole('button', { name: 'Days off: 10.00' })).toBeOnTheScreen();
  });

  test('it rolls over while the app is open', async () => {
    const { services } = await renderApp({ account, now: '2027-03-10T23:59:50Z' });
    services.clock.advanceTime(15_000);
    await advanceTimers(15_000);
    expect(screen.getByRole('button', { name: 'Days off: 11.00' })).toBeOnTheScreen();
  });

  test('it rolls over when the app resumes', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await renderApp({ account });
    services.clock.setTime('2027-03-13T12:00:00Z');
    setTimeout(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('active'))
    );
    await advanceTimers();
    expect(screen.getByRole('button', { name: 'Days off: 13.00' })).toBeOnTheScreen();
  });
});

describe('A tab that is not selected', () => {
  async function deleteTripFromLedger() {
    await renderApp({ account });
    await openTab('Ledger');
    await pressButton(/^On board, .*, planned$/);
    await pressButton('Delete trip');
  }

  test('it does not render after a save', async () => {
    await deleteTripFromLedger();
    expect(screen.getByLabelText('Days off: 10.00', { includeHiddenElements: true })).toBeTruthy();
  });

  test('it shows the save once it is selected', async () => {
    await deleteTripFromLedger();
    await openTab('Home');
    expect(screen.getByRole('button', { name: 'Days off: 0.00' })).toBeOnTheScreen();
  });
});

test('an unknown link shows the not-found screen, which leads to Home', async () => {
  await renderApp({ url: '/no-such-screen' });
  await pressButton('Back to Shoredays');
  expect(screen).toHavePathname('/');
});

test('unreadable storage offers a retry that opens the records', async () => {
  const { services } = await renderApp({
    account,
    prepare: ({ storage }) => storage.setReadsFailing(true),
  });
  services.storage.setReadsFailing(false);
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Days off: 10.00' })).toBeOnTheScreen();
});

describe('A render error', () => {
  async function renderCrashedApp() {
    const app = await renderApp({
      account,
      url: '/trips/add',
      prepare: (services) => {
        services.datePicker = {
          presentation: 'dialog',
          Picker: () => {
            throw new Error('Picker failed');
          },
        };
      },
    });
    await pressButton(/^Leave home/);
    // React reports the error that the boundary catches.
    jest.mocked(console.error).mockClear();
    return app;
  }

  test('the records can be exported', async () => {
    const { services } = await renderCrashedApp();
    await pressButton('Export my data');
    expect(JSON.parse(services.fileSharing.sharedFiles[0].content).account.trips).toHaveLength(1);
  });

  test('"Try again" returns to the app', async () => {
    await renderCrashedApp();
    await pressButton('Try again');
    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  });
});
