import { API_PREFIX } from '@padel/core/contract/route.ts';
import { test as baseTest, expect, vi } from 'vitest';
import { dropDatabase, getDatabaseName } from '../../../dev/databases.ts';
import { runWithClient } from '../../../src/database/connection.ts';
import { migrateDatabase } from '../../../src/database/migrate.ts';
import { createApiClient } from '../../support/apiClient.ts';
import { createScenario } from '../../support/scenario.ts';
import { createFakes, startTestServer } from '../../support/testServer.ts';
import { buildExpectedBody, sortCalendarEntries } from './expectedResponses.ts';
import {
  createTemporaryDatabase,
  executeSql,
  loadReleasedDatabase,
  releasedFixture,
} from './releasedDatabase.ts';

const { ids, paymentIds, refundKeys, tokens } = releasedFixture;

/** Starts today's server, which migrates the database at `databaseUrl`. */
async function startUpgradedServer(databaseUrl, fakes, environment?) {
  const server = await startTestServer({
    ...fakes,
    environment: { DATABASE_URL: databaseUrl, ...environment },
  });
  const clients = Object.fromEntries(
    Object.entries(tokens).map(([name, token]) => [name, createApiClient(server.origin, token)]),
  );
  return {
    ...clients,
    server,
    clients,
    scenario: createScenario(server),
    getOrder: (name) =>
      clients.admin.callApi('GET /orders/:orderId', { params: { orderId: ids[name] } }),
    /** Calls a route of the main club as its manager, for the order `name` if the route takes one. */
    callClubApi: (routeKey, { name, ...input } = {}) =>
      clients.manager.callApi(routeKey, {
        ...input,
        params: { clubId: ids.club, orderId: ids[name], bookingId: ids[name], ...input.params },
      }),
  };
}

const test = baseTest.extend({
  templateName: [
    async ({}, use) => {
      await using resources = new AsyncDisposableStack();
      const databaseUrl = resources.adopt(await createTemporaryDatabase(), dropDatabase);
      await loadReleasedDatabase(databaseUrl);
      await use(getDatabaseName(databaseUrl));
    },
    { scope: 'file' },
  ],
  databaseUrl: async ({ templateName }, use) => {
    const databaseUrl = await createTemporaryDatabase(templateName);
    await use(databaseUrl);
    await dropDatabase(databaseUrl);
  },
  fakes: ({}, use) => {
    const fakes = createFakes();
    fakes.clock.setTime(releasedFixture.now);
    return use(fakes);
  },
  runUpgrade: async ({ databaseUrl, fakes }, use) => {
    await using resources = new AsyncDisposableStack();
    await use(async (environment?) =>
      resources.adopt(await startUpgradedServer(databaseUrl, fakes, environment), ({ server }) =>
        server.stopServer(),
      ),
    );
  },
});

function listRefundedAmounts({ paymentProvider }, name) {
  return paymentProvider
    .listRefunds()
    .filter(({ paymentId }) => paymentId === paymentIds[name])
    .map(({ amountTetri }) => amountTetri);
}

test("returns the released version's responses to every session", async ({
  databaseUrl,
  runUpgrade,
}) => {
  // The responses were recorded before these jobs ran.
  await executeSql(databaseUrl, 'delete from pgboss.job');
  const { server } = await runUpgrade();
  expect.hasAssertions();
  for (const [accountName, bodyByPath] of Object.entries(releasedFixture.responses)) {
    const headers = { authorization: `Bearer ${tokens[accountName]}` };
    for (const [path, releasedBody] of Object.entries(bodyByPath)) {
      const body = await (await fetch(server.origin + API_PREFIX + path, { headers })).json();
      expect
        .soft(sortCalendarEntries(body), `${accountName}: ${path}`)
        .toMatchObject(buildExpectedBody(releasedBody));
    }
  }
});

test('charges a cancelled order only the card money that was kept', async ({ runUpgrade }) => {
  const { callClubApi } = await runUpgrade();
  const { items } = await callClubApi('GET /clubs/:clubId/orders', { query: { limit: 100 } });
  const nameById = new Map(Object.entries(ids).map(([name, id]) => [id, name]));
  const getPositiveAmounts = (getAmount) =>
    Object.fromEntries(
      items
        .map((order) => [nameById.get(order.id), getAmount(order)])
        .filter(([, amountTetri]) => amountTetri > 0),
    );
  expect(getPositiveAmounts(({ feeTetri }) => feeTetri)).toEqual({
    cancelledLateCard: 7000,
    cancelledLateExtended: 7000,
    lessonCancelledLateCard: 13_000,
  });
  expect(
    getPositiveAmounts(({ status, dueTetri }) => (status === 'cancelled' ? dueTetri : 0)),
  ).toEqual({});
  expect(getPositiveAmounts(({ dueTetri }) => -dueTetri)).toEqual({
    cancelledLateDeskPaid: 7000,
    cancelledLateExtended: 3500,
    deletedAccountOverpaid: 2000,
    returnedByOtherMethod: 3500,
    shortenedOverpaid: 3500,
    lessonCancelledAfterCash: 3000,
    tournamentCancelledPaid: 6000,
    tournamentOverpaid: 7000,
  });
});

test("leaves the coach owing the club's part only of lessons that have not ended", async ({
  databaseUrl,
}) => {
  await migrateDatabase(databaseUrl, new Date(releasedFixture.now));
  const rows = await executeSql(
    databaseUrl,
    `select order_id, sum(amount_tetri) as amount_tetri from ledger_entries
     where payee = 'club' and received_by = 'coach' group by order_id`,
  );
  expect(
    Object.fromEntries(rows.map((row) => [row.order_id ?? 'opening', row.amount_tetri])),
  ).toEqual({
    [ids.lessonPastCash]: 5000,
    [ids.lessonCoachThenDesk]: 3000,
    opening: -8000,
    [ids.lessonCancelledAfterCash]: 0,
    [ids.lessonUpcomingPaidToCoach]: 5000,
  });
});

test('creates one record per number, and links those that an account saw', async ({
  runUpgrade,
}) => {
  const { callClubApi, getOrder } = await runUpgrade();
  const { items } = await callClubApi('POST /clubs/:clubId/customer-searches', { body: {} });
  expect(items.filter(({ phone }) => phone).map(({ name, isLinked }) => [name, isLinked])).toEqual([
    ['Ana', true],
    ['Banned', true],
    ['Dato', true],
    ['Elene K.', true],
    ['Gio Beridze', false],
    ['Keti', true],
    ['Luka', true],
    ['Maia', true],
    ['Nino', true],
    ['Organiser', true],
    ['Tamar', false],
  ]);
  expect(await getOrder('lessonEnteredForAccount')).toMatchObject({
    customerId: null,
    customerName: 'Ani from work',
  });

  const countOrdersOfCustomer = async (name) => {
    const { customerId } = await getOrder(name);
    return (await callClubApi('GET /clubs/:clubId/orders', { query: { customerId } })).items.length;
  };
  expect(await countOrdersOfCustomer('series')).toBe(3);
  expect(await countOrdersOfCustomer('deletedAccountPast')).toBe(3);
  // Another booking without a number has the same name.
  expect(await countOrdersOfCustomer('freeStaffBooking')).toBe(1);
});

test('keeps a ban, which staff can remove', async ({ runUpgrade }) => {
  const { banned, callClubApi } = await runUpgrade();
  const body = {
    ...releasedFixture.idempotentWrites[0].input.body,
    startsAt: '2027-03-07T18:00:00+04:00',
  };
  expect((await banned.sendRequest('POST /bookings', { body })).error.code).toBe(
    'banned_from_club',
  );

  const { items } = await callClubApi('POST /clubs/:clubId/customer-searches', {
    body: { isBanned: true },
  });
  expect(items).toMatchObject([{ name: 'Banned' }]);
  await callClubApi('PATCH /clubs/:clubId/customers/:customerId', {
    params: { customerId: items[0].id },
    body: { isBanned: false },
  });
  expect(await banned.bookCourt(body)).toMatchObject({ status: 'confirmed' });
});

test("keeps an upcoming lesson's coach reserved, and frees a cancelled one's", async ({
  runUpgrade,
}) => {
  const { coach } = await runUpgrade();
  const routeKey = 'POST /me/coach/lessons';
  const { body } = releasedFixture.idempotentWrites.find(
    (write) => write.routeKey === routeKey,
  ).input;
  const enterLesson = (time) =>
    coach.sendRequest(routeKey, { body: { ...body, startsAt: `2027-03-05T${time}:00+04:00` } });
  expect((await enterLesson('09:00')).error.code).toBe('coach_busy');
  expect((await enterLesson('16:00')).status).toBe(201);
});

test('runs the queued jobs', async ({ runUpgrade, fakes }) => {
  const { server, elene } = await runUpgrade();
  await server.drainJobs();
  expect(fakes.paymentProvider.listRefunds()).toEqual([
    { paymentId: paymentIds.refundQueued, amountTetri: 5000 },
  ]);
  expect(fakes.pushNotifier.messages).toMatchObject([
    { address: 'ExponentPushToken[nino]', path: `/bookings/${ids.refundQueued}` },
  ]);
  expect((await elene.listNotifications())[0].type).toMatch(/^slotAlerts\./);
});

test('completes each open refund once, with its key and provider id, and starts no other', async ({
  runUpgrade,
  fakes,
}) => {
  const requestRefund = vi.spyOn(fakes.paymentProvider, 'requestRefund');
  const getRefundStatus = vi.spyOn(fakes.paymentProvider, 'getRefundStatus');
  const { scenario, getOrder } = await runUpgrade();
  for (const minuteCount of [10, 10]) {
    fakes.clock.advanceMinutes(minuteCount);
    await scenario.runJobs();
  }

  expect(getRefundStatus.mock.calls).toMatchObject([
    [
      {
        paymentId: paymentIds.refundInProgress,
        providerRefundId: 'bank-refund-1',
        refundTetri: 5000,
      },
    ],
  ]);
  expect(requestRefund).toHaveBeenCalledTimes(3);
  for (const name of ['refundQueued', 'refundRejected', 'refundWithUnknownOutcome']) {
    const expected = {
      paymentId: paymentIds[name],
      idempotencyKey: refundKeys[name],
      refundTetri: 5000,
    };
    expect(requestRefund).toHaveBeenCalledWith(expect.objectContaining(expected));
  }
  for (const name of Object.keys(refundKeys)) {
    expect(await getOrder(name)).toMatchObject({
      payment: { status: 'refunded' },
      transfers: [{ amountTetri: 5000 }, { amountTetri: -5000, isPending: false }],
    });
  }
});

test('captures running, expired and declined checkouts, and refunds a replaced one', async ({
  runUpgrade,
  fakes,
}) => {
  const { scenario, getOrder } = await runUpgrade();
  const priceTetriByName = {
    runningHold: 5000,
    expiredHold: 5000,
    expiredHoldBeforeJob: 5000,
    declinedHold: 5000,
    runningLessonHold: 13_000,
    expiredLessonHold: 13_000,
  };
  for (const [name, paidTetri] of Object.entries(priceTetriByName)) {
    await scenario.finalizePayment(paymentIds[name]);
    expect(await getOrder(name), name).toMatchObject({
      status: 'confirmed',
      paidTetri,
      dueTetri: 0,
    });
  }
  await scenario.finalizePayment(paymentIds.replacedHold);
  expect(await getOrder('replacedHold')).toMatchObject({ status: 'cancelled', dueTetri: 0 });
  expect(listRefundedAmounts(fakes, 'replacedHold')).toEqual([5000]);
});

test("replays the released version's idempotency keys", async ({ runUpgrade }) => {
  const { clients } = await runUpgrade();
  expect.hasAssertions();
  for (const { account, routeKey, input, id } of releasedFixture.idempotentWrites)
    expect((await clients[account].callApi(routeKey, input)).id, routeKey).toBe(id);
});

test('takes the amount due on migrated orders', async ({ runUpgrade }) => {
  const { callClubApi, getOrder, scenario, luka, largeClubManager } = await runUpgrade();
  const routeKey = 'POST /clubs/:clubId/orders/:orderId/desk-payments';
  const dueTetriByName = {
    pastUnpaid: 7000,
    noShowUnpaid: 7000,
    importedPartlyPaid: 3000,
    returnedThenPaid: 5000,
    lessonUpcomingCourtPaid: 8000,
    tournamentWithLinkedBooking: 21_000,
  };
  for (const [name, amountTetri] of Object.entries(dueTetriByName)) {
    const order = await callClubApi(routeKey, { name, body: { amountTetri, method: 'cash' } });
    expect(order.dueTetri, name).toBe(0);
  }

  const { payment } = await luka.callApi('POST /orders/:orderId/payments', {
    params: { orderId: ids.extendedCard },
    body: { method: 'card', expectedAmountTetri: 2500 },
  });
  await scenario.finalizePayment(payment.id);
  expect(await getOrder('extendedCard')).toMatchObject({ paidTetri: 10_500, dueTetri: 0 });

  const largeOrder = await largeClubManager.callApi(routeKey, {
    params: { clubId: ids.largeClub, orderId: ids.largeTournament },
    body: { amountTetri: 2000, method: 'transfer' },
  });
  expect(largeOrder).toMatchObject({ priceTetri: 2_400_000_000, dueTetri: 2_399_997_000 });
});

test('returns migrated overpayments by the method of their payments', async ({ runUpgrade }) => {
  const { callClubApi } = await runUpgrade();
  for (const [name, amountTetri, method] of [
    ['shortenedOverpaid', 3500, 'transfer'],
    ['returnedByOtherMethod', 3500, 'cash'],
    ['cancelledLateExtended', 3500, 'cash'],
    ['lessonCancelledAfterCash', 3000, 'cash'],
    ['tournamentCancelledPaid', 6000, 'cash'],
    ['tournamentOverpaid', 7000, 'cash'],
  ]) {
    const order = await callClubApi('POST /clubs/:clubId/orders/:orderId/desk-returns', {
      name,
      body: { amountTetri, method },
    });
    expect(order, name).toMatchObject({ dueTetri: 0, pendingReturns: [] });
  }
});

test('cancels migrated orders, and returns their money from whoever received it', async ({
  runUpgrade,
  fakes,
}) => {
  const { server, nino, coach, organiser, callClubApi, getOrder } = await runUpgrade();
  await nino.cancelBooking(ids.upcomingCard);
  await callClubApi('POST /clubs/:clubId/bookings/:bookingId/cancellation', {
    name: 'extendedCard',
  });
  for (const lessonId of [ids.lessonUpcomingCard, ids.lessonUpcomingPaidToCoach])
    await coach.callApi('POST /me/coach/lessons/:lessonId/cancellation', { params: { lessonId } });
  await organiser.callApi('POST /tournaments/:tournamentId/cancellation', {
    params: { tournamentId: ids.tournamentOverpaid },
  });
  await server.drainJobs();

  for (const [name, refundedAmounts, pendingReturns] of [
    ['upcomingCard', [7000], []],
    ['extendedCard', [7000], [{ receivedBy: 'club', method: 'terminal', amountTetri: 1000 }]],
    ['lessonUpcomingCard', [13_000], []],
    [
      'lessonUpcomingPaidToCoach',
      [],
      [{ receivedBy: 'coach', method: 'cash', amountTetri: 13_000 }],
    ],
    ['tournamentOverpaid', [], [{ receivedBy: 'club', method: 'cash', amountTetri: 28_000 }]],
  ]) {
    expect(await getOrder(name), name).toMatchObject({
      status: 'cancelled',
      totalTetri: 0,
      pendingReturns,
    });
    expect(listRefundedAmounts(fakes, name), name).toEqual(refundedAmounts);
  }
});

test("refunds each payee's part of a migrated fee that they waive", async ({
  runUpgrade,
  fakes,
}) => {
  const { server, coach, callClubApi } = await runUpgrade();
  for (const name of ['cancelledLateCard', 'lessonCancelledLateCard'])
    await callClubApi('PUT /clubs/:clubId/orders/:orderId/fee-waiver', { name });
  await coach.callApi('PUT /me/coach/orders/:orderId/fee-waiver', {
    params: { orderId: ids.lessonCancelledLateCard },
  });
  await server.drainJobs();
  expect(listRefundedAmounts(fakes, 'cancelledLateCard')).toEqual([7000]);
  expect(listRefundedAmounts(fakes, 'lessonCancelledLateCard')).toEqual([5000, 8000]);
});

/** Returns the rows of every table as XML. */
function readAllTables(databaseUrl) {
  return executeSql(
    databaseUrl,
    `select tablename, query_to_xml(format('table %I', tablename), true, false, '')
     from pg_tables where schemaname = 'public' order by tablename`,
  );
}

test.for([
  {
    subject: 'revenue',
    statement: `insert into revenue_entries values ('${ids.club}', 'cash', 100, '2027-03-02T01:00+04')`,
    reason: `ledger_entries must equal revenue_entries, but differ by -100 tetri for club ${ids.club}, date 2027-03-01, method cash`,
  },
  {
    subject: 'amount due',
    statement: `update bookings set desk_paid_tetri = 100 where id = '${ids.pastUnpaid}'`,
    reason: `charges minus ledger_entries must equal the earlier amount due, but differ by 100 tetri for order ${ids.pastUnpaid}`,
  },
])(
  'aborts and changes nothing if the stored $subject disagrees with the payments',
  async ({ statement, reason }, { databaseUrl }) => {
    await executeSql(databaseUrl, statement);
    const tables = await readAllTables(databaseUrl);
    await expect(migrateDatabase(databaseUrl)).rejects.toThrow(
      `Migration 0131_ledger_data failed, and nothing was changed: ${reason}`,
    );
    expect(await readAllTables(databaseUrl)).toEqual(tables);
  },
);

/** Runs `runMigration` while a table that it needs stays locked until it has waited for `waitMs`. */
function runWithBlockedMigration(databaseUrl, waitMs, runMigration) {
  return runWithClient(databaseUrl, async (client) => {
    await client.query('begin; lock table bookings');
    async function releaseLock() {
      const countWaiters = async () => {
        const { rowCount } = await client.query(
          `select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))
             and waitstart < clock_timestamp() - interval '${waitMs} ms'`,
        );
        return rowCount;
      };
      await expect.poll(countWaiters, { timeout: 30_000 }).toBeGreaterThan(0);
      await client.query('commit');
    }
    return (await Promise.all([runMigration(), releaseLock()]))[0];
  });
}

test('migrates for longer than DATABASE_TIMEOUT_MS', async ({ databaseUrl, runUpgrade }) => {
  const timeoutMs = 4000;
  const { getOrder } = await runWithBlockedMigration(databaseUrl, timeoutMs, () =>
    runUpgrade({ DATABASE_TIMEOUT_MS: String(timeoutMs) }),
  );
  expect(await getOrder('pastUnpaid')).toMatchObject({ dueTetri: 7000 });
});

test.for(['database', 'role current_user in database'])(
  'ignores the timeouts set by "alter %s"',
  async (target, { databaseUrl }) => {
    const timeoutMs = 1000;
    const statements = ['statement_timeout', 'lock_timeout'].map(
      (name) => `alter ${target} ${getDatabaseName(databaseUrl)} set ${name} = ${timeoutMs}`,
    );
    await runWithBlockedMigration(databaseUrl, timeoutMs, async () => {
      await executeSql(databaseUrl, statements.join(';'));
      await migrateDatabase(databaseUrl);
    });
    expect(
      await executeSql(databaseUrl, `select due_tetri from orders where id = '${ids.pastUnpaid}'`),
    ).toEqual([{ due_tetri: 7000 }]);
  },
);
