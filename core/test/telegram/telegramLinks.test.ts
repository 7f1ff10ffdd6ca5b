import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMiniAppUrl, decodeStartParam } from '../../src/domain/telegramLinks.ts';

const ID = '0b0e7c1e-52a4-4b7e-9d55-3f6f0c8a1d22';
const getStartParam = (path) =>
  new URL(buildMiniAppUrl('padel_bot', path)).searchParams.get('startapp');
const encodePath = (path) => `path_${Buffer.from(path).toString('hex')}`;

test.for([
  ['clubs', 'club'],
  ['matches', 'match'],
  ['tournaments', 'tournament'],
  ['coaches', 'coach'],
])('gives /%s/:id the start parameter %s_<id>', ([collection, kind]) => {
  expect(buildMiniAppUrl('padel_bot', `/${collection}/${ID}`)).toBe(
    `https://t.me/padel_bot?startapp=${kind}_${ID}`,
  );
  expect(decodeStartParam(`${kind}_${ID}`)).toBe(`/${collection}/${ID}`);
});

test("round-trips any app path within Telegram's alphabet", async () => {
  const prefix = fc.constantFrom('/book', '/clubs/', `/matches/${ID}`);
  await fc.assert(
    fc.property(prefix, fc.stringMatching(/^[!-~]{0,150}$/), (start, rest) => {
      const startParam = getStartParam(start + rest);
      expect(startParam).toMatch(/^[\w-]{1,512}$/);
      expect(decodeStartParam(startParam)).toBe(start + rest);
    }),
  );
});

test.for([`/${'a'.repeat(300)}`, '/კლუბი'])('omits a path that cannot be encoded: %#', (path) => {
  expect(getStartParam(path)).toBe('');
});

test.for([
  undefined,
  'campaign',
  'club_',
  'club_../admin',
  'path_zz',
  'path_2f6',
  encodePath('//other.test'),
  encodePath('/\\other.test'),
  encodePath('https://other.test'),
])('ignores the start parameter %s', (startParam) => {
  expect(decodeStartParam(startParam)).toBeUndefined();
});
