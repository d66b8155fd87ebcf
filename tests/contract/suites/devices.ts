import { createHttpPushGateway } from '~/services/push/httpPushGateway';
import { createEmail } from '~/tests/contract/support/apiCalls';
import type { ContractServer } from '~/tests/contract/support/contractServer';
import { buildCashOut, buildProfile, buildTrip } from '~/tests/support/builders';
import { TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import { createStandIns, createTestDevice, type TestDevice } from '~/tests/support/testDevice';
import { waitUntil } from '~/tests/support/waitUntil';

/** The app's own session, store and sync code on two devices of one user. */
export function describeDevices(getServer: () => ContractServer) {
  let email: string;
  let phone: TestDevice;
  let tablet: TestDevice;

  async function launchDevice() {
    const standIns = { ...createStandIns(getServer()), createPushGateway: createHttpPushGateway };
    const device = createTestDevice(standIns);
    await device.launch();
    return device;
  }

  async function signIn(device: TestDevice) {
    await device.getActions().signIn(email, TEST_PASSWORD);
    await device.syncNow();
  }

  describe('two devices', () => {
    beforeEach(async () => {
      email = createEmail();
      [phone, tablet] = [await launchDevice(), await launchDevice()];
      await phone.getActions().signUp(email, TEST_PASSWORD);
      await phone.getActions().saveChanges([{ recordType: 'profile', record: buildProfile() }]);
      await phone.syncNow();
      await signIn(tablet);
    });

    afterEach(() => Promise.all([phone, tablet].map((device) => device.getSession().stop())));

    it('acceptance check 7: a trip saved offline is pending, then reaches the other device', async () => {
      phone.connectivity.setOnline(false);
      await phone.saveTrip(buildTrip({ note: 'Offline' }));
      expect(phone.getSyncStatus().pendingCount).toBe(1);

      phone.connectivity.setOnline(true);

      await waitUntil(() => phone.getSyncStatus().pendingCount === 0 && tablet.getTrips()?.length);
      expect(tablet.getAccount()).toEqual(phone.getAccount());
    });

    it('see no conflict in a decimal that is not in canonical form', async () => {
      const record = buildCashOut({ days: '1.50' });
      await phone.getActions().saveChanges([{ recordType: 'cashOut', record }]);

      await phone.syncNow();
      await phone.syncNow();

      expect(phone.getSyncStatus()).toMatchObject({ pendingCount: 0, conflicts: [] });
    });

    it('sync the valid records of a batch with a refused one', async () => {
      phone.connectivity.setOnline(false);
      await phone.saveTrip(buildTrip({ endDate: '2027-02-01' }));
      await phone.saveTrip(buildTrip({ note: 'Valid' }));

      phone.connectivity.setOnline(true);
      await phone.syncNow();
      await tablet.syncNow();

      expect(tablet.getTrips()).toMatchObject([{ note: 'Valid' }]);
      expect(phone.getSyncStatus().conflicts).toMatchObject([
        { kind: 'refused', refusalReason: 'invalid_date_range' },
      ]);
    });

    it('upload their newer records again after a restore from an older backup', async () => {
      const editedTrip = buildTrip({ note: 'In the backup' });
      await phone.saveTrip(editedTrip);
      await phone.syncNow();
      await tablet.getActions().signOut();
      const restoreBackup = await getServer().createBackup(email);
      await phone.saveTrip({ ...editedTrip, note: 'Edited since' });
      await phone.saveTrip(buildTrip({ note: 'Created since' }));
      await phone.syncNow();

      await restoreBackup();
      await phone.syncNow();
      await waitUntil(() => phone.getState().status === 'signedOut');
      await signIn(tablet);
      expect(tablet.getTrips()).toMatchObject([{ note: 'In the backup' }]);
      await signIn(phone);
      await tablet.syncNow();

      expect(tablet.getTrips()).toMatchObject([
        { note: 'Edited since' },
        { note: 'Created since' },
      ]);
    });

    it('learn at once that the other one deleted the account', async () => {
      await phone.getActions().deleteAccount();

      await waitUntil(() => tablet.getState().status !== 'ready');

      expect(tablet.getState().status).toBe('accountDeleted');
    });

    it('register and unregister a push token over HTTP', async () => {
      const results: PromiseSettledResult<void>[] = [];
      const device = createTestDevice({
        ...createStandIns(getServer()),
        createPushGateway(client) {
          const gateway = createHttpPushGateway(client);
          const recordResult = async (call: Promise<void>) => {
            results.push(...(await Promise.allSettled([call])));
          };
          return {
            register: (...parameters) => recordResult(gateway.register(...parameters)),
            unregister: (token) => recordResult(gateway.unregister(token)),
          };
        },
      });

      await signIn(device);
      await device.getActions().signOut();
      await waitUntil(() => results.length === 2);

      expect(results).toEqual([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
    });
  });
}
