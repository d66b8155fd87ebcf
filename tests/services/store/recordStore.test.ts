import range from 'lodash/range';

import { createMemoryStorage, type MemoryStorage } from '~/dev/standIns/memoryStorage';
import { createSettableClock, type SettableClock } from '~/dev/standIns/settableClock';
import { openRecordStore, type RecordStore } from '~/services/store/recordStore';
import { buildLeave, buildProfile, buildTrip } from '~/tests/support/builders';
import { toTripChange } from '~/tests/support/testDevice';

let storage: MemoryStorage;
let clock: SettableClock;
let store: RecordStore;

function openStore(userId = 'user-1') {
  return openRecordStore({ storage, clock }, userId);
}

function getAccount(openedStore = store) {
  return openedStore.snapshot.getValue().account!;
}

function getTripNotes(openedStore = store) {
  return getAccount(openedStore).trips.map((trip) => trip.note);
}

beforeEach(async () => {
  storage = createMemoryStorage();
  clock = createSettableClock('2027-03-01T08:00:00.000Z');
  store = await openStore();
  await store.saveChanges([{ recordType: 'profile', record: buildProfile() }]);
});

describe('saving', () => {
  it('stores a record with its sync state and format version under one key of its user', async () => {
    const trip = buildTrip();

    await store.saveChanges([toTripChange(trip)]);

    expect(
      JSON.parse(storage.items.get(`shoredays/users/user-1/records/trip/${trip.id}`)!)
    ).toEqual({
      formatVersion: 1,
      value: {
        recordType: 'trip',
        record: { ...trip, updatedAt: '2027-03-01T08:00:00.000Z' },
        syncState: 'pending',
        losingVersions: [],
      },
    });
  });

  it('shows nothing to another user of the device', async () => {
    const otherStore = await openStore('user-10');

    expect(otherStore.snapshot.getValue().entries.size).toBe(0);
  });

  it('rejects and leaves the account unchanged when the write fails', async () => {
    storage.setWritesFailing(true);

    await expect(store.saveChanges([toTripChange(buildTrip())])).rejects.toMatchObject({
      code: 'storage_failed',
    });
    expect(getTripNotes()).toEqual([]);
  });

  it('applies overlapping saves in call order', async () => {
    const trip = buildTrip();

    await Promise.all(
      ['First', 'Second'].map((note) => store.saveChanges([toTripChange({ ...trip, note })]))
    );

    expect(getTripNotes(await openStore())).toEqual(['Second']);
  });

  it('keeps a deleted record as a tombstone outside the account', async () => {
    const trip = buildTrip();
    await store.saveChanges([toTripChange(trip)]);

    await store.saveChanges([toTripChange({ ...trip, deleted: true })]);

    expect(getAccount().trips).toEqual([]);
    expect(store.snapshot.getValue().entries.has(`trip/${trip.id}`)).toBe(true);
  });

  it('finishes a queued save when it closes', async () => {
    void store.saveChanges([toTripChange(buildTrip({ note: 'Queued' }))]);

    await store.close();

    expect(getTripNotes(await openStore())).toEqual(['Queued']);
  });

  it('refuses a save after it has closed', async () => {
    await store.close();

    await expect(store.saveChanges([toTripChange(buildTrip())])).rejects.toMatchObject({
      code: 'signed_out',
    });
  });
});

describe('updatedAt', () => {
  it('is 1 ms after the replaced version when the clock is behind it', async () => {
    const trip = buildTrip();
    await store.saveChanges([toTripChange(trip)]);
    clock.setTime('2019-01-01T00:00:00.000Z');

    await store.saveChanges([toTripChange({ ...trip, note: 'Edited' })]);

    expect(getAccount().trips[0]?.updatedAt).toBe('2027-03-01T08:00:00.001Z');
  });

  it.each([
    ['1969-01-01T00:00:00.000Z', '1970-01-01T00:00:00.000Z'],
    ['3500-01-01T00:00:00.000Z', '2999-01-01T00:00:00.000Z'],
  ])('stays within the API range when the clock reads %s', async (time, expectedUpdatedAt) => {
    clock.setTime(time);

    await store.saveChanges([toTripChange(buildTrip())]);

    expect(getAccount().trips[0]?.updatedAt).toBe(expectedUpdatedAt);
  });
});

describe('the account snapshot', () => {
  it('keeps the identity of the lists whose type did not change', async () => {
    await store.saveChanges([{ recordType: 'leave', record: buildLeave() }]);
    const previousAccount = getAccount();

    await store.saveChanges([toTripChange(buildTrip())]);

    expect(getAccount().leaves).toBe(previousAccount.leaves);
    expect(getAccount().profile).toBe(previousAccount.profile);
    expect(getAccount().trips).not.toBe(previousAccount.trips);
  });

  it('keeps its identity when a save changes no field', async () => {
    const previousAccount = getAccount();

    await store.saveChanges([{ recordType: 'profile', record: buildProfile() }]);

    expect(getAccount()).toBe(previousAccount);
  });
});

describe('a change to several records', () => {
  const trips = ['A', 'B', 'C'].map((note) => buildTrip({ note }));

  // The writes are: one journal chunk, the commit marker, three records, and two removals.
  it.each([0, 1])('is wholly absent after a crash at write %i', async (writeCount) => {
    storage.failWritesAfter(writeCount);

    await expect(store.saveChanges(trips.map(toTripChange))).rejects.toThrow();

    expect(getTripNotes(await openStore())).toEqual([]);
  });

  it.each([2, 3, 4, 5, 6])('is wholly present after a crash at write %i', async (writeCount) => {
    storage.failWritesAfter(writeCount);

    await store.saveChanges(trips.map(toTripChange));

    expect(getTripNotes(await openStore())).toEqual(['A', 'B', 'C']);
  });

  it.each([
    ['in the same process', async () => store],
    ['after a restart', openStore],
  ])('does not replay over a later edit made %s', async (_name, getStore) => {
    storage.failWritesAfter(3);
    await store.saveChanges(trips.map(toTripChange));
    storage.setWritesFailing(false);

    await (await getStore()).saveChanges([toTripChange({ ...trips[2]!, note: 'Later' })]);

    expect(getTripNotes(await openStore())).toEqual(['A', 'B', 'Later']);
  });

  it('leaves no journal key behind', async () => {
    await store.saveChanges(trips.map(toTripChange));

    expect([...storage.items.keys()].filter((key) => key.includes('journal'))).toEqual([]);
  });

  it('writes no value near the 2 MB that Android can read', async () => {
    const longTrips = range(2000).map(() => buildTrip({ note: '🚢'.repeat(500) }));
    const multiSet = jest.spyOn(storage, 'multiSet');

    await store.saveChanges(longTrips.map(toTripChange));

    const values = multiSet.mock.calls.flatMap(([pairs]) => pairs.map(([, value]) => value));
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThan(510_000);
  });
});

describe('opening', () => {
  const tripKey = 'shoredays/users/user-1/records/trip/1';

  it('refuses a value in another format version', async () => {
    storage.items.set(tripKey, '{"formatVersion":2,"value":{}}');

    await expect(openStore()).rejects.toThrow('Stored formatVersion is 2, not 1');
  });

  it('skips a corrupt entry and asks for a full pull', async () => {
    await store.saveProgress({ cursor: '7' });
    storage.items.set(tripKey, '{"formatVer');

    const { entries, progress } = (await openStore()).snapshot.getValue();

    expect([...entries.keys()]).toEqual(['profile/profile']);
    expect(progress.cursor).toBeNull();
  });

  it('still asks for the full pull after a restart before it', async () => {
    await store.saveProgress({ cursor: '7' });
    storage.items.set(tripKey, '{"formatVer');
    await openStore();

    expect((await openStore()).snapshot.getValue().progress.cursor).toBeNull();
  });

  it('asks for no second full pull when the server lacks the corrupt entry', async () => {
    storage.items.set(tripKey, '{"formatVer');
    await (await openStore()).saveProgress({ cursor: '8' });

    expect((await openStore()).snapshot.getValue().progress.cursor).toBe('8');
  });
});
