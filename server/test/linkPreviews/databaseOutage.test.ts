import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { startProxiedServer } from '../support/databaseProxy.ts';
import { createScenario } from '../support/scenario.ts';
import { createWebDirectory } from '../support/webDirectory.ts';

test.for(['refusal', 'packetLoss'])(
  "serves a club's link without a first view during an outage by %s",
  async (outage, { onTestFinished }) => {
    const webDirectory = await createWebDirectory();
    const server = await startProxiedServer({ webDirectory });
    onTestFinished(async () => {
      await server.stopServer();
      await rm(webDirectory, { recursive: true });
    });
    const club = await createScenario(server).createClub();
    const url = `${server.origin}/clubs/${club.id}`;
    expect(await (await fetch(url)).text()).toContain('first-view');

    server.proxy.startOutage(outage);
    // Below the database's own timeout.
    const response = await fetch(url, { signal: AbortSignal.timeout(10_000) });
    const html = await response.text();
    expect(response.status).toBe(200);
    expect(html).toContain('id="splash"');
    expect(html).not.toContain('first-view');
  },
);
