import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { bookEveryCourt } from '../../server/test/support/recipients.ts';
import { TODAY } from '../../server/test/support/slots.ts';
import { DESKTOP_VIEWPORT, getEntry } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test("moves a block's customers to their lists as their messages end", async ({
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
  await desk.createBlock({ date: TODAY, startTime: '10:00' });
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
