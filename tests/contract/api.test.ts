import { describeAccounts } from './suites/accounts';
import { describeDevices } from './suites/devices';
import { describeRecords } from './suites/records';
import { type ContractServer, startInMemoryServer } from './support/contractServer';
import { START_TIMEOUT_MS, startRealServer } from './support/realServer';

// Setup, and the test that restores a backup, start the real server.
jest.setTimeout(2 * START_TIMEOUT_MS);

describe.each([
  ['the in-memory server', startInMemoryServer],
  ['the real server', startRealServer],
])('%s', (_name, startServer) => {
  let server: ContractServer;

  beforeAll(async () => {
    server = await startServer();
  });

  afterAll(() => server?.stop());

  describeAccounts(() => server);
  describeRecords(() => server);
  describeDevices(() => server);
});
