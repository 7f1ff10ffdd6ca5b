// The entry point of `npm run review-key -- issue|revoke <phone>`.
import { systemClock } from './adapters/systemClock.ts';
import { connectMigratedDatabase, parsePhoneArguments } from './commandLine.ts';
import { issueAccessKey, revokeAccessKey } from './features/auth/accessKeys.ts';
import { runEntryPoint, StartupError } from './StartupError.ts';

const USAGE = 'Usage: npm run review-key -- issue|revoke +995555123456';

await runEntryPoint(async () => {
  const [action = '', ...phoneArguments] = process.argv.slice(2);
  if (action !== 'issue' && action !== 'revoke')
    throw new StartupError(`<action> must be issue or revoke, received "${action}".\n${USAGE}`);
  const phone = parsePhoneArguments(phoneArguments, USAGE);
  await using db = await connectMigratedDatabase();

  if (action === 'revoke') {
    if (!(await revokeAccessKey(db, phone))) throw new StartupError(`${phone} has no access key.`);
    console.log(`Revoked the access key of ${phone} and ended its sessions.`);
    return;
  }
  const accessKey = await issueAccessKey(db, phone, systemClock.getTime());
  if (!accessKey)
    throw new StartupError(`${phone} is an administrator and cannot have an access key.`);
  console.log(`The access key of ${phone}, shown only once:\n${accessKey}`);
});
