// The entry point of `npm run admin:grant -- <phone>`.
import { systemClock } from './adapters/systemClock.ts';
import { connectMigratedDatabase, parsePhoneArguments } from './commandLine.ts';
import { grantAdminByCommand } from './features/admin/administrators.ts';
import { runEntryPoint } from './StartupError.ts';

const USAGE = 'Usage: npm run admin:grant -- +995555123456';

await runEntryPoint(async () => {
  const phone = parsePhoneArguments(process.argv.slice(2), USAGE);
  await using db = await connectMigratedDatabase();
  await grantAdminByCommand(db, phone, systemClock.getTime());
  console.log(`${phone} is an administrator. Sign in with it and open Profile > Administration.`);
});
