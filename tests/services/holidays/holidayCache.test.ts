import { createMemoryStorage } from '~/dev/standIns/memoryStorage';
import { createSettableClock } from '~/dev/standIns/settableClock';
import { loadHolidays } from '~/services/holidays/holidayCache';

const SCOTLAND = { countryCode: 'GB', regionCode: 'GB-SCT' };
const CHRISTMAS = { date: '2027-12-25', localName: 'Christmas Day', name: 'Christmas Day' };
const CORONATION = { date: '2027-06-01', localName: 'Coronation', name: 'Coronation' };

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

function loadFromBundle(dataVersion, items, area = SCOTLAND) {
  const bundle = { dataVersion, hasCountry: () => true, listHolidays: () => items };
  const clock = createSettableClock('2027-03-10T12:00:00.000Z');
  return loadHolidays({ bundle, storage, clock }, area, 2027);
}

describe('loadHolidays', () => {
  it('copies a bundled year into the cache', async () => {
    await loadFromBundle('v1', [CHRISTMAS]);

    expect(JSON.parse(storage.items.get('holidays:GB:GB-SCT:2027'))).toEqual({
      countryCode: 'GB',
      regionCode: 'GB-SCT',
      year: 2027,
      dataVersion: 'v1',
      fetchedAt: '2027-03-10T12:00:00.000Z',
      items: [CHRISTMAS],
    });
  });

  it('reads the cache while the data version is unchanged', async () => {
    await loadFromBundle('v1', [CHRISTMAS]);

    expect(await loadFromBundle('v1', [CORONATION])).toEqual([CHRISTMAS]);
  });

  it('refreshes the cache when the data version changes', async () => {
    await loadFromBundle('v1', [CHRISTMAS]);
    await loadFromBundle('v2', [CORONATION, CHRISTMAS]);

    expect(await loadFromBundle('v2', [])).toEqual([CORONATION, CHRISTMAS]);
  });

  it('keeps a cached year that a newer bundle has dropped', async () => {
    await loadFromBundle('v1', [CHRISTMAS]);

    expect(await loadFromBundle('v2', [])).toEqual([CHRISTMAS]);
  });

  it('caches each region separately', async () => {
    await loadFromBundle('v1', [CHRISTMAS]);

    const england = { countryCode: 'GB', regionCode: 'GB-ENG' };
    expect(await loadFromBundle('v1', [CORONATION], england)).toEqual([CORONATION]);
  });

  it('returns no holidays for a year that is neither cached nor bundled', async () => {
    expect(await loadFromBundle('v1', [])).toEqual([]);
  });

  it('ignores a corrupt cache entry', async () => {
    storage.items.set('holidays:GB:GB-SCT:2027', '{"dataVersion":"v1"}');

    expect(await loadFromBundle('v1', [CHRISTMAS])).toEqual([CHRISTMAS]);
  });

  it('returns the bundled holidays when storage fails', async () => {
    storage.setReadsFailing(true);
    storage.setWritesFailing(true);

    expect(await loadFromBundle('v1', [CHRISTMAS])).toEqual([CHRISTMAS]);
  });
});
