import { expect } from '@playwright/test';
import { createPlayedMatch, listIds } from '../../server/test/support/matches.ts';
import { buildTbilisiTime, FRIDAY } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText } from '../support/actions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

const MAX_TAP_COUNT = 5;

const SEARCHES = {
  'a remembered evening search': {
    courtFilters: { from: '1080', to: '1380' },
    slotButtons: [/^18:00 /],
  },
  'no stored search': { slotButtons: [/^Blue Ridge Padel/, /^Court 1, 18:00/] },
};

for (const [name, { courtFilters, slotButtons }] of Object.entries(SEARCHES)) {
  test(`books the weekly court and invites last week's three within ${MAX_TAP_COUNT} taps, with ${name}`, async ({
    server,
    scenario,
    openApp,
  }) => {
    const [user, ...friends] = (await createPlayedMatch(server, scenario, { daysAgo: 3 })).players;
    const page = await openApp(BLANK_PATH, { user });
    await page.addInitScript(
      (preferences) => {
        localStorage.preferences = JSON.stringify(preferences);
        window.tapCount = 0;
        addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
      },
      { courtFilters },
    );
    await page.goto('/');

    await chooseOption(page, 'Friday, 5 March');
    for (const buttonName of slotButtons) await clickButton(page, buttonName);
    await clickButton(page, /^Book for/);
    await clickButton(page, 'Same players again');
    await expectText(page, 'Private match');

    expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
    const match = (await user.callApi('GET /me/matches')).items.at(-1);
    expect(match).toMatchObject({
      startsAt: buildTbilisiTime(FRIDAY, '18:00'),
      court: { name: 'Court 1' },
    });
    expect(new Set(listIds(match.invitees))).toEqual(new Set(listIds(friends)));
  });
}
