// A test server for a test runner that cannot load the server's modules. Each message replaces its
// data with that of the next stop file. The reply is that file's stops, or null after the last file.
import { createScenario } from '../../server/test/support/scenario.ts';
import { startTestServer } from '../../server/test/support/testServer.ts';
import { createStops, STOP_FILE_NAMES } from './stops.ts';

const server = await startTestServer();
const remainingFileNames = [...STOP_FILE_NAMES];

async function loadNextStops() {
  const fileName = remainingFileNames.shift();
  if (!fileName) return null;
  await server.resetState();
  const stops = await createStops(fileName, { server, scenario: createScenario(server) });
  return stops.map(({ name, path, user }) => ({
    name,
    path,
    session: user && { token: user.token, user: { id: user.id } },
  }));
}

process.on('message', () => void loadNextStops().then((stops) => process.send(stops)));
process.once('disconnect', () => void server.stopServer());
process.send(server.origin);
