import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/databases.ts';
import { createTestDatabase } from '../support/testDatabase.ts';
import { ALL_CHECKS, listViolations } from './checker/index.ts';
import { CORRUPTIONS } from './corruptions.ts';
import { runSimulation } from './runSimulation.ts';
import { formatRunSummary } from './runSummary.ts';

/** These only end a run that hangs: an idle machine needs about a minute. */
const RUN_TIMEOUT_MS = 25 * 60_000;
const TEARDOWN_TIMEOUT_MS = 5 * 60_000;

const resources = new AsyncDisposableStack();
let run;

beforeAll(async () => {
  run = await runSimulation(resources, {
    databaseUrl: resources.adopt(await createTestDatabase(), dropDatabase),
    seed: 20_270_301,
    operationCount: 1000,
    outageSeriesCount: 1,
    signal: AbortSignal.timeout(RUN_TIMEOUT_MS),
  });
}, RUN_TIMEOUT_MS + TEARDOWN_TIMEOUT_MS);

afterAll(() => resources.disposeAsync(), TEARDOWN_TIMEOUT_MS);

test('keeps courts, writes, money and ratings consistent under random writes and outages', () => {
  expect(run.runSummary.failureCounts, formatRunSummary(run.runSummary)).toEqual({});
});

test.for(Object.keys(ALL_CHECKS))('reports that %s', async (description, { onTestFinished }) => {
  const connection = await run.client.connect();
  onTestFinished(async () => {
    await connection.query('rollback');
    connection.release();
  });
  await connection.query(`begin;
    alter table charges disable trigger append_only;
    alter table credit_entries disable trigger append_only;
    alter table ledger_entries disable trigger append_only;
    alter table shifts disable trigger append_only;
    ${CORRUPTIONS[description]}`);

  const violations = await listViolations(connection, { [description]: ALL_CHECKS[description] });
  expect(violations).toEqual([expect.stringContaining(description)]);
});
