import { spawn } from 'node:child_process';
import { connect } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import httpProxy from '@fastify/http-proxy';
import type { FastifyInstance } from 'fastify';
import getPort from 'get-port';
import { PROJECT_DIRECTORY } from '../src/config.ts';
import { ApiError } from '../src/http/ApiError.ts';

const POLL_INTERVAL_MS = 200;

/** Starts Metro on a free loopback port, ties its lifetime to this process, and returns its origin. */
export async function startMetro(publicUrl: string): Promise<string> {
  const port = await getPort();
  const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const metro = spawn(process.execPath, [expoCli, 'start', '--localhost', '--port', String(port)], {
    cwd: join(PROJECT_DIRECTORY, 'app'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PACKAGER_PROXY_URL: publicUrl,
    },
  });
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => metro.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  const origin = `http://localhost:${port}`;
  while (!(await fetch(`${origin}/status`).catch(() => undefined)))
    await setTimeout(POLL_INTERVAL_MS);
  return origin;
}

/** The server's WebSocket plugin takes every upgrade and limits message size, so Metro's bypass it. */
function forwardMetroSockets({ server }: FastifyInstance, { hostname, port }: URL): void {
  const apiListeners = server.listeners('upgrade');
  server.removeAllListeners('upgrade').on('upgrade', (request, socket, head) => {
    if (request.url?.startsWith('/api/'))
      return apiListeners.forEach((listener) => listener(request, socket, head));
    const headerLines = Object.entries(request.headers).map(
      ([name, value]) => `${name}: ${String(value)}`,
    );
    const metro = connect(Number(port), hostname);
    metro.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    pipeline(socket, metro, socket, () => {});
  });
}

/** Gives the API, the web app and the phones' bundles one origin. */
export async function registerMetroProxy(app: FastifyInstance, upstream: string): Promise<void> {
  forwardMetroSockets(app, new URL(upstream));
  await app.register(httpProxy, {
    upstream,
    preHandler: (request, _, done) =>
      done(/^\/(?:api|dev)\//.test(request.url) ? new ApiError('not_found') : undefined),
  });
}
