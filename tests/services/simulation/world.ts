import type { AxiosAdapter } from 'axios';
import noop from 'lodash/noop';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import { createEditHistory, getEditNumber } from './editHistory';
import { createRandom } from './random';

import { createMemoryServer } from '~/dev/memoryServer/memoryServer';
import { type LinkFault, PORTAL_HTML } from '~/dev/standIns/faultyLink';
import { flattenRecordSet } from '~/services/sync/recordSet';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { seedSignedInDevice, TEST_EMAIL, TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import { createStandIns, createTestDevice, START_TIME } from '~/tests/support/testDevice';

export const YEAR_MS = 365 * 24 * 3_600_000;

const DEVICE_COUNT = 3;
const MAX_LATENCY_MS = 1500;

export const LINK_FAULTS: LinkFault[] = [
  'lostRequest',
  'lostReply',
  'lostReply',
  ...[200, 302, 401, 403, 502].map((status) => ({ status, body: PORTAL_HTML })),
  { status: 408 },
  { status: 429, body: { code: 'rate_limited', message: 'Too many requests' } },
];

function waitForTimer(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** One user's three devices and the in-memory server, on fake timers. */
export async function createWorld(seed: number) {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  const random = createRandom(seed);
  // The backoff jitter must repeat with the seed too.
  jest.spyOn(Math, 'random').mockImplementation(random.nextFraction);

  const history = createEditHistory();
  const server = createMemoryServer();
  const account = buildAccount({ trips: [buildTrip({ note: '0' }), buildTrip({ note: '0' })] });
  server.seedUser({ email: TEST_EMAIL, password: TEST_PASSWORD, account });

  // A request also arrives when its sender has crashed meanwhile.
  const adapter: AxiosAdapter = async (config) => {
    await waitForTimer(random.nextIndex(MAX_LATENCY_MS));
    const [reply] = await Promise.allSettled([server.adapter(config)]);
    for (const { record } of flattenRecordSet(server.getRecords(TEST_EMAIL))) {
      history.uploadedNumbers.add(getEditNumber(record));
    }
    await waitForTimer(random.nextIndex(MAX_LATENCY_MS));
    if (reply.status === 'rejected') throw reply.reason;
    return reply.value;
  };

  const devices = Array.from({ length: DEVICE_COUNT }, () =>
    createTestDevice(createStandIns({ adapter, openLiveSocket: server.openLiveSocket }))
  );
  for (const device of devices) {
    device.clock.advanceTime(random.pickItem([0, 0, -5, 3]) * YEAR_MS);
    await seedSignedInDevice(device, server);
    await device.launch();
  }

  /** Several times faster than `jest.advanceTimersByTimeAsync`, which waits for a real timer. */
  async function advanceTime(durationMs: number) {
    const endMs = Date.now() + durationMs;
    // Stops the last jump at `endMs`.
    setTimeout(noop, durationMs);
    await waitForEventLoop();
    while (Date.now() < endMs) {
      const previousMs = Date.now();
      jest.advanceTimersToNextTimer();
      devices.forEach((device) => device.clock.advanceTime(Date.now() - previousMs));
      await waitForEventLoop();
    }
  }

  let editCount = 0;
  return {
    random,
    history,
    server,
    devices,
    advanceTime,
    backup: server.createBackup(TEST_EMAIL),
    takeEditNumber: () => (editCount += 1),
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
