import { combineCodeSenders } from './adapters/combineCodeSenders.ts';
import { observePorts } from './adapters/observePorts.ts';
import { openPhotoDirectory } from './adapters/photoDirectory.ts';
import type { Context, Dependencies } from './context.ts';
import { createAdmissionQueue } from './database/admissionQueue.ts';
import { createPool, createQueryBuilder } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { authenticateToken } from './features/auth/sessions.ts';
import { features } from './features/index.ts';
import { getLinkPreview } from './features/linkPreviews/getLinkPreview.ts';
import { createHealthRecorder } from './features/status/healthRecorder.ts';
import { createIncidentMonitor } from './features/status/incidentMonitor.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import { startUpdateBus } from './http/updateBus.ts';
import { startJobQueue } from './jobQueue.ts';
import { createPeriodicJobRunner } from './periodicJobs.ts';

/** Jobs have their own pool, so that they never hold a connection that a request needs. */
const JOB_POOL_SIZE = 4;

/** Migrates the database and starts the job workers. The caller may add routes, then listens. */
export async function createServer(dependencies: Dependencies) {
  const { config, logger } = dependencies;
  const photoStore = await openPhotoDirectory(config.photoDirectory);
  await migrateDatabase(config.databaseUrl, dependencies.clock.getTime());
  // A request finds its rows by id. A job finds them by time, so its plans need the values.
  const pool = createPool(config, logger, 'force_generic_plan');
  const jobPool = createPool({ ...config, databasePoolSize: JOB_POOL_SIZE }, logger);
  const db = createQueryBuilder(pool);
  const metrics = config.metricsPort
    ? (await import('./features/status/metrics.ts')).createMetrics(db, {
        requests: pool,
        jobs: jobPool,
      })
    : undefined;
  const { recordCall, flushHealth } = createHealthRecorder(dependencies, db);
  const ports = observePorts({ ...dependencies, photoStore }, (call) => {
    recordCall(call);
    metrics?.recordCall(call);
  });
  const updateBus = await startUpdateBus(dependencies, db);
  const jobQueue = await startJobQueue(dependencies);
  const context: Context = {
    ...dependencies,
    ...ports,
    codeSender: combineCodeSenders(ports),
    flushHealth,
    db,
    admissionQueue: createAdmissionQueue(config),
    jobQueue,
    publishUpdate: updateBus.publishUpdate,
    eventHandlers: features.flatMap((feature) => feature.eventHandlers ?? []),
    orderHandlers: Object.assign({}, ...features.map((feature) => feature.orderHandlers)),
  };
  const jobDb = createQueryBuilder(jobPool);
  const jobContext = { ...context, db: jobDb };
  for (const job of features.flatMap((feature) => feature.jobs ?? []))
    await jobQueue.startQueue(jobContext, job);
  const app = await createHttpApp(context, {
    features,
    updateBus,
    authenticateToken: (token, clubId) => authenticateToken(context, token, clubId),
    getLinkPreview: (request) => getLinkPreview(context, request),
  });
  metrics?.observeApp(app);
  const { checkIncidents, startMonitor, stopMonitor } = createIncidentMonitor(context);
  const periodicJobs = features.flatMap((feature) => feature.periodicJobs ?? []);

  return {
    app,
    metricsApp: metrics?.metricsApp,
    context,
    checkIncidents,
    startMonitor,
    ...createPeriodicJobRunner(jobContext, jobQueue, periodicJobs),
    /** Resolves once no job is ready or running in this process. */
    drainJobs: jobQueue.drainJobs,
    stopWorkers: jobQueue.stopWorkers,
    /** Finishes the requests and jobs in progress, then closes every connection. */
    stopServer: async () => {
      await Promise.all([app.close(), metrics?.metricsApp.close(), stopMonitor()]);
      await jobQueue.stopWorkers();
      await updateBus.stopBus();
      await flushHealth();
      await jobDb.destroy();
      await db.destroy();
    },
  };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
