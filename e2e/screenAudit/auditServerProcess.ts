// A test server for a test runner that cannot load the server's modules. A message names a case file,
// whose data replaces the server's. The reply is that file's cases.
import { createScenario } from '../../server/test/support/scenario.ts';
import { startTestServer } from '../../server/test/support/testServer.ts';
import { createCases } from './screenCases.ts';

const server = await startTestServer();

async function loadCases(fileName) {
  await server.resetState();
  const cases = await createCases(fileName, { server, scenario: createScenario(server) });
  return cases.map(({ name, path, user }) => ({
    name,
    path,
    session: user && { token: user.token, user: { id: user.id } },
  }));
}

process.on('message', (fileName) => void loadCases(fileName).then((cases) => process.send(cases)));
process.once('disconnect', () => void server.stopServer());
process.send(server.origin);
