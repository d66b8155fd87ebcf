import { existsSync } from 'node:fs';
import path from 'node:path';

const ENVIRONMENT_FILE = path.join(__dirname, '../.env');

/** Adds the optional `.env` file to `process.env`. Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
}
