import { expect } from '@playwright/test';
import { buildSlot, TODAY } from '../../server/test/support/slots.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { expectText } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

const MARKUP_NAME = '<b>=1+1</b>';

test('shows markup in the name of a club, a player or a tournament as text', async ({
  scenario,
  openApp,
}) => {
  const club = await scenario.createClub({ name: MARKUP_NAME, description: MARKUP_NAME });
  const player = await scenario.createPlayer({ displayName: MARKUP_NAME });
  const tournament = await createTournament(scenario, {
    club,
    title: MARKUP_NAME,
    players: [player],
  });
  const booking = await player.bookCourt(buildSlot(club, { date: TODAY }));

  const page = await openApp('/', { user: player });
  for (const path of [
    `/clubs/${club.id}`,
    `/players/${player.id}`,
    `/bookings/${booking.id}`,
    tournament.path,
  ]) {
    await page.goto(path);
    await expectText(page, MARKUP_NAME);
    await expect(page.locator('b')).toHaveCount(0);
  }
});
