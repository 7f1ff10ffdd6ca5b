import { MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { expect } from 'vitest';
import { importFile as runImport } from '../../src/features/clubImport/importFile.ts';
import { createCreditCustomer, getRevenue } from '../support/credit.ts';
import { test } from '../support/fixtures.ts';
import { createFrontDesk } from '../support/frontDesk.ts';
import { buildFile, importFile, previewFile } from '../support/imports.ts';

const HEADER = 'Name,Phone,Credit,Note';

const listCustomers = ({ db }) =>
  db
    .selectFrom('customers')
    .select(['id', 'name', 'phone', 'creditTetri', 'note'])
    .orderBy('name')
    .execute();

test('adds opening credit to new and existing records, outside the revenue and the shift', async ({
  scenario,
}) => {
  const { desk, player } = await createCreditCustomer(scenario, 10_000);
  const readMoney = async () => [await getRevenue(desk), await desk.getShift()];
  const expectedMoney = await readMoney();
  const file = buildFile(
    HEADER,
    'Ana,555 12 34 56,600,Left-handed',
    'Beka,,70.50',
    'Gia,555000111,',
    `Keti,${player.phone},30`,
  );
  expect((await previewFile(desk, file)).rows.at(-1)).toMatchObject({
    result: 'new',
    issues: [{ code: 'otherName', value: 'Nino' }],
    customer: { creditTetri: 3000 },
  });

  expect(await importFile(desk, file)).toEqual({ createdCount: 4, skippedCount: 0 });
  expect(await listCustomers(scenario)).toMatchObject([
    { name: 'Ana', phone: '+995555123456', creditTetri: 60_000, note: 'Left-handed' },
    { name: 'Beka', phone: null, creditTetri: 7050 },
    { name: 'Gia', creditTetri: 0 },
    { name: 'Nino', creditTetri: 13_000 },
  ]);
  expect(await desk.suggestCustomers('бека')).toMatchObject([{ name: 'Beka' }]);
  expect(await readMoney()).toEqual(expectedMoney);
});

test('adds nothing on a second import, also after a record or a number in the file was corrected', async ({
  scenario,
}) => {
  const { desk } = await createFrontDesk(scenario);
  const file = buildFile(HEADER, 'Ana,555123456,600', 'Beka,55-5,70', 'Gia,555000111,');
  await importFile(desk, file);
  const [ana, beka] = await listCustomers(scenario);
  await desk.updateCustomer(ana.id, { phone: '555123457' });
  await desk.updateCustomer(beka.id, { name: 'Beka Gelashvili' });
  expect(await importFile(desk, file)).toEqual({ createdCount: 0, skippedCount: 3 });

  const correctedFile = buildFile(
    HEADER,
    'Ana,555123457,600',
    'Beka,555000222,70',
    'Gia,555000111,40',
  );
  expect(await importFile(desk, correctedFile)).toEqual({ createdCount: 1, skippedCount: 2 });
  expect((await listCustomers(scenario)).map(({ creditTetri }) => creditTetri)).toEqual([
    60_000, 7000, 4000,
  ]);
  expect(await importFile((await createFrontDesk(scenario)).desk, file)).toMatchObject({
    createdCount: 3,
  });
});

test('does not restore an erased customer, and deletes their hash after a year', async ({
  scenario,
  clock,
}) => {
  const { club, desk, player } = await createFrontDesk(scenario);
  await scenario.linkCustomer(club, player);
  const file = buildFile(HEADER, `Nino,${player.phone}`);
  await importFile(desk, file);
  await player.callApi('DELETE /me');
  expect(await importFile(desk, file)).toEqual({ createdCount: 0, skippedCount: 1 });

  clock.advanceMinutes(365 * MINUTES_PER_DAY);
  await scenario.runJobs();
  expect(await scenario.db.selectFrom('importedCustomers').selectAll().execute()).toEqual([]);
});

test('adds credit once when two managers import one file at the same time', async ({
  scenario,
  server,
}) => {
  const club = await scenario.createClub();
  const managers = [await scenario.createManager(club), await scenario.createManager(club)];
  const upload = {
    clubId: club.id,
    clubRole: 'manager',
    isAdmin: false,
    file: buildFile(HEADER, 'Beka,,70'),
    options: {},
  } as const;
  const lock = await scenario.acquireRowLock('clubs', club.id);
  // One process queues its uploads, so the use case is called as two processes would call it.
  const outcomes = managers.map(({ id }) => runImport(server.context, { ...upload, userId: id }));
  await lock.waitForBlockedTransactions(2);
  await lock.releaseLock();
  await Promise.all(outcomes);
  expect(await listCustomers(scenario)).toMatchObject([{ creditTetri: 7000 }]);
});
