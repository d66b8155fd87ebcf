import type { MemoryServer } from '~/dev/memoryServer/memoryServer';
import { buildAccount, buildCashOut, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import {
  flushPromises,
  launchSignedInDevice,
  START_TIME,
  startMemoryServer,
  type TestDevice,
  toTripChange,
} from '~/tests/support/testDevice';
import type { Trip } from '~/types/records';

const EARLIER = '2027-02-01T00:00:00.000Z';
const LATER = '2027-04-01T00:00:00.000Z';
const trip = buildTrip({ note: 'Original' });

let server: MemoryServer;
let device: TestDevice;

beforeEach(async () => {
  server = startMemoryServer();
  device = await launchSignedInDevice(server, buildAccount({ trips: [trip] }));
});

function writeRemoteEdit(fields: Partial<Trip>, updatedAt: string) {
  server.writeRecords(TEST_EMAIL, [toTripChange({ ...trip, ...fields })], updatedAt);
}

async function editConcurrently(local: Partial<Trip>, remote: Partial<Trip>, remoteTime: string) {
  device.connectivity.setOnline(false);
  await device.saveTrip({ ...trip, ...local });
  writeRemoteEdit(remote, remoteTime);
  device.connectivity.setOnline(true);
  await flushPromises();
}

function getConflicts() {
  return device.getSyncStatus().conflicts;
}

describe('concurrent edits', () => {
  it('show the later remote edit and keep the local one', async () => {
    await editConcurrently({ note: 'Mine' }, { note: 'Theirs' }, LATER);

    expect(device.getTrips()).toMatchObject([{ note: 'Theirs' }]);
    expect(getConflicts()).toMatchObject([
      { kind: 'localEditLost', currentRecord: { note: 'Theirs' }, losingRecord: { note: 'Mine' } },
    ]);
  });

  it('upload the later local edit and keep the remote one', async () => {
    await editConcurrently({ note: 'Mine' }, { note: 'Theirs' }, EARLIER);

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ note: 'Mine' }]);
    expect(getConflicts()).toMatchObject([
      { kind: 'remoteEditLost', currentRecord: { note: 'Mine' }, losingRecord: { note: 'Theirs' } },
    ]);
  });

  it('go to the server version on an equal updatedAt', async () => {
    await editConcurrently({ note: 'Mine' }, { note: 'Theirs' }, START_TIME);

    expect(device.getTrips()).toMatchObject([{ note: 'Theirs' }]);
    expect(getConflicts()).toMatchObject([{ losingRecord: { note: 'Mine' } }]);
  });

  it('keep the local edit when the other device deleted the record', async () => {
    await editConcurrently({ note: 'Mine' }, { deleted: true }, LATER);

    expect(device.getTrips()).toEqual([]);
    expect(getConflicts()).toMatchObject([{ losingRecord: { note: 'Mine', deleted: false } }]);
  });

  it('need no review when both made the same change', async () => {
    await editConcurrently({ note: 'Same' }, { note: 'Same' }, LATER);

    expect(getConflicts()).toEqual([]);
  });

  it('need no review when both deleted the record', async () => {
    await editConcurrently({ deleted: true }, { deleted: true, note: 'Theirs' }, LATER);

    expect(getConflicts()).toEqual([]);
  });

  it('keep the local edit when it loses at the server, between the pull and the push', async () => {
    device.getSession().setForeground(false);
    const releaseReplies = device.link.holdReplies('GET /sync');
    await device.saveTrip({ ...trip, note: 'Mine' });
    await flushPromises();

    writeRemoteEdit({ note: 'Theirs' }, LATER);
    releaseReplies();
    await flushPromises();

    expect(device.link.routes).toEqual(['GET /sync', 'POST /sync']);
    expect(getConflicts()).toMatchObject([
      { currentRecord: { note: 'Theirs' }, losingRecord: { note: 'Mine' } },
    ]);
  });

  it('keep both losers when the record conflicts again before review', async () => {
    await editConcurrently({ note: 'Mine' }, { note: 'Theirs' }, LATER);

    await editConcurrently({ note: 'Mine 2' }, { note: 'Theirs 2' }, '2027-05-01T00:00:00.000Z');

    expect(getConflicts()).toMatchObject([
      { losingRecord: { note: 'Mine' } },
      { losingRecord: { note: 'Mine 2' } },
    ]);
  });
});

describe('a pulled version', () => {
  it('replaces a synced record without review', async () => {
    writeRemoteEdit({ note: 'Theirs' }, LATER);
    await flushPromises();

    expect(device.getTrips()).toMatchObject([{ note: 'Theirs' }]);
    expect(getConflicts()).toEqual([]);
  });

  it('is not a conflict when the server only normalized a decimal', async () => {
    const cashOut = buildCashOut({ days: '1.50' });
    await device.getActions().saveChanges([{ recordType: 'cashOut', record: cashOut }]);
    await flushPromises();

    const record = { ...cashOut, days: '1.5' };
    server.writeRecords(TEST_EMAIL, [{ recordType: 'cashOut', record }], START_TIME);
    await flushPromises();

    expect(getConflicts()).toEqual([]);
  });
});

describe('reviewing a conflict', () => {
  beforeEach(() => editConcurrently({ note: 'Mine' }, { note: 'Theirs' }, LATER));

  it('is still possible after a restart', async () => {
    await device.launch();

    expect(getConflicts()).toMatchObject([{ losingRecord: { note: 'Mine' } }]);
  });

  it('with keepCurrent discards the loser', async () => {
    await device.getActions().keepCurrent(getConflicts()[0]!);

    expect(device.getTrips()).toMatchObject([{ note: 'Theirs' }]);
    expect(getConflicts()).toEqual([]);
  });

  it('with restoreMine makes the loser the latest edit on the server', async () => {
    await device.getActions().restoreMine(getConflicts()[0]!);
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([
      { note: 'Mine', updatedAt: '2027-04-01T00:00:00.001Z' },
    ]);
    expect(getConflicts()).toEqual([]);
  });
});

describe('a refused record', () => {
  async function saveRefusedTrip(refusedTrip: Trip) {
    server.setRefusal(refusedTrip.id, 'invalid_text');
    await device.saveTrip(refusedTrip);
    await flushPromises();
  }

  it('stays on the device with the reason and the server version', async () => {
    await saveRefusedTrip({ ...trip, note: 'Refused' });

    expect(device.getTrips()).toMatchObject([{ note: 'Refused' }]);
    expect(getConflicts()).toMatchObject([
      { kind: 'refused', refusalReason: 'invalid_text', currentRecord: { note: 'Original' } },
    ]);
  });

  it('is not sent again by a later sync', async () => {
    await saveRefusedTrip({ ...trip, note: 'Refused' });
    device.link.routes.length = 0;

    await device.syncNow();

    expect(device.link.routes).toEqual(['GET /sync']);
  });

  it('returns to the server version with keepCurrent', async () => {
    await saveRefusedTrip({ ...trip, note: 'Refused' });

    await device.getActions().keepCurrent(getConflicts()[0]!);

    expect(device.getTrips()).toEqual([trip]);
  });

  it('is removed by keepCurrent when the server never had it', async () => {
    await saveRefusedTrip(buildTrip({ note: 'Refused' }));

    await device.getActions().keepCurrent(getConflicts()[0]!);
    await device.launch();

    expect(device.getTrips()).toEqual([trip]);
  });

  it('is sent again by restoreMine', async () => {
    await saveRefusedTrip({ ...trip, note: 'Refused' });
    server.setRefusal(trip.id, null);

    await device.getActions().restoreMine(getConflicts()[0]!);
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ note: 'Refused' }]);
    expect(getConflicts()).toEqual([]);
  });

  it('does not take the refusal of an earlier version that was in flight', async () => {
    const releaseReplies = device.link.holdReplies('POST /sync');
    await device.saveTrip({ ...trip, endDate: '2027-02-01' });
    await flushPromises();

    await device.saveTrip({ ...trip, endDate: '2027-03-20' });
    releaseReplies();
    await flushPromises();

    expect(server.getRecords(TEST_EMAIL).trips).toMatchObject([{ endDate: '2027-03-20' }]);
  });
});
