import { buildRouteUrl, type PageData, SERVER_TIME_HEADER } from '@padel/core/contract/route.ts';
import type { Problem, RouteInput, RouteKey, RouteResponse } from '@padel/core/contract/types.ts';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../ApiError.ts';

/** Requests a route without a session. A page with a first view passes the response on to the app. */
export type ApiReader = <Key extends Extract<RouteKey, `GET ${string}`>>(
  routeKey: Key,
  input: RouteInput<Key>,
) => Promise<RouteResponse<Key>>;

/** Returns a reader whose requests pass each route's own access check and response schema. */
export function createApiReader(app: FastifyInstance) {
  const pageData: PageData = { serverTimeMs: 0, responseByUrl: {} };
  const readApi: ApiReader = async (routeKey, input) => {
    const url = buildRouteUrl(routeKey, input as object);
    const response = await app.inject(url);
    if (response.statusCode !== 200) throw new ApiError(response.json<Problem>().code);
    pageData.serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    return (pageData.responseByUrl[url] = response.json<RouteResponse<typeof routeKey>>());
  };
  return { readApi, pageData };
}
