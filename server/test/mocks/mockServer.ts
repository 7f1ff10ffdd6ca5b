import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

async function readRequest(incomingMessage) {
  const { method, url: path, headers } = incomingMessage;
  const text = await readText(incomingMessage);
  const contentType = headers['content-type'] ?? '';
  const isForm = contentType.startsWith('application/x-www-form-urlencoded');
  return {
    method,
    path,
    headers,
    form: isForm ? Object.fromEntries(new URLSearchParams(text)) : undefined,
    json: contentType.startsWith('application/json') ? JSON.parse(text) : undefined,
  };
}

/**
 * Serves `routes` on a free loopback port. A key is a regular expression for `<method> <path>`, and
 * its handler receives the request and the captured groups, and returns `{ status?, body }`.
 *
 * A fault replaces the normal response. It is one of:
 * - `'timeout'`: the request is neither processed nor answered.
 * - `'timeoutAfterProcessing'`: it is processed but never answered.
 * - `'resetAfterProcessing'`: it is processed, then the connection is closed.
 * - `{ status, body }`: it is answered with that, and not processed.
 */
export async function startMockServer(routes) {
  const requests = [];
  const queuedFaults = [];
  let selectFault;

  function handleRequest(request) {
    for (const [pattern, handler] of Object.entries(routes)) {
      const match = new RegExp(`^${pattern}$`).exec(`${request.method} ${request.path}`);
      if (match) return handler(request, ...match.slice(1));
    }
    return { status: 404, body: 'Not Found' };
  }

  function getNextFault(request) {
    const index = queuedFaults.findIndex(({ pathPart }) => request.path.includes(pathPart));
    return index === -1 ? selectFault?.(request) : queuedFaults.splice(index, 1)[0].fault;
  }

  const server = createServer(async (incomingMessage, serverResponse) => {
    // Rejects if the client disconnects while sending.
    const request = await readRequest(incomingMessage).catch(() => undefined);
    if (!request) return serverResponse.destroy();
    requests.push(request);
    const fault = await getNextFault(request);
    if (fault === 'timeout') return;
    const { status = 200, body = '' } = typeof fault === 'object' ? fault : handleRequest(request);
    if (fault === 'timeoutAfterProcessing') return;
    if (fault === 'resetAfterProcessing') return serverResponse.destroy();
    const isText = typeof body === 'string';
    serverResponse
      .writeHead(status, { 'content-type': isText ? 'text/html' : 'application/json' })
      .end(isText ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    /** Applies `fault` to the next request whose path contains `pathPart`. */
    injectFault: (fault, pathPart = '') => void queuedFaults.push({ fault, pathPart }),
    /** `selector` returns, or resolves to, a fault or `undefined` for each request. */
    setFaultSelector: (selector) => void (selectFault = selector),
    /** Leaves the requests that `isHeld` selects unanswered, until `releaseRequests(fault?)`. */
    holdRequests: (isHeld = (_request) => true) => {
      const heldRequests = [];
      const { promise, resolve } = Promise.withResolvers();
      selectFault = (request) => {
        if (!isHeld(request)) return undefined;
        heldRequests.push(request);
        return promise;
      };
      return { heldRequests, releaseRequests: resolve };
    },
    stopServer: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
