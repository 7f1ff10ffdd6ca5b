// The only module of the app that loads the contract's schemas. `useForm` imports it on demand.
import './configureArktype';
import { routes } from '@padel/core/contract/index.ts';
import { toFieldIssues } from '@padel/core/contract/issues.ts';
import type { RouteSchema } from '@padel/core/contract/route.ts';
import type { FieldIssue, RouteKey } from '@padel/core/contract/types.ts';
import { type } from 'arktype';

/** Validates `body` as the server receives it, without `undefined` fields. */
export function findBodyIssues(routeKey: RouteKey, body: unknown): FieldIssue[] | undefined {
  const schema: RouteSchema = routes[routeKey];
  const result: unknown = schema.body?.(JSON.parse(JSON.stringify(body ?? {})));
  return result instanceof type.errors ? toFieldIssues(result) : undefined;
}
