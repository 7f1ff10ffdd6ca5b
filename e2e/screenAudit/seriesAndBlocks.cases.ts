import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { createTournament } from '../../server/test/support/tournaments.ts';
import { chooseOption, clickButton, fillField, getButton, getDialog } from '../support/actions.ts';
import { buildBookingPath, buildConsolePath } from '../support/deskActions.ts';

const DATE = '2027-03-11';

export default async function listCases({ demo: { referenceClub: club, accounts }, scenario }) {
  const manager = await scenario.signIn(accounts.manager);
  const desk = createDeskClient(club, manager);
  const customerName = 'ალექსანდრე მჭედლიშვილი';
  const firstWeek = await desk.createBooking({ date: DATE, weekCount: 4, customerName });
  await desk.createBooking({ date: '2027-03-18', courtIndex: 3 });
  await desk.createBooking({ date: '2027-04-15' });
  await desk.createBooking({ date: DATE, courtIndex: 1, customerName: 'Nino K.' });
  await desk.createBooking({ date: DATE, courtIndex: 2 });
  await createTournament(scenario, {
    club,
    organiser: manager,
    courtIds: club.courts.slice(1, 3).map(({ id }) => id),
    date: DATE,
    startTime: '20:00',
    title: 'Evening Cup',
  });

  const path = buildBookingPath(club, firstWeek);
  const showWeeks = (page, t) =>
    page.getByRole('group', { name: t('series.weeks') }).scrollIntoViewIfNeeded();
  const openWeeks = (key) => async (page, t) => {
    await clickButton(page, t(key));
    await showWeeks(page, t);
  };
  return [
    {
      name: 'series-actions',
      path,
      prepareScreen: (page, t) =>
        getButton(page, t('calendar.series.cancel')).scrollIntoViewIfNeeded(),
    },
    { name: 'series-extension', path, prepareScreen: openWeeks('series.extend') },
    { name: 'series-payment', path, prepareScreen: openWeeks('series.pay') },
    {
      name: 'series-move',
      path,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('calendar.move.title'));
        await chooseOption(page, t('series.scope.following'));
        await chooseOption(page, club.courts[3].name);
        await showWeeks(page, t);
      },
    },
    {
      name: 'series-edit',
      path,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('calendar.edit'));
        await chooseOption(page, t('series.scope.following'));
        await fillField(page, `${t('calendar.series.price')}, ₾`, '60');
        await clickButton(page, t('common.save'));
        await getButton(page, t('effectList.confirm')).waitFor();
      },
    },
    {
      name: 'court-block-plan',
      path: buildConsolePath(club, { date: DATE }),
      prepareScreen: async (page, t) => {
        await clickButton(page, t('calendar.block.create'));
        for (const [index, { name }] of club.courts.entries())
          await getDialog(page)
            .getByRole('checkbox', { name, exact: true })
            .setChecked(index < 2);
        const counts = { moveCount: 1, cancellationCount: 1 };
        await getButton(page, t('blockPlan.createMoveAndCancel', counts)).click({ trial: true });
        await page.getByRole('group', { name: t('blockPlan.title') }).scrollIntoViewIfNeeded();
      },
    },
  ].map((screenCase) => ({ ...screenCase, role: 'manager' }));
}
