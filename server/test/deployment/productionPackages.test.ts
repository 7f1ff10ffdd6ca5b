import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '../../src/config.ts';

test("the deployment guide's install selects no package of the app", async () => {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['ls', '--omit=dev', '--workspace=server', '--all', '--parseable', '--package-lock-only'],
    { cwd: PROJECT_DIRECTORY },
  );
  const packageNames = stdout.split('\n').flatMap((path) => path.split('/node_modules/').slice(1));

  expect(packageNames).toEqual(expect.arrayContaining(['@padel/core', 'fastify', 'i18next']));
  expect(packageNames.filter((name) => /\b(?:app|expo|react|metro)\b/.test(name))).toEqual([]);
});
