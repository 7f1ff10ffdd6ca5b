import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect, onTestFinished, test } from 'vitest';
import { createServer } from '../../src/createServer.ts';
import { storePhoto } from '../../src/features/photos/photoStore.ts';
import { createImage } from '../support/images.ts';
import { createScenario } from '../support/scenario.ts';
import { startTestServer } from '../support/testServer.ts';

async function startServer(options?) {
  const server = await startTestServer(options);
  onTestFinished(server.stopServer);
  const { context } = server;
  return { context, scenario: createScenario(server), directory: context.config.photoDirectory };
}

test("deletes its own unreferenced uploads after a day, and no other database's", async () => {
  const { context, scenario, directory } = await startServer();
  const otherServer = await startServer({ environment: { PHOTO_DIRECTORY: directory } });
  const image = await createImage();
  const [foreignId, avatarId, clubPhotoId] = await Promise.all(
    [otherServer.context, context, context, context].map((owner) => storePhoto(owner, image)),
  );
  await scenario.createPlayer({ photoId: avatarId });
  await scenario.createClub({ photoIds: [clubPhotoId] });
  context.clock.advanceMinutes(1);
  const recentId = await storePhoto(context, image);
  expect(await readdir(directory)).toHaveLength(10);

  context.clock.advanceMinutes(MINUTES_PER_DAY - 1);
  await scenario.runJobs();

  const expectedIds = [foreignId, avatarId, clubPhotoId, recentId];
  expect(new Set(await readdir(directory))).toEqual(
    new Set(expectedIds.flatMap((id) => [`${id}-large.webp`, `${id}-small.webp`])),
  );
});

test('leaves no file when the disk fills during a write', async () => {
  const { context, directory } = await startServer();
  async function* failAfterFirstChunk() {
    yield Buffer.from('partial');
    expect(await readdir(directory)).toHaveLength(2);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  const contentBySize = { large: Buffer.from('complete'), small: failAfterFirstChunk() };

  await expect(context.photoStore.writePhoto('photo', contentBySize)).rejects.toThrow('no space');
  expect(await readdir(directory)).toEqual([]);
});

test('refuses to start with an unwritable photo directory', async () => {
  const { context, directory } = await startServer();
  await writeFile(join(directory, 'file'), '');
  const photoDirectory = join(directory, 'file/photos');

  await expect(
    createServer({ ...context, config: { ...context.config, photoDirectory } }),
  ).rejects.toThrow(`Cannot write to ${photoDirectory} (ENOTDIR). Check PHOTO_DIRECTORY.`);
});
