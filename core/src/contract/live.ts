/** The WebSocket endpoint, under the API prefix. */
export const LIVE_PATH = '/live';

type ChannelKind = 'club' | 'match' | 'tournament' | 'user';
export type Channel = `${ChannelKind}:${string}`;

export type ClientMessage =
  | { type: 'subscribe'; channel: Channel; token?: string }
  | { type: 'unsubscribe'; channel: Channel };

/** `changed` carries no data: the client refetches through the routes, which check access. */
export type ServerMessage = { type: 'subscribed' | 'denied' | 'changed'; channel: Channel };
