import { randomUUID } from 'node:crypto';
import { type IncomingMessage, maxHeaderSize } from 'node:http';
import { LIMITS } from '@padel/core/limits.ts';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import type { Feature } from '../feature.ts';
import { ApiError } from './ApiError.ts';
import type { TokenAuthenticator } from './checkAccess.ts';
import { handleError } from './handleError.ts';
import { registerLiveSocket } from './liveSocket.ts';
import { registerOpenApi } from './openApi.ts';
import { registerRoutes } from './registerRoutes.ts';
import { createTransferQueue, TRANSFER_TIMEOUT_MS } from './transferQueue.ts';
import type { UpdateBus } from './updateBus.ts';
import { registerWebApp } from './webApp/index.ts';
import type { LinkPreviewResolver } from './webApp/linkPreview.ts';
import { createWriteLimiter } from './writeLimiter.ts';

type HttpAppOptions = Readonly<{
  features: readonly Feature[];
  updateBus: UpdateBus;
  authenticateToken: TokenAuthenticator;
  getLinkPreview: LinkPreviewResolver;
}>;

const REQUEST_ID_HEADER = 'x-request-id';
const IDLE_CHECK_INTERVAL_MS = 100;
const SECURITY_HEADERS = {
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** Keeps an id that the reverse proxy generated, so that both logs share it. */
function getRequestId({ headers }: IncomingMessage): string {
  const id = headers[REQUEST_ID_HEADER];
  return typeof id === 'string' && /^[\w-]{16,64}$/.test(id) ? id : randomUUID();
}

/** Node closes idle connections only once, and would wait for the keep-alive timeout of the others. */
async function closeConnectionsOnceIdle({ server }: FastifyInstance): Promise<void> {
  if (!server.listening) return;
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  server.once('close', () => clearInterval(timer));
}

export async function createHttpApp(
  context: Context,
  { features, updateBus, authenticateToken, getLinkPreview }: HttpAppOptions,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const sendError = handleError.bind(null, context.config);
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: getRequestId,
    trustProxy: context.config.trustedProxies,
    requestTimeout: TRANSFER_TIMEOUT_MS,
    // The route's schema refuses a long parameter, and unlike the router it names the field.
    routerOptions: { maxParamLength: maxHeaderSize },
    // A request on an open connection is answered normally while the server stops.
    return503OnClosing: false,
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new ApiError('not_found'), request, reply));
  app.addHook('preClose', () => closeConnectionsOnceIdle(app));
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(REQUEST_ID_HEADER, request.id).headers(SECURITY_HEADERS);
    done();
  });
  // Makes the client of a stopping server send its next request on a new connection.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  // Logs the route pattern instead of the URL, whose query can hold a name or a phone number.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });

  await registerOpenApi(app);
  await registerLiveSocket(app, authenticateToken, updateBus);
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const writeLimiter = createWriteLimiter(context);
  const guards = { authenticateToken, writeLimiter, transferQueue: createTransferQueue() };
  await app.register(async (scope) => registerRoutes(scope, context, routes, guards));
  for (const { registerPlugin } of features) {
    if (registerPlugin)
      await app.register(async (scope) => registerPlugin(scope, context, writeLimiter));
  }
  const { config, webDirectory } = context;
  if (webDirectory) await app.register(registerWebApp, { config, webDirectory, getLinkPreview });
  return app;
}
