import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** Opens the live socket, subscribes to `channel`, and resolves after the server's first answer. */
export async function subscribeToChannel(origin, channel, token?) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/api/v1/live`);
  const messageTypes = [];
  onTestFinished(() => socket.close());
  socket.addEventListener('message', ({ data }) => messageTypes.push(JSON.parse(data).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', channel, token }));
  await once(socket, 'message');
  return { socket, messageTypes };
}
