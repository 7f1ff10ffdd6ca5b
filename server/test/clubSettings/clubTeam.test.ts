import { expect } from 'vitest';
import { createConsoleClient, createManagedClub } from '../support/clubConsole.ts';
import { test } from '../support/fixtures.ts';

const PHONE = '+995555123456';

const answerInvitation = (user, club, isAccepted) =>
  user.sendRequest('PUT /me/club-invitations/:clubId', {
    params: { clubId: club.id },
    body: { isAccepted },
  });
const removeManager = (client, { id: userId }) =>
  client.sendRequest('DELETE /clubs/:clubId/managers/:userId', { params: { userId } });

test('grants access only after the invitee accepts', async ({ scenario }) => {
  const { club, client, manager } = await createManagedClub(scenario);
  const secondManager = await scenario.createPlayer({ phone: PHONE, displayName: 'Keti' });
  const secondManagerClient = createConsoleClient(secondManager, club.id);
  await client.invitePhone('555 12 34 56');
  await client.invitePhone('0555123456');

  expect(await secondManager.listNotifications()).toMatchObject([
    { title: "Invitation to a club's team" },
  ]);
  expect((await secondManagerClient.sendRequest('GET /clubs/:clubId/team')).status).toBe(403);
  expect((await answerInvitation(secondManager, club, true)).status).toBe(204);
  expect((await answerInvitation(secondManager, club, true)).status).toBe(204);

  const { managers, invitations } = await secondManagerClient.getTeam();
  expect(managers.map(({ phone }) => phone)).toEqual([null, null]);
  expect(invitations).toEqual([]);
  expect(await manager.listNotifications()).toMatchObject([
    { body: 'Keti joined the team of Blue Ridge Padel.' },
  ]);
});

test('shows the same invitation for a number with no account, an account and a declined one', async ({
  scenario,
}) => {
  const { club, client, manager } = await createManagedClub(scenario);
  const [player, decliningPlayer] = await scenario.createPlayers(2);
  const secondManager = await scenario.createManager(club);
  const phones = [PHONE, player.phone, decliningPlayer.phone, secondManager.phone].sort();
  for (const phone of phones) await client.invitePhone(phone);
  await answerInvitation(decliningPlayer, club, false);

  expect((await client.getTeam()).invitations).toEqual(
    phones.map((phone) => ({
      id: expect.any(String),
      phone,
      role: 'manager',
      expiresAt: '2027-03-15T10:00:00+04:00',
    })),
  );
  expect(await manager.listNotifications()).toEqual([]);
  expect((await decliningPlayer.callApi('GET /me/clubs')).invitations).toEqual([]);
  expect((await secondManager.callApi('GET /me/clubs')).invitations).toEqual([]);
});

test('offers an invitation to an account created later, for 14 days', async ({
  scenario,
  clock,
}) => {
  const { club, client, manager } = await createManagedClub(scenario);
  await client.invitePhone(PHONE);
  const secondManager = await scenario.createPlayer({ phone: PHONE });
  expect((await secondManager.callApi('GET /me/clubs')).invitations).toMatchObject([
    { clubId: club.id, inviter: { id: manager.id } },
  ]);

  clock.advanceMinutes(14 * 24 * 60);
  expect((await answerInvitation(secondManager, club, true)).status).toBe(404);
  await scenario.runJobs();
  expect(await scenario.db.selectFrom('clubInvitations').select('id').execute()).toEqual([]);
});

test('closes the invitation of a manager whom an administrator assigns', async ({ scenario }) => {
  const { club, client } = await createManagedClub(scenario);
  const admin = await scenario.createAdmin();
  const { phone } = await scenario.createPlayer();
  await client.invitePhone(phone);
  await admin.callApi('POST /admin/clubs/:clubId/managers', {
    params: { clubId: club.id },
    body: { phone },
  });
  expect((await client.getTeam()).invitations).toEqual([]);
});

test('refuses a revoked invitation', async ({ scenario }) => {
  const { club, client } = await createManagedClub(scenario);
  const secondManager = await scenario.createPlayer();
  await client.invitePhone(secondManager.phone);
  const [{ id: invitationId }] = (await client.getTeam()).invitations;
  await client.callApi('DELETE /clubs/:clubId/invitations/:invitationId', {
    params: { invitationId },
  });
  expect((await answerInvitation(secondManager, club, true)).status).toBe(404);
});

test("revokes a removed manager's access, and the invitations from and to them", async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const secondManager = await scenario.createManager(club);
  const secondManagerClient = createConsoleClient(secondManager, club.id);
  await secondManagerClient.invitePhone(PHONE);
  await client.invitePhone(secondManager.phone);
  await removeManager(client, secondManager);

  expect((await secondManagerClient.sendRequest('GET /clubs/:clubId/settings')).status).toBe(403);
  expect((await client.getTeam()).invitations).toEqual([]);
});

test('lets only an administrator remove the last manager, which hides and flags the club', async ({
  scenario,
}) => {
  const { club, client, manager } = await createManagedClub(scenario);
  const admin = await scenario.createAdmin();
  expect((await removeManager(client, manager)).error.code).toBe('last_club_manager');
  await removeManager(createConsoleClient(admin, club.id), manager);
  expect((await admin.callApi('GET /admin/clubs')).items).toMatchObject([
    { status: 'hidden', missingSteps: ['manager'] },
  ]);
});

test('keeps one manager when two remove each other concurrently', async ({ scenario }) => {
  const { club, client, manager } = await createManagedClub(scenario);
  const secondManager = await scenario.createManager(club);
  const lock = await scenario.acquireRowLock('clubs', club.id);
  const requests = [
    removeManager(client, secondManager),
    removeManager(createConsoleClient(secondManager, club.id), manager),
  ];
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  expect((await Promise.all(requests)).map(({ status }) => status).sort()).toEqual([204, 403]);
});
