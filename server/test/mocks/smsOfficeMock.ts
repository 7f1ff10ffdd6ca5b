import { startMockServer } from './mockServer.ts';

const API_KEY = 'smsoffice-secret-key';
const SENDER_NAME = 'Padel';

function getErrorCode({ key, destination, sender, content }) {
  if (!key) return 500;
  if (!destination) return 600;
  if (!sender) return 700;
  if (!content) return 800;
  if (key !== API_KEY) return 80;
  if (sender !== SENDER_NAME) return 150;
  if (content.length > 1000) return 40;
  if (!/^[1-9]\d+$/.test(destination)) return 76;
  return /^9955\d{8}$/.test(destination) ? 0 : 10;
}

export async function startSmsOfficeMock() {
  const messages = [];
  const server = await startMockServer({
    'POST /api/v2/send/': ({ form = {} }) => {
      const ErrorCode = getErrorCode(form);
      if (ErrorCode === 0) messages.push(form);
      // Quotes the request, so that a test notices an adapter that logs the provider's message.
      const Message = JSON.stringify(form);
      return { body: { Success: ErrorCode === 0, Message, Output: null, ErrorCode } };
    },
  });
  return {
    ...server,
    environment: {
      SMSOFFICE_API_URL: server.origin,
      SMSOFFICE_API_KEY: API_KEY,
      SMSOFFICE_SENDER: SENDER_NAME,
    },
    messages,
    getLatestCode: (phone) =>
      messages
        .findLast(({ destination }) => `+${destination}` === phone)
        ?.content.match(/\d{6}/)[0],
  };
}
