// A test server for a test runner that cannot load the server's modules. Each message replaces its
// data with that of the next case file. The reply is that file's cases, or null after the last file.
import { createScenario } from '../../server/test/support/scenario.ts';
import { startTestServer } from '../../server/test/support/testServer.ts';
import { createCases, CASE_FILE_NAMES } from './screenCases.ts';

const server = await startTestServer();
const remainingFileNames = [...CASE_FILE_NAMES];

async function loadNextCases() {
  const fileName = remainingFileNames.shift();
  if (!fileName) return null;
  await server.resetState();
  const cases = await createCases(fileName, { server, scenario: createScenario(server) });
  return cases.map(({ name, path, user }) => ({
    name,
    path,
    session: user && { token: user.token, user: { id: user.id } },
  }));
}

process.on('message', () => void loadNextCases().then((cases) => process.send(cases)));
process.once('disconnect', () => void server.stopServer());
process.send(server.origin);
