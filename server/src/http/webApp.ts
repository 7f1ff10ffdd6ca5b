import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the exported web app, and its `index.html` for every screen's URL. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    index: false,
    preCompressed: true,
  });
  app.get<{ Params: { '*': string } }>('/*', ({ params: { '*': path } }, reply) => {
    const isScreenPath = !/^(?:api|dev)(?:\/|$)/.test(path) && !extname(path);
    return isScreenPath ? reply.sendFile('index.html') : reply.callNotFound();
  });
}
