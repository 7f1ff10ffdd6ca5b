import { fastify } from 'fastify';

/** Starts a Bot API on a free loopback port. Each of `failures` answers one request. */
export async function startMockTelegramApi() {
  const requests = [];
  const failures = [];
  const app = fastify({ forceCloseConnections: true });
  app.post('/:bot/:method', ({ params, body }, reply) => {
    requests.push({ ...params, body });
    const failure = failures.shift();
    if (!failure) return reply.send({ ok: true, result: true });
    return reply.code(failure.error_code).send(failure.html ?? { ok: false, ...failure });
  });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return { origin, requests, failures, stopServer: () => app.close() };
}
