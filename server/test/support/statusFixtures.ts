import { createLogger } from '../../src/logger.ts';
import { test as providerTest } from './providerFixtures.ts';
import { createScenario } from './scenario.ts';
import { startTestServer } from './testServer.ts';

async function createDeployment(server, { clock, mocks }) {
  const scenario = createScenario(server);
  const admin = await scenario.createAdmin();

  /** Advances the clock by `minuteCount`, then runs the monitor and the jobs that it enqueues. */
  async function runMonitor(minuteCount = 1) {
    clock.advanceMinutes(minuteCount);
    await server.checkIncidents();
    await server.drainJobs();
  }
  const getStatus = () => admin.callApi('GET /admin/status');
  return {
    server,
    scenario,
    admin,
    runMonitor,
    getStatus,
    getComponent: async (componentName) =>
      (await getStatus()).components.find(({ name }) => name === componentName),
    /** Returns the titles that the administrator has received, oldest first. */
    listAnnouncements: async () => ({
      notifications: (await admin.listNotifications()).map(({ title }) => title).toReversed(),
      mails: mocks.smtp.messages.map(({ source }) => /^Subject: (.*)/m.exec(source)[1]),
    }),
  };
}

/** `startDeployment` starts a server with the real adapters and one administrator. */
export const test = providerTest.extend({
  startDeployment: async ({ createAdapters, clock, mocks, logLines }, use) => {
    const logger = createLogger(
      { logLevel: 'warn' },
      { write: (line) => logLines.push(JSON.parse(line)) },
    );
    let server;
    await use(async ({ environment, ...overrides } = {}) => {
      server = await startTestServer({
        ...createAdapters(),
        clock,
        logger,
        environment,
        ...overrides,
      });
      return createDeployment(server, { clock, mocks });
    });
    await server?.stopServer();
  },
});

/** Returns the expected result of `listAnnouncements`: each of `titles` once in both channels. */
export const buildAnnouncements = (...titles) => ({ notifications: titles, mails: titles });
