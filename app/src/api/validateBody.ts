// The only module of the app that loads the contract's schemas. `useForm` imports it on demand.
import './configureArktype';
import { toFieldIssues } from '@padel/core/contract/issues.ts';
import type { RouteSchema } from '@padel/core/contract/route.ts';
import { ROUTE_TABLE_GETTERS } from '@padel/core/contract/routeTables.ts';
import type { FieldIssue, RouteKey } from '@padel/core/contract/types.ts';
import { type } from 'arktype';

const pendingTableGetters = [...ROUTE_TABLE_GETTERS];
const schemaByRouteKey: Partial<Record<RouteKey, RouteSchema>> = {};

/** Builds one route table per task until it has `routeKey`. All at once would block a phone for seconds. */
export async function loadRouteSchema(routeKey: RouteKey): Promise<void> {
  while (!schemaByRouteKey[routeKey] && pendingTableGetters.length > 0) {
    await new Promise<void>((resolve) => setTimeout(resolve));
    Object.assign(schemaByRouteKey, pendingTableGetters.shift()?.());
  }
}

/** Validates `body` as the server receives it, without `undefined` fields, if its schema has loaded. */
export function findBodyIssues(routeKey: RouteKey, body: unknown): FieldIssue[] | undefined {
  const schema = schemaByRouteKey[routeKey];
  const result: unknown = schema?.body?.(JSON.parse(JSON.stringify(body ?? {})));
  return result instanceof type.errors ? toFieldIssues(result) : undefined;
}
