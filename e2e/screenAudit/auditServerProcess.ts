// Test servers for a test runner that cannot load the server's modules. A message names a case file.
// The reply has that file's cases, and the origin of a new server with their data.
import { createScenario } from '../../server/test/support/scenario.ts';
import { createDemoTemplate } from './demoTemplate.ts';
import { loadCases } from './screenCases.ts';

const { demo, startServer, deleteTemplate } = await createDemoTemplate();

let server;

async function replaceServer(fileName) {
  await server?.stopServer();
  server = await startServer();
  const cases = await loadCases(fileName, { demo, server, scenario: createScenario(server) });
  return {
    origin: server.origin,
    cases: cases.map(({ name, path, user }) => ({
      name,
      path,
      session: user && { token: user.token, user: { id: user.id } },
    })),
  };
}

async function releaseResources() {
  await server?.stopServer();
  await deleteTemplate();
}

process.on(
  'message',
  (fileName) => void replaceServer(fileName).then((reply) => process.send(reply)),
);
process.once('disconnect', () => void releaseResources());
process.send('ready');
