import { resolve } from 'node:path';
import { type } from 'arktype';
import { StartupError } from './StartupError.ts';

export const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../..');

const PositiveInteger = type('string.integer.parse').to('number > 0');

const Environment = type({
  DATABASE_URL: 'string.url',
  SESSION_SECRET: 'string >= 32',
  PUBLIC_URL: type.string.matching(
    /^https?:\/\/[^/\s]+\/?$/,
    'must be an origin such as https://padel.example',
  ),
  HOST: "string = '127.0.0.1'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  DATABASE_POOL_SIZE: PositiveInteger.default('10'),
  PHOTO_DIRECTORY: "string = 'data/photos'",
  MAP_STYLE_URL: "string.url = 'https://tiles.openfreemap.org/styles/liberty'",
  NEW_NUMBER_CODES_PER_DAY: PositiveInteger.default('1000'),
  'TELEGRAM_BOT_TOKEN?': /^\d+:[\w-]+$/,
  'TELEGRAM_BOT_USERNAME?': /^\w+$/,
  TELEGRAM_API_URL: "string.url = 'https://api.telegram.org'",
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' | 'silent' = 'info'",
});

/** Validates `environment` against `schema`. A variable with an empty value counts as unset. */
export function parseEnvironment<Variables>(
  schema: (data: unknown) => Variables | type.errors,
  environment: NodeJS.ProcessEnv,
): Variables {
  const variables = schema(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (variables instanceof type.errors)
    throw new StartupError(`Invalid configuration:\n${variables.summary}`);
  return variables;
}

export function readConfig(environment: NodeJS.ProcessEnv) {
  const variables = parseEnvironment(Environment, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    sessionSecret: variables.SESSION_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    photoDirectory: resolve(PROJECT_DIRECTORY, variables.PHOTO_DIRECTORY),
    mapStyleUrl: variables.MAP_STYLE_URL,
    newNumberCodesPerDay: variables.NEW_NUMBER_CODES_PER_DAY,
    telegramBotToken: variables.TELEGRAM_BOT_TOKEN,
    telegramBotUsername: variables.TELEGRAM_BOT_USERNAME,
    telegramApiUrl: variables.TELEGRAM_API_URL.replace(/\/$/, ''),
    logLevel: variables.LOG_LEVEL,
  };
}

export type Config = Readonly<ReturnType<typeof readConfig>>;
