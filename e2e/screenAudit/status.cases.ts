import { reportCrashes } from '../../server/test/support/crashes.ts';
import { emitUnknownPayment } from '../../server/test/support/incidents.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import { expectText, pressButton } from '../support/actions.ts';

/** Has no letters, which the audit would report as untranslated. */
const BANK_PAYMENT_ID = '50607080-1020-4030-8040-506070801020';

const scrollToTable = (key) => (page, t) =>
  page
    .getByRole('table', { name: t(key) })
    .evaluate((table) => table.parentElement.scrollIntoView());

export default async function listCases({ scenario, server }) {
  const { db, clock } = server.context;
  const player = await scenario.createPlayer();
  const hold = await player.bookCourt(buildSlot(await scenario.createClub()), 'card');
  await server.drainJobs();
  await server.context.flushHealth();
  await db
    .updateTable('componentHealth')
    .set({
      lastFailureAt: clock.getTime(),
      lastFailureReason: 'Bank of Georgia timed out after 10000 ms',
      consecutiveFailureCount: 12,
    })
    .where('component', '=', 'bank')
    .execute();
  await emitUnknownPayment(server.context, BANK_PAYMENT_ID);
  await reportCrashes(scenario, 3);
  await server.checkIncidents();

  const status = { path: '/admin?section=status', role: 'admin' };
  return [
    { ...status, name: 'admin-status' },
    { ...status, name: 'status-services', prepareScreen: scrollToTable('status.services') },
    { ...status, name: 'status-crashes', prepareScreen: scrollToTable('status.crashes') },
    { ...status, name: 'dismiss-incident', prepareScreen: pressButton('status.dismiss') },
    {
      name: 'checking-payment',
      path: `/payment-return/booking/${hold.id}`,
      user: player,
      prepareScreen: (page, t) => expectText(page, t('payments.checking')),
    },
  ];
}
