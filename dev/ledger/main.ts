import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { parseAccountFile } from './accountFile';
import { createLedgerReport } from './report';

import { buildLedger } from '~/domain/ledger';

/** npm runs scripts in the project root and passes the caller's directory in `INIT_CWD`. */
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

function printReport(filePath: string): void {
  try {
    const bytes = readFileSync(resolve(workingDirectory, filePath));
    const { account, today } = parseAccountFile(
      new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    );
    console.log(JSON.stringify(createLedgerReport(buildLedger(account, today))));
  } catch (error) {
    console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent ledger -- FILE...');
  process.exitCode = 2;
}
filePaths.forEach(printReport);
