import { expect, onTestFinished } from 'vitest';
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/databases.ts';
import { runWithClient } from '../../src/database/connection.ts';
import { createConsoleClient, createManagedClub } from '../support/clubConsole.ts';
import { runGrantAdmin } from '../support/commands.ts';
import { test } from '../support/fixtures.ts';
import { buildSlot } from '../support/slots.ts';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
const OPEN_INTERVAL = { start: 540, end: 1320 };

async function buildNewClub({ anonymous }) {
  const { cities } = await anonymous.callApi('GET /config');
  return { name: 'Vake Padel', address: '1 Park Road', cityId: cities[0].id, phone: '555123456' };
}

/** Completes the steps that both kinds of club require, and returns the court's id. */
async function configureVenue(client) {
  await client.callApi('PATCH /clubs/:clubId/settings', {
    body: { pin: { latitude: 41.7, longitude: 44.7 } },
  });
  await client.callApi('PATCH /clubs/:clubId/weekly-hours', {
    body: { weekdayIndexes: EVERY_WEEKDAY, intervals: [OPEN_INTERVAL] },
  });
  const body = { name: 'Court 1', sport: 'padel', isIndoor: false };
  return (await client.callApi('POST /clubs/:clubId/courts', { body })).id;
}

const updateListing = (admin, clubId, body) =>
  admin.sendRequest('PATCH /admin/clubs/:clubId', { params: { clubId }, body });
const listPublicClubs = async ({ anonymous }) => (await anonymous.callApi('GET /clubs')).items;
const listTitles = async (user) => (await user.listNotifications()).map(({ title }) => title);
const listLoggedActions = async ({ db }) =>
  (await db.selectFrom('adminActions').select('action').orderBy('id').execute()).map(
    ({ action }) => action,
  );

test('lists a club after its checklist is complete and an administrator approves it', async ({
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const applicant = await scenario.createPlayer();
  const { id } = await applicant.callApi('POST /clubs', { body: await buildNewClub(scenario) });
  const client = createConsoleClient(applicant, id);
  expect((await client.getSettings()).missingSteps).toEqual(['pin', 'courts', 'hours', 'prices']);

  const courtIds = [await configureVenue(client)];
  expect((await updateListing(admin, id, { status: 'active' })).error).toMatchObject({
    code: 'club_setup_incomplete',
    missingSteps: ['prices'],
  });
  for (const hourlyRateTetri of [4000, 5000]) {
    await client.callApi('PATCH /clubs/:clubId/prices', {
      body: { courtIds, weekdayIndexes: EVERY_WEEKDAY, ...OPEN_INTERVAL, hourlyRateTetri },
    });
  }
  expect(await listTitles(admin)).toEqual(['A club is ready for approval', 'New club application']);
  expect(await listPublicClubs(scenario)).toEqual([]);

  await updateListing(admin, id, { status: 'active' });
  await updateListing(admin, id, { status: 'active' });
  expect(await listPublicClubs(scenario)).toMatchObject([{ id, freeHourCount: 11 }]);
  expect(await listTitles(applicant)).toEqual(['Your club is listed']);
  expect(await listLoggedActions(scenario)).toEqual(['clubApproved']);
});

test('limits a user to 3 pending applications, and does not count a replay', async ({
  scenario,
}) => {
  const applicant = await scenario.createPlayer();
  const body = await buildNewClub(scenario);
  const statuses = [];
  for (const key of ['a', 'a', 'b', 'c', 'd']) {
    const headers = { 'idempotency-key': key };
    statuses.push((await applicant.sendRequest('POST /clubs', { body, headers })).status);
  }
  expect(statuses).toEqual([201, 201, 201, 201, 409]);
});

test('tells an applicant of a rejection, and logs whom each action on the team concerns', async ({
  scenario,
}) => {
  const { club, manager } = await createManagedClub(scenario, { status: 'pending' });
  const [admin, successor] = [await scenario.createAdmin(), await scenario.createPlayer()];
  const client = createConsoleClient(admin, club.id);
  await updateListing(admin, club.id, { status: 'hidden' });
  expect(await listTitles(manager)).toEqual(['Your club application was rejected']);

  await client.callApi('POST /admin/clubs/:clubId/managers', { body: { phone: successor.phone } });
  await client.callApi('DELETE /clubs/:clubId/managers/:userId', {
    params: { userId: manager.id },
  });
  expect((await admin.callApi('GET /admin/actions')).items).toMatchObject([
    {
      action: 'clubManagerRemoved',
      person: { displayName: manager.displayName, phone: manager.phone },
    },
    { action: 'clubManagerAssigned', person: { phone: successor.phone } },
    { action: 'clubRejected', person: null },
  ]);
});

test('hides a club and keeps its bookings', async ({ scenario }) => {
  const { club, manager } = await createManagedClub(scenario);
  const admin = await scenario.createAdmin();
  const player = await scenario.createPlayer();
  const booking = await player.bookCourt(buildSlot(club));
  await updateListing(admin, club.id, { status: 'hidden' });

  expect(await listPublicClubs(scenario)).toEqual([]);
  expect(await player.getBooking(booking.id)).toEqual(booking);
  expect(await listTitles(manager)).toEqual(['Your club is not listed']);
  expect((await updateListing(admin, club.id, { kind: 'external' })).error.code).toBe(
    'club_has_reservations',
  );
});

test('lists an external club without prices, and requires them and a manager to make it managed', async ({
  scenario,
}) => {
  const admin = await scenario.createAdmin();
  const { id } = await admin.callApi('POST /admin/clubs', { body: await buildNewClub(scenario) });
  const client = createConsoleClient(admin, id);
  await configureVenue(client);
  await updateListing(admin, id, { status: 'active' });
  expect(await listPublicClubs(scenario)).toMatchObject([{ id, kind: 'external', slots: [] }]);

  const getMissingSteps = async () =>
    (await updateListing(admin, id, { kind: 'managed' })).error.missingSteps;
  expect(await getMissingSteps()).toEqual(['manager', 'prices']);
  const { phone, callApi } = await scenario.createPlayer();
  await client.callApi('POST /admin/clubs/:clubId/managers', { body: { phone } });
  expect((await callApi('GET /me')).managedClubs).toMatchObject([{ id }]);
  expect(await getMissingSteps()).toEqual(['prices']);
  expect(await listLoggedActions(scenario)).toEqual([
    'externalClubAdded',
    ...Array(3).fill('clubEdited'),
    'clubApproved',
    'clubManagerAssigned',
  ]);
});

test('sorts applications first and searches names literally', async ({ scenario }) => {
  const admin = await scenario.createAdmin();
  await createManagedClub(scenario, { name: '100% Padel' });
  await createManagedClub(scenario, { name: 'Vake Padel', status: 'pending' });
  await scenario.createClub({ name: 'Clay Yard', status: 'hidden' });
  const listNames = async (query) =>
    (await admin.callApi('GET /admin/clubs', { query })).items.map(({ name }) => name);

  expect(await listNames({})).toEqual(['Vake Padel', 'Clay Yard', '100% Padel']);
  expect(await listNames({ search: '% pad' })).toEqual(['100% Padel']);
  expect(await listNames({ status: 'hidden' })).toEqual(['Clay Yard']);
});

test('activates a city and refuses to deactivate the last active one', async ({ scenario }) => {
  const admin = await scenario.createAdmin();
  const [tbilisi, batumi] = (await admin.callApi('GET /admin/cities')).items;
  const updateCity = ({ id: cityId }, isActive) =>
    admin.sendRequest('PATCH /admin/cities/:cityId', { params: { cityId }, body: { isActive } });

  expect((await updateCity(tbilisi, false)).error.code).toBe('last_active_city');
  await updateCity(batumi, true);
  await updateCity(tbilisi, false);
  expect((await admin.callApi('GET /config')).cities).toMatchObject([{ id: batumi.id }]);
  expect(await listLoggedActions(scenario)).toEqual(['cityActivated', 'cityDeactivated']);
});

test('names another administrator, after which the first can resign', async ({ scenario }) => {
  const admin = await scenario.createAdmin();
  const successor = await scenario.createPlayer();
  const grantRole = (phone) => admin.sendRequest('POST /admin/administrators', { body: { phone } });
  const revokeOwnRole = () =>
    admin.sendRequest('DELETE /admin/administrators/:userId', { params: { userId: admin.id } });

  expect((await revokeOwnRole()).error.code).toBe('last_administrator');
  expect((await grantRole('555 12 34 56')).error.code).toBe('phone_has_no_account');
  await grantRole(successor.phone);
  await revokeOwnRole();
  expect((await successor.callApi('GET /admin/administrators')).items).toMatchObject([
    { id: successor.id },
  ]);
  expect(await listLoggedActions(scenario)).toEqual(['adminGranted', 'adminRevoked']);
});

test('admin:grant migrates a database with no tables and creates the account', async ({
  server,
}) => {
  const serverUrl = server.context.config.databaseUrl;
  const databaseUrl = replaceDatabaseName(serverUrl, `${getDatabaseName(serverUrl)}_empty`);
  await createDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  const { stdout } = await runGrantAdmin(databaseUrl, '555', '12', '34', '56');
  expect(stdout).toContain('+995555123456 is an administrator');
  const { rows } = await runWithClient(databaseUrl, (client) =>
    client.query('select phone, is_admin, action from users, admin_actions'),
  );
  expect(rows).toEqual([{ phone: '+995555123456', is_admin: true, action: 'adminGranted' }]);
});

test('admin:grant promotes an existing account and rejects an invalid number', async ({
  scenario,
  server,
}) => {
  const { databaseUrl } = server.context.config;
  const player = await scenario.createPlayer({ language: 'ka' });
  await runGrantAdmin(databaseUrl, player.phone);
  expect(await player.callApi('GET /me')).toMatchObject({ isAdmin: true, language: 'ka' });
  await expect(runGrantAdmin(databaseUrl, '123')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage: npm run admin:grant'),
  });
});

test('finds an account by part of its number in any spelling', async ({ scenario }) => {
  const admin = await scenario.createPlayer({ isAdmin: true, displayName: 'Otar', phone: null });
  const { id } = await scenario.createPlayer({ phone: '+995555123456' });
  for (const search of ['12-34-56', '(555) 12', '+995 555-12', '00995555123456'])
    expect(
      (await admin.callApi('POST /admin/user-searches', { body: { text: search } })).items,
    ).toMatchObject([{ id }]);
});
