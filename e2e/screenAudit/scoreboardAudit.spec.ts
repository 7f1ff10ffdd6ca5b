import { expect } from '@playwright/test';
import { createTeamTournament } from '../../server/test/support/teamTournaments.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { test } from '../support/fixtures.ts';
import { getLongName } from './longNames.ts';

const { SCREENSHOT_DIRECTORY } = process.env;
const MIN_FONT_PIXELS = 20;

const SIMILAR_NAMES = [
  'გიორგი მამარდაშვილი',
  'გიორგი მამარდაშვილი',
  'გიორგი მამაცაშვილი',
  'Александра Преображенская',
  'Александра Прокофьева',
  'Konstantine Gamsakhurdia-Orbeliani',
];

/** Runs in the page. Returns the texts that an ancestor or the window clips, or that are too small. */
function listUnreadableTexts(minFontPixels) {
  const texts = [];
  const walker = document.createTreeWalker(document.querySelector('main'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data, parentElement } = walker.currentNode;
    const range = new Range();
    range.selectNode(walker.currentNode);
    const { left, right, top, bottom } = range.getBoundingClientRect();
    const clips = [new DOMRect(0, 0, innerWidth, innerHeight)];
    for (let element = parentElement; element; element = element.parentElement)
      if (getComputedStyle(element).overflow !== 'visible')
        clips.push(element.getBoundingClientRect());
    const isClipped = clips.some(
      (clip) =>
        Math.max(clip.left - left, right - clip.right, clip.top - top, bottom - clip.bottom) > 1,
    );
    const scale = parentElement.getBoundingClientRect().height / parentElement.offsetHeight;
    if (isClipped || scale * parseFloat(getComputedStyle(parentElement).fontSize) < minFontPixels)
      texts.push(data);
  }
  return texts;
}

test('shows 24 long names whole and distinct on a 1920 x 1080 scoreboard, at its short address', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ courtCount: 6 });
  const tournament = await createTournament(scenario, { club, maxPlayers: 24 });
  for (let index = 0; index < 24; index += 1)
    await tournament.callApi('POST /guests', {
      body: { guestName: SIMILAR_NAMES[index] ?? getLongName(index) },
    });
  await tournament.startRound(1);
  await tournament.scoreRemainingGames();
  const { scoreboardCode } = await tournament.getDetails();
  const page = await openApp(`/tv/${scoreboardCode.toUpperCase()}`, {
    language: 'ka',
    viewport: { width: 1920, height: 1080 },
  });

  const nameCells = page.getByRole('table').locator('[role="cell"]:nth-child(2)');
  await expect(nameCells).toHaveCount(24);
  const names = await nameCells.allTextContents();
  const teams = await page.getByRole('group').getByText(',').allTextContents();
  expect(new Set(names).size).toBe(24);
  expect(teams.flatMap((team) => team.split(', ')).sort()).toEqual(names.sort());
  await expect.poll(() => page.evaluate(listUnreadableTexts, MIN_FONT_PIXELS)).toEqual([]);
  await expect(page.getByRole('img', { name: /./ })).toBeInViewport({ ratio: 1 });
  if (SCREENSHOT_DIRECTORY) await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/ka-tv.png` });
});

for (const groupCount of [8, 0]) {
  test(`shows 32 pairs of long names whole and distinct with ${groupCount} groups, and then the bracket`, async ({
    scenario,
    openApp,
  }) => {
    const club = await scenario.createClub({ courtCount: 6 });
    const tournament = await createTeamTournament(scenario, {
      club,
      maxPlayers: 64,
      groupCount,
      hasThirdPlaceGame: true,
    });
    for (let index = 0; index < 32; index += 1) {
      const guestName = SIMILAR_NAMES[index] ?? getLongName(index);
      await tournament.callApi('POST /guests', {
        body: { guestName, partnerName: getLongName(32 + index) },
      });
    }
    const [{ stage: firstStage }] = await tournament.startPlay();
    const page = await openApp(`${tournament.path}/scoreboard`, {
      language: 'ka',
      viewport: { width: 1920, height: 1080 },
    });
    const teamLines = page.getByRole(groupCount > 0 ? 'table' : 'group').getByText(',');

    async function auditBoard(name) {
      await expect.poll(() => page.evaluate(listUnreadableTexts, MIN_FONT_PIXELS)).toEqual([]);
      if (SCREENSHOT_DIRECTORY)
        await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/ka-tv-${name}.png` });
    }
    await expect(teamLines).toHaveCount(32);
    const names = (await teamLines.allTextContents()).flatMap((line) => line.split(', '));
    expect(new Set(names).size).toBe(64);
    await auditBoard(firstStage);

    await tournament.playGames(({ stage }) => stage === firstStage);
    await expect(page.getByRole('group', { name: 'ფინალი', exact: true })).toBeVisible();
    await expect(page.getByRole('group').getByText(',')).toHaveCount(16);
    await auditBoard(`after-${firstStage}`);
  });
}
