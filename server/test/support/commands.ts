import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '../../src/config.ts';

/** Returns a function that runs the entry point `fileName` in a child process. */
function createCommandRunner(fileName) {
  return (databaseUrl, ...commandArguments) =>
    promisify(execFile)(
      process.execPath,
      [join(PROJECT_DIRECTORY, 'server/src', fileName), ...commandArguments],
      { env: { ...process.env, DATABASE_URL: databaseUrl } },
    );
}

export const runGrantAdmin = createCommandRunner('grantAdmin.ts');
export const runManageReviewKey = createCommandRunner('manageReviewKey.ts');
