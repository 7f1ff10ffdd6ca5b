import { bookPaidLesson, createCoach } from '../../server/test/support/coaches.ts';
import { bookCourtByCard, createDeskClient } from '../../server/test/support/frontDesk.ts';
import { createFailingRefund } from '../../server/test/support/moderation.ts';
import {
  bookLessonPaidAtDesk,
  bookLessonPaidToCoach,
  recordPayout,
  recordSettlement,
} from '../../server/test/support/payouts.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { clickButton, getButton, pressButton } from '../support/actions.ts';

/** Has no letters, which the audit would report as untranslated. */
const BANK_PAYMENT_ID = '50607080-1020-4030-8040-506070801020';

const openRow = (name, buttonKey?) => async (page, t) => {
  await page.getByRole('main').getByRole('button', { name }).first().click();
  if (buttonKey) await clickButton(page, t(buttonKey));
};

export default async function listCases({ demo, scenario, server }) {
  const admin = await scenario.signIn(demo.accounts.admin);
  const club = await scenario.createClub({ name: 'საბურთალოს პადელის აკადემია' });
  const manager = await scenario.createManager(club);
  const desk = createDeskClient(club, manager);
  const student = await scenario.createPlayer({ displayName: 'Анастасия Воскресенская' });
  const coach = await createCoach(server, scenario, {
    user: await scenario.createPlayer({ displayName: 'ალექსანდრე გელაშვილი' }),
    clubs: [club],
  });
  await scenario.db
    .updateTable('payments')
    .set({ providerPaymentId: BANK_PAYMENT_ID })
    .where('id', '=', await createFailingRefund(server, scenario, club, student))
    .execute();
  await bookCourtByCard(scenario, student, buildSlot(club));
  await bookPaidLesson(scenario, student, coach.buildLesson({ startTime: '12:00' }));
  await bookLessonPaidToCoach({ coach, student });
  await bookLessonPaidAtDesk({ coach, student, desk });
  await recordSettlement(desk, coach, { expectedBalanceTetri: 3000, amountTetri: 1050 });
  for (const payee of [club, coach]) await recordPayout(admin, payee, 4025, '270301-18');

  const payouts = { path: '/admin?section=payouts', user: admin };
  const refunds = { path: '/admin?section=refunds', user: admin };
  const reports = { path: `/clubs/${club.id}/console?section=reports`, user: manager };
  const coaches = { path: `/clubs/${club.id}/console?section=coaches`, user: manager };
  const earnings = { path: '/coach?section=earnings', user: coach };
  return [
    { ...payouts, name: 'admin-payouts' },
    { ...payouts, name: 'admin-statement', prepareScreen: openRow(club.name) },
    { ...payouts, name: 'record-payout', prepareScreen: openRow(club.name, 'payouts.record') },
    {
      ...payouts,
      name: 'reverse-payout',
      prepareScreen: async (page, t) => {
        await openRow(club.name)(page, t);
        await clickButton(page, t('desk.reversal.action', { amountTetri: -4025 }));
      },
    },
    { ...refunds, name: 'admin-refunds' },
    { ...refunds, name: 'close-refund', prepareScreen: pressButton('failingRefunds.close') },
    {
      ...reports,
      name: 'payout-balance',
      prepareScreen: (page, t) => getButton(page, t('statement.open')).scrollIntoViewIfNeeded(),
    },
    { ...reports, name: 'club-statement', prepareScreen: pressButton('statement.open') },
    { ...coaches, name: 'coach-balances' },
    { ...coaches, name: 'coach-balance', prepareScreen: openRow(coach.displayName) },
    {
      ...coaches,
      name: 'record-settlement',
      prepareScreen: openRow(coach.displayName, 'settlements.record'),
    },
    { ...earnings, name: 'coach-payouts' },
    { ...earnings, name: 'club-balance', prepareScreen: openRow(club.name) },
    { name: 'delete-coach-with-balances', path: '/delete-account', user: coach },
    { name: 'delete-player-with-returns', path: '/delete-account', user: student },
  ];
}
