import { readConfig } from '../src/config.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/padel_dev';

/** Reads the configuration with development defaults for the variables that production requires. */
export function readDevConfig(environment: NodeJS.ProcessEnv) {
  return readConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    SESSION_SECRET: 'development-only-session-secret-0000',
    PUBLIC_URL: `http://localhost:${environment.PORT || 3000}`,
    TELEGRAM_BOT_TOKEN: '123456:TEST_TOKEN',
    TELEGRAM_BOT_USERNAME: 'padel_demo_bot',
    OPERATOR_NAME: 'Padel Tennis Booking',
    OPERATOR_EMAIL: 'support@padel.example',
    LOG_LEVEL: 'warn',
    ...environment,
  });
}
