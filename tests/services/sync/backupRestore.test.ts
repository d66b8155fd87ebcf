import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  startMemoryServer,
  type TestDevice,
  toTripChange,
} from '~/tests/support/testDevice';

const trip = buildTrip({ note: 'In the backup' });

let server: MemoryServer;
let device: TestDevice;
let backup: ReturnType<MemoryServer['createBackup']>;

beforeEach(async () => {
  server = startMemoryServer();
  device = await launchSignedInDevice(server, buildAccount({ trips: [trip] }));
  backup = server.createBackup(TEST_EMAIL);
});

async function restoreServer() {
  await flushPromises();
  server.restoreBackup(TEST_EMAIL, backup);
  await flushPromises();
}

async function signInAgain() {
  await device.getActions().signIn(TEST_EMAIL, TEST_PASSWORD);
  await flushPromises();
}

describe('after the server is restored from an older backup, the next sign-in', () => {
  it('uploads a record created since', async () => {
    await device.saveTrip(buildTrip({ note: 'Created since' }));
    await restoreServer();
    expect(server.getRecords(TEST_EMAIL).trips).toHaveLength(1);

    await signInAgain();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([trip, { note: 'Created since' }]);
  });

  it('uploads an edit made since, without a conflict', async () => {
    await device.saveTrip({ ...trip, note: 'Edited since' });
    await restoreServer();

    await signInAgain();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ note: 'Edited since' }]);
    expect(device.getSyncStatus()).toMatchObject({ pendingCount: 0, conflicts: [] });
  });

  it('deletes again a record deleted since', async () => {
    await device.saveTrip({ ...trip, deleted: true });
    await restoreServer();

    await signInAgain();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ deleted: true }]);
  });

  it('pulls a record stored after the restore, although its old cursor is past it', async () => {
    await device.saveTrip({ ...trip, note: 'Edited since' });
    await restoreServer();
    server.writeRecords(TEST_EMAIL, [toTripChange(buildTrip({ note: 'After the restore' }))]);

    await signInAgain();

    expect(device.getTrips()).toContainEqual(
      expect.objectContaining({ note: 'After the restore' })
    );
  });

  it('still uploads when the app restarts before the pull', async () => {
    await device.saveTrip(buildTrip({ note: 'Created since' }));
    await restoreServer();
    device.link.setFault((route) => (route === 'GET /sync' ? { status: 408 } : null));
    await signInAgain();

    device.link.setFault(null);
    await device.launch();
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toHaveLength(2);
  });

  it('uploads nothing when the backup is current', async () => {
    await restoreServer();

    await signInAgain();

    expect(device.link.routes).not.toContain('POST /sync');
  });
});
