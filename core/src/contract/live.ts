/** The WebSocket endpoint, under the API prefix. */
export const LIVE_PATH = '/live';

type ChannelKind = 'admin' | 'class' | 'club' | 'coach' | 'match' | 'tournament' | 'user';

/** A kind and a subject's id. With `all` as the id, it reports every change of that kind. */
export type Channel = `${ChannelKind}:${string}`;

/** The server closes a socket that names any other channel. */
export const CHANNEL_PATTERN =
  /^(?:(?:class|club|coach|match|tournament|user):[\da-f-]{36}|(?:admin|class|coach|match|tournament):all)$/;

/** `ping` is a message because a browser's script can neither send nor observe a ping frame. */
export type ClientMessage =
  | { type: 'subscribe'; channel: Channel; token?: string }
  | { type: 'unsubscribe'; channel: Channel }
  | { type: 'ping' };

/**
 * `changed` carries no data: the client refetches through the routes, which check access. It has a
 * `writeId`, the value of `WRITE_ID_HEADER`, if that write is its only cause.
 */
export type ServerMessage =
  | { type: 'subscribed' | 'denied' | 'changed'; channel: Channel; writeId?: string }
  | { type: 'pong' };
