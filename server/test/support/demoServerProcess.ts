// A test server on the demo data, for a test runner that cannot load the server's modules.
import { seedDemoData } from '../../dev/seed/index.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer();
await seedDemoData(server.context);
process.once('disconnect', () => void server.stopServer());
process.send(server.origin);
