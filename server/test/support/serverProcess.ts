// A second server process on the database and at the time of the test that forked it.
import { bypassAdmission } from './rowLock.ts';
import { createFakes, listenOnLoopback } from './testServer.ts';

process.once('disconnect', () => process.exit());
const { config, now } = JSON.parse(process.argv[2]);
const fakes = createFakes();
fakes.clock.setTime(now);
const { context, origin } = await listenOnLoopback({ ...fakes, config });
bypassAdmission(context);
process.send(origin);
