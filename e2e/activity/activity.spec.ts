import { expect } from '@playwright/test';
import { createFrontDesk } from '../../server/test/support/frontDesk.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { clickButton, expectText, fillField } from '../support/actions.ts';
import { buildConsolePath, getPanel } from '../support/deskActions.ts';
import { test } from '../support/fixtures.ts';

test("shows a new booking live, opens it on its day, and lists whom that day's message missed", async ({
  server,
  scenario,
  openApp,
}) => {
  const { club, manager, player } = await createFrontDesk(scenario);
  const page = await openApp(buildConsolePath(club), {
    user: manager,
    viewport: { width: 1440, height: 900 },
  });
  const activity = page.getByRole('region', { name: 'Activity' });
  await expectText(activity, 'last 24 hours');

  await player.bookCourt(buildSlot(club));
  await activity.getByRole('link', { name: /Nino.*Unread.*New booking/ }).click();
  await expect(getPanel(page)).toContainText('18:00–19:00');
  await expectText(page, 'Friday, 5 March');
  await expect(activity.getByRole('img', { name: 'Unread' })).toBeHidden();

  await clickButton(page, 'Send a message');
  await fillField(page, 'Message', 'The car park is closed');
  await clickButton(page, 'Send to 1 person');
  await expectText(page, 'Message sent');
  await server.drainJobs();
  await expectText(activity, '1 customer to call');
  await activity.getByRole('checkbox', { name: 'Called' }).click();
  await expectText(activity, 'Everyone has been called');
});
