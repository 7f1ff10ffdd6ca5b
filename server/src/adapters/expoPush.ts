import { type } from 'arktype';
import type { PushFailure, PushMessage, PushNotifier, PushReceipt, PushTicket } from '../ports.ts';
import { createRequestSender, ProviderError, type ProviderResponse } from './providerHttp.ts';

const PROVIDER_NAME = 'Expo push';

/** The app creates this Android notification channel. */
const CHANNEL_ID = 'default';
// At 4 bytes a character, both limits together stay within the payload limit of 4096 bytes.
const MAX_TITLE_CHARACTERS = 150;
const MAX_BODY_CHARACTERS = 600;

const ErrorResult = type({ status: "'error'", 'details?': { 'error?': 'string' } });
const Ticket = ErrorResult.or({ status: "'ok'", id: 'string' });
const Receipt = ErrorResult.or({ status: "'ok'" });
const SendResponse = type({ data: Ticket.array() });
const ReceiptsResponse = type({ data: { '[string]': Receipt } });
const ErrorResponse = type({ errors: type({ code: 'string' }).array() });
/** `details` has the request's tokens by Expo project. */
const MixedProjectsResponse = type({ errors: [{ details: { '[string]': 'string[]' } }] });

/** Expo's error codes are single words. Other text could quote a token. */
function toPushFailure({ details }: typeof ErrorResult.infer): PushFailure {
  const errorCode = details?.error?.match(/^[A-Za-z]{1,40}$/)?.[0] ?? 'UnknownError';
  return { status: errorCode === 'DeviceNotRegistered' ? 'unreachable' : 'failed', errorCode };
}

function toPushReceipt([id, receipt]: [string, typeof Receipt.infer]): PushReceipt {
  return receipt.status === 'ok' ? { id, status: 'delivered' } : { id, ...toPushFailure(receipt) };
}

function truncateText(text: string, maxCharacters: number): string {
  const characters = Array.from(text);
  return characters.length > maxCharacters
    ? `${characters.slice(0, maxCharacters - 1).join('')}…`
    : text;
}

function toExpoMessage({ token, message: { title, body, path } }: PushMessage) {
  return {
    to: token,
    title: truncateText(title, MAX_TITLE_CHARACTERS),
    body: truncateText(body, MAX_BODY_CHARACTERS),
    data: { path },
    sound: 'default',
    priority: 'high',
    channelId: CHANNEL_ID,
  };
}

function findErrorCode(response: ProviderResponse): string | undefined {
  return response.status === 200 ? undefined : response.parseBody(ErrorResponse).errors[0]?.code;
}

function assertSuccess(response: ProviderResponse): void {
  if (response.status !== 200)
    throw new ProviderError(PROVIDER_NAME, 'refused the request', findErrorCode(response));
}

function parseTickets(response: ProviderResponse): PushTicket[] {
  assertSuccess(response);
  return response
    .parseBody(SendResponse)
    .data.map((ticket) =>
      ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toPushFailure(ticket),
    );
}

type ExpoPushOptions = { apiUrl: string; accessToken: string; timeoutMs: number };

/** Repeats no failed request, because the delivery job does. expo-server-sdk adds two retries. */
export function createExpoPushNotifier(options: ExpoPushOptions): PushNotifier {
  const sendRequest = createRequestSender(PROVIDER_NAME, options.timeoutMs);
  const callMethod = (methodName: string, body: object) =>
    sendRequest(`${options.apiUrl}/--/api/v2/push/${methodName}`, {
      headers: { authorization: `Bearer ${options.accessToken}` },
      body,
    });

  /** One token of another Expo project, which any account can register, fails a whole request. */
  async function sendMessagesPerProject(messages: readonly PushMessage[], tokenGroups: string[][]) {
    const ticketByMessage = new Map<PushMessage, PushTicket | undefined>();
    await Promise.allSettled(
      tokenGroups.map(async (tokens) => {
        const group = messages.filter(({ token }) => tokens.includes(token));
        const tickets = parseTickets(await callMethod('send', group.map(toExpoMessage)));
        for (const [index, message] of group.entries())
          ticketByMessage.set(message, tickets[index]);
      }),
    );
    return messages.map(
      (message): PushTicket =>
        ticketByMessage.get(message) ?? { status: 'failed', errorCode: 'RequestFailed' },
    );
  }

  return {
    async sendMessages(messages) {
      const response = await callMethod('send', messages.map(toExpoMessage));
      if (findErrorCode(response) !== 'PUSH_TOO_MANY_EXPERIENCE_IDS') return parseTickets(response);
      const [{ details }] = response.parseBody(MixedProjectsResponse).errors;
      return sendMessagesPerProject(messages, Object.values(details));
    },

    async listReceipts(receiptIds) {
      const response = await callMethod('getReceipts', { ids: receiptIds });
      assertSuccess(response);
      return Object.entries(response.parseBody(ReceiptsResponse).data).map(toPushReceipt);
    },
  };
}
