import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { getEditNumber } from './editHistory';
import { setStorageFailing, signInIfExpired, STEPS } from './steps';
import { createWorld, type World } from './world';

import { toDayNumber } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger';
import { getRecordKey } from '~/services/store/recordEntry';
import { isTombstone } from '~/services/store/recordVersions';
import { flattenRecordSet, toRecordSet } from '~/services/sync/recordSet';
import { TEST_EMAIL } from '~/tests/support/seedSignedInDevice';
import type { Account } from '~/types/records';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 50);
const STEP_COUNT = 50;
const TODAY = toDayNumber('2027-03-01');

// Longer than the longest backoff delay.
const SETTLE_DURATION_MS = 360_000;

async function runSteps(world: World) {
  const { random } = world;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await random.pickItem(STEPS)(world, random.pickItem(world.devices));
    await world.advanceTime(random.pickItem([0, 300, 1000, 3000]));
  }
}

/** Ends the faults and waits. Nobody presses "Sync now": the app's own triggers must suffice. */
async function settleDevices(world: World) {
  for (const device of world.devices) {
    setStorageFailing(device, false);
    device.link.setFault(null);
    device.connectivity.setOnline(true);
    device.getSession().setForeground(true);
  }
  await world.advanceTime(SETTLE_DURATION_MS);
  for (const device of world.devices) await signInIfExpired(world, device);
  await world.advanceTime(SETTLE_DURATION_MS);
}

function getServerAccount({ server }: World): Account {
  const records = flattenRecordSet(server.getRecords(TEST_EMAIL));
  const liveRecords = records.filter(({ record }) => !isTombstone(record));
  return toRecordSet(sortBy(liveRecords, getRecordKey)) as Account;
}

function expectConvergence(world: World) {
  const expectedAccount = getServerAccount(world);
  const expectedLedger = buildLedger(expectedAccount, TODAY);
  for (const device of world.devices) {
    expect(device.getSyncStatus()).toMatchObject({ unsentCount: 0, failureCode: null });
    expect(device.getAccount()).toEqual(expectedAccount);
    expect(buildLedger(device.getAccount()!, TODAY)).toEqual(expectedLedger);
  }
}

function expectNoLostEdit({ devices, history }: World) {
  const conflicts = devices.flatMap((device) => device.getSyncStatus().conflicts);
  const keptNumbers = new Set(conflicts.map(({ losingRecord }) => getEditNumber(losingRecord)));
  const revivedNumbers = [...history.rejectedNumbers].filter(
    (editNumber) => history.uploadedNumbers.has(editNumber) || keptNumbers.has(editNumber)
  );
  expect(history.listLostEdits(keptNumbers)).toEqual([]);
  expect(revivedNumbers).toEqual([]);
}

/** Whatever the clocks read, a version never beats the edit that was saved over it. */
function expectNoOverwrittenWinner({ server, history }: World) {
  const overwrittenWinners = flattenRecordSet(server.getRecords(TEST_EMAIL))
    .map(({ record }) => getEditNumber(record))
    .filter((editNumber) => editNumber > 0 && !history.restoredNumbers.has(editNumber))
    .filter((editNumber) => history.overwrittenNumbers.has(editNumber));
  expect(overwrittenWinners).toEqual([]);
}

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it.each(range(FIRST_SEED, FIRST_SEED + SCHEDULE_COUNT))(
  'three devices converge and lose no edit with seed %i',
  async (seed) => {
    const world = await createWorld(seed);

    await runSteps(world);
    await settleDevices(world);

    expectConvergence(world);
    // What the devices have stored must hold the same as their memory.
    for (const device of world.devices) await device.launch();
    expectConvergence(world);
    expectNoLostEdit(world);
    expectNoOverwrittenWinner(world);
  }
);
