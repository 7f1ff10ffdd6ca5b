import { expect } from '@playwright/test';
import { createMatchOnBooking, PRIVATE_MATCH } from '../../server/test/support/matches.ts';
import { clickButton, expectText, getButton } from '../support/actions.ts';
import { test as baseTest } from '../support/fixtures.ts';

const test = baseTest.extend({
  organiser: async ({ scenario }, use) =>
    use(await scenario.createPlayer({ displayName: 'Nino K.', telegramId: '1001' })),
  match: async ({ scenario, organiser }, use) =>
    use(await createMatchOnBooking(await scenario.createClub(), [organiser], PRIVATE_MATCH)),
});

test('posts a card from the Mini App, and seats a friend with one press in the chat', async ({
  scenario,
  clock,
  openApp,
  match,
}) => {
  await scenario.createPlayer({ displayName: 'Dato M.', telegramId: '1002' });
  const page = await openApp(`/dev/telegram?startParam=match_${match.id}`);
  const app = page.frameLocator('iframe');
  await clickButton(app, 'Share to Telegram');
  await clickButton(page, 'OK');

  const chat = await openApp('/dev/telegram-chat');
  await expect(chat.getByRole('article')).toContainText('3 seats left');
  await chat.getByRole('combobox').selectOption('Dato M.');
  await clickButton(chat, 'Join');
  await expect(chat.getByRole('status')).toContainText("You're in!");
  await expectText(app, 'Dato M.');
  clock.advanceMinutes(1);
  await scenario.runJobs();
  await expect(chat.getByRole('article')).toContainText('🟢 Dato');
});

test('shares nothing if the user declines, and the plain link if Telegram prepares no card', async ({
  server,
  openApp,
  match,
}) => {
  const page = await openApp(`/dev/telegram?startParam=match_${match.id}`);
  const app = page.frameLocator('iframe');
  await clickButton(app, 'Share to Telegram');
  await clickButton(page, 'Cancel');

  // The preview's dialog is modal, so this press also shows that declining opened no other one.
  server.dependencies.telegramNotifier.prepareCard = () => Promise.resolve(null);
  await clickButton(app, 'Share to Telegram');
  await expect(page.getByRole('dialog')).toContainText(`startapp=match_${match.id}`);
});

test("opens the bot's chat with the card's key in a browser", async ({
  openApp,
  organiser,
  match,
}) => {
  const page = await openApp(match.path, { user: organiser });
  await expect(getButton(page, 'Share to Telegram')).toBeVisible();
  await page.evaluate(() => void (window.open = (url) => void (window.openedUrl = url)));
  await clickButton(page, 'Share to Telegram');
  expect(await page.evaluate(() => window.openedUrl)).toBe(
    `https://t.me/padel_demo_bot?start=card_en_${match.id}`,
  );
});
