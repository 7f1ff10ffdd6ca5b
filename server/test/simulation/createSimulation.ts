import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { createAdjustableClock } from '../../dev/adjustableClock.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { connectDatabase } from '../../src/database/connection.ts';
import { startProviderMocks } from '../mocks/providerMocks.ts';
import { START_TIME } from '../support/slots.ts';
import { CREATE_CHECKER_SCHEMA } from './checker/index.ts';
import { SERVER_APPLICATION_NAME } from './faults.ts';
import { createPools, createRandom, RESOURCE_POOL_NAMES } from './random.ts';
import { createServerCluster } from './serverCluster.ts';

const POPULATION_POOL_NAMES = [
  'clubs',
  'externalClubs',
  'accounts',
  'admins',
  'coaches',
  'players',
];

/** Starts the mocks and servers of one run on the new database at `databaseUrl`, and adds their teardown to `resources`. */
export async function createSimulation(resources, { databaseUrl, seed, signal, runSummary }) {
  const photoDirectory = await mkdtemp(join(tmpdir(), 'padel-photos-'));
  resources.defer(() => rm(photoDirectory, { recursive: true }));
  const mocks = await startProviderMocks();
  resources.defer(mocks.stopMocks);

  const serverDatabaseUrl = new URL(databaseUrl);
  serverDatabaseUrl.searchParams.set('application_name', SERVER_APPLICATION_NAME);
  const clock = createAdjustableClock(() => Date.parse(START_TIME));
  const abortController = new AbortController();
  const abortRun = (error) => abortController.abort(error);
  const cluster = createServerCluster({
    environment: {
      ...mocks.environment,
      DATABASE_URL: serverDatabaseUrl.href,
      DATABASE_POOL_SIZE: '6',
      PHOTO_DIRECTORY: photoDirectory,
      PROVIDER_TIMEOUT_MS: '500',
      // Neither a slow nor a fast machine reaches a limit in elapsed time.
      DATABASE_TIMEOUT_MS: '600000',
      WRITES_PER_ACCOUNT_PER_MINUTE: '1000000',
    },
    clock,
    onLogEntry: runSummary.addLogEntry,
    onFailure: abortRun,
  });
  resources.defer(cluster.killProcesses);
  await cluster.startProcesses();

  const config = readDevConfig({ DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: '1' });
  const db = connectDatabase(config, pino({ level: 'silent' }));
  resources.defer(() => db.destroy());
  // One session that queues its queries. They read whole tables, whose statistics are outdated.
  // A `not in` whose rows exceed `work_mem` takes quadratic time.
  const client = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    idleTimeoutMillis: 0,
    options: '-c enable_nestloop=off -c jit=off -c work_mem=128MB',
  });
  resources.defer(() => client.end());
  await client.query(CREATE_CHECKER_SCHEMA);

  const random = createRandom(seed);
  let index = 0;
  return {
    ...createPools(random, [...POPULATION_POOL_NAMES, ...RESOURCE_POOL_NAMES]),
    client,
    clock,
    cluster,
    mocks,
    random,
    runSummary,
    abortRun,
    signal: AbortSignal.any([signal, abortController.signal]),
    fixtureContext: { config, clock, db, publishUpdate: () => {} },
    /** What the clients sent and what they were told, for the checker. */
    writes: [],
    latestActorId: undefined,
    /** Returns increasing numbers, which order writes and make values unique. */
    getNextIndex: () => (index += 1),
  };
}
