import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { dropDatabase } from '../../dev/databases.ts';
import { readDevConfig } from '../../dev/environment.ts';
import { createTestDatabase } from './testDatabase.ts';
import { createFakes, listenOnLoopback } from './testServer.ts';

/** After its length and protocol version, a startup message has null-terminated names and values. */
function listParameterNames(startupMessage) {
  const fields = startupMessage.subarray(8, -2).toString().split('\0');
  return fields.filter((_, index) => index % 2 === 0);
}

/**
 * Starts a TCP proxy to the database. An outage is `refusal` (the port is closed), `reset` (every
 * connection is reset) or `packetLoss` (no data and no close is forwarded). A connection that an
 * outage affected never works again, as after a failover.
 */
async function startDatabaseProxy(databaseUrl) {
  const { hostname, port: databasePort } = new URL(databaseUrl);
  const sockets = new Set();
  const peerBySocket = new Map();
  const startupParameterNames = new Set();
  let outage;

  function addSocket(socket) {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => {})
      .on('data', (data) => peerBySocket.get(socket)?.write(data))
      .on('close', () => {
        sockets.delete(socket);
        peerBySocket.get(socket)?.end();
      });
  }

  const listener = createServer((socket) => {
    addSocket(socket);
    if (outage === 'reset') socket.resetAndDestroy();
    if (outage) return;
    socket.once('data', (data) => {
      for (const name of listParameterNames(data)) startupParameterNames.add(name);
    });
    const upstream = addSocket(connect(databasePort || 5432, hostname));
    peerBySocket.set(socket, upstream).set(upstream, socket);
  });
  const startListening = (port) => once(listener.listen(port, '127.0.0.1'), 'listening');
  await startListening(0);
  const { port } = listener.address();

  function closeProxy() {
    listener.close();
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    startupParameterNames,
    closeProxy,
    startOutage: (kind) => {
      outage = kind;
      peerBySocket.clear();
      if (kind === 'refusal') closeProxy();
      if (kind === 'reset') for (const socket of sockets) socket.resetAndDestroy();
    },
    endOutage: async () => {
      outage = undefined;
      if (!listener.listening) await startListening(port);
    },
  };
}

/** Starts a server that reaches its database through `proxy`. `databaseUrl` is the direct address. */
export async function startProxiedServer({ environment, ...overrides } = {}) {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const config = readDevConfig({ DATABASE_URL: proxy.url, LOG_LEVEL: 'silent', ...environment });
  const dependencies = { ...createFakes(), config, ...overrides };
  const server = await listenOnLoopback(dependencies);
  return {
    ...server,
    dependencies,
    databaseUrl,
    proxy,
    stopServer: async () => {
      server.app.server.closeAllConnections();
      proxy.closeProxy();
      await server.stopServer();
      await dropDatabase(databaseUrl);
    },
  };
}
