import { buildTestLedger, parseRange } from './ledger/support';

import { getRotaStatus } from '~/domain/rotaStatus';
import { buildActivity, buildLeave, buildTrip } from '~/tests/support/builders';

const marchTrip = buildTrip({ startDate: '2027-03-01', endDate: '2027-03-14', travelOutDays: 1 });
const aprilTrip = buildTrip({ startDate: '2027-04-01', endDate: '2027-04-14' });

function getStatusOn(today: string) {
  const ledger = buildTestLedger(today, {
    trips: [marchTrip, aprilTrip],
    leaves: [
      buildLeave({ startDate: '2027-03-15', endDate: '2027-03-19' }),
      buildLeave({ startDate: '2027-03-23', endDate: '2027-03-28', kind: 'vacation' }),
    ],
    activities: [buildActivity({ startDate: '2027-03-20', endDate: '2027-03-22' })],
  });
  return getRotaStatus(ledger);
}

test('on board, the phase is the whole trip with its travel days', () => {
  expect(getStatusOn('2027-03-05')).toMatchObject({
    phase: parseRange('2027-03-01', '2027-03-14'),
    trip: { record: marchTrip },
  });
});

test('ashore, the phase joins consecutive leave and activities', () => {
  expect(getStatusOn('2027-03-21').phase).toMatchObject(parseRange('2027-03-15', '2027-03-28'));
});

test('an unlogged day has no phase but names the next trip', () => {
  expect(getStatusOn('2027-03-30')).toMatchObject({
    segment: null,
    phase: null,
    trip: { record: aprilTrip },
  });
});

test('after the last trip there is no next one', () => {
  expect(getStatusOn('2027-04-15').trip).toBeNull();
});
