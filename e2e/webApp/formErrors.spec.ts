import { expect } from '@playwright/test';
import { buildSlot } from '../../server/test/support/slots.ts';
import { clickButton, fillField, getText } from '../support/actions.ts';
import { test } from '../support/fixtures.ts';

test('scrolls to the invalid field on each refusal, and accepts a link without a scheme', async ({
  scenario,
  openApp,
}) => {
  const user = await scenario.createPlayer();
  const booking = await user.bookCourt(buildSlot(await scenario.createClub()));
  const page = await openApp(`/matches/new?bookingId=${booking.id}`, {
    user,
    viewport: { width: 320, height: 568 },
  });
  const errorText = getText(page, 'Paste a Telegram or WhatsApp link');
  await fillField(page, 'Chat link (optional)', 'example.com/chat');
  for (let attemptIndex = 0; attemptIndex < 2; attemptIndex += 1) {
    await page.getByRole('radio').first().scrollIntoViewIfNeeded();
    await expect(errorText).not.toBeInViewport();
    await clickButton(page, 'Create match');
    await expect(errorText).toBeInViewport({ ratio: 1 });
  }

  await fillField(page, 'Chat link (optional)', 't.me/example');
  await clickButton(page, 'Create match');
  await expect
    .poll(async () => (await user.callApi('GET /me/matches')).items)
    .toMatchObject([{ chatUrl: 'https://t.me/example' }]);
});
