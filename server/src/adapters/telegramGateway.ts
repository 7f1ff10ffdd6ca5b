import { type } from 'arktype';
import type { CodeSender } from '../ports.ts';
import { createRequestSender, ProviderError } from './providerHttp.ts';

const PROVIDER_NAME = 'Telegram Gateway';

/** A message that is not delivered within a code's lifetime is dropped and not billed. */
const DELIVERY_TIMEOUT_SECONDS = 300;
const UNREACHABLE_ERRORS = new Set(['PHONE_NUMBER_INVALID', 'PHONE_NUMBER_NOT_AVAILABLE']);

const SendResponse = type({ ok: 'true' }).or({ ok: 'false', error: 'string' });

type TelegramGatewayOptions = { apiUrl: string; token: string; timeoutMs: number };

export function createTelegramGatewaySender(options: TelegramGatewayOptions): CodeSender {
  const sendRequest = createRequestSender(PROVIDER_NAME, options.timeoutMs);
  return {
    async sendCode({ phone, code }) {
      const response = await sendRequest(`${options.apiUrl}/sendVerificationMessage`, {
        headers: { authorization: `Bearer ${options.token}` },
        body: { phone_number: phone, code, ttl: DELIVERY_TIMEOUT_SECONDS },
      });
      const result = response.parseBody(SendResponse);
      if (result.ok) return { status: 'sent' };
      if (UNREACHABLE_ERRORS.has(result.error)) return { status: 'unreachable' };
      throw new ProviderError(PROVIDER_NAME, 'refused the message', result.error);
    },
  };
}
