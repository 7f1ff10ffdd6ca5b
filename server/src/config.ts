import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { type } from 'arktype';
import { BaseUrl, parseEnvironment, parseOptionalGroup } from './environment.ts';

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

const PositiveInteger = type('string.integer.parse').to('number > 0');
const CommaSeparatedList = type.string.pipe((text) => text.split(',').map((item) => item.trim()));
const Origin = type.string.matching(
  /^https?:\/\/[\w.:[\]-]+\/?$/,
  'must be an origin such as https://padel.example',
);

const AddressRange = type.string.narrow((text, context) => {
  const [, address = '', prefixLength = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return Number(prefixLength) <= maxPrefixLength || context.mustBe('an IP address or a CIDR range');
});

const Environment = type({
  DATABASE_URL: 'string.url',
  SESSION_SECRET: 'string >= 32',
  PUBLIC_URL: Origin.to(BaseUrl),
  HOST: "string = '127.0.0.1'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  TRUSTED_PROXIES: CommaSeparatedList.to(AddressRange.array()).default('127.0.0.1,::1'),
  DATABASE_POOL_SIZE: PositiveInteger.default('10'),
  DATABASE_TIMEOUT_MS: PositiveInteger.to('number <= 600000').default('15000'),
  PHOTO_DIRECTORY: "string = 'data/photos'",
  PHOTO_MIN_FREE_MEGABYTES: PositiveInteger.default('500'),
  WEB_DIRECTORY: "string = 'app/dist'",
  MAP_STYLE_URL: "string.url.http = 'https://tiles.openfreemap.org/styles/liberty'",
  'MAP_TILE_ORIGINS?': CommaSeparatedList.to(Origin.array()),
  NEW_NUMBER_CODES_PER_DAY: PositiveInteger.default('1000'),
  WRITES_PER_ACCOUNT_PER_MINUTE: PositiveInteger.default('1200'),
  PROVIDER_TIMEOUT_MS: PositiveInteger.to('number <= 60000').default('10000'),
  TELEGRAM_API_URL: BaseUrl.default('https://api.telegram.org'),
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' | 'silent' = 'info'",
  'METRICS_PORT?': PositiveInteger.to('number <= 65535'),
  METRICS_HOST: "string = '127.0.0.1'",
  'OPERATOR_NAME?': 'string',
  'OPERATOR_EMAIL?': 'string.email',
  'IOS_APP_ID?': type(/^[A-Z\d]{10}\.[\w.-]+$/).describe('<team id>.<bundle identifier>'),
});

const TelegramBotVariables = type({
  TELEGRAM_BOT_TOKEN: type(/^\d+:[\w-]+$/).describe('a bot token'),
  TELEGRAM_BOT_USERNAME: type(/^\w+$/).describe('a username without @'),
});

const AndroidAppVariables = type({
  ANDROID_PACKAGE_NAME: /^\w+(?:\.\w+)+$/,
  ANDROID_CERTIFICATE_FINGERPRINTS: CommaSeparatedList.to(
    type(/^[\dA-F]{2}(?::[\dA-F]{2}){31}$/)
      .describe('a SHA-256 fingerprint in the form AB:CD:...')
      .array(),
  ),
});

const AppUpdateVariables = type({
  MIN_APP_VERSION: type(/^\d+\.\d+\.\d+$/).describe('a version such as 1.4.0'),
  APP_STORE_URL: 'string.url.http',
  PLAY_STORE_URL: 'string.url.http',
});

export function readConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(Environment, environment);
  const telegramBot = parseOptionalGroup(TelegramBotVariables, environment);
  const androidApp = parseOptionalGroup(AndroidAppVariables, environment);
  const appUpdate = parseOptionalGroup(AppUpdateVariables, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_MS,
    sessionSecret: variables.SESSION_SECRET,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    photoDirectory: resolve(PROJECT_DIRECTORY, variables.PHOTO_DIRECTORY),
    photoMinFreeBytes: variables.PHOTO_MIN_FREE_MEGABYTES * 2 ** 20,
    webDirectory: resolve(PROJECT_DIRECTORY, variables.WEB_DIRECTORY),
    mapStyleUrl: variables.MAP_STYLE_URL,
    mapTileOrigins: variables.MAP_TILE_ORIGINS ?? [],
    newNumberCodesPerDay: variables.NEW_NUMBER_CODES_PER_DAY,
    writesPerAccountPerMinute: variables.WRITES_PER_ACCOUNT_PER_MINUTE,
    providerTimeoutMs: variables.PROVIDER_TIMEOUT_MS,
    telegramBotToken: telegramBot?.TELEGRAM_BOT_TOKEN,
    telegramBotUsername: telegramBot?.TELEGRAM_BOT_USERNAME,
    telegramApiUrl: variables.TELEGRAM_API_URL,
    logLevel: variables.LOG_LEVEL,
    metricsPort: variables.METRICS_PORT,
    metricsHost: variables.METRICS_HOST,
    operator: {
      name: variables.OPERATOR_NAME ?? new URL(variables.PUBLIC_URL).hostname,
      email: variables.OPERATOR_EMAIL ?? null,
    },
    iosAppId: variables.IOS_APP_ID,
    appUpdate: appUpdate && {
      minVersion: appUpdate.MIN_APP_VERSION,
      appStoreUrl: appUpdate.APP_STORE_URL,
      playStoreUrl: appUpdate.PLAY_STORE_URL,
    },
    androidApp: androidApp && {
      packageName: androidApp.ANDROID_PACKAGE_NAME,
      certificateFingerprints: androidApp.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
}

export type Config = Readonly<ReturnType<typeof readConfig>>;
