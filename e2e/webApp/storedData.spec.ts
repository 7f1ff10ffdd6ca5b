import { API_VERSION } from '@padel/core/contract/route.ts';
import { expect } from '@playwright/test';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { clickButton, getButton, getText, waitForStoredHomeScreen } from '../support/actions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';
import { expectPoints } from '../support/tournamentActions.ts';

/**
 * Returns `localStorage` as the first release wrote it, with one unsent score. The cached tournament
 * lacks fields that its screen reads, as after a change of the response's shape.
 */
function buildReleasedStorage({ id, organiser }, game, cacheKey) {
  return {
    session: { token: organiser.token, user: { id: organiser.id } },
    [`scoreQueue:${organiser.id}`]: [
      {
        params: { tournamentId: id, gameId: game.id },
        body: { scoreA: 15, scoreB: 6, operationId: '0b0e5c52-3f0c-4d5e-9a51-6f1d2c7e8a90' },
        roundNumber: 1,
        courtName: 'Court 1',
      },
    ],
    [cacheKey]: [[`/api/v1/tournaments/${id}`, { id, title: 'Outdated shape' }]],
    'responses:anonymous': [],
  };
}

/** Returns a blank page with that storage, whose requests for the tournament stay unanswered. */
async function prepareDevice({ scenario, openApp }, cacheKeyPrefix) {
  const tournament = await createTournament(scenario, { guestCount: 8 });
  const [game] = await tournament.startRound(1);
  const page = await openApp(BLANK_PATH);
  await page.evaluate(
    (items) => {
      for (const [key, value] of items) localStorage.setItem(key, JSON.stringify(value));
    },
    Object.entries(
      buildReleasedStorage(tournament, game, cacheKeyPrefix + tournament.organiser.id),
    ),
  );
  const gate = Promise.withResolvers();
  await page.route('**/api/v1/tournaments/**', (route) =>
    gate.promise.then(() => route.continue()),
  );
  return { page, tournament, releaseRequests: gate.resolve };
}

/** After a page load, the link's first view hides the app from assistive technology. */
const getSkeleton = (page) => page.getByRole('progressbar', { includeHidden: true });
const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function expectSentScore(page, tournament) {
  await expectPoints(page, [15, 15, 6, 6, 0, 0, 0, 0]);
  expect((await tournament.callApi('GET /score-edits')).items).toMatchObject([{ scoreA: 15 }]);
  await expect.poll(() => readStorage(page)).not.toContain('scoreQueue');
}

test("keeps the first release's session and unsent scores, and deletes its unversioned cache", async ({
  scenario,
  openApp,
}) => {
  const { page, tournament, releaseRequests } = await prepareDevice(
    { scenario, openApp },
    'responses:',
  );
  const tournamentRequest = page.waitForRequest(`**/api/v1${tournament.path}`);
  await page.goto(tournament.path, { waitUntil: 'commit' });
  await tournamentRequest;
  await expect(getSkeleton(page)).toBeVisible();
  await expect(getText(page, "Couldn't load this")).toHaveCount(0);
  expect(await readStorage(page)).not.toMatch(/Outdated shape|responses:anonymous/);

  releaseRequests();
  await expectSentScore(page, tournament);
});

for (const [recoveryName, recoverScreen] of Object.entries({
  'a retry': (page) => clickButton(page, 'Retry'),
  'a reload': (page) => page.reload({ waitUntil: 'commit' }),
})) {
  test(`recovers by ${recoveryName} from a cached response that breaks its screen`, async ({
    scenario,
    openApp,
  }) => {
    const { page, tournament, releaseRequests } = await prepareDevice(
      { scenario, openApp },
      `responses:v${API_VERSION}:`,
    );
    // React logs the error that the boundary catches.
    await page.addInitScript(() => void (console.error = () => {}));
    await page.goto(tournament.path, { waitUntil: 'commit' });
    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toContain('Outdated shape');

    await recoverScreen(page);
    await expect(getSkeleton(page)).toBeVisible();
    releaseRequests();
    await expectSentScore(page, tournament);
  });
}

test('skips a response that exceeds the remaining storage, and stores an older one that fits', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const page = await openApp(BLANK_PATH, { user });
  const cacheKey = `responses:v${API_VERSION}:${user.id}`;
  await page.evaluate((key) => {
    const largeResponse = 'x'.repeat(400_000);
    const responses = { small: {}, olderLarge: largeResponse, newerLarge: largeResponse };
    localStorage.setItem(key, JSON.stringify(Object.entries(responses)));
  }, cacheKey);
  await page.goto('/');
  await waitForStoredHomeScreen(page);

  const urls = await page.evaluate(
    (key) => JSON.parse(localStorage[key]).map(([url]) => url),
    cacheKey,
  );
  expect(urls.filter((url) => !url.includes('/api'))).toEqual(['small', 'newerLarge']);
});
