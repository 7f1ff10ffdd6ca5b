import { extname, relative } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { resolveLanguage } from '@padel/core/enums.ts';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../config.ts';
import { createHtmlBody } from '../responseBody.ts';
import { createApiReader } from './apiReader.ts';
import type { LinkPreviewResolver } from './linkPreview.ts';
import { renderPage } from './renderPage.ts';
import { buildHelmetOptions } from './securityHeaders.ts';
import { FIRST_VIEW_SCRIPT_FILE, readWebBuild, SERVICE_WORKER_FILE } from './webBuild.ts';

/** The names of these files contain a hash of their content. */
const HASHED_FILE_PATH_PATTERN = /^(?:_expo|assets)\b/;
const SERVER_PATH_PATTERN = /^\/(?:api|dev|\.well-known)(?:\/|$)/;

type WebAppOptions = { config: Config; webDirectory: string; getLinkPreview: LinkPreviewResolver };

/** Serves the exported web app, and its page for every screen's URL. `app` is a scope of its own. */
export async function registerWebApp(
  app: FastifyInstance,
  { config, webDirectory, getLinkPreview }: WebAppOptions,
): Promise<void> {
  const build = await readWebBuild(webDirectory);
  await app.register(helmet, buildHelmetOptions(config, build.firstViewScript));
  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    index: false,
    globIgnore: [
      '**/*.{br,gz}',
      'index.html',
      'metadata.json',
      FIRST_VIEW_SCRIPT_FILE,
      SERVICE_WORKER_FILE,
    ],
    preCompressed: true,
    setHeaders: (reply, filePath) => {
      const isHashed = HASHED_FILE_PATH_PATTERN.test(relative(webDirectory, filePath));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get(`/${SERVICE_WORKER_FILE}`, (_, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(build.serviceWorker),
  );
  app.get<{ Params: { '*': string } }>('/*', async ({ params, headers, url }, reply) => {
    const path = `/${params['*']}`;
    if (SERVER_PATH_PATTERN.test(path) || extname(path)) return reply.callNotFound();
    const language = resolveLanguage(headers['accept-language']?.split(',') ?? []);
    const { readApi, pageData } = createApiReader(app);
    const preview = await getLinkPreview({ url, language, readApi });
    reply.headers({
      // The back button and a restored tab show a `no-cache` page without revalidating it.
      'cache-control': preview.firstView ? 'no-store' : 'no-cache',
      vary: 'accept-language',
    });
    const page = renderPage(build, preview, { origin: config.publicUrl, url, language, pageData });
    return createHtmlBody(page).send(reply);
  });
}
