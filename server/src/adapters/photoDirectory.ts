import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoSize } from '@padel/core/contract/photos.ts';
import type { PhotoStore } from '../ports.ts';
import { StartupError } from '../StartupError.ts';
import { runWithDeadline } from './runWithDeadline.ts';

const PHOTO_SIZES: readonly PhotoSize[] = ['large', 'small'];
/** An unreachable network file system blocks instead of failing. */
const PROBE_TIMEOUT_MS = 10_000;

/** Creates `directory` if it is missing. Throws a `StartupError` unless it is writable. */
export async function openPhotoDirectory(directory: string): Promise<PhotoStore> {
  const getPath = (photoId: string, size: PhotoSize) => join(directory, `${photoId}-${size}.webp`);

  async function deletePhoto(photoId: string) {
    for (const size of PHOTO_SIZES) await rm(getPath(photoId, size), { force: true });
  }

  async function probeDirectory() {
    const probePath = join(directory, `.probe-${randomUUID()}`);
    await mkdir(directory, { recursive: true });
    await writeFile(probePath, 'probe').finally(() => rm(probePath, { force: true }));
    const { bavail, blocks, bsize } = await statfs(directory);
    return { freeBytes: bavail * bsize, totalBytes: blocks * bsize };
  }

  await probeDirectory().catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot write to ${directory} (${code}). Check PHOTO_DIRECTORY.`);
  });
  return {
    async writePhoto(photoId, contentBySize) {
      await mkdir(directory, { recursive: true });
      try {
        for (const size of PHOTO_SIZES)
          await writeFile(getPath(photoId, size), contentBySize[size], { flush: true });
      } catch (error) {
        await deletePhoto(photoId);
        throw error;
      }
    },
    readPhoto: (photoId, size) =>
      readFile(getPath(photoId, size)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ),
    deletePhoto,
    probeStorage: () => runWithDeadline('Photo directory', PROBE_TIMEOUT_MS, probeDirectory),
  };
}
