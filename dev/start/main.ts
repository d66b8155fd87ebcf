// `npm run dev`: starts the API, then the bundlers for the phone and the browser preview.
import concurrently, { type ConcurrentlyResult } from 'concurrently';
import { setTimeout as delay } from 'node:timers/promises';
import qrCode from 'qrcode-terminal';

import { getNetworkAddress } from './networkAddress';

import { loadEnvironmentFile } from '~/dev/environmentFile';

const API_PORT = 8000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const POLL_INTERVAL_MS = 300;

loadEnvironmentFile();

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || getNetworkAddress();
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const processGroups: ConcurrentlyResult[] = [];
let isStopping = false;

function stopProcesses(): void {
  isStopping = true;
  processGroups.flatMap((group) => group.commands).forEach((command) => command.kill('SIGINT'));
}

/** When one process ends, the others are stopped and this one exits. */
function startProcess(
  command: string,
  options: { cwd?: string; env?: Record<string, string | undefined> } = {}
): void {
  const group = concurrently([{ command, ...options }], { raw: true });
  processGroups.push(group);
  void group.result.catch(() => (process.exitCode = 1)).then(stopProcesses);
}

async function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false
  );
}

/** Returns false if a process ends before `url` answers. */
async function waitUntilReachable(url: string): Promise<boolean> {
  while (!isStopping && !(await isReachable(url))) {
    await delay(POLL_INTERVAL_MS);
  }
  return !isStopping;
}

function printInstructions(): void {
  const bundlerUrl = `http://${host}:${PHONE_PORT}`;
  qrCode.generate(
    `exp+shoredays://expo-development-client/?url=${encodeURIComponent(bundlerUrl)}`,
    { small: true }
  );
  console.log(
    `Phone:   scan the code, or enter ${bundlerUrl} in the development build (docs/phone-builds.md).`
  );
  console.log(`Browser: http://localhost:${PREVIEW_PORT}`);
  console.log('Sign in with the demo login above. Ctrl-C stops everything.');
}

async function startDevelopment(): Promise<void> {
  startProcess(`poetry -C server run python ../dev/server/main.py --port ${API_PORT}`);
  if (!(await waitUntilReachable(`http://127.0.0.1:${API_PORT}/health`))) {
    return;
  }
  // Two interactive bundlers cannot share a terminal, and neither needs Expo's online services.
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  startProcess(`expo start --dev-client --port ${PHONE_PORT}`, {
    env: { ...env, EXPO_PUBLIC_API_URL: apiUrl || `http://${host}:${API_PORT}` },
  });
  startProcess(`expo start --port ${PREVIEW_PORT}`, { cwd: 'dev', env });
  const results = await Promise.all(
    [PHONE_PORT, PREVIEW_PORT].map((port) => waitUntilReachable(`http://127.0.0.1:${port}/status`))
  );
  if (results.every(Boolean)) {
    printInstructions();
  }
}

void startDevelopment();
