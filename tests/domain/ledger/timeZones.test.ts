import { execFileSync } from 'node:child_process';

test.each(['Pacific/Kiritimati', 'Pacific/Honolulu', 'Europe/London'])(
  'a device in %s gets the same figures across 29 February and both clock changes',
  (deviceTimeZone) => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', require.resolve('./printTimeZoneFigures')],
      { env: { ...process.env, TZ: deviceTimeZone }, encoding: 'utf8' }
    );

    expect(JSON.parse(output)).toEqual({
      deviceTimeZone,
      rows: [
        '2028-01-01 opening 0 = 0',
        '2028-02-29 onBoard 5 = 5',
        '2028-03-05 onBoard 5 = 10',
        '2028-03-29 onBoard 10 = 20',
        '2028-10-31 onBoard 7 = 27',
        '2028-11-03 onBoard 3 = 30',
      ],
      nextClose: { date: '2028-11-30', weekday: 4 },
      londonDates: ['2028-02-29', '2028-03-26', '2028-03-27', '2028-10-29', '2028-10-29'],
    });
  }
);
