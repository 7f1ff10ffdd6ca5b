import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

export const SERVICE_WORKER_FILE = 'service-worker.js';
export const FIRST_VIEW_SCRIPT_FILE = 'first-view.js';

const CHUNK_DIRECTORY = '_expo/static/js/web';
/** The map is a quarter of the app's code, and has no tiles to show offline. */
const ONLINE_ONLY_CHUNK_PATTERN = /^MapCanvas-/;
const INDENTATION_AND_COMMENT_PATTERN = /^\s*(?:\/\/.*\s*)*/gm;

const toChunkPath = (fileName: string) => `/${CHUNK_DIRECTORY}/${fileName}`;

/** Reads the parts of the exported web app that the server completes before sending them. */
export async function readWebBuild(webDirectory: string) {
  const pageTemplate = await readFile(join(webDirectory, 'index.html'), 'utf8');
  const serviceWorkerSource = await readFile(join(webDirectory, SERVICE_WORKER_FILE), 'utf8');
  const firstViewSource = await readFile(join(webDirectory, FIRST_VIEW_SCRIPT_FILE), 'utf8');
  const chunkNames = (await readdir(join(webDirectory, CHUNK_DIRECTORY)))
    .filter((fileName) => fileName.endsWith('.js'))
    .toSorted();
  const id = hash('sha256', pageTemplate + chunkNames.join()).slice(0, 16);
  const offlinePaths = chunkNames
    .filter((fileName) => !ONLINE_ONLY_CHUNK_PATTERN.test(fileName))
    .map(toChunkPath);
  return {
    id,
    pageTemplate: pageTemplate.replace(INDENTATION_AND_COMMENT_PATTERN, ''),
    firstViewScript: firstViewSource.replace(INDENTATION_AND_COMMENT_PATTERN, ''),
    /** A lazily imported module's chunk is `<moduleName>-<hash>.js`. Any other module has none. */
    listChunkPaths: (moduleName: string) =>
      chunkNames.filter((fileName) => fileName.startsWith(`${moduleName}-`)).map(toChunkPath),
    // The changed bytes make browsers install the worker again after a deployment.
    serviceWorker: `const BUILD = ${JSON.stringify({ id, offlinePaths })};\n${serviceWorkerSource}`,
  };
}

export type WebBuild = Awaited<ReturnType<typeof readWebBuild>>;
