import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { buildAmount } from '../../server/test/support/orders.ts';
import { clickButton, fillField, getDialog, openTab, pressButton } from '../support/actions.ts';
import { buildConsolePath } from '../support/deskActions.ts';

const isDesktop = (page) => page.viewportSize().width >= 1280;

async function openActivity(page, t) {
  if (!isDesktop(page)) await page.getByRole('button', { name: t('activity.title') }).click();
}

export default async function listCases({ demo: { referenceClub: club, accounts }, scenario }) {
  const desk = createDeskClient(club, await scenario.signIn(accounts.receptionist));
  const { id } = await desk.createBooking({
    customerName: 'ალექსანდრე ჯავახიშვილი',
    customerPhone: '555987654',
    priceTetri: 6550,
  });
  await desk.recordPayment(id, buildAmount(4000));
  await desk.recordPayment(id, buildAmount(2550, 'transfer'));
  await desk.createCourtBlock();
  await desk.recordReturn(id, buildAmount(2550, 'transfer'));

  const path = buildConsolePath(club, { section: 'shift' });
  return [
    { name: 'activity', path: buildConsolePath(club), prepareScreen: openActivity },
    {
      name: 'announcement',
      path: buildConsolePath(club),
      prepareScreen: async (page, t) => {
        await openActivity(page, t);
        await clickButton(page, t('announcements.title'));
      },
    },
    { name: 'shift', path, role: 'receptionist' },
    {
      name: 'shift-closing',
      path,
      prepareScreen: async (page, t) => {
        await openTab(page, t('shifts.lineTypes.reductions'));
        if (!isDesktop(page)) await clickButton(page, t('shifts.close'));
        await fillField(page, `${t('shifts.counted')}, ₾`, '224.75');
      },
    },
    { name: 'closed-shifts', path, prepareScreen: pressButton('shifts.closedShifts') },
    {
      name: 'closed-shift',
      path,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('shifts.closedShifts'));
        await getDialog(page).getByRole('button', { name: '23:55' }).first().click();
      },
    },
  ].map((screenCase) => ({ role: 'manager', ...screenCase }));
}
