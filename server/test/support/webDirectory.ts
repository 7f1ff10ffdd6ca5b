import { cp, mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { PROJECT_DIRECTORY } from '../../src/config.ts';

export const CHUNK_PATH = '/_expo/static/js/web/index-0123abcd.js';
export const CHUNK_SOURCE = 'console.log("app");';

/** Creates a directory shaped like the web export, because the API tests run before the build. */
export async function createWebDirectory() {
  const webDirectory = await mkdtemp(join(tmpdir(), 'padel-web-'));
  const chunkPath = join(webDirectory, CHUNK_PATH);
  await cp(join(PROJECT_DIRECTORY, 'app/public'), webDirectory, { recursive: true });
  await mkdir(dirname(chunkPath), { recursive: true });
  await writeFile(chunkPath, CHUNK_SOURCE);
  await writeFile(`${chunkPath}.br`, brotliCompressSync(CHUNK_SOURCE));
  await writeFile(`${chunkPath}.gz`, gzipSync(CHUNK_SOURCE));
  for (const moduleName of ['kaStartup', 'kaDeferred', 'createTelegramClient'])
    await writeFile(chunkPath.replace('index-', `${moduleName}-`), CHUNK_SOURCE);
  return webDirectory;
}
