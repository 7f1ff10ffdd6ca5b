import { decodeJwt } from 'jose';
import { expect } from 'vitest';
import { signContact, signInitData } from '../../dev/fakeTelegram.ts';
import { unlinkTelegram } from '../../src/features/telegram/accountLinks.ts';
import { createApiClient } from '../support/apiClient.ts';
import { test } from '../support/fixtures.ts';
import { createImage } from '../support/images.ts';
import { createComplaint } from '../support/moderation.ts';
import { buildSlot } from '../support/slots.ts';

const PHONE = '+995555123456';

async function launchMiniApp({ origin, context, dependencies }, telegramId = 1001) {
  const { token, user } = await createApiClient(origin).callApi('POST /auth/telegram-sessions', {
    body: { initData: signInitData(context, { telegramId }) },
  });
  const client = createApiClient(origin, token);
  return {
    ...user,
    ...client,
    shareContact: (overrides?) =>
      client.sendRequest('PUT /me/telegram-contact', {
        body: { contactData: signContact(context, { telegramId, phone: PHONE, ...overrides }) },
      }),
    requestCode: () => client.callApi('POST /auth/phone-codes', { body: { phone: PHONE } }),
    submitCode: (code = dependencies.codeSender.getLatestCode(PHONE)) =>
      client.sendRequest('PUT /me/phone', { body: { phone: PHONE, code } }),
  };
}

test.for([PHONE, '+380501234567'])(
  'allows booking once the contact %s is shared',
  async (phone, { scenario, server }) => {
    const user = await launchMiniApp(server);
    const slot = buildSlot(await scenario.createClub());
    expect((await user.sendRequest('POST /bookings', { body: slot })).error.code).toBe(
      'phone_required',
    );

    expect((await user.shareContact({ phone })).body).toEqual({ phone, isCodeRequired: false });
    expect((await user.shareContact({ phone })).body).toEqual({ phone, isCodeRequired: false });
    expect(await user.bookCourt(slot)).toMatchObject({ status: 'confirmed' });
  },
);

test("refuses someone else's, an altered and an expired contact", async ({ server, clock }) => {
  const user = await launchMiniApp(server);
  const sendContact = (contactData) =>
    user.sendRequest('PUT /me/telegram-contact', { body: { contactData } });
  const contactData = signContact(server.context, { telegramId: 1001, phone: PHONE });

  const responses = [
    await user.shareContact({ telegramId: 1002 }),
    await sendContact(contactData.replace('123456', '123457')),
  ];
  clock.advanceMinutes(24 * 60 + 1);
  responses.push(await sendContact(contactData));

  expect(responses.map(({ error }) => error.code)).toEqual(
    Array(3).fill('invalid_telegram_contact'),
  );
  expect(await user.callApi('GET /me')).toMatchObject({ phone: null });
});

test('verifies an unused number by code, and never replaces it', async ({ server }) => {
  const user = await launchMiniApp(server);
  await user.requestCode();
  expect((await user.submitCode()).body.user).toEqual({ id: user.id });

  const phone = '+995555123457';
  const responses = [
    await user.shareContact({ phone }),
    await user.sendRequest('PUT /me/phone', { body: { phone, code: '000000' } }),
  ];
  expect(responses.map(({ error }) => error.code)).toEqual(Array(2).fill('phone_already_verified'));
  expect(await user.callApi('GET /me')).toMatchObject({ phone: PHONE });
});

test('reaches an existing account only with its code, and deletes the Telegram-only account', async ({
  scenario,
  server,
}) => {
  const owner = await scenario.createPlayer({ phone: PHONE, displayName: 'Nino' });
  const otherDevice = await launchMiniApp(server);
  const user = await launchMiniApp(server);
  const { photoId } = await user.callApi('PUT /me/photo', { file: await createImage() });

  expect((await user.shareContact()).body).toEqual({ phone: PHONE, isCodeRequired: true });
  expect((await user.submitCode('000000')).error.code).toBe('code_expired');
  expect(await owner.callApi('GET /me')).toMatchObject({ hasTelegram: false });

  await user.requestCode();
  const { body: session } = await user.submitCode();
  expect([session.user.id, decodeJwt(session.token).sub]).toEqual([owner.id, owner.id]);
  expect((await user.submitCode()).body).toEqual(session);
  expect(await (await launchMiniApp(server)).callApi('GET /me')).toMatchObject({
    id: owner.id,
    displayName: 'Nino',
  });

  await server.drainJobs();
  const photo = await owner.sendRequest('GET /photos/:photoId/:size', {
    params: { photoId, size: 'small' },
  });
  expect(photo.status).toBe(404);
  expect((await otherDevice.sendRequest('GET /me')).status).toBe(401);
  expect(
    await scenario.db.selectFrom('users').selectAll().where('id', '=', user.id).execute(),
  ).toMatchObject([{ displayName: null, telegramId: null, deletedAt: expect.any(Date) }]);
});

test('keeps the player blocks of the Telegram-only account', async ({ scenario, server }) => {
  const owner = await scenario.createPlayer({ phone: PHONE });
  const otherPlayer = await scenario.createPlayer();
  const user = await launchMiniApp(server);
  const buildPlayerBlocks = (pairs) =>
    pairs.map(([blocker, blockedUser], index) => ({
      blockerId: blocker.id,
      blockedId: blockedUser.id,
      createdAt: new Date(index),
    }));
  await scenario.db
    .insertInto('userBlocks')
    .values(
      buildPlayerBlocks([
        [user, otherPlayer],
        [otherPlayer, user],
        [user, owner],
      ]),
    )
    .execute();

  await user.requestCode();
  await user.submitCode();
  expect(
    await scenario.db.selectFrom('userBlocks').selectAll().orderBy('createdAt').execute(),
  ).toEqual(
    buildPlayerBlocks([
      [owner, otherPlayer],
      [otherPlayer, owner],
    ]),
  );
});

test('keeps the complaints about the Telegram-only account, except those by its owner', async ({
  scenario,
  server,
}) => {
  const owner = await scenario.createPlayer({ phone: PHONE });
  const admin = await scenario.createAdmin();
  const user = await launchMiniApp(server);
  for (const complainant of [admin, owner]) await createComplaint(complainant, user);

  await user.requestCode();
  await user.submitCode();
  expect((await admin.callApi('GET /admin/reports')).items).toMatchObject([
    { reporter: { id: admin.id }, reportedUser: { id: owner.id } },
  ]);
});

test.for([
  ['phone_account_suspended', { suspendedAt: new Date(0) }],
  ['phone_has_other_telegram', { telegramId: '1002' }],
])('refuses a link with %s', async ([expectedCode, columns], { scenario, server }) => {
  await scenario.createPlayer({ phone: PHONE, ...columns });
  const user = await launchMiniApp(server);
  await user.requestCode();
  expect((await user.submitCode()).error.code).toBe(expectedCode);
  expect(await user.callApi('GET /me')).toMatchObject({ id: user.id, hasTelegram: true });
});

test('refuses a link from a suspended account', async ({ scenario, server }) => {
  const owner = await scenario.createPlayer({ phone: PHONE });
  const user = await launchMiniApp(server);
  await user.requestCode();
  await scenario.db
    .updateTable('users')
    .set({ suspendedAt: new Date(0) })
    .where('id', '=', user.id)
    .execute();
  expect((await user.submitCode()).error.code).toBe('account_suspended');
  expect(await owner.callApi('GET /me')).toMatchObject({ hasTelegram: false });
});

test('gives a number to one of two accounts that share it at once', async ({ server }) => {
  const users = [await launchMiniApp(server, 1001), await launchMiniApp(server, 1002)];
  const responses = await Promise.all(users.map((user) => user.shareContact()));
  expect(responses.map(({ body }) => body.isCodeRequired).sort()).toEqual([false, true]);
});

test('unlinking ends only the Telegram sessions, and admits another Telegram id', async ({
  scenario,
  server,
}) => {
  const owner = await scenario.createPlayer({ phone: PHONE, telegramId: '1001' });
  const previousAccount = await launchMiniApp(server, 1001);
  await owner.callApi('DELETE /me/telegram');
  expect(await owner.callApi('GET /me')).toMatchObject({ hasTelegram: false });
  expect((await previousAccount.sendRequest('GET /me')).status).toBe(401);
  expect((await launchMiniApp(server, 1001)).id).not.toBe(owner.id);

  const nextAccount = await launchMiniApp(server, 1002);
  await nextAccount.requestCode();
  expect((await nextAccount.submitCode()).body.user).toEqual({ id: owner.id });
});

test('refuses to unlink where phone sign-in is not configured', async ({ scenario, server }) => {
  const owner = await scenario.createPlayer({ telegramId: '1001' });
  await expect(
    unlinkTelegram({ ...server.context, codeSender: undefined }, owner.id),
  ).rejects.toMatchObject({ code: 'telegram_is_only_sign_in' });
});
