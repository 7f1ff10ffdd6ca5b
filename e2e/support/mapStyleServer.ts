import { once } from 'node:events';
import { createServer } from 'node:http';

const MAP_STYLE = {
  version: 8,
  sources: {},
  layers: [{ id: 'land', type: 'background', paint: { 'background-color': '#DDE7DA' } }],
};

/** Serves a style without tiles until the process exits. A Playwright route would disable the HTTP cache. */
export async function serveMapStyle() {
  const server = createServer((_, response) =>
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end(JSON.stringify(MAP_STYLE)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.unref().address().port}/style.json`;
}
