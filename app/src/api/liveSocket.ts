// One WebSocket for all subscriptions. It is open while there is one, and reconnects with backoff.
import {
  type Channel,
  CHANNEL_PATTERN,
  type ClientMessage,
  LIVE_PATH,
  type ServerMessage,
} from '@padel/core/contract/live.ts';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { isReconnectingAtom } from '../state/connection';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';

const MAX_RECONNECT_DELAY_MS = 15_000;
/** A silent failure is detected within two intervals. */
const HEARTBEAT_INTERVAL_MS = 10_000;

const listenersByChannel = new Map<Channel, Set<() => void>>();
let socket: WebSocket | undefined;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
let failureCount = 0;
let ignoredWriteId: string | undefined;

/** Discards the messages of the write `writeId`, whose sender refetches every query itself. */
export function ignoreWriteMessages(writeId: string): void {
  ignoredWriteId = writeId;
}

function sendMessage(message: ClientMessage): void {
  if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
}

function sendSubscription(channel: Channel): void {
  sendMessage({ type: 'subscribe', channel, token: store.get(sessionAtom)?.token });
}

function closeSocket(): void {
  clearTimeout(reconnectTimer);
  clearInterval(heartbeatTimer);
  const previousSocket = socket;
  socket = undefined;
  previousSocket?.close();
}

function scheduleReconnect(cause: 'close' | 'timeout'): void {
  closeSocket();
  // A single close, as in a deployment, is over too soon to be worth a banner.
  if (cause === 'timeout' || failureCount > 0) store.set(isReconnectingAtom, true);
  const delayMs = Math.min(1000 * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  failureCount += 1;
  reconnectTimer = setTimeout(resetLiveSocket, delayMs * (0.5 + Math.random() / 2));
}

/** Closes the socket, and opens a new one if there are subscriptions. */
export function resetLiveSocket(): void {
  closeSocket();
  if (listenersByChannel.size === 0) return store.set(isReconnectingAtom, false);

  const connection = new WebSocket(SERVER_ORIGIN.replace(/^http/, 'ws') + API_PREFIX + LIVE_PATH);
  socket = connection;
  let isAwaitingMessage = true;
  heartbeatTimer = setInterval(() => {
    if (isAwaitingMessage) return scheduleReconnect('timeout');
    isAwaitingMessage = true;
    sendMessage({ type: 'ping' });
  }, HEARTBEAT_INTERVAL_MS);

  connection.addEventListener('open', () =>
    [...listenersByChannel.keys()].forEach(sendSubscription),
  );
  connection.addEventListener('message', ({ data }: MessageEvent<string>) => {
    if (socket !== connection) return;
    const message = JSON.parse(data) as ServerMessage;
    isAwaitingMessage = false;
    failureCount = 0;
    store.set(isReconnectingAtom, false);
    if (message.type === 'pong' || (message.writeId && message.writeId === ignoredWriteId)) return;
    // Every type refetches: a change may precede `subscribed`, and `denied` follows a session's end.
    listenersByChannel.get(message.channel)?.forEach((listener) => listener());
  });
  connection.addEventListener('close', () => socket === connection && scheduleReconnect('close'));
}

/** Calls `listener` whenever `channel` may have changed, and returns the function that unsubscribes. */
export function subscribeToChannel(channel: Channel, listener: () => void): () => void {
  // A truncated link has a malformed id.
  if (!CHANNEL_PATTERN.test(channel)) return () => {};
  const listeners = (listenersByChannel.get(channel) ?? new Set()).add(listener);
  listenersByChannel.set(channel, listeners);
  if (!socket) resetLiveSocket();
  else if (listeners.size === 1) sendSubscription(channel);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    listenersByChannel.delete(channel);
    if (listenersByChannel.size === 0) resetLiveSocket();
    else sendMessage({ type: 'unsubscribe', channel });
  };
}
