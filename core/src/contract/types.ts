// Types derived from the route table. Importing them adds nothing to a bundle.
import type { errorStatuses } from './index.ts';
import type { Routes } from './routeTables.ts';

export type RouteKey = keyof Routes;
export type SearchRouteKey = {
  [Key in RouteKey]: Routes[Key] extends { isSearch: true } ? Key : never;
}[RouteKey];
export type ErrorCode = keyof typeof errorStatuses;

export type FieldIssue = { field: string; code: string; message: string; limit?: number };

/** Values that the translation of an error code interpolates. */
export type ErrorDetails = { field?: string; issues?: FieldIssue[]; [name: string]: unknown };

/** An RFC 9457 problem document. */
export type Problem = ErrorDetails & { title: string; status: number; code: ErrorCode };

export type Download = { content: Uint8Array | string; fileName?: string; contentType?: string };

type PathParamName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Parsed<Key extends RouteKey, Part extends string, Default> =
  Routes[Key] extends Record<Part, { infer: infer Value }> ? Value : Default;

export type RouteParams<Key extends RouteKey> = Parsed<
  Key,
  'params',
  Record<PathParamName<Key>, string>
>;
export type RouteQuery<Key extends RouteKey> = Parsed<Key, 'query', undefined>;
export type RouteBody<Key extends RouteKey> = Routes[Key] extends { maxUploadBytes: number }
  ? Uint8Array
  : Parsed<Key, 'body', undefined>;
export type RouteResponse<Key extends RouteKey> = Routes[Key] extends { downloadType: string }
  ? Download
  : Parsed<Key, 'response', void>;

/** A body as the client sends it, before defaults and parsing apply. */
export type RouteBodyInput<Key extends RouteKey> = Routes[Key] extends {
  body: { inferIn: infer Value };
}
  ? Value
  : never;

/** A query as the client passes it: numbers and booleans as such, and instants as strings. */
export type RouteQueryInput<Key extends RouteKey> = Routes[Key] extends {
  query: { inferIn: infer Input; infer: infer Output };
}
  ? {
      [Name in keyof Input]: NonNullable<Output[Name & keyof Output]> extends number | boolean
        ? Output[Name & keyof Output]
        : Input[Name];
    }
  : never;

/** `Name` is absent if the route has no such part, and optional if all of its fields are. */
type InputPart<Name extends string, Value> = [Value] extends [never]
  ? unknown
  : object extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

export type RouteInput<Key extends RouteKey> = InputPart<'params', RouteParams<Key>> &
  InputPart<'query', RouteQueryInput<Key>> &
  InputPart<'body', RouteBodyInput<Key>> &
  (Routes[Key] extends { maxUploadBytes: number } ? { file: Uint8Array } : unknown);
