import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  startMemoryServer,
  type TestDevice,
} from '~/tests/support/testDevice';

const oldTrip = buildTrip({ note: 'Old' });

let server: MemoryServer;
let shipDevice: TestDevice;
let homeDevice: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  shipDevice = await launchSignedInDevice(server, buildAccount({ trips: [oldTrip] }));
  homeDevice = await launchSignedInDevice(server);
  shipDevice.connectivity.setOnline(false);
});

function setAllClocks(time: string) {
  jest.setSystemTime(new Date(time));
  shipDevice.clock.setTime(time);
  homeDevice.clock.setTime(time);
}

async function reconnectDevice(device: TestDevice) {
  device.connectivity.setOnline(true);
  await flushPromises();
}

it('delivers a trip logged on 1 March and uploaded on 15 March to a device last synced on 10 March', async () => {
  await shipDevice.saveTrip(buildTrip({ note: 'Logged on 1 March' }));
  setAllClocks('2027-03-10T08:00:00.000Z');
  await homeDevice.saveTrip({ ...oldTrip, note: 'Edited on 10 March' });
  await flushPromises();
  homeDevice.connectivity.setOnline(false);

  setAllClocks('2027-03-15T08:00:00.000Z');
  await reconnectDevice(shipDevice);
  await reconnectDevice(homeDevice);

  expect(homeDevice.getTrips()).toMatchObject([
    { note: 'Edited on 10 March' },
    { note: 'Logged on 1 March', updatedAt: '2027-03-01T08:00:00.000Z' },
  ]);
});

describe('a device that returns after 120 days', () => {
  it('uploads its records without a new sign-in', async () => {
    await shipDevice.saveTrip(buildTrip({ note: 'Logged at sea' }));
    setAllClocks('2027-06-29T08:00:00.000Z');

    await shipDevice.launch();
    await reconnectDevice(shipDevice);

    expect(shipDevice.getState().status).toBe('ready');
    expect(homeDevice.getTrips()).toMatchObject([{ note: 'Old' }, { note: 'Logged at sea' }]);
  });

  it('revives no record that was deleted meanwhile', async () => {
    await homeDevice.saveTrip({ ...oldTrip, deleted: true });
    await flushPromises();
    setAllClocks('2027-06-29T08:00:00.000Z');

    await reconnectDevice(shipDevice);

    expect(shipDevice.getTrips()).toEqual([]);
    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ deleted: true }]);
  });
});

it('keeps the records of a device that returns after its refresh token has expired', async () => {
  await shipDevice.saveTrip(buildTrip({ note: 'Logged at sea' }));
  setAllClocks('2027-09-01T08:00:00.000Z');

  await reconnectDevice(shipDevice);

  expect(shipDevice.getState()).toMatchObject({ status: 'signedOut', reason: 'expired' });
  expect([...shipDevice.storage.items.values()].join()).toContain('Logged at sea');
});
