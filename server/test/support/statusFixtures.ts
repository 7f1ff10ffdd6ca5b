import { test as providerTest } from './providerFixtures.ts';
import { createScenario } from './scenario.ts';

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

/** `startDeployment` takes the options of `prepareServer`, and adds one administrator. */
export const test = providerTest.extend({
  startDeployment: ({ prepareServer, clock, mocks }, use) =>
    use(async (options) => createDeployment(await prepareServer(options), { clock, mocks })),
});

/** Returns the expected result of `listAnnouncements`: each of `titles` once in both channels. */
export const buildAnnouncements = (...titles) => ({ notifications: titles, mails: titles });
