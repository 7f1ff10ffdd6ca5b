import { type } from 'arktype';

/** Matches `20`, `-100` and `FLOOD_WAIT_30`, but no sign-in code, phone number or free text. */
const LOGGABLE_ERROR_CODE_PATTERN = /^[A-Za-z_-]{0,40}\d{0,5}$/;

/**
 * A provider's own messages can quote a key, a code or a phone number, so this error has no `cause`
 * and keeps nothing of the request or the response except a short `errorCode`.
 */
export class ProviderError extends Error {
  constructor(providerName: string, problem: string, errorCode: string | number = '') {
    const isLoggable = errorCode !== '' && LOGGABLE_ERROR_CODE_PATTERN.test(String(errorCode));
    super(`${providerName} ${problem}${isLoggable ? ` (${errorCode})` : ''}`);
  }
}

export type ProviderRequest = Readonly<{
  headers?: Record<string, string>;
  /** Makes the request a POST: of a form if it is `URLSearchParams`, or else of JSON. */
  body?: object;
  /** Cancels the request before its own timeout. */
  signal?: AbortSignal;
}>;

export type ProviderResponse = Readonly<{
  status: number;
  /** Throws unless the body is JSON that matches `schema`, whatever the status. */
  parseBody: <Body>(schema: (data: unknown) => Body | type.errors) => Body;
}>;

const parseJson = type('string.json.parse');

async function fetchText(url: string, { headers, body }: ProviderRequest, signal: AbortSignal) {
  const isJson = body !== undefined && !(body instanceof URLSearchParams);
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
    // Following a redirect would send the credentials to another address.
    redirect: 'manual',
    signal,
  });
  return { status: response.status, text: await response.text() };
}

/** Returns a function that sends one request. `timeoutMs` also covers reading the response. */
export function createRequestSender(providerName: string, timeoutMs: number) {
  return async (url: string, request: ProviderRequest): Promise<ProviderResponse> => {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = request.signal
      ? AbortSignal.any([timeoutSignal, request.signal])
      : timeoutSignal;
    const { status, text } = await fetchText(url, request, signal).catch(
      (error: { cause?: { code?: string } }) => {
        throw timeoutSignal.aborted
          ? new ProviderError(providerName, `timed out after ${timeoutMs} ms`)
          : new ProviderError(providerName, 'connection failed', error.cause?.code);
      },
    );
    return {
      status,
      parseBody: (schema) => {
        const body = schema(parseJson(text));
        if (body instanceof type.errors)
          throw new ProviderError(providerName, `sent an unexpected response, status ${status}`);
        return body;
      },
    };
  };
}
