import { type } from 'arktype';
import { systemClock } from './adapters/systemClock.ts';
import { connectDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { parseEnvironment } from './environment.ts';
import { grantAdminByCommand } from './features/admin/administrators.ts';
import { parsePhone } from './features/users/phoneNumbers.ts';
// The entry point of `npm run admin:grant -- <phone>`. It needs only DATABASE_URL.
import { createLogger } from './logger.ts';
import { runEntryPoint, StartupError } from './StartupError.ts';

await runEntryPoint(async () => {
  // An unquoted number with spaces arrives as several arguments.
  const phoneText = process.argv.slice(2).join(' ');
  const phone = parsePhone(phoneText);
  if (!phone) {
    throw new StartupError(
      `<phone> must be a valid phone number, received "${phoneText}".\n` +
        'Usage: npm run admin:grant -- +995555123456',
    );
  }
  const { DATABASE_URL: databaseUrl } = parseEnvironment(
    type({ DATABASE_URL: 'string.url' }),
    process.env,
  );

  await migrateDatabase(databaseUrl);
  await using db = connectDatabase(
    { databaseUrl, databasePoolSize: 1, databaseTimeoutMs: 15_000 },
    createLogger({ logLevel: 'info' }),
  );
  await grantAdminByCommand(db, phone, systemClock.getTime());
  console.log(`${phone} is an administrator. Sign in with it and open Profile > Administration.`);
});
