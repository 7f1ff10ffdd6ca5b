import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { createCoach } from '../support/coaches.ts';
import { test } from '../support/fixtures.ts';
import { createDeskClient, createFrontDesk } from '../support/frontDesk.ts';
import { createMatch, listNotificationTypes } from '../support/matches.ts';
import { blockPlayer, registerDevice } from '../support/recipients.ts';
import { buildSlot, buildTbilisiTime, FRIDAY } from '../support/slots.ts';

const UNAPPROVED_TEXT = 'Your refund failed, confirm your card at example.test';
const UNREGISTERED_PHONE = '+995555000111';

/** Resolves to the problem document if the invitation is refused. */
async function createAndRevokeInvitation(desk, phone) {
  const body = await desk.sendClubRequest('POST /clubs/:clubId/invitations', { body: { phone } });
  if (body.code) return body;
  const [{ id: invitationId }] = (await desk.sendClubRequest('GET /clubs/:clubId/team'))
    .invitations;
  await desk.sendClubRequest('DELETE /clubs/:clubId/invitations/:invitationId', {
    params: { invitationId },
  });
  return undefined;
}

const countRemainingInvitations = async (desk) =>
  (await desk.sendClubRequest('GET /clubs/:clubId/team')).remainingInvitationCount;

test("sends a blocked actor's messages only about the recipient's own booking", async ({
  scenario,
}) => {
  const { club, desk, manager, player } = await createFrontDesk(scenario);
  const match = await createMatch(club, [await scenario.createPlayer(), player]);
  await blockPlayer(player, manager);
  expect((await match.takeSeat(manager, 2)).error).toBeUndefined();
  expect(await createAndRevokeInvitation(desk, player.phone)).toBeUndefined();
  await desk.createBooking({ courtIndex: 1, customerPhone: player.phone });
  await desk.cancelBooking((await player.bookCourt(buildSlot(club))).id);
  expect(await listNotificationTypes(player)).toEqual(['bookings.cancelledByClub']);
});

test('sends one push for 100 repeated invitations, and refuses the next for 24 hours', async ({
  scenario,
  clock,
  pushNotifier,
}) => {
  const { desk, player } = await createFrontDesk(scenario);
  await registerDevice(player);
  for (let index = 0; index < 100; index += 1)
    expect(await createAndRevokeInvitation(desk, player.phone)).toBeUndefined();
  clock.advanceMinutes(MINUTES_PER_DAY - 1);
  await scenario.runJobs();
  expect(pushNotifier.messages).toHaveLength(1);
  for (const phone of [player.phone, UNREGISTERED_PHONE])
    expect(await createAndRevokeInvitation(desk, phone)).toMatchObject({
      code: 'daily_invitation_limit_reached',
      limit: 100,
    });

  clock.advanceMinutes(1);
  expect(await createAndRevokeInvitation(desk, player.phone)).toBeUndefined();
  expect(await listNotificationTypes(player)).toEqual(['clubs.invited', 'clubs.invited']);
});

test('counts a link request with or without an account, and past the limit books without one', async ({
  scenario,
  clock,
}) => {
  const { desk, manager, player } = await createFrontDesk(scenario);
  const earlierInvitations = Array(98).fill({ actorId: manager.id, createdAt: clock.getTime() });
  await scenario.db.insertInto('sentInvitations').values(earlierInvitations).execute();
  await desk.createBooking({ startTime: '10:00', customerPhone: UNREGISTERED_PHONE });
  expect(await countRemainingInvitations(desk)).toBe(1);
  await desk.createBooking({ startTime: '11:00', customerPhone: player.phone });
  expect(await countRemainingInvitations(desk)).toBe(0);
  expect(await listNotificationTypes(player)).toEqual(['bookings.linkRequested']);

  const laterPlayer = await scenario.createPlayer();
  expect(await desk.createBooking({ customerPhone: laterPlayer.phone })).toMatchObject({
    status: 'confirmed',
  });
  expect(await laterPlayer.listNotifications()).toEqual([]);
  expect((await laterPlayer.callApi('GET /me/link-requests')).items).toHaveLength(1);
  expect((await desk.createCourtBlock()).displacements).toMatchObject([{ needsCall: true }]);
});

test("shows a club application's name only to administrators, and refuses its invitations", async ({
  scenario,
}) => {
  const [applicant, player] = await scenario.createPlayers(2);
  const admin = await scenario.createAdmin();
  const club = await applicant.callApi('POST /clubs', {
    body: {
      name: UNAPPROVED_TEXT,
      cityId: applicant.cityId,
      address: '1 Test Street',
      phone: '555123456',
    },
  });
  expect(
    await createAndRevokeInvitation(createDeskClient(club, applicant), player.phone),
  ).toMatchObject({
    code: 'club_not_listed',
  });
  expect(await player.listNotifications()).toEqual([]);
  expect((await admin.listNotifications())[0].body).toContain(UNAPPROVED_TEXT);
});

test.for(['pending', 'hidden'])(
  "keeps a %s club's name out of another user's responses until it is approved",
  async (status, { scenario }) => {
    const { club, desk, manager, player } = await createFrontDesk(scenario, {
      status,
      name: UNAPPROVED_TEXT,
    });
    const { customerId } = await desk.createBooking({ customerPhone: player.phone });
    await player.answerLinkRequest(customerId);
    await scenario.banPlayer(club, player);
    // The first release accepted such an invitation.
    await scenario.db
      .insertInto('clubInvitations')
      .values({
        clubId: club.id,
        phone: player.phone,
        inviterId: manager.id,
        role: 'manager',
        expiresAt: buildTbilisiTime(FRIDAY, '18:00'),
      })
      .execute();
    async function listRoutesWithName() {
      const routeKeys = [
        'GET /notifications',
        'GET /bookings',
        'GET /me',
        'GET /me/clubs',
        'GET /me/link-requests',
        'GET /me/export',
      ];
      const bodies = await Promise.all(routeKeys.map((routeKey) => player.callApi(routeKey)));
      return routeKeys.filter((_, index) =>
        JSON.stringify(bodies[index]).includes(UNAPPROVED_TEXT),
      );
    }
    expect(await listRoutesWithName()).toEqual([]);

    await scenario.db.updateTable('clubs').set({ status: 'active' }).execute();
    expect(await listRoutesWithName()).toEqual([
      'GET /me/clubs',
      'GET /me/link-requests',
      'GET /me/export',
    ]);
  },
);

test("hides an uncertified coach's profile, and refuses the lessons that they enter", async ({
  server,
  scenario,
}) => {
  const coach = await createCoach(server, scenario, { clubs: [await scenario.createClub()] });
  const player = await scenario.createPlayer();
  await scenario.db.updateTable('coaches').set({ isCertified: false }).execute();
  const body = coach.buildLesson({ customerName: UNAPPROVED_TEXT, customerPhone: player.phone });
  expect((await coach.sendRequest('POST /me/coach/lessons', { body })).error.code).toBe(
    'coach_not_certified',
  );
  expect(
    (await player.sendRequest('GET /coaches/:coachId', { params: { coachId: coach.id } })).status,
  ).toBe(404);
  expect((await player.callApi('GET /coaches')).items).toEqual([]);
});
