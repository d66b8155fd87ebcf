import noop from 'lodash/noop';
import uniqBy from 'lodash/uniqBy';

import { getEditNumber, setEditNumber } from './editHistory';
import { LINK_FAULTS, type World, YEAR_MS } from './world';

import { toIsoDate, toDayNumber } from '~/domain/dates';
import { getRecordKey } from '~/services/store/recordEntry';
import { flattenRecordSet } from '~/services/sync/recordSet';
import { buildCashOut, buildLeave, buildTrip } from '~/tests/support/builders';
import { TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import type { TestDevice } from '~/tests/support/testDevice';
import type { RecordChange } from '~/types/records';

type Step = (world: World, device: TestDevice) => Promise<unknown> | void;

function buildCreation({ random }: World): RecordChange {
  const startDay = toDayNumber('2027-01-05') + random.nextIndex(120);
  const dates = { startDate: toIsoDate(startDay), endDate: toIsoDate(startDay + 13) };
  return random.pickItem<RecordChange>([
    { recordType: 'trip', record: buildTrip({ ...dates, note: '0' }) },
    { recordType: 'leave', record: buildLeave({ ...dates, note: '0' }) },
    { recordType: 'cashOut', record: buildCashOut({ date: dates.startDate, note: '0' }) },
  ]);
}

/** A creation, or an edit or deletion of a shown record, still with the replaced edit's number. */
function pickChange(world: World, device: TestDevice): RecordChange {
  const { random } = world;
  if (random.hasOccurred(0.2)) return buildCreation(world);
  const shown = random.pickItem(flattenRecordSet(device.getAccount()!)) as RecordChange;
  if (shown.recordType === 'profile' || random.hasOccurred(0.8)) return shown;
  return { ...shown, record: { ...shown.record, deleted: true } } as RecordChange;
}

async function saveEdits(world: World, device: TestDevice) {
  if (device.getState().status !== 'ready') return;
  const { history, random } = world;
  const length = random.pickItem([1, 1, 1, 2, 4]);
  const bases = uniqBy(
    Array.from({ length }, () => pickChange(world, device)),
    getRecordKey
  );
  const changes = bases.map((change) => setEditNumber(change, world.takeEditNumber()));

  await device
    .getActions()
    .saveChanges(changes)
    .then(
      () => {
        history.savedChanges.push(...changes);
        bases.forEach(({ record }) => history.overwrittenNumbers.add(getEditNumber(record)));
      },
      () => changes.forEach(({ record }) => history.rejectedNumbers.add(getEditNumber(record)))
    );
}

async function reviewConflict({ history, random }: World, device: TestDevice) {
  const conflict = random.pickItem(device.getSyncStatus().conflicts);
  if (!conflict) return;
  const { keepCurrent, restoreMine } = device.getActions();
  const losingNumber = getEditNumber(conflict.losingRecord);

  if (random.hasOccurred(0.5)) {
    await keepCurrent(conflict).then(() => history.dismissedNumbers.add(losingNumber), noop);
    return;
  }
  await restoreMine(conflict).then(() => {
    history.restoredNumbers.add(losingNumber);
    history.overwrittenNumbers.add(getEditNumber(conflict.currentRecord!));
  }, noop);
}

export function setStorageFailing(device: TestDevice, isFailing: boolean) {
  device.storage.setWritesFailing(isFailing);
  device.tokenStorage.setWritesFailing(isFailing);
}

/** The process dies after a few more key writes, in a save or in a sync, and starts again. */
async function crashAndRestart(world: World, device: TestDevice) {
  device.storage.failWritesAfter(world.random.nextIndex(8));
  await saveEdits(world, device);
  await world.advanceTime(world.random.nextIndex(4000));
  setStorageFailing(device, true);
  await device.getSession().stop();
  setStorageFailing(device, false);
  await device.launch();
}

function setLinkQuality({ random }: World, device: TestDevice) {
  const faultRate = random.pickItem([0, 0.3, 0.6, 1]);
  device.link.setFault(() => (random.hasOccurred(faultRate) ? random.pickItem(LINK_FAULTS) : null));
}

function failStorage({ random }: World, device: TestDevice) {
  random.pickItem([device.storage, device.tokenStorage]).failWritesAfter(random.nextIndex(6));
}

function createBackup(world: World) {
  world.backup = world.server.createBackup(TEST_EMAIL);
}

export async function signInIfExpired({ advanceTime }: World, device: TestDevice) {
  if (device.getState().status !== 'signedOut') return;
  const signIn = device.getActions().signIn(TEST_EMAIL, TEST_PASSWORD).catch(noop);
  await advanceTime(10_000);
  await signIn;
}

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
  [32, saveEdits],
  [4, reviewConflict],
  [7, crashAndRestart],
  [10, setLinkQuality],
  [3, failStorage],
  [6, (_world, device) => setStorageFailing(device, false)],
  [12, ({ random }, device) => device.connectivity.setOnline(random.hasOccurred(0.6))],
  [4, ({ random }, device) => device.getSession().setForeground(random.hasOccurred(0.5))],
  [3, ({ random }, device) => device.clock.advanceTime((random.nextIndex(9) - 4) * YEAR_MS)],
  // Expires every access token on the server's clock.
  [3, () => jest.setSystemTime(Date.now() + 3_600_000)],
  [1, createBackup],
  [1, ({ server, backup }) => server.restoreBackup(TEST_EMAIL, backup)],
  [14, signInIfExpired],
];

export const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<Step>(weight).fill(step));
