import websocket, { type WebSocket } from '@fastify/websocket';
import { type Channel, LIVE_PATH, type ServerMessage } from '@padel/core/contract/live.ts';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { authenticateToken } from '../features/auth/sessions.ts';
import { ApiError } from './ApiError.ts';
import type { UpdateBus } from './updateBus.ts';

const MAX_CHANNELS_PER_SOCKET = 32;
const MAX_QUEUED_MESSAGES = 100;
const PING_INTERVAL_MS = 30_000;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN_LATER = 1013;

const parseMessage = type('string.json.parse').to({
  type: "'subscribe' | 'unsubscribe'",
  channel: type(/^(?:club|match|tournament|user):[\da-f-]{36}$/).as<Channel>(),
  'token?': 'string',
});

/** Free slots and scoreboards are public, a match needs a session, and `user` is private. */
async function canSubscribe(context: Context, channel: Channel, token = ''): Promise<boolean> {
  if (channel.startsWith('club:') || channel.startsWith('tournament:')) return true;
  try {
    const user = await authenticateToken(context, token);
    return channel.startsWith('match:') || channel === `user:${user.id}`;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

function serveSocket(socket: WebSocket, context: Context, updateBus: UpdateBus): void {
  const channels = new Set<Channel>();
  const sendMessage = (message: ServerMessage) => socket.send(JSON.stringify(message));
  const sendChange = (channel: Channel) => sendMessage({ type: 'changed', channel });

  async function handleMessage({ type: messageType, channel, token }: typeof parseMessage.infer) {
    channels.delete(channel);
    updateBus.removeListener(channel, sendChange);
    if (messageType === 'unsubscribe') return;
    const isAllowed =
      channels.size < MAX_CHANNELS_PER_SOCKET && (await canSubscribe(context, channel, token));
    if (socket.readyState !== socket.OPEN) return;
    if (isAllowed) {
      channels.add(channel);
      updateBus.addListener(channel, sendChange);
    }
    sendMessage({ type: isAllowed ? 'subscribed' : 'denied', channel });
  }

  // Messages are handled in order, so `unsubscribe` cannot overtake its `subscribe`.
  let queue = Promise.resolve();
  let queuedCount = 0;
  socket.on('message', (data: Buffer) => {
    const message = parseMessage(data.toString());
    if (message instanceof type.errors || queuedCount >= MAX_QUEUED_MESSAGES)
      return socket.close(CLOSE_POLICY_VIOLATION);
    queuedCount += 1;
    queue = queue
      .then(() => handleMessage(message))
      .catch(() => socket.close(CLOSE_TRY_AGAIN_LATER))
      .finally(() => (queuedCount -= 1));
  });

  let isAwaitingPong = false;
  const pingTimer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.on('close', () => {
    clearInterval(pingTimer);
    for (const channel of channels) updateBus.removeListener(channel, sendChange);
  });
}

export async function registerLiveSocket(
  app: FastifyInstance,
  context: Context,
  updateBus: UpdateBus,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: LIMITS.webSocketMessageBytes },
    errorHandler: (error, _, request) =>
      request.log.info({ reason: error.message }, 'WebSocket protocol error'),
  });
  app.get(API_PREFIX + LIVE_PATH, { websocket: true }, (socket) =>
    serveSocket(socket, context, updateBus),
  );
}
