import range from 'lodash/range';

import { toRecordSet } from '~/services/sync/recordSet';
import { openSocket, signUpUser } from '~/tests/contract/support/apiCalls';
import type { ContractServer } from '~/tests/contract/support/contractServer';
import {
  buildAccount,
  buildActivity,
  buildAdjustment,
  buildCashOut,
  buildEvent,
  buildLeave,
  buildPayRuleChange,
  buildPayslipCheck,
  buildProfile,
  buildTrip,
} from '~/tests/support/builders';
import { waitUntil } from '~/tests/support/waitUntil';

const NO_RECORDS = toRecordSet([]);
const trip = buildTrip({ note: 'Stored', updatedAt: '2027-03-01T08:00:00.001Z' });

export function describeRecords(getServer: () => ContractServer) {
  let user: Awaited<ReturnType<typeof signUpUser>>;

  describe('records', () => {
    beforeEach(async () => {
      user = await signUpUser(getServer());
    });

    it('returns every record type as it was pushed', async () => {
      const account = buildAccount({
        trips: [buildTrip({ note: '🚢'.repeat(500) })],
        leaves: [buildLeave({ deleted: true })],
        cashOuts: [buildCashOut({ days: '2.5' })],
        adjustments: [buildAdjustment({ amount: '-0.000001' })],
        events: [buildEvent({ allDay: false, time: '06:40', reminderOffsetMin: 60 })],
        activities: [buildActivity()],
        payRuleChanges: [buildPayRuleChange()],
        payslipChecks: [buildPayslipCheck()],
      });

      await user.push(account);

      expect(await user.pull()).toEqual({ ...account, cursor: expect.any(String), hasMore: false });
    });

    it('names the Profile with a null id', async () => {
      expect((await user.push({ profile: buildProfile() })).body).toEqual({
        results: [{ recordType: 'profile', id: null, status: 'synced' }],
        conflicts: NO_RECORDS,
      });
    });

    it('answers a pull with nothing changed in under 300 bytes', async () => {
      await user.push({ trips: [trip] });
      const { cursor } = await user.pull();

      const page = await user.pull(cursor);

      expect(page).toEqual({ ...NO_RECORDS, cursor, hasMore: false });
      expect(JSON.stringify(page).length).toBeLessThan(300);
    });

    it('delivers a record with an old updatedAt after a newer cursor', async () => {
      await user.push({ trips: [trip] });
      const { cursor } = await user.pull();
      const lateTrip = buildTrip({ updatedAt: '2001-01-01T00:00:00.000Z' });

      await user.push({ trips: [lateTrip] });

      expect((await user.pull(cursor)).trips).toEqual([lateTrip]);
    });

    it('pages by 500 records', async () => {
      await user.push({ trips: range(500).map(() => buildTrip()) });
      await user.push({ trips: [trip] });

      const firstPage = await user.pull();

      expect([firstPage.trips.length, firstPage.hasMore]).toEqual([500, true]);
      expect(await user.pull(firstPage.cursor)).toMatchObject({ trips: [trip], hasMore: false });
    });

    it('refuses a push of 501 records', async () => {
      const reply = await user.push({ trips: range(501).map(() => buildTrip()) });

      expect(reply).toMatchObject({ status: 422, body: { code: 'invalid_request' } });
    });

    it.each([
      ['a later version', { note: 'New', updatedAt: '2027-03-01T08:00:00.002Z' }, 'synced', []],
      ['an identical replay', {}, 'synced', []],
      ['an earlier version', { updatedAt: '2027-03-01T08:00:00.000Z' }, 'conflict', [trip]],
      ['other content with an equal updatedAt', { note: 'New' }, 'conflict', [trip]],
    ])('answers %s', async (_name, fields, status, storedTrips) => {
      await user.push({ trips: [trip] });

      const { body } = await user.push({ trips: [{ ...trip, ...fields }] });

      expect(body).toEqual({
        results: [{ recordType: 'trip', id: trip.id, status }],
        conflicts: { ...NO_RECORDS, trips: storedTrips },
      });
    });

    it.each([
      [{ startDate: '1999-12-31', endDate: '2000-01-05' }, 'invalid_date'],
      [{ endDate: '2027-02-28' }, 'invalid_date_range'],
      [{ endDate: '2027-03-02', travelOutDays: 2, travelBackDays: 1 }, 'invalid_travel_days'],
      [{ note: 'NUL \0' }, 'invalid_text'],
    ])('stores nothing of a push that has a trip with %j', async (fields, reason) => {
      const reply = await user.push({ trips: [buildTrip(), { ...trip, ...fields }] });

      expect(reply).toMatchObject({
        status: 422,
        body: {
          code: 'invalid_records',
          refusedRecords: [{ recordType: 'trip', id: trip.id, reason }],
        },
      });
      expect((await user.pull()).trips).toEqual([]);
    });

    it("keeps two users' records with the same id apart", async () => {
      const otherUser = await signUpUser(getServer());
      const otherTrip = { ...trip, note: 'Other', updatedAt: '2030-01-01T00:00:00.000Z' };

      await user.push({ trips: [trip] });
      await otherUser.push({ trips: [otherTrip] });

      expect((await user.pull()).trips).toEqual([trip]);
      expect((await otherUser.pull()).trips).toEqual([otherTrip]);
    });

    it('signals a push to the sockets of its own user only', async () => {
      const otherUser = await signUpUser(getServer());
      const otherSocket = await openSocket(getServer(), otherUser.accessToken);
      const socket = await openSocket(getServer(), user.accessToken);

      await user.push({ trips: [trip] });
      await waitUntil(() => socket.events.length > 1);
      await otherUser.call('DELETE /account');
      await waitUntil(() => otherSocket.events.length > 1);
      socket.close();

      expect(socket.events).toEqual(['ready', 'changed']);
      expect(otherSocket.events).toEqual(['ready', 4401]);
    });

    it('closes a socket that sends a refresh token', async () => {
      const socket = await openSocket(getServer(), user.refreshToken);

      expect(socket.events).toEqual([4401]);
    });
  });
}
