import { collectDefaultMetrics, Gauge, Histogram, Registry } from '@prometheus-io/client';
import { fastify, type FastifyInstance } from 'fastify';
import type pg from 'pg';
import type { PortCall } from '../../adapters/observePorts.ts';
import type { Database } from '../../database/schema.ts';
import { listQueues } from './listQueues.ts';

const DURATION_BUCKETS_SECONDS = [0.01, 0.05, 0.25, 1, 5, 15];

/** Returns `metricsApp`, which serves `GET /metrics` once it listens, and the observers that feed it. */
export function createMetrics(db: Database, poolByName: Record<string, pg.Pool>) {
  const registry = new Registry();
  const registers = [registry];
  const createGauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers });
  const createHistogram = (name: string, help: string, labelNames: string[]) =>
    new Histogram({ name, help, labelNames, registers, buckets: DURATION_BUCKETS_SECONDS });

  collectDefaultMetrics({ register: registry });
  const requests = createHistogram('padel_http_request_duration_seconds', 'HTTP requests', [
    'route',
    'status',
  ]);
  const calls = createHistogram('padel_provider_call_duration_seconds', 'Provider calls', [
    'component',
    'method',
    'outcome',
  ]);
  const connections = createGauge('padel_pool_connections', 'Database connections', [
    'pool',
    'state',
  ]);
  const poolWaiters = createGauge('padel_pool_waiting_requests', 'Requests for a connection', [
    'pool',
  ]);
  const queueUpGauge = createGauge('padel_queue_up', '1 if the job queue is readable');
  const jobs = createGauge('padel_jobs', 'Jobs due, or failed in the last hour', [
    'queue',
    'state',
  ]);
  const queueAge = createGauge('padel_queue_age_seconds', 'Age of the oldest due job');

  async function updateGauges() {
    for (const [pool, { idleCount, totalCount, waitingCount }] of Object.entries(poolByName)) {
      connections.set({ pool, state: 'idle' }, idleCount);
      connections.set({ pool, state: 'busy' }, totalCount - idleCount);
      poolWaiters.set({ pool }, waitingCount);
    }
    // The other metrics stay available during a database outage.
    const queues = await listQueues(db).catch(() => undefined);
    queueUpGauge.set(queues ? 1 : 0);
    queueAge.set(Math.max(0, ...(queues ?? []).map(({ ageSeconds }) => ageSeconds)));
    jobs.reset();
    for (const { name, waitingCount, failedCount } of queues ?? []) {
      jobs.set({ queue: name, state: 'waiting' }, waitingCount);
      jobs.set({ queue: name, state: 'failed' }, failedCount);
    }
  }

  const metricsApp = fastify({ forceCloseConnections: true });
  metricsApp.get('/metrics', async (_, reply) => {
    await updateGauges();
    return reply.type(registry.contentType).send(await registry.metrics());
  });

  return {
    metricsApp,
    recordCall: ({ component, methodName, durationMs, failureReason }: PortCall) => {
      const outcome = failureReason ? 'failure' : 'success';
      calls.observe({ component, method: methodName, outcome }, durationMs / 1000);
    },
    observeApp: (app: FastifyInstance) => {
      registry.registerMetric(
        new Gauge({
          name: 'padel_websockets',
          help: 'Open WebSocket connections',
          registers: [],
          collect() {
            this.set(app.websocketServer.clients.size);
          },
        }),
      );
      // The label is never the URL, whose values are unbounded and can be personal data.
      app.addHook('onResponse', ({ routeOptions }, reply, done) => {
        const route = routeOptions.config.route?.key ?? routeOptions.url ?? 'unmatched';
        requests.observe({ route, status: reply.statusCode }, reply.elapsedTime / 1000);
        done();
      });
    },
  };
}
