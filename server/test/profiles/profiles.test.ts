import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createImage, createImageBuilder } from '../support/images.ts';

const submitAnswers = (player, sport, answer) =>
  player.sendRequest('PUT /me/questionnaires/:sport', {
    params: { sport },
    body: { answers: Array(8).fill(answer) },
  });

test('sets a rating per sport and chains the history on a retake', async ({ scenario }) => {
  const player = await scenario.createPlayer();
  await submitAnswers(player, 'tennis', 0);
  const { body } = await submitAnswers(player, 'tennis', 3);

  expect(body.ratings).toMatchObject([
    { sport: 'padel', ratingMilli: 3000 },
    { sport: 'tennis', ratingMilli: 5000, reliability: 0, isVerified: false },
  ]);
  const history = await scenario.db
    .selectFrom('ratingHistory')
    .select(['beforeMilli', 'afterMilli'])
    .where('sport', '=', 'tennis')
    .orderBy('id')
    .execute();
  expect(history).toEqual([
    { beforeMilli: null, afterMilli: 1000 },
    { beforeMilli: 1000, afterMilli: 5000 },
  ]);
});

test('refuses a retake after verification', async ({ scenario }) => {
  const player = await scenario.createPlayer({ isVerified: true });
  expect((await submitAnswers(player, 'padel', 3)).error.code).toBe('questionnaire_locked');
});

test('trims the name and ignores undeclared fields', async ({ scenario }) => {
  const player = await scenario.createPlayer();
  const me = await player.callApi('PATCH /me', { body: { displayName: ' ნინო ', isAdmin: true } });
  expect(me).toMatchObject({ displayName: 'ნინო', isAdmin: false });
});

test.for([' ', 'a'.repeat(81), 'a\0b', '\uD800'])(
  'rejects the name %j and names the field',
  async (displayName, { scenario }) => {
    const player = await scenario.createPlayer();
    const { error } = await player.sendRequest('PATCH /me', { body: { displayName } });
    expect(error).toMatchObject({ code: 'validation_failed', issues: [{ field: 'displayName' }] });
  },
);

test('stores a photo upright, resized and without EXIF, and deletes the one it replaces', async ({
  scenario,
}) => {
  const player = await scenario.createPlayer();
  const file = await createImageBuilder({ width: 3200, height: 1600 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photoId } = await player.callApi('PUT /me/photo', { file });
  const fetchPhoto = () =>
    scenario.anonymous.sendRequest('GET /photos/:photoId/:size', {
      params: { photoId, size: 'large' },
    });

  const { width, height, exif } = await sharp((await fetchPhoto()).body).metadata();
  expect({ width, height, exif }).toEqual({ width: 800, height: 1600, exif: undefined });

  await player.callApi('PUT /me/photo', { file: await createImage() });
  await scenario.runJobs();
  expect((await fetchPhoto()).status).toBe(404);
});

test('refuses a file that is not a photo, and one over 50 megapixels', async ({ scenario }) => {
  const player = await scenario.createPlayer();
  const uploadFile = async (file) => (await player.sendRequest('PUT /me/photo', { file })).error;
  expect(await uploadFile(Buffer.from('text'))).toMatchObject({ code: 'invalid_photo' });
  expect(
    await uploadFile(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
  ).toMatchObject({ code: 'invalid_photo' });
  expect(await uploadFile(await createImage({ width: 7100, height: 7100 }))).toMatchObject({
    code: 'photo_resolution_exceeded',
    maxMegapixels: 50,
  });
});
