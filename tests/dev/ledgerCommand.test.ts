import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseAccountFile } from '~/dev/ledger/accountFile';
import { buildAccount, buildTrip } from '~/tests/support/builders';

function serializeFile(overrides: Parameters<typeof buildAccount>[0]) {
  return JSON.stringify({ today: '2027-03-20', account: buildAccount(overrides) });
}

describe('the account file', () => {
  test('tombstones are ignored', () => {
    const { account } = parseAccountFile(serializeFile({ trips: [buildTrip({ deleted: true })] }));
    expect(account.trips).toEqual([]);
  });

  test('an error names the field, its value and the cause', () => {
    const text = serializeFile({ trips: [buildTrip({ startDate: '01/03/2027' })] });
    expect(() => parseAccountFile(text)).toThrow(
      'account.trips[0].startDate is "01/03/2027": expected a date as YYYY-MM-DD'
    );
  });

  test('an interval period needs its length', () => {
    const text = serializeFile({ profile: { periodType: 'interval' } });
    expect(() => parseAccountFile(text)).toThrow('account.profile.periodDays is null');
  });
});

describe('the command', () => {
  const directory = mkdtempSync(join(tmpdir(), 'shoredays-ledger-'));
  const filePath = join(directory, 'account.json');
  const trip = buildTrip({ travelOutDays: 1, travelBackDays: 1 });

  beforeAll(() => writeFileSync(filePath, serializeFile({ trips: [trip] })));
  afterAll(() => rmSync(directory, { recursive: true }));

  function runCommand(...filePaths: string[]) {
    return spawnSync('npm', ['run', '--silent', 'ledger', '--', ...filePaths], {
      encoding: 'utf8',
    });
  }

  test('prints the figures and the ledger as JSON', () => {
    const opening = {
      date: '2027-01-01',
      amount: '0',
      reason: 'Opening balance',
      sourceType: 'opening',
      sourceId: null,
      runningBalance: '0',
    };
    expect(JSON.parse(runCommand(filePath).stdout)).toEqual({
      daysOff: '12',
      vacation: '0',
      safeCashOut: '12',
      nextCloseDate: '2027-03-25',
      ledger: [
        { ...opening, balance: 'daysOff' },
        { ...opening, balance: 'vacation' },
        {
          date: '2027-03-13',
          balance: 'daysOff',
          amount: '12',
          reason: 'On board',
          sourceType: 'trip',
          sourceId: trip.id,
          runningBalance: '12',
        },
      ],
    });
  });

  test('reports an unreadable file, prints the others and fails', () => {
    expect(runCommand(join(directory, 'absent.json'), filePath)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('absent.json: ENOENT'),
      stdout: expect.stringContaining('"daysOff":"12"'),
    });
  });
});
