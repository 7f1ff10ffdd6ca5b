import { SERVER_OPTIONS, test } from '../support/fixtures.ts';
import { createDemoTemplate } from './demoTemplate.ts';

/** Returns a `test` whose `server` starts with the data that `demo` describes. */
export function createDemoTest(templateOptions?) {
  return test.extend({
    demoTemplate: [
      async ({}, use) => {
        const template = await createDemoTemplate(templateOptions);
        await use(template);
        await template.deleteTemplate();
      },
      { scope: 'worker', timeout: 300_000 },
    ],
    demo: ({ demoTemplate }, use) => use(demoTemplate.demo),
    server: async ({ demoTemplate }, use) => {
      const server = await demoTemplate.startServer(SERVER_OPTIONS);
      await use(server);
      await server.stopServer();
    },
  });
}
