import { type } from 'arktype';
import type { Clock } from '../../ports.ts';
import {
  createRequestSender,
  ProviderError,
  type ProviderRequest,
  type ProviderResponse,
} from '../providerHttp.ts';

export const PROVIDER_NAME = 'Bank of Georgia';

const TOKEN_PATH = '/auth/realms/bog/protocol/openid-connect/token';
const TOKEN_RENEWAL_MARGIN_MS = 30_000;
/** `expires_in` is a lifetime in seconds or, from this value on, an instant in epoch milliseconds. */
const MIN_EPOCH_MS = 1e12;

const TokenResponse = type({ access_token: 'string', expires_in: 'number' });

export type BankApiOptions = Readonly<{
  authUrl: string;
  apiUrl: string;
  clientId: string;
  clientSecret: string;
  timeoutMs: number;
  clock: Clock;
}>;

/** Returns a function that calls the payments API with a cached access token. */
export function createBankApiClient(options: BankApiOptions) {
  const { authUrl, apiUrl, clientId, clientSecret, clock } = options;
  const sendRequest = createRequestSender(PROVIDER_NAME, options.timeoutMs);
  let token: { value: string; renewAtMs: number } | undefined;
  let tokenRequest: Promise<string> | undefined;

  async function requestToken(): Promise<string> {
    const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
    const response = await sendRequest(authUrl + TOKEN_PATH, {
      headers: { authorization: `Basic ${credentials}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    });
    if (response.status !== 200)
      throw new ProviderError(PROVIDER_NAME, 'issued no access token', response.status);
    const { access_token: value, expires_in: expirySecondsOrEpochMs } =
      response.parseBody(TokenResponse);
    const expiresAtMs =
      expirySecondsOrEpochMs >= MIN_EPOCH_MS
        ? expirySecondsOrEpochMs
        : clock.getTime().getTime() + expirySecondsOrEpochMs * 1000;
    token = { value, renewAtMs: expiresAtMs - TOKEN_RENEWAL_MARGIN_MS };
    return value;
  }

  /** Concurrent callers share one token request. */
  function getAccessToken(): string | Promise<string> {
    if (token && clock.getTime().getTime() < token.renewAtMs) return token.value;
    return (tokenRequest ??= requestToken().finally(() => (tokenRequest = undefined)));
  }

  async function sendWithToken(path: string, { headers, ...request }: ProviderRequest) {
    return sendRequest(`${apiUrl}/payments/v1${path}`, {
      ...request,
      headers: { ...headers, authorization: `Bearer ${await getAccessToken()}` },
    });
  }

  return async (path: string, request: ProviderRequest = {}): Promise<ProviderResponse> => {
    const response = await sendWithToken(path, request);
    if (response.status !== 401) return response;
    token = undefined;
    return sendWithToken(path, request);
  };
}
