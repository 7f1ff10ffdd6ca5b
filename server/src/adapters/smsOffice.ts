import { type } from 'arktype';
import type { CodeSender } from '../ports.ts';
import { getTranslator } from '../translator.ts';
import { createRequestSender, ProviderError } from './providerHttp.ts';

const PROVIDER_NAME = 'smsoffice.ge';

/** The number is not a Georgian mobile number, is malformed, or is on the stop list. */
const UNREACHABLE_ERROR_CODES = new Set([10, 75, 76, 77]);

const SendResponse = type({
  Success: 'boolean',
  'ErrorCode?': 'number | null',
  'Output?': 'unknown',
});
const NestedError = type({ ErrorCode: 'number' });

type SmsOfficeOptions = { apiUrl: string; apiKey: string; senderName: string; timeoutMs: number };

export function createSmsOfficeSender(options: SmsOfficeOptions): CodeSender {
  const sendRequest = createRequestSender(PROVIDER_NAME, options.timeoutMs);
  return {
    async sendCode({ phone, code, language }) {
      // The service requires the trailing slash.
      const response = await sendRequest(`${options.apiUrl}/api/v2/send/`, {
        body: new URLSearchParams({
          key: options.apiKey,
          sender: options.senderName,
          destination: phone.slice(1),
          content: getTranslator(language)('auth.codeMessage', { code }),
          urgent: 'true',
        }),
      });
      const { Success, ErrorCode, Output } = response.parseBody(SendResponse);
      const errorCode = ErrorCode || (NestedError.allows(Output) ? Output.ErrorCode : 0);
      if (Success && errorCode === 0) return { status: 'sent' };
      if (UNREACHABLE_ERROR_CODES.has(errorCode)) return { status: 'unreachable' };
      throw new ProviderError(PROVIDER_NAME, 'refused the message', errorCode);
    },
  };
}
