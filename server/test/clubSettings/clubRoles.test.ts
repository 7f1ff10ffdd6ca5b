import { expect } from 'vitest';
import { createConsoleClient, createManagedClub } from '../support/clubConsole.ts';
import { test } from '../support/fixtures.ts';
import { raceWithoutDeadlock } from '../support/races.ts';

const acceptInvitation = (user, club) =>
  user.sendRequest('PUT /me/club-invitations/:clubId', {
    params: { clubId: club.id },
    body: { isAccepted: true },
  });
const changeRole = (client, { id: userId }, role) =>
  client.sendRequest('PATCH /clubs/:clubId/staff/:userId', { params: { userId }, body: { role } });
const removeMember = (client, { id: userId }) =>
  client.sendRequest('DELETE /clubs/:clubId/managers/:userId', { params: { userId } });
const getRole = async (user) => (await user.callApi('GET /me')).managedClubs[0]?.role;

test("gives an invitee the role of their number's latest invitation, by default manager", async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const invitees = await scenario.createPlayers(2);
  for (const { phone } of invitees) await client.invitePhone(phone);
  await client.invitePhone(invitees[1].phone, 'receptionist');
  expect((await invitees[1].callApi('GET /me/clubs')).invitations).toMatchObject([
    { role: 'receptionist' },
  ]);

  for (const invitee of invitees) await acceptInvitation(invitee, club);
  expect(await Promise.all(invitees.map(getRole))).toEqual(['manager', 'receptionist']);
  const { managers, receptionists } = await client.getTeam();
  expect(managers).toHaveLength(2);
  expect(receptionists).toMatchObject([{ id: invitees[1].id }]);
});

test("revokes a demoted manager's settings access and invitations, and notifies them once", async ({
  scenario,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const colleague = await scenario.createManager(club);
  const colleagueClient = createConsoleClient(colleague, club.id);
  const secondAccount = await scenario.createPlayer();
  await colleagueClient.invitePhone(secondAccount.phone);
  await changeRole(client, colleague, 'receptionist');
  expect((await changeRole(client, colleague, 'receptionist')).status).toBe(204);

  expect((await colleagueClient.sendRequest('GET /clubs/:clubId/settings')).status).toBe(403);
  expect((await colleagueClient.sendRequest('GET /clubs/:clubId/calendar')).status).toBe(200);
  expect((await acceptInvitation(secondAccount, club)).status).toBe(404);
  expect(await colleague.listNotifications()).toMatchObject([
    { title: 'You are now a receptionist' },
  ]);
});

test('keeps the last manager through a demotion, a removal and an invitation, although a receptionist remains', async ({
  scenario,
}) => {
  const { club, client, manager } = await createManagedClub(scenario);
  const receptionist = await scenario.createReceptionist(club);
  expect((await changeRole(client, manager, 'receptionist')).error.code).toBe('last_club_manager');
  expect((await removeMember(client, manager)).error.code).toBe('last_club_manager');
  await client.invitePhone(manager.phone, 'receptionist');
  await acceptInvitation(manager, club);
  expect(await getRole(manager)).toBe('manager');

  await removeMember(client, receptionist);
  expect(await getRole(receptionist)).toBeUndefined();
  expect((await client.getSettings()).status).toBe('active');
});

test('hides a club that has only a receptionist, whom an administrator can then make its manager', async ({
  scenario,
}) => {
  const { club, manager } = await createManagedClub(scenario);
  const receptionist = await scenario.createReceptionist(club);
  const admin = await scenario.createAdmin();
  await manager.callApi('DELETE /me');
  expect((await admin.callApi('GET /admin/clubs')).items).toMatchObject([
    { status: 'hidden', missingSteps: ['manager'] },
  ]);

  await admin.callApi('POST /admin/clubs/:clubId/managers', {
    params: { clubId: club.id },
    body: { phone: receptionist.phone },
  });
  expect(await getRole(receptionist)).toBe('manager');
});

test('refuses the request of a manager who was demoted while it waited for the lock', async ({
  scenario,
  server,
}) => {
  const { club, client } = await createManagedClub(scenario);
  const colleague = await scenario.createManager(club);
  const responses = await raceWithoutDeadlock(
    server,
    await scenario.acquireRowLock('clubs', club.id),
    [
      () => changeRole(client, colleague, 'receptionist'),
      () => changeRole(createConsoleClient(colleague, club.id), colleague, 'manager'),
    ],
  );
  expect(responses.map(({ status }) => status)).toEqual([204, 403]);
  expect(await getRole(colleague)).toBe('receptionist');
});
