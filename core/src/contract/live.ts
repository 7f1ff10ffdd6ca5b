/** The WebSocket endpoint, under the API prefix. */
export const LIVE_PATH = '/live';

/** What players find in a list. */
export const LISTED_KINDS = ['class', 'coach', 'match', 'tournament'] as const;
export type ListedKind = (typeof LISTED_KINDS)[number];

type ChannelKind =
  | ListedKind
  | `${ListedKind}-list`
  | `club${'' | '-day' | '-events' | '-settings'}`
  | 'admin'
  | 'match-preview'
  | 'user';

/** A kind and its subject. docs/architecture.md says what each one reports. */
export type Channel = `${ChannelKind}:${string}`;

/** The server closes a socket that names any other channel. */
export const CHANNEL_PATTERN = /^[a-z-]{4,15}:(?:all|[\da-f-]{36}(?::(?:all|today|[\d-]{10}))?)$/;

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
