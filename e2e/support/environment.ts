import { tmpdir } from 'node:os';
import path from 'node:path';
import which from 'which';

import { loadEnvironmentFile } from '~/dev/environmentFile';

loadEnvironmentFile();

export const API_PORT = 8100;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_PORT = 8101;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const MAIL_DIRECTORY = path.join(tmpdir(), 'shoredays-e2e-mail');

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432'
);
databaseUrl.pathname = '/shoredays_e2e';

/** A database of its own on the server that `DATABASE_URL` names. Each run recreates it. */
export const DATABASE_URL = databaseUrl.href;

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};
