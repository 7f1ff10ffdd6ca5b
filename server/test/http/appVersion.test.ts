import { expect, onTestFinished } from 'vitest';
import { test } from '../support/fixtures.ts';
import { createScenario } from '../support/scenario.ts';
import { startTestServer } from '../support/testServer.ts';

const environment = {
  MIN_APP_VERSION: '1.10.0',
  APP_STORE_URL: 'https://apple.example/padel',
  PLAY_STORE_URL: 'https://play.example/padel',
};

async function getProblem({ anonymous }, appVersion) {
  const headers = appVersion && { 'app-version': appVersion };
  return (await anonymous.sendRequest('GET /config', { headers })).error;
}

test('admits every version by default', async ({ scenario }) => {
  expect(await getProblem(scenario, '0.0.1')).toBeUndefined();
});

test('refuses only a version below MIN_APP_VERSION, and names the store pages', async () => {
  const server = await startTestServer({ environment });
  onTestFinished(server.stopServer);
  const scenario = createScenario(server);

  for (const appVersion of ['1.9.12', '0.20.0']) {
    expect(await getProblem(scenario, appVersion)).toMatchObject({
      code: 'app_update_required',
      appStoreUrl: environment.APP_STORE_URL,
      playStoreUrl: environment.PLAY_STORE_URL,
    });
  }
  for (const appVersion of [undefined, '1.10.0', '1.10.1', '2.0.0'])
    expect(await getProblem(scenario, appVersion)).toBeUndefined();
});
