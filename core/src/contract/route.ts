import type { type } from 'arktype';

export const API_PREFIX = '/api/v1';

/** Increment it in a release that changes the shape of a response. The app then discards its stored ones. */
export const API_VERSION = 2;

/** The phone app sends its version, such as `1.4.0`, in this header. */
export const APP_VERSION_HEADER = 'app-version';

/** Every response carries the server's clock, in epoch milliseconds, in this header. */
export const SERVER_TIME_HEADER = 'server-time';

/**
 * A write with this header commits only if it has no effects, or if the value is their digest.
 * Otherwise it answers `effects_unconfirmed` with an `EffectPreview`. `DRY_RUN` never commits.
 */
export const CONFIRMED_EFFECTS_HEADER = 'confirmed-effects';
export const DRY_RUN = 'dry-run';
export const NO_EFFECTS = 'none';

/** A write's response carries a random id in this header. Its live messages repeat the id. */
export const WRITE_ID_HEADER = 'write-id';

export const CSV_TYPE = 'text/csv; charset=utf-8';
export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export type RouteSchema = Readonly<{
  summary: string;
  /** Needed only if a path parameter is not a UUID. */
  params?: type.Any;
  query?: type.Any;
  body?: type.Any;
  /** Lowers the limit on the size of `body`. */
  maxBodyBytes?: number;
  /** A POST that only reads. Its search text is in the body, which no access log records. */
  isSearch?: true;
  /**
   * The write reaches a provider, a file or a row outside `runTransaction`, so `DRY_RUN` answers with
   * no effects and does not call its handler.
   */
  skipsDryRun?: true;
  /** Limits each network address, for a public route whose parameter is short enough to guess. */
  lookupsPerMinute?: number;
  /** The body is a file of at most this size, sent as `application/octet-stream`. */
  maxUploadBytes?: number;
  /** A route with neither `response` nor `downloadType` answers 204. */
  response?: type.Any;
  /** The response is a file attachment of this media type. */
  downloadType?: string;
  /** The response can take megabytes, so the server limits how many it holds at once. */
  isLargeDownload?: true;
  /** The response never changes, so a client may cache it. */
  isImmutable?: true;
  status?: 201;
}>;

export type RouteTable = Readonly<Record<`${HttpMethod} /${string}`, RouteSchema>>;

/** Maps an error code to its HTTP status. The catalog has its text under `errors.<code>`. */
export type ErrorTable = Readonly<Record<string, number>>;

/** The anonymous responses that a link's page contains, as JSON in the element `PAGE_DATA_ID`. */
export type PageData = { serverTimeMs: number; responseByUrl: Record<string, unknown> };
export const PAGE_DATA_ID = 'page-data';

type UrlValues = Readonly<Record<string, string | number | boolean | undefined>>;

export function splitRouteKey(routeKey: string): { method: HttpMethod; path: string } {
  const [method, path] = routeKey.split(' ') as [HttpMethod, string];
  return { method, path };
}

/** Returns the path and query string of a request, without `undefined` query values. */
export function buildRouteUrl(
  routeKey: string,
  { params = {}, query = {} }: { params?: UrlValues; query?: UrlValues } = {},
): string {
  const path = splitRouteKey(routeKey).path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return `${API_PREFIX}${path}${queryString && `?${queryString}`}`;
}
