import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import { LIMITS } from '@padel/core/limits.ts';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Context } from '../context.ts';
import type { Feature } from '../feature.ts';
import { ApiError } from './ApiError.ts';
import { handleError } from './handleError.ts';
import { registerLiveSocket } from './liveSocket.ts';
import { registerOpenApi } from './openApi.ts';
import { registerRoutes } from './registerRoutes.ts';
import type { UpdateBus } from './updateBus.ts';
import { registerWebApp } from './webApp.ts';

export async function createHttpApp(
  context: Context,
  features: readonly Feature[],
  updateBus: UpdateBus,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(new ApiError('not_found'), request, reply),
  );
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

  await app.register(helmet, { contentSecurityPolicy: false, frameguard: false });
  await registerOpenApi(app);
  await registerLiveSocket(app, context, updateBus);
  await app.register(async (scope) =>
    registerRoutes(
      scope,
      context,
      features.flatMap((feature) => feature.routes ?? []),
    ),
  );
  for (const { registerPlugin } of features) {
    if (registerPlugin) await app.register(async (scope) => registerPlugin(scope, context));
  }
  if (context.webDirectory) await registerWebApp(app, context.webDirectory);
  return app;
}
