import { signInitData } from '../../server/dev/fakeTelegram.ts';
import { clickButton, expectText, fillField } from '../support/actions.ts';

export default async function listCases({ scenario, server }) {
  const accounts = { linked: 2001, phoneless: 2002, new: 2003, suspended: 2004 };
  await scenario.createPlayer({ telegramId: accounts.linked });
  await scenario.createPlayer({ telegramId: accounts.phoneless, phone: null });
  await scenario.createPlayer({ telegramId: accounts.suspended, suspendedAt: new Date(0) });

  /** Returns a case that is the top page of a Telegram web view, as on a phone. */
  const buildCase = (name, telegramId, path, prepareScreen) => ({
    name: `telegram-${name}`,
    path: '/sign-in',
    prepareScreen: async (page, t) => {
      const { language, isDark } = await page.evaluate(() => ({
        language: document.documentElement.lang,
        isDark: matchMedia('(prefers-color-scheme: dark)').matches,
      }));
      await scenario.db
        .updateTable('users')
        .set({ language })
        .where('telegramId', '=', telegramId)
        .execute();
      await page.addInitScript(() => (window.TelegramWebviewProxy = { postEvent: () => {} }));
      const launchParams = new URLSearchParams({
        tgWebAppData: signInitData(server.context, { telegramId, language }),
        tgWebAppVersion: '8.0',
        tgWebAppPlatform: 'ios',
        tgWebAppThemeParams: JSON.stringify({ bg_color: isDark ? '#17212b' : '#ffffff' }),
      });
      await page.goto(`${path}#${launchParams}`);
      await prepareScreen(page, t);
    },
  });

  async function openPhoneSheet(page, t) {
    await clickButton(page, new RegExp(`^${t('phoneVerification.title')}`));
    await expectText(page, t('phoneVerification.useCode'));
  }
  const expectKey = (key) => (page, t) => expectText(page, t(key));

  return [
    buildCase('share-phone', accounts.new, '/', expectKey('phoneVerification.useCode')),
    buildCase('phone-sheet', accounts.phoneless, '/settings', openPhoneSheet),
    buildCase('code-sheet', accounts.phoneless, '/settings', async (page, t) => {
      await openPhoneSheet(page, t);
      await clickButton(page, t('phoneVerification.useCode'));
      await fillField(page, t('auth.phone'), '555123456');
      await clickButton(page, t('auth.sendCode'));
      await expectText(page, t('auth.enterCode'));
    }),
    buildCase('settings', accounts.phoneless, '/settings', expectKey('telegram.linked')),
    buildCase(
      'permission',
      accounts.linked,
      '/settings/notifications',
      expectKey('notificationPermission.allow'),
    ),
    buildCase('refused', accounts.suspended, '/', expectKey('errors.account_suspended')),
    {
      name: 'telegram-only-sign-in',
      path: '/sign-in',
      prepareScreen: async (page, t) => {
        const config = await scenario.anonymous.callApi('GET /config');
        await page.route('**/api/v1/config', (route) =>
          route.fulfill({ json: { ...config, hasPhoneSignIn: false } }),
        );
        await page.reload();
        await expectText(page, t('telegram.signInTitle'));
      },
    },
  ];
}
