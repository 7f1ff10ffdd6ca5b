import { Id, Instant, RatingMilli } from '@padel/core/contract/primitives.ts';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../src/context.ts';
import type { Server } from '../src/createServer.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { renderNotification } from '../src/features/notifications/renderNotification.ts';
import { getMe } from '../src/features/profiles/getMe.ts';
import { ApiError, createNotFoundError } from '../src/http/ApiError.ts';
import type { AdjustableClock } from './adjustableClock.ts';
import { parseInput, sendPage } from './devRequests.ts';
import type { FakeCodeSender } from './fakeCodeSender.ts';
import { type FakePaymentProvider, finalizePayment } from './fakePaymentProvider.ts';
import { signContact, signInitData } from './fakeTelegram.ts';
import type { FakeTelegramBot } from './fakeTelegramBot.ts';
import { insertPlayer } from './fixtures.ts';
import { DEMO_ROLES, getDemoAccountId } from './seed/accounts.ts';
import { registerTelegramChat } from './telegramChat.ts';

type Fakes = {
  clock: AdjustableClock;
  codeSender: FakeCodeSender;
  paymentProvider: FakePaymentProvider;
  telegramNotifier: FakeTelegramBot;
};

const SessionRequest = type({
  'role?': type.enumerated(...DEMO_ROLES),
  'ratingMilli?': RatingMilli,
});
const ClockRequest = type({ now: Instant });
const PaymentParams = type({ paymentId: Id });
const PaymentRequest = type({ status: "'paid' | 'failed'" });
const TelegramLaunchRequest = type({
  telegramId: 'string.integer.parse',
  name: 'string',
  language: 'string',
  phone: 'string',
  startParam: 'string',
});
const RECENT_ITEM_COUNT = 10;

/** The host name check stops a DNS-rebinding page from using the developer's browser. */
function isLoopbackRequest({ socket, headers }: FastifyRequest): boolean {
  return (
    /^(?:::1|(?:::ffff:)?127\.[\d.]+)$/.test(socket.remoteAddress ?? '') &&
    /^(?:localhost|127\.[\d.]+|\[::1\])(?::\d+)?$/.test(headers.host ?? '')
  );
}

async function listRecentNotifications({ db }: Context) {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('users as recipient', 'recipient.id', 'userId')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .select([
      'type',
      'params',
      'recipient.displayName as recipientName',
      'recipient.language',
      'actor.displayName as actorName',
    ])
    .orderBy('notifications.id', 'desc')
    .limit(RECENT_ITEM_COUNT)
    .execute();
  return rows.map((row) => ({
    recipientName: row.recipientName,
    ...renderNotification(row, row.language),
  }));
}

function registerLoopbackRoutes(
  app: FastifyInstance,
  server: Server,
  { clock, codeSender, telegramNotifier }: Fakes,
): void {
  const { context } = server;
  app.addHook('onRequest', (request, _, done) =>
    done(isLoopbackRequest(request) ? undefined : new ApiError('forbidden')),
  );
  app.get('/dev', (_, reply) => sendPage(reply, 'index.html'));
  app.get('/dev/state', async () => ({
    now: clock.getTime(),
    codes: codeSender.listCodes().slice(0, RECENT_ITEM_COUNT),
    notifications: await listRecentNotifications(context),
  }));
  app.post('/dev/sessions', async ({ body }) => {
    const { role, ratingMilli } = parseInput(SessionRequest, body);
    const userId = role
      ? getDemoAccountId(role)
      : (await insertPlayer(context, { ratingMilli })).id;
    return { ...(await createSession(context, userId)), user: await getMe(context.db, userId) };
  });
  app.get<{ Params: { phone: string } }>('/dev/codes/:phone', ({ params }) => {
    const code = codeSender.getLatestCode(params.phone);
    if (!code) throw createNotFoundError('phone');
    return { code };
  });
  app.get('/dev/telegram', (_, reply) => sendPage(reply, 'telegram.html'));
  app.post('/dev/telegram-launches', ({ body }) => {
    const { startParam, ...account } = parseInput(TelegramLaunchRequest, body);
    return {
      initData: signInitData(context, account, startParam),
      contactData: signContact(context, account),
    };
  });
  registerTelegramChat(app, server, telegramNotifier);
  app.put('/dev/clock', async ({ body }) => {
    clock.setTime(parseInput(ClockRequest, body).now);
    await server.runPeriodicJobs();
    await server.drainJobs();
    return { now: clock.getTime() };
  });
}

/** Open to every client, because a phone on the local network pays here. */
function registerCheckoutRoutes(
  { app, context, drainJobs }: Server,
  { paymentProvider }: Fakes,
): void {
  function getPayment(params: unknown) {
    return context.db
      .selectFrom('payments')
      .select(['id', 'amountTetri'])
      .where('id', '=', parseInput(PaymentParams, params).paymentId)
      .executeTakeFirstOrThrow(() => createNotFoundError('paymentId'));
  }
  app.get('/dev/checkout/:paymentId', (_, reply) => sendPage(reply, 'checkout.html'));
  app.get('/dev/payments/:paymentId', ({ params }) => getPayment(params));
  app.post('/dev/payments/:paymentId', async ({ params, body }) => {
    const { status } = parseInput(PaymentRequest, body);
    await finalizePayment(app, paymentProvider, (await getPayment(params)).id, status);
    await drainJobs();
    return { status };
  });
}

export async function registerDevRoutes(server: Server, fakes: Fakes): Promise<void> {
  registerCheckoutRoutes(server, fakes);
  await server.app.register(async (scope) => registerLoopbackRoutes(scope, server, fakes));
}
