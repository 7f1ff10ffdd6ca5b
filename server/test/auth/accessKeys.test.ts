import { expect } from 'vitest';
import { grantAdminByCommand } from '../../src/features/admin/administrators.ts';
import { issueAccessKey, revokeAccessKey } from '../../src/features/auth/accessKeys.ts';
import { createApiClient } from '../support/apiClient.ts';
import { runManageReviewKey } from '../support/commands.ts';
import { test } from '../support/fixtures.ts';
import { listTablesContaining } from '../support/personalData.ts';

const PHONE = '+995555123456';

const runCommand = ({ context }, action) =>
  runManageReviewKey(context.config.databaseUrl, action, PHONE);
const issueKey = ({ context }) => issueAccessKey(context.db, PHONE, context.clock.getTime());
const sendKey = ({ origin }, accessKey) =>
  createApiClient(origin).sendRequest('POST /auth/access-key-sessions', { body: { accessKey } });

async function signInByKey(server, accessKey) {
  const reviewer = createApiClient(server.origin, (await sendKey(server, accessKey)).body.token);
  expect(await reviewer.callApi('GET /me')).toMatchObject({ phone: PHONE, isAdmin: false });
  return reviewer;
}

async function expectRevoked(server, accessKey, reviewer) {
  expect((await sendKey(server, accessKey)).error.code).toBe('invalid_access_key');
  expect((await reviewer.sendRequest('GET /me')).status).toBe(401);
}

test('issues a reusable key that is stored only as a hash, and revokes it with its sessions', async ({
  server,
  scenario,
}) => {
  const accessKey = (await runCommand(server, 'issue')).stdout.trim().split('\n').at(-1);
  expect(accessKey).toMatch(/^[\da-f]{40}$/);
  await signInByKey(server, accessKey);
  const reviewer = await signInByKey(server, accessKey);
  const phoneOwner = await scenario.signIn(await reviewer.callApi('GET /me'));
  expect(await listTablesContaining(scenario.db, [accessKey])).toEqual([]);

  await runCommand(server, 'revoke');
  await expectRevoked(server, accessKey, reviewer);
  expect((await phoneOwner.sendRequest('GET /me')).status).toBe(200);
  await expect(runCommand(server, 'revoke')).rejects.toThrow('has no access key');
});

test('revokes the previous key when another is issued', async ({ server }) => {
  const previousKey = await issueKey(server);
  const reviewer = await signInByKey(server, previousKey);
  await signInByKey(server, await issueKey(server));
  await expectRevoked(server, previousKey, reviewer);
});

test('issues no key for an administrator', async ({ server, scenario }) => {
  await scenario.createPlayer({ phone: PHONE, isAdmin: true });
  await expect(runCommand(server, 'issue')).rejects.toThrow('is an administrator');
  expect(await scenario.db.selectFrom('accessKeys').selectAll().execute()).toEqual([]);
});

const REVOKING_ACTIONS = {
  'is made an administrator in the app': async ({ scenario }) =>
    (await scenario.createAdmin()).callApi('POST /admin/administrators', {
      body: { phone: PHONE },
    }),
  'is made an administrator by the command': ({ scenario, clock }) =>
    grantAdminByCommand(scenario.db, PHONE, clock.getTime()),
  'is deleted': ({ reviewer }) => reviewer.callApi('DELETE /me'),
};

test.for(Object.keys(REVOKING_ACTIONS))(
  'revokes the key when its account %s',
  async (actionName, { server, scenario, clock }) => {
    const accessKey = await issueKey(server);
    const reviewer = await signInByKey(server, accessKey);
    await REVOKING_ACTIONS[actionName]({ scenario, clock, reviewer });
    await expectRevoked(server, accessKey, reviewer);
  },
);

test('starts no session if the key is revoked while the sign-in waits for the lock', async ({
  server,
  scenario,
}) => {
  const { id: userId } = await scenario.createPlayer({ phone: PHONE });
  const accessKey = await issueKey(server);
  const lock = await scenario.acquireRowLock('users', userId);
  const revocation = revokeAccessKey(scenario.db, PHONE);
  await lock.waitForBlockedTransactions(1);
  const signIn = sendKey(server, accessKey);
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();

  expect(await revocation).toBe(true);
  expect((await signIn).error.code).toBe('invalid_access_key');
});

test('refuses the key of a suspended account', async ({ server, scenario }) => {
  await scenario.createPlayer({ phone: PHONE, suspendedAt: new Date(0) });
  expect((await sendKey(server, await issueKey(server))).error.code).toBe('account_suspended');
});
