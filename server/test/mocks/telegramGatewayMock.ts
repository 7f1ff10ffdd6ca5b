import { randomUUID } from 'node:crypto';
import { startMockServer } from './mockServer.ts';

const TOKEN = 'gateway-secret-token';

export async function startTelegramGatewayMock() {
  const messages = [];
  const unregisteredPhones = new Set();

  function findError({ headers, json }) {
    if (headers.authorization !== `Bearer ${TOKEN}`) return 'ACCESS_TOKEN_INVALID';
    if (!/^\+\d{8,15}$/.test(json?.phone_number)) return 'PHONE_NUMBER_INVALID';
    return unregisteredPhones.has(json.phone_number) ? 'PHONE_NUMBER_NOT_AVAILABLE' : undefined;
  }

  const server = await startMockServer({
    'POST /sendVerificationMessage': (request) => {
      const error = findError(request);
      if (error) return { body: { ok: false, error } };
      messages.push(request.json);
      const { phone_number } = request.json;
      const result = { request_id: randomUUID(), phone_number, request_cost: 0.01 };
      return { body: { ok: true, result } };
    },
  });
  return {
    ...server,
    environment: { TELEGRAM_GATEWAY_API_URL: server.origin, TELEGRAM_GATEWAY_TOKEN: TOKEN },
    messages,
    /** Numbers that have no Telegram account. */
    unregisteredPhones,
    getLatestCode: (phone) => messages.findLast(({ phone_number }) => phone_number === phone)?.code,
  };
}
