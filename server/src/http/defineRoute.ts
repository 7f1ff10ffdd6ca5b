import type {
  RouteBody,
  RouteKey,
  RouteParams,
  RouteQuery,
  RouteResponse,
} from '@padel/core/contract/types.ts';
import type { ClubPermission, ClubRole } from '@padel/core/domain/clubRoles.ts';
import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../context.ts';
import type { IdempotentRequest } from './idempotency.ts';

/**
 * Who may call a route. `personalized` is public, and identifies a caller whose session is valid.
 * `optionalUser` admits anonymous callers, but no invalid session. A `ClubPermission` admits the staff
 * of `:clubId` whose role has it, and administrators. Ownership of a row is the use case's check.
 */
export type Access =
  | 'public'
  | 'personalized'
  | 'optionalUser'
  | 'user'
  | 'verifiedPhone'
  | 'admin'
  | ClubPermission;

export type SessionUser = Readonly<{
  id: string;
  sessionId: string;
  phone: string | null;
  language: Language;
  cityId: string | null;
  isAdmin: boolean;
  /** The user's role at the route's `:clubId`. */
  clubRole: ClubRole | null;
}>;

/** A staff member or an administrator who acts for the club `clubId`. */
export type Staff = Pick<SessionUser, 'isAdmin' | 'clubRole'> &
  Readonly<{ userId: string; clubId: string }>;

type Caller<Level extends Access> = Level extends 'public'
  ? undefined
  : Level extends 'personalized' | 'optionalUser'
    ? SessionUser | undefined
    : SessionUser;

type RouteRequest<Key extends RouteKey, Level extends Access> = {
  context: Context;
  user: Caller<Level>;
  staff: Level extends ClubPermission ? Staff : unknown;
  params: RouteParams<Key>;
  query: RouteQuery<Key>;
  body: RouteBody<Key>;
  /** Present if a signed-in caller sent `Idempotency-Key`. */
  idempotency: IdempotentRequest | undefined;
  clientAddress: string;
};

export type Route = Readonly<{
  key: RouteKey;
  access: Access;
  handler: (request: never) => Promise<unknown>;
}>;

/** Binds a handler to the method, path and schemas that the contract declares under `key`. */
export function defineRoute<Key extends RouteKey, Level extends Access>(
  key: Key,
  route: {
    access: Level;
    handler: (request: RouteRequest<Key, Level>) => Promise<RouteResponse<Key>>;
  },
): Route {
  return { key, ...route };
}
