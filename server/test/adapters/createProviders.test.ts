import { expect, test } from 'vitest';
import { createProviders } from '../../src/adapters/createProviders.ts';
import { systemClock } from '../../src/adapters/systemClock.ts';
import { readConfig } from '../../src/config.ts';

const MINIMAL_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/padel',
  SESSION_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://padel.example',
  TELEGRAM_GATEWAY_TOKEN: 'gateway-token',
};

function listEnabledProviders(overrides) {
  const environment = { ...MINIMAL_ENVIRONMENT, ...overrides };
  const providers = createProviders(environment, {
    config: readConfig(environment),
    clock: systemClock,
  });
  return Object.keys(providers).filter((name) => providers[name]);
}

test('disables each provider that has no variable set', () => {
  expect(listEnabledProviders({})).toEqual(['telegramCodeSender']);
});

test('requires a code sender or a Telegram bot', () => {
  expect(() => listEnabledProviders({ TELEGRAM_GATEWAY_TOKEN: '' })).toThrow(
    /No sign-in method.*SMSOFFICE_API_KEY.*TELEGRAM_GATEWAY_TOKEN.*TELEGRAM_BOT_TOKEN/,
  );
  expect(
    listEnabledProviders({
      TELEGRAM_GATEWAY_TOKEN: '',
      TELEGRAM_BOT_TOKEN: '1:a',
      TELEGRAM_BOT_USERNAME: 'padel_bot',
    }),
  ).toEqual(['telegramNotifier']);
});

test.for([
  [{ SMSOFFICE_API_KEY: 'secret' }, /SMSOFFICE_SENDER/],
  [{ BOG_CLIENT_SECRET: 'secret' }, /BOG_CLIENT_ID/],
  [{ BOG_ENVIRONMENT: 'sandbox' }, /BOG_CLIENT_ID[^]*BOG_CLIENT_SECRET/],
  [{ BOG_CLIENT_ID: '1', BOG_CLIENT_SECRET: 'secret', BOG_PUBLIC_KEY: 'secret' }, /BOG_PUBLIC_KEY/],
  [{ EXPO_PUSH_API_URL: 'https://push.example' }, /EXPO_PUSH_ACCESS_TOKEN/],
  [{ SMTP_URL: 'smtp://user:secret@mail.example' }, /(?=[^]*MAIL_FROM)(?=[^]*ADMIN_EMAIL)/],
  [{ SMTP_URL: 'http://user:secret@mail.example' }, /SMTP_URL/],
  [{ TELEGRAM_BOT_TOKEN: '1:secret' }, /TELEGRAM_BOT_USERNAME/],
  [{ ANDROID_PACKAGE_NAME: 'com.example.padel' }, /ANDROID_CERTIFICATE_FINGERPRINTS/],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, localhost' }, /TRUSTED_PROXIES/],
  [{ TRUSTED_PROXIES: '10.0.0.0/33' }, /TRUSTED_PROXIES/],
  [{ SESSION_SECRET: 'secret' }, /SESSION_SECRET/],
])('refuses %j, naming the variable but no value', ([overrides, expectedMessage]) => {
  expect(() => listEnabledProviders(overrides)).toThrow(expectedMessage);
  expect(() => listEnabledProviders(overrides)).not.toThrow(/secret/);
});
