// Each file in releasedFormats/ is a phone's storage as a release wrote it. Never edit one.
import format1 from './releasedFormats/format1.json';

import { createMemoryStorage } from '~/dev/standIns/memoryStorage';
import { createSettableClock } from '~/dev/standIns/settableClock';
import { loadSessionRecord } from '~/services/session/sessionRecord';
import { openRecordStore } from '~/services/store/recordStore';
import { summarizeEntries } from '~/services/sync/syncStatus';
import { LIST_KEYS } from '~/types/records';

async function openSnapshot(storedValues: object) {
  const items = new Map(
    Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)])
  );
  const storage = createMemoryStorage(items);
  const { user } = await loadSessionRecord(storage);
  const store = await openRecordStore(
    { storage, clock: createSettableClock('2027-04-01') },
    user.userId
  );
  return store.snapshot.getValue();
}

describe('storage in format 1', () => {
  it('opens with its record of each type', async () => {
    const { account } = await openSnapshot(format1);

    expect(Object.values(LIST_KEYS).map((key) => account[key].length)).toEqual([
      1, 1, 1, 1, 1, 1, 1, 1,
    ]);
  });

  it('keeps its unsent edit pending', async () => {
    const { entries } = await openSnapshot(format1);

    expect(summarizeEntries(entries).pendingRecords).toMatchObject([
      { record: { note: 'Unsent edit' } },
    ]);
  });

  it('keeps its conflict for review', async () => {
    const { entries } = await openSnapshot(format1);

    expect(summarizeEntries(entries).conflicts).toMatchObject([
      { currentRecord: { note: 'Other device' }, losingRecord: { note: 'Lost edit' } },
    ]);
  });
});
