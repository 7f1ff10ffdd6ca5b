// One WebSocket for all subscriptions. It is open while there is one, and reconnects with backoff.
import {
  type Channel,
  type ClientMessage,
  LIVE_PATH,
  type ServerMessage,
} from '@padel/core/contract/live.ts';
import { API_PREFIX } from '@padel/core/contract/route.ts';
import { SERVER_ORIGIN } from '../platform/serverOrigin';
import { sessionAtom } from '../state/session';
import { store } from '../state/store';

const MAX_RECONNECT_DELAY_MS = 15_000;

const listenersByChannel = new Map<Channel, Set<() => void>>();
let socket: WebSocket | undefined;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
let failureCount = 0;

function sendMessage(message: ClientMessage): void {
  if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(message));
}

function sendSubscription(channel: Channel): void {
  sendMessage({ type: 'subscribe', channel, token: store.get(sessionAtom)?.token });
}

/** Closes the socket, and opens a new one if there are subscriptions. */
export function resetLiveSocket(): void {
  clearTimeout(reconnectTimer);
  const previousSocket = socket;
  socket = undefined;
  previousSocket?.close();
  if (listenersByChannel.size === 0) return;

  const connection = new WebSocket(SERVER_ORIGIN.replace(/^http/, 'ws') + API_PREFIX + LIVE_PATH);
  socket = connection;
  connection.addEventListener('open', () =>
    [...listenersByChannel.keys()].forEach(sendSubscription),
  );
  connection.addEventListener('message', ({ data }: MessageEvent<string>) => {
    const { channel } = JSON.parse(data) as ServerMessage;
    failureCount = 0;
    // Every type refetches: a change may precede `subscribed`, and `denied` follows a session's end.
    listenersByChannel.get(channel)?.forEach((listener) => listener());
  });
  connection.addEventListener('close', () => {
    if (socket !== connection) return;
    const delayMs = Math.min(1000 * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    reconnectTimer = setTimeout(resetLiveSocket, delayMs * (0.5 + Math.random() / 2));
  });
}

/** Calls `listener` whenever `channel` may have changed, and returns the function that unsubscribes. */
export function subscribeToChannel(channel: Channel, listener: () => void): () => void {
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
