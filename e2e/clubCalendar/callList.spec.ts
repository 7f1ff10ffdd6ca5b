import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { bookEveryCourt, createBookedPlayer } from '../../server/test/support/recipients.ts';
import { TODAY } from '../../server/test/support/slots.ts';
import { DESKTOP_VIEWPORT, getEntry } from '../support/deskActions.ts';
import { BLANK_PATH, test } from '../support/fixtures.ts';

test("moves a court block's customers to their lists as their messages end", async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, desk, manager } = await createFrontDesk(scenario);
  await bookEveryCourt(scenario, club, (index) => ({
    displayName: ['Olena', 'Dato'][index],
    telegramId: `10${index}`,
    hasPushToken: false,
    slot: { date: TODAY },
  }));
  const barrier = Promise.withResolvers();
  server.dependencies.telegramNotifier.sendMessage = async (telegramId) => {
    await barrier.promise;
    return { status: telegramId === '100' ? 'sent' : 'unreachable' };
  };
  await desk.createCourtBlock({ date: TODAY, startTime: '10:00' });
  const page = await openApp(`/clubs/${club.id}/console`, {
    user: manager,
    viewport: DESKTOP_VIEWPORT,
  });
  const getList = (name) => page.getByRole('group', { name });

  await getEntry(page, 'Blocked, Rain, Court 1').click();
  await expect(getList('Sending a message')).toContainText(/Olena.*Dato|Dato.*Olena/);
  await expect(getList('Notified by message')).toBeHidden();

  barrier.resolve(undefined);
  await expect(getList('Notified by message')).toContainText('Olena');
  await expect(getList('Call these customers')).toContainText('Dato');
  await expect(getList('Sending a message')).toBeHidden();
});

test('asks staff to call a customer whose message is still queued after 5 minutes', async ({
  server,
  scenario,
  clock,
  openApp,
}) => {
  const { club, desk, manager } = await createFrontDesk(scenario);
  const slot = { date: TODAY };
  await createBookedPlayer(scenario, club, { telegramId: '100', hasPushToken: false, slot });
  const barrier = Promise.withResolvers();
  server.dependencies.telegramNotifier.sendMessage = () => barrier.promise;
  await desk.createCourtBlock({ date: TODAY, startTime: '10:00' });
  const page = await openApp(BLANK_PATH, { user: manager, viewport: DESKTOP_VIEWPORT });
  await page.clock.install();
  await page.goto(`/clubs/${club.id}/console`);
  await getEntry(page, 'Blocked, Rain, Court 1').click();
  await expect(page.getByRole('group', { name: 'Sending a message' })).toBeVisible();

  clock.advanceMinutes(5);
  await page.clock.runFor('01:01');
  await expect(page.getByRole('group', { name: 'Call these customers' })).toBeVisible();
  barrier.resolve({ status: 'sent' });
});
