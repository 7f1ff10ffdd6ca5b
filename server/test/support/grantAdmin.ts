import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../../src/config.ts';

/** Runs the entry point of `npm run admin:grant` in a child process. */
export function runGrantAdmin(databaseUrl, ...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [join(PROJECT_DIRECTORY, 'server/src/grantAdmin.ts'), ...commandArguments],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
