import {
  APP_VERSION_HEADER,
  buildRouteUrl,
  CONFIRMED_EFFECTS_HEADER,
  SERVER_TIME_HEADER,
  splitRouteKey,
  WRITE_ID_HEADER,
} from '@padel/core/contract/route.ts';
import type { Problem, RouteInput, RouteKey, RouteResponse } from '@padel/core/contract/types.ts';
import { Platform } from 'react-native';
import { APP_VERSION } from '../platform/appVersion';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { requiredUpdateUrlAtom } from '../state/appUpdate';
import { serverStatusAtom } from '../state/connection';
import { loadDeferredCatalog } from '../state/language';
import { recordServerTime } from '../state/serverTime';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';
import { explainSessionEnd } from './explainSessionEnd';
import { RequestError } from './RequestError';
import { clearSession } from './session';
import { uploadFile } from './uploadFile';

const REQUEST_TIMEOUT_MS = 25_000;

/** `RouteInput` without its route-specific types. */
export type AnyRouteInput = NonNullable<Parameters<typeof buildRouteUrl>[1]> & {
  body?: unknown;
  file?: Uint8Array;
};
type RequestOptions = {
  idempotencyKey?: string;
  confirmedEffects?: string;
  onUploadProgress?: (fraction: number) => void;
  /** Receives the `WRITE_ID_HEADER` of a write that has succeeded. */
  onWriteId?: (writeId: string) => void;
};

function fetchWithTimeout(url: string, init: RequestInit): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  return fetch(url, { ...init, signal: controller.signal }).finally(() => clearTimeout(timer));
}

function throwNetworkError(): never {
  store.set(serverStatusAtom, 'unreachable');
  throw new RequestError('network_error');
}

async function readError(response: Response): Promise<RequestError> {
  // A reverse proxy's error page is not a problem document.
  const problem = (await response.json().catch(() => ({}))) as Partial<Problem>;
  // The text of the error or of its effects may be in any section. Without it, a general one shows.
  if (problem.code) await loadDeferredCatalog().catch(() => {});
  return new RequestError(problem.code ?? 'service_unavailable', problem);
}

/** Sends a request with the current session. Rejects with a `RequestError` unless it succeeds. */
export async function sendRequest(
  routeKey: RouteKey,
  input: AnyRouteInput,
  options: RequestOptions = {},
): Promise<Response> {
  const session = store.get(sessionAtom);
  const url = SERVER_ORIGIN + buildRouteUrl(routeKey, input);
  const { method } = splitRouteKey(routeKey);
  const headers = {
    ...(APP_VERSION && { [APP_VERSION_HEADER]: APP_VERSION }),
    ...(session && { authorization: `Bearer ${session.token}` }),
    ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
    ...(options.confirmedEffects && { [CONFIRMED_EFFECTS_HEADER]: options.confirmedEffects }),
    ...(input.body !== undefined && { 'content-type': 'application/json' }),
  };
  const pendingResponse = input.file
    ? uploadFile(url, { method, headers, file: input.file, onProgress: options.onUploadProgress })
    : fetchWithTimeout(url, { method, headers, body: JSON.stringify(input.body) });
  const response = await pendingResponse.catch(throwNetworkError);

  const error = response.ok ? undefined : await readError(response);
  store.set(serverStatusAtom, error?.code === 'service_unavailable' ? 'unavailable' : 'available');
  const serverTimeHeader = response.headers.get(SERVER_TIME_HEADER);
  if (serverTimeHeader) recordServerTime(Number(serverTimeHeader));
  if (!error) {
    const writeId = response.headers.get(WRITE_ID_HEADER);
    if (writeId) options.onWriteId?.(writeId);
    return response;
  }

  if (error.code === 'app_update_required') {
    const { appStoreUrl, playStoreUrl } = error.details;
    store.set(requiredUpdateUrlAtom, String(Platform.OS === 'ios' ? appStoreUrl : playStoreUrl));
  }
  const isSessionRefused = error.code === 'unauthenticated' || error.code === 'account_suspended';
  if (isSessionRefused && session && session === store.get(sessionAtom)) {
    void explainSessionEnd(error);
    await clearSession();
  }
  throw error;
}

export async function callApi<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key>,
  options?: RequestOptions,
): Promise<RouteResponse<Key>> {
  const response = await sendRequest(routeKey, input as AnyRouteInput, options);
  return (
    response.status === 204 ? undefined : await response.json().catch(throwNetworkError)
  ) as RouteResponse<Key>;
}
