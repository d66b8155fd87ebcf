import { mergeNote } from '~/domain/mergeNote';
import { buildTrip } from '~/tests/support/builders';

const trip = buildTrip({ endDate: '2027-03-14' });
const movedTrip = { ...trip, endDate: '2027-03-16' };
const notedTrip = { ...trip, note: 'Via Doha' };

test('adds the other version’s note to a version without one', () => {
  expect(mergeNote(movedTrip, notedTrip)).toEqual({ ...movedTrip, note: 'Via Doha' });
});

test.each([
  ['both versions have a note', { ...movedTrip, note: 'Fog' }, notedTrip],
  ['neither version has a note', movedTrip, trip],
  ['only the note differs', trip, notedTrip],
  ['the version is a tombstone', { ...movedTrip, deleted: true }, notedTrip],
  ['the other version is a tombstone', movedTrip, { ...notedTrip, deleted: true }],
])('returns null when %s', (_, record, otherRecord) => {
  expect(mergeNote(record, otherRecord)).toBeNull();
});
