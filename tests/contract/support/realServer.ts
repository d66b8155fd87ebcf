import { getAdapter } from 'axios';
import noop from 'lodash/noop';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';
import NodeWebSocket from 'ws';

import type { ContractServer } from './contractServer';

import { openWebSocket } from '~/services/device/webSocket';
import { waitUntil } from '~/tests/support/waitUntil';

export const START_TIMEOUT_MS = 90_000;

const HOST = '127.0.0.1';
const DEFAULT_DATABASE_URL = `postgresql://postgres:postgres@${HOST}:5432`;
const RUN_PYTHON = ['-C', 'server', 'run', 'python'];
const DROP_DATABASE_SCRIPT =
  'import os; from shoredays.database import drop_database; drop_database(os.environ["DATABASE_URL"])';
const MAIL_SUBJECTS = { magic: /^Sign in/, reset: /^Reset/, confirm: /^Confirm/ };

/** Node 20 has no WebSocket. Unlike a phone's, this one throws an error that has no listener. */
class TestWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', noop);
  }
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** A database of this run's own, on the PostgreSQL server that `DATABASE_URL` names. */
function createEnvironment(directory: string) {
  const dotenv = existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {};
  const settings: Record<string, string | undefined> = { ...dotenv, ...process.env };
  const databaseName = `shoredays_contract_${process.pid}`;
  const databaseUrl = new URL(settings.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = databaseName;

  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    // The dev entry point derives its deletion log from these, and a restore must read that log.
    TMPDIR: directory,
    DELETION_LOG_DIRECTORY: path.join(directory, `${databaseName}-deleted-accounts`),
    DATABASE_POOL_SIZE: '4',
    BCRYPT_ROUNDS: '4',
    LOGIN_LIMIT_PER_CLIENT: '10000',
    MAIL_LIMIT_PER_CLIENT: '10000',
  };
}

async function findMailedCode(directory: string, email: string, subject: RegExp) {
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.json'))) {
    const mail = JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
    if (mail.recipient === email && subject.test(mail.subject)) {
      return mail.text.match(/[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}/)[0] as string;
    }
  }
}

/** Resolves, once the API answers, with the function that stops it. */
async function spawnApi(port: number, mailDirectory: string, env: NodeJS.ProcessEnv) {
  const options = ['--host', HOST, '--port', String(port), '--mail-directory', mailDirectory];
  const child = spawn('poetry', [...RUN_PYTHON, '../dev/server/main.py', ...options], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stopApi() {
    child.kill();
    await exit;
  }

  async function isHealthy() {
    if (child.exitCode !== null) throw new Error(`The API exited with code ${child.exitCode}`);
    const response = await fetch(`http://${HOST}:${port}/health`).catch(() => null);
    return response?.ok;
  }

  try {
    await waitUntil(isHealthy, START_TIMEOUT_MS);
  } catch (error) {
    await stopApi();
    throw error;
  }
  return stopApi;
}

export async function startRealServer(): Promise<ContractServer> {
  Object.assign(globalThis, { WebSocket: TestWebSocket });
  const directory = await mkdtemp(path.join(tmpdir(), 'shoredays-contract-'));
  const mailDirectory = path.join(directory, 'mail');
  await mkdir(mailDirectory);
  const env = createEnvironment(directory);
  const port = await findFreePort();
  let stopApi = await spawnApi(port, mailDirectory, env);

  function runPython(...parameters: string[]) {
    return promisify(execFile)('poetry', [...RUN_PYTHON, ...parameters], { env });
  }

  return {
    apiUrl: `http://${HOST}:${port}`,
    adapter: getAdapter('http'),
    openLiveSocket: openWebSocket,
    readMailedCode: (email, purpose) =>
      waitUntil(() => findMailedCode(mailDirectory, email, MAIL_SUBJECTS[purpose])),
    async createBackup() {
      const backupPath = path.join(directory, 'backup.dump');
      await runPython('-m', 'shoredays.backup', 'create', backupPath);
      return async () => {
        await stopApi();
        await runPython('-c', DROP_DATABASE_SCRIPT);
        await runPython('-m', 'shoredays.backup', 'restore', backupPath);
        stopApi = await spawnApi(port, mailDirectory, env);
      };
    },
    async stop() {
      await stopApi();
      await runPython('-c', DROP_DATABASE_SCRIPT);
      await rm(directory, { recursive: true });
    },
  };
}
