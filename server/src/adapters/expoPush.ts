import { type } from 'arktype';
import type { PushNotifier, PushReceipt } from '../ports.ts';
import { createRequestSender, ProviderError } from './providerHttp.ts';

const PROVIDER_NAME = 'Expo push';

/** The app creates this Android notification channel. */
const CHANNEL_ID = 'default';
// At 4 bytes a character, both limits together stay within the payload limit of 4096 bytes.
const MAX_TITLE_CHARACTERS = 150;
const MAX_BODY_CHARACTERS = 600;

const ErrorResult = type({ status: "'error'", 'details?': { 'error?': 'string' } });
const Ticket = ErrorResult.or({ status: "'ok'", id: 'string' });
const Receipt = ErrorResult.or({ status: "'ok'" });
const SendResponse = type({ data: [Ticket] });
const ReceiptsResponse = type({ data: { '[string]': Receipt } });
const ErrorResponse = type({ errors: type({ code: 'string' }).array() });

function isDeviceUnregistered({ details }: typeof ErrorResult.infer): boolean {
  return details?.error === 'DeviceNotRegistered';
}

function toPushReceipt([id, receipt]: [string, typeof Receipt.infer]): PushReceipt {
  if (receipt.status === 'ok') return { id, status: 'delivered' };
  const status = isDeviceUnregistered(receipt) ? 'unreachable' : 'failed';
  return { id, status, errorCode: receipt.details?.error };
}

function truncateText(text: string, maxCharacters: number): string {
  const characters = Array.from(text);
  return characters.length > maxCharacters
    ? `${characters.slice(0, maxCharacters - 1).join('')}…`
    : text;
}

type ExpoPushOptions = { apiUrl: string; accessToken: string; timeoutMs: number };

/** Sends each request once, because the delivery job retries. expo-server-sdk adds two retries. */
export function createExpoPushNotifier(options: ExpoPushOptions): PushNotifier {
  const sendRequest = createRequestSender(PROVIDER_NAME, options.timeoutMs);

  async function callMethod(methodName: string, body: object) {
    const response = await sendRequest(`${options.apiUrl}/--/api/v2/push/${methodName}`, {
      headers: { authorization: `Bearer ${options.accessToken}` },
      body,
    });
    if (response.status === 200) return response;
    const { errors } = response.parseBody(ErrorResponse);
    throw new ProviderError(PROVIDER_NAME, 'refused the request', errors[0]?.code);
  }

  return {
    async sendMessage(token, { title, body, path }) {
      const response = await callMethod('send', [
        {
          to: token,
          title: truncateText(title, MAX_TITLE_CHARACTERS),
          body: truncateText(body, MAX_BODY_CHARACTERS),
          data: { path },
          sound: 'default',
          priority: 'high',
          channelId: CHANNEL_ID,
        },
      ]);
      const [ticket] = response.parseBody(SendResponse).data;
      if (ticket.status === 'ok') return { status: 'sent', receiptId: ticket.id };
      if (isDeviceUnregistered(ticket)) return { status: 'unreachable' };
      throw new ProviderError(PROVIDER_NAME, 'refused the message', ticket.details?.error);
    },

    async listReceipts(receiptIds) {
      const response = await callMethod('getReceipts', { ids: receiptIds });
      return Object.entries(response.parseBody(ReceiptsResponse).data).map(toPushReceipt);
    },
  };
}
