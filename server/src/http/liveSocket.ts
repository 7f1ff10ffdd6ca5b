import websocket, { type WebSocket } from '@fastify/websocket';
import {
  type Channel,
  CHANNEL_PATTERN,
  LIVE_PATH,
  type ServerMessage,
} from '@padel/core/contract/live.ts';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import { LIMITS } from '@padel/core/limits.ts';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError.ts';
import type { TokenAuthenticator } from './checkAccess.ts';
import type { UpdateBus } from './updateBus.ts';

const MAX_CHANNELS_PER_SOCKET = 128;
const MAX_QUEUED_TASKS = 2 * MAX_CHANNELS_PER_SOCKET;
const MAX_UNSENT_BYTES = 64 * 1024;
const PING_INTERVAL_MS = 30_000;
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN_LATER = 1013;

const SOCKET_OPTIONS = {
  maxPayload: LIMITS.webSocketMessageBytes,
  // Milliseconds to wait for the peer's close frame. The default of 30 s would delay a shutdown.
  closeTimeout: 1000,
};

const SubscriptionMessage = type({
  type: "'subscribe' | 'unsubscribe'",
  channel: type(CHANNEL_PATTERN).as<Channel>(),
  'token?': 'string',
});
const parseMessage = type('string.json.parse').to(SubscriptionMessage.or({ type: "'ping'" }));

function isPublicChannel(channel: Channel): boolean {
  return /^(?:club(?:-\w+)?|\w+-list|match-preview|tournament):/.test(channel);
}

/**
 * Clubs, scoreboards, previews and lists are public. A class, a coach or a match needs a session, and
 * `user` and `admin` are private.
 */
async function canSubscribe(
  authenticateToken: TokenAuthenticator,
  channel: Channel,
  token = '',
): Promise<boolean> {
  if (isPublicChannel(channel)) return true;
  try {
    const user = await authenticateToken(token);
    if (channel === 'admin:all') return user.isAdmin;
    return /^(?:class|coach|match):/.test(channel) || channel === `user:${user.id}`;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

function serveSocket(
  socket: WebSocket,
  authenticateToken: TokenAuthenticator,
  updateBus: UpdateBus,
): void {
  const tokenByChannel = new Map<Channel, string | undefined>();

  function sendMessage(message: ServerMessage) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(JSON.stringify(message));
  }

  // Tasks run in order, so `unsubscribe` cannot overtake its `subscribe`.
  let taskQueue = Promise.resolve();
  let queuedTaskCount = 0;
  function enqueueTask(runTask: () => Promise<void>) {
    if (queuedTaskCount >= MAX_QUEUED_TASKS) return socket.close(CLOSE_POLICY_VIOLATION);
    queuedTaskCount += 1;
    taskQueue = taskQueue
      .then(runTask)
      .catch(() => socket.close(CLOSE_TRY_AGAIN_LATER))
      .finally(() => (queuedTaskCount -= 1));
  }

  function removeChannel(channel: Channel) {
    tokenByChannel.delete(channel);
    updateBus.removeListener(channel, sendChange);
  }

  function sendChange(channel: Channel, writeId?: string) {
    if (isPublicChannel(channel)) return sendMessage({ type: 'changed', channel, writeId });
    // The session may have ended since the subscription.
    enqueueTask(async () => {
      if (!tokenByChannel.has(channel)) return;
      const isAllowed = await canSubscribe(authenticateToken, channel, tokenByChannel.get(channel));
      if (!isAllowed) removeChannel(channel);
      sendMessage(isAllowed ? { type: 'changed', channel, writeId } : { type: 'denied', channel });
    });
  }

  async function handleMessage({
    type: messageType,
    channel,
    token,
  }: typeof SubscriptionMessage.infer) {
    removeChannel(channel);
    if (messageType === 'unsubscribe') return;
    const isAllowed =
      tokenByChannel.size < MAX_CHANNELS_PER_SOCKET &&
      (await canSubscribe(authenticateToken, channel, token));
    if (socket.readyState !== socket.OPEN) return;
    if (isAllowed) {
      tokenByChannel.set(channel, token);
      updateBus.addListener(channel, sendChange);
    }
    sendMessage({ type: isAllowed ? 'subscribed' : 'denied', channel });
  }

  socket.on('message', (data: Buffer) => {
    const message = parseMessage(data.toString());
    if (message instanceof type.errors) socket.close(CLOSE_POLICY_VIOLATION);
    else if (message.type === 'ping') sendMessage({ type: 'pong' });
    else enqueueTask(() => handleMessage(message));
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
    for (const channel of tokenByChannel.keys()) removeChannel(channel);
  });
}

export async function registerLiveSocket(
  app: FastifyInstance,
  authenticateToken: TokenAuthenticator,
  updateBus: UpdateBus,
): Promise<void> {
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    errorHandler: (error, _, request) =>
      request.log.info({ reason: error.message }, 'WebSocket protocol error'),
  });
  app.get(API_PREFIX + LIVE_PATH, { websocket: true }, (socket) =>
    serveSocket(socket, authenticateToken, updateBus),
  );
}
