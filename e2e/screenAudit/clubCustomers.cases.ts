import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { TODAY } from '../../server/test/support/slots.ts';
import { clickButton, fillField, getDialog, pressButton } from '../support/actions.ts';
import {
  buildBookingPath,
  buildConsolePath,
  buildCustomersPath,
  getEntry,
  getFilter,
} from '../support/deskActions.ts';

export default async function listCases({ demo: { referenceClub: club, accounts }, scenario }) {
  const desk = createDeskClient(club, await scenario.signIn(accounts.manager));
  const createEarlyBooking = (options) =>
    desk.createBooking({ date: TODAY, startTime: '06:00', priceTetri: 12_550, ...options });
  const { customerId } = await createEarlyBooking({
    customerName: 'ალექსანდრე ჯავახიშვილი',
    customerPhone: '555987654',
  });
  await createEarlyBooking({
    courtIndex: 1,
    customerName: 'Sandro Javakhi',
    customerPhone: '555987655',
  });
  const overpaidBooking = await createEarlyBooking({ courtIndex: 2, customerId });
  const missedBooking = await createEarlyBooking({ courtIndex: 3, customerId });
  for (const { id } of [overpaidBooking, missedBooking]) {
    await desk.recordPayment(id, { amountTetri: 2000, method: 'cash' });
    await desk.recordPayment(id, { amountTetri: 10_550, method: 'transfer' });
  }
  await desk.cancelBooking(overpaidBooking.id, {});
  await desk.setNoShow(missedBooking.id, { isNoShow: true });
  const laterBooking = await desk.createBooking({
    customerId,
    startTime: '08:00',
    durationMinutes: 90,
  });
  await desk.updateCustomer(customerId, { note: 'Rents two rackets', isBanned: true });

  const path = buildCustomersPath(club);
  const customerPath = buildCustomersPath(club, { customerId });
  return [
    { name: 'customers', path },
    ...['owing', 'owed', 'banned'].map((filter) => ({
      name: `customers-${filter}`,
      path,
      prepareScreen: (page, t) => getFilter(page, t(`customers.filters.${filter}`)).click(),
    })),
    { name: 'customer-add', path, prepareScreen: pressButton('customers.add') },
    { name: 'customer', path: customerPath },
    {
      name: 'customers-write-off',
      path,
      prepareScreen: async (page, t) => {
        await getFilter(page, t('customers.filters.owing')).click();
        await clickButton(page, t('debts.writeOffOld'));
      },
    },
    { name: 'debt-on-booking', path: buildBookingPath(club, laterBooking) },
    {
      name: 'debt-collection',
      path: buildBookingPath(club, laterBooking),
      prepareScreen: pressButton('debts.collect'),
    },
    { name: 'receptionist-tabs', path: '/', role: 'receptionist' },
    {
      name: 'customer-suggestions',
      path: buildConsolePath(club),
      role: 'receptionist',
      prepareScreen: async (page, t) => {
        await clickButton(page, t('calendar.newBooking'));
        await fillField(page, t('calendar.customerName'), 'ja');
        await page.getByRole('group', { name: t('customers.suggestions') }).waitFor();
      },
    },
    { name: 'customer-edit', path: customerPath, prepareScreen: pressButton('calendar.edit') },
    {
      name: 'customer-merge',
      path: customerPath,
      prepareScreen: async (page, t) => {
        await clickButton(page, t('customers.merge.title'));
        await fillField(page, t('customers.merge.search'), 'Javakhi');
        await getEntry(getDialog(page), 'Sandro Javakhi').click();
      },
    },
    { name: 'desk-return', path: buildCustomersPath(club, { orderId: overpaidBooking.id }) },
    { name: 'desk-fee', path: buildCustomersPath(club, { orderId: missedBooking.id }) },
  ].map((screenCase) => ({ role: 'manager', ...screenCase }));
}
