import { randomUUID } from 'node:crypto';
import { startMockServer } from './mockServer.ts';

const ACCESS_TOKEN = 'expo-secret-token';
const MAX_PAYLOAD_BYTES = 4096;
const MAX_BATCH_SIZE = 100;

function buildFailure(error, token) {
  return { status: 'error', message: `Delivery to "${token}" failed`, details: { error } };
}

function requireAccessToken(handler) {
  return (request) =>
    request.headers.authorization === `Bearer ${ACCESS_TOKEN}`
      ? handler(request.json)
      : { status: 401, body: { errors: [{ code: 'UNAUTHORIZED', message: 'Invalid token' }] } };
}

export async function startExpoPushMock() {
  const messages = [];
  const ticketErrorByToken = new Map();
  const receiptErrorByToken = new Map();
  const projectByToken = new Map();
  const receiptById = new Map();

  function acceptMessage(message) {
    const isPayloadTooLarge = Buffer.byteLength(JSON.stringify(message)) > MAX_PAYLOAD_BYTES;
    const ticketError = isPayloadTooLarge ? 'MessageTooBig' : ticketErrorByToken.get(message.to);
    if (ticketError) return buildFailure(ticketError, message.to);
    const id = randomUUID();
    const receiptError = receiptErrorByToken.get(message.to);
    receiptById.set(id, receiptError ? buildFailure(receiptError, message.to) : { status: 'ok' });
    messages.push(message);
    return { status: 'ok', id };
  }

  function acceptBatch(batch) {
    if (batch.length > MAX_BATCH_SIZE)
      return { status: 400, body: { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] } };
    const tokens = batch.map(({ to }) => to);
    const details = Object.groupBy(tokens, (token) => projectByToken.get(token) ?? '@padel/app');
    if (Object.keys(details).length > 1)
      return { status: 400, body: { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] } };
    return { body: { data: batch.map(acceptMessage) } };
  }

  const server = await startMockServer({
    'POST /--/api/v2/push/send': requireAccessToken(acceptBatch),
    'POST /--/api/v2/push/getReceipts': requireAccessToken(({ ids }) => ({
      body: { data: Object.fromEntries(ids.map((id) => [id, receiptById.get(id)])) },
    })),
  });
  return {
    ...server,
    environment: { EXPO_PUSH_API_URL: server.origin, EXPO_PUSH_ACCESS_TOKEN: ACCESS_TOKEN },
    messages,
    /** Each maps a push token to an error such as `DeviceNotRegistered`. */
    ticketErrorByToken,
    receiptErrorByToken,
    /** The tokens of other Expo projects. */
    projectByToken,
  };
}
