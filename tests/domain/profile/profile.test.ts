import { toAmount } from '~/domain/amounts';
import { toDayNumber } from '~/domain/dates';
import { getVacationPerYear } from '~/domain/profile/payPeriod';
import { getLastEffectiveDay, listPayRuleVersions } from '~/domain/profile/payRuleHistory';
import { regionSchema } from '~/domain/profile/regionInput';
import { searchOptions } from '~/domain/profile/searchOptions';
import { createProfile, getDefaultSetupValues } from '~/domain/profile/setupInput';
import { buildAccount, buildPayRuleChange } from '~/tests/support/builders';

const TODAY = toDayNumber('2027-03-25');

function createTestProfile(overrides = {}) {
  const region = { countryCode: 'NO', regionCode: null, timeZone: 'Europe/Oslo' };
  const values = { ...getDefaultSetupValues(region, TODAY), ...overrides };
  return createProfile(values, Date.parse('2027-03-25T12:00:00Z'));
}

describe('createProfile', () => {
  it('suggests the previous close as the payslip date on a closing day', () => {
    const profile = createTestProfile({ closeDayOfMonth: '25', openingSource: 'payslip' });

    expect(profile.openingDate).toBe('2027-02-25');
  });

  it('accepts today as the payslip date', () => {
    const profile = createTestProfile({ openingSource: 'payslip', payslipDate: '2027-03-25' });

    expect(profile.openingDate).toBe('2027-03-25');
  });

  it('ignores the payslip date once the other source is chosen', () => {
    const profile = createTestProfile({ openingSource: 'firstEntry', payslipDate: '2030-01-01' });

    expect(profile).toMatchObject({ openingFromPayslip: false, openingDate: '2027-03-25' });
  });

  it('needs no source for a zero that is typed with decimals', () => {
    expect(createTestProfile({ openingDaysOff: '−0,00' }).openingDaysOff).toBe('0');
  });

  it('stores no period length for monthly periods', () => {
    expect(createTestProfile({ periodDays: 'four weeks' }).periodDays).toBeNull();
  });
});

it('drops a region that is in another country', () => {
  const values = { countryCode: 'NO', regionCode: 'GB-SCT', timeZone: 'Europe/Oslo' };

  expect(regionSchema.parse(values).regionCode).toBeNull();
});

it('counts 13 periods of 28 days in a year', () => {
  const period = {
    periodType: 'interval' as const,
    periodDays: 28,
    periodAnchor: '2027-01-08',
    closeDayOfMonth: 31,
  };

  expect(getVacationPerYear(period, toAmount('2'))).toBe(toAmount('26'));
});

describe('pay rule history', () => {
  const february = buildPayRuleChange({ effectiveDate: '2027-02-01' });
  const july = buildPayRuleChange({ effectiveDate: '2027-07-01' });

  it('lists the versions newest first, with the profile last', () => {
    const versions = listPayRuleVersions(buildAccount({ payRuleChanges: [february, july] }), TODAY);

    expect(versions).toMatchObject([
      { change: july, status: 'upcoming' },
      { change: february, status: 'current' },
      { change: null, status: 'past' },
    ]);
  });

  it('marks the older of two changes on one date as replaced', () => {
    const newer = buildPayRuleChange({
      effectiveDate: '2027-02-01',
      updatedAt: '2027-02-02T00:00:00.000Z',
    });
    const account = buildAccount({ payRuleChanges: [february, newer] });

    expect(listPayRuleVersions(account, TODAY).slice(0, 2)).toMatchObject([
      { change: newer, status: 'current' },
      { change: february, status: 'replaced' },
    ]);
  });

  it('ends a version on the day before the next change', () => {
    const account = buildAccount({ payRuleChanges: [february, july] });

    expect(getLastEffectiveDay(account, february)).toBe(toDayNumber('2027-06-30'));
  });

  it('does not end a moved change at its own stored date', () => {
    const account = buildAccount({ payRuleChanges: [july] });

    expect(getLastEffectiveDay(account, { ...july, effectiveDate: '2027-05-01' })).toBe(Infinity);
  });
});

describe('searchOptions', () => {
  const options = [
    { value: 'AX', label: 'Åland Islands' },
    { value: 'CI', label: 'Côte d’Ivoire', keywords: 'Ivory Coast' },
    { value: 'FI', label: 'Finland' },
    { value: 'IM', label: 'Isle of Man' },
  ];
  const search = (query: string) => searchOptions(options, query).map(({ value }) => value);

  it('returns every option for a blank query', () => {
    expect(search('  ')).toEqual(['AX', 'CI', 'FI', 'IM']);
  });

  it('ignores case, accents and apostrophes', () => {
    expect(search("COTE D'IV")).toEqual(['CI']);
  });

  it('matches keywords', () => {
    expect(search('ivory')).toEqual(['CI']);
  });

  it('matches only the start of a word', () => {
    expect(search('land')).toEqual([]);
  });

  it('puts a label that starts with the query first', () => {
    expect(search('isl')).toEqual(['IM', 'AX']);
  });
});
