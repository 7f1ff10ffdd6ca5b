// Shared by the operator's commands, which need only DATABASE_URL.
import { type } from 'arktype';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { parseEnvironment } from './environment.ts';
import { parsePhone } from './features/users/phoneNumbers.ts';
import { createLogger } from './logger.ts';
import { StartupError } from './StartupError.ts';

/** Returns the E.164 number. An unquoted number with spaces arrives as several arguments. */
export function parsePhoneArguments(commandArguments: string[], usage: string): string {
  const phoneText = commandArguments.join(' ');
  const phone = parsePhone(phoneText);
  if (phone) return phone;
  throw new StartupError(
    `<phone> must be a valid phone number, received "${phoneText}".\n${usage}`,
  );
}

export async function connectMigratedDatabase() {
  const { DATABASE_URL: databaseUrl } = parseEnvironment(
    type({ DATABASE_URL: 'string.url' }),
    process.env,
  );
  await migrateDatabase(databaseUrl);
  return connectDatabase(
    { databaseUrl, databasePoolSize: 1, databaseTimeoutMs: 15_000 },
    createLogger({ logLevel: 'info' }),
  );
}
