import { holidayBundle } from '~/services/holidays/bundle';
import { findCountry, listCountries, listRegions } from '~/services/holidays/countries';

function listHolidays(areaCode, datePrefix) {
  const [countryCode, subdivision] = areaCode.split('-');
  return holidayBundle
    .listHolidays(
      { countryCode, regionCode: subdivision ? areaCode : null },
      parseInt(datePrefix, 10)
    )
    .filter((holiday) => holiday.date.startsWith(datePrefix));
}

function listDates(areaCode, datePrefix) {
  return listHolidays(areaCode, datePrefix).map((holiday) => holiday.date);
}

describe('holidayBundle', () => {
  it('gives Scotland and England their own August holiday', () => {
    expect(listDates('GB-SCT', '2027-08')).toEqual(['2027-08-02']);
    expect(listDates('GB-ENG', '2027-08')).toEqual(['2027-08-30']);
  });

  it('gives only the nationwide holidays without a region', () => {
    expect(listDates('GB', '2027-03')).toEqual(['2027-03-26']);
  });

  it('gives the nationwide holidays for an unknown region', () => {
    expect(listDates('GB-XYZ', '2027-03')).toEqual(['2027-03-26']);
  });

  it('lists a holiday as well as its substitute day', () => {
    expect(listHolidays('GB', '2027-12').map(({ date, name }) => `${date} ${name}`)).toEqual([
      '2027-12-25 Christmas Day',
      '2027-12-26 Boxing Day',
      '2027-12-27 Christmas Day (observed)',
      '2027-12-28 Boxing Day (observed)',
    ]);
  });

  it('pairs each name with its own translation when two holidays share a date', () => {
    expect(listHolidays('NO', '2027-05-17')).toEqual([
      { date: '2027-05-17', localName: 'Grunnlovsdag', name: 'Constitution Day' },
      { date: '2027-05-17', localName: 'Andre pinsedag', name: 'Pentecost Monday' },
    ]);
  });

  it('gives no holidays for a year outside the bundle', () => {
    expect(listDates('GB', '2099')).toEqual([]);
  });

  it('does not have a country for which the source lists no holiday', () => {
    expect(holidayBundle.hasCountry('BV')).toBe(false);
  });

  it('evaluates only the file of the requested country', () => {
    jest.isolateModules(() => {
      const loadNorway = jest.fn(() => []);
      jest.doMock('~/assets/holidays/NO.json', loadNorway);
      const bundle = require('~/services/holidays/bundle').holidayBundle;

      bundle.listHolidays({ countryCode: 'GB', regionCode: null }, 2027);

      expect(loadNorway).not.toHaveBeenCalled();
      jest.dontMock('~/assets/holidays/NO.json');
    });
  });
});

describe('countries', () => {
  it('sorts names without regard to accents', () => {
    const names = listCountries().map((country) => country.name);
    expect(names.slice(0, 3)).toEqual(['Afghanistan', 'Åland Islands', 'Albania']);
  });

  it('lists the nations of the United Kingdom', () => {
    expect(listRegions('GB')).toEqual([
      { code: 'GB-ENG', name: 'England' },
      { code: 'GB-NIR', name: 'Northern Ireland' },
      { code: 'GB-SCT', name: 'Scotland' },
      { code: 'GB-WLS', name: 'Wales' },
    ]);
  });

  it.each(['AU-WA', 'CA-NL', 'US-LA', 'DE-HH', 'BR-RJ'])('lists the region %s', (regionCode) => {
    expect(listRegions(regionCode.slice(0, 2)).map(({ code }) => code)).toContain(regionCode);
  });

  it('lists no regions where all have the same holidays', () => {
    expect(listRegions('NO')).toEqual([]);
  });

  it('needs a region only where most regions have a holiday that is not nationwide', () => {
    expect(findCountry('GB').needsRegion).toBe(true);
    expect(findCountry('FR').needsRegion).toBe(false);
  });
});
