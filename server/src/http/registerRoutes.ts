import { randomUUID } from 'node:crypto';
import { routes as routeSchemas } from '@padel/core/contract/index.ts';
import { toFieldIssues } from '@padel/core/contract/issues.ts';
import { Id } from '@padel/core/contract/primitives.ts';
import {
  API_PREFIX,
  APP_VERSION_HEADER,
  CONFIRMED_EFFECTS_HEADER,
  DRY_RUN,
  type RouteSchema,
  SERVER_TIME_HEADER,
  splitRouteKey,
  WRITE_ID_HEADER,
} from '@padel/core/contract/route.ts';
import type { Download, RouteKey } from '@padel/core/contract/types.ts';
import { type } from 'arktype';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { ApiError } from './ApiError.ts';
import { assertEffectsConfirmed } from './assertEffectsConfirmed.ts';
import { checkAccess, type TokenAuthenticator } from './checkAccess.ts';
import { checkAppVersion } from './checkAppVersion.ts';
import { toClientAddress } from './clientAddress.ts';
import type { Route, SessionUser } from './defineRoute.ts';
import { DOWNLOAD_LINK_HEADERS, readDownloadLink } from './downloadLinks.ts';
import { createJsonSerializer } from './responseBody.ts';
import type { TransferQueue } from './transferQueue.ts';
import { createRequestCounter, type WriteLimiter } from './writeLimiter.ts';

type RouteTypes = {
  Params: { clubId?: string };
  Headers: {
    'idempotency-key'?: string;
    [APP_VERSION_HEADER]?: string;
    [CONFIRMED_EFFECTS_HEADER]?: string;
  };
};
type RouteGuards = {
  authenticateToken: TokenAuthenticator;
  transferQueue: TransferQueue;
  writeLimiter: WriteLimiter;
};

declare module 'fastify' {
  interface FastifyRequest {
    user: SessionUser | undefined;
  }
  interface FastifyContextConfig {
    route?: Route;
  }
}

/** Returns the contract's entry, with a UUID schema for each undeclared path parameter. */
export function getRouteSchema(key: RouteKey): RouteSchema {
  const paramNames = key.match(/(?<=:)\w+/g);
  const params = paramNames
    ? type.raw(Object.fromEntries(paramNames.map((name) => [name, Id])))
    : undefined;
  return { params, ...routeSchemas[key] };
}

/** Returns a validator that removes undeclared fields. It compiles on its first call. */
function createValidator(schema: type.Any | undefined): (data: unknown) => unknown {
  let validator: type.Any | undefined;
  return (data) => (validator ??= schema?.onDeepUndeclaredKey('delete'))?.(data);
}

function unwrapInput(result: unknown): unknown {
  if (!(result instanceof type.errors)) return result;
  const issues = toFieldIssues(result);
  const detail = issues.map(({ field, message }) => `${field || 'body'} ${message}`).join('; ');
  throw new ApiError('validation_failed', { detail, issues });
}

function unwrapResponse(key: RouteKey, result: unknown): unknown {
  if (!(result instanceof type.errors)) return result;
  throw new Error(`Invalid response of ${key}: ${result.summary}`);
}

function sendDownload(
  reply: FastifyReply,
  { content, fileName, contentType }: Download,
  defaultType: string,
) {
  if (fileName)
    reply.header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    );
  return reply.type(contentType ?? defaultType).send(content);
}

/** Gives a write its id, in the response and in every update that it publishes. */
function createWriteContext(
  context: Context,
  request: FastifyRequest<RouteTypes>,
  reply: FastifyReply,
): Context {
  const writeId = randomUUID();
  reply.header(WRITE_ID_HEADER, writeId);
  return {
    ...context,
    confirmedEffects: request.headers[CONFIRMED_EFFECTS_HEADER],
    publishUpdate: (channel) => context.publishUpdate(channel, writeId),
  };
}

function registerRoute(
  app: FastifyInstance,
  context: Context,
  { authenticateToken, transferQueue, writeLimiter }: RouteGuards,
  route: Route,
): void {
  const { method, path } = splitRouteKey(route.key);
  const schema = getRouteSchema(route.key);
  const isWrite = method !== 'GET' && !schema.isSearch;
  const countLookup = schema.lookupsPerMinute
    ? createRequestCounter(schema.lookupsPerMinute, 'lookup_limit_reached')
    : undefined;
  const validateParams = createValidator(schema.params);
  const validateQuery = createValidator(schema.query);
  const validateBody = createValidator(schema.body);
  const validateResponse = createValidator(schema.response);
  const serializeResult = createJsonSerializer((result) =>
    unwrapResponse(route.key, validateResponse(result)),
  );

  function callHandler(
    requestContext: Context,
    request: FastifyRequest<RouteTypes>,
    reply: FastifyReply,
  ) {
    const { user } = request;
    const key = request.headers['idempotency-key'];
    if (requestContext.confirmedEffects === DRY_RUN && schema.skipsDryRun)
      assertEffectsConfirmed([], DRY_RUN);
    const params = unwrapInput(validateParams(request.params));
    const query = unwrapInput(validateQuery(request.query));
    countLookup?.(toClientAddress(request.ip));
    function handleBody(body?: unknown) {
      const idempotency =
        user && key
          ? { userId: user.id, routeKey: route.key, key, params: [params, query], body }
          : undefined;
      // `defineRoute` has checked the handler against the schemas that validated these values.
      return route.handler({
        context: requestContext,
        user,
        staff: user && { ...user, userId: user.id, clubId: request.params.clubId },
        params,
        query,
        body,
        idempotency,
        clientAddress: toClientAddress(request.ip),
      } as never);
    }
    if (schema.maxUploadBytes)
      return transferQueue.runUpload(reply, schema.maxUploadBytes, handleBody);
    if (schema.isLargeDownload) return transferQueue.runDownload(reply, handleBody);
    return handleBody(unwrapInput(validateBody(request.body ?? {})));
  }

  app.route<RouteTypes>({
    method,
    url: API_PREFIX + path,
    config: { route },
    bodyLimit: schema.maxBodyBytes,
    // Runs before the body is read, so a refused caller cannot make the server parse it.
    onRequest: async (request, reply) => {
      checkAppVersion(context.config, request.headers[APP_VERSION_HEADER]);
      const linkedToken = schema.downloadType && (await readDownloadLink(context, request.url));
      if (linkedToken) reply.headers(DOWNLOAD_LINK_HEADERS);
      request.user = await checkAccess(authenticateToken, route.access, {
        authorization: linkedToken ? `Bearer ${linkedToken}` : request.headers.authorization,
        clubId: request.params.clubId,
      });
      if (request.user && isWrite) writeLimiter.countWrite(request.user.id);
    },
    handler: async (request, reply) => {
      const requestContext = isWrite ? createWriteContext(context, request, reply) : context;
      const result = await callHandler(requestContext, request, reply);
      // The caller's other devices and the other administrators' consoles follow every write.
      if (isWrite && request.user) requestContext.publishUpdate(`user:${request.user.id}`);
      if (isWrite && route.access === 'admin') requestContext.publishUpdate('admin:all');
      reply.header(SERVER_TIME_HEADER, context.clock.getTime().getTime());
      reply.header(
        'cache-control',
        schema.isImmutable ? 'private, max-age=31536000, immutable' : 'no-store',
      );
      if (schema.downloadType) return sendDownload(reply, result as Download, schema.downloadType);
      if (!schema.response) return reply.code(204).send();
      return serializeResult(result).send(reply.code(schema.status ?? 200));
    },
  });
}

export function registerRoutes(
  app: FastifyInstance,
  context: Context,
  routes: readonly Route[],
  guards: RouteGuards,
): void {
  const hasUpload = ({ key }: Route) => 'maxUploadBytes' in routeSchemas[key];
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.decorateRequest('user');

  // Each scope accepts one content type.
  app.register(async (scope) => {
    scope.addContentTypeParser<string>(
      'application/json',
      { parseAs: 'string' },
      (request, text, done) => (text ? parseJson(request, text, done) : done(null)),
    );
    for (const route of routes) if (!hasUpload(route)) registerRoute(scope, context, guards, route);
  });
  app.register(async (scope) => {
    // `runUpload` reads the body.
    scope.addContentTypeParser('application/octet-stream', async () => {});
    for (const route of routes) if (hasUpload(route)) registerRoute(scope, context, guards, route);
  });
}
