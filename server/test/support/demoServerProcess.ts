// A test server on the demo data, for a test runner that cannot load the server's modules.
import { seedDemoData } from '../../dev/seed/index.ts';
import { startTestServer } from './testServer.ts';

const server = await startTestServer({
  environment: {
    MIN_APP_VERSION: '1.0.0',
    APP_STORE_URL: 'https://store.example/ios',
    PLAY_STORE_URL: 'https://store.example/android',
  },
});
await seedDemoData(server.context);
process.once('disconnect', () => void server.stopServer());
// The only message is `getDatabaseUrl`.
process.on('message', () => process.send(server.context.config.databaseUrl));
process.send({ origin: server.origin });
