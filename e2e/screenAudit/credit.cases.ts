import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { buildAmount } from '../../server/test/support/orders.ts';
import { buildSlot } from '../../server/test/support/slots.ts';
import {
  buildConfirmPath,
  clickButton,
  getButton,
  openTab,
  pressButton,
} from '../support/actions.ts';
import { buildBookingPath, buildConsolePath, buildCustomersPath } from '../support/deskActions.ts';

const scrollToText = (key) => (page, t) =>
  page
    .getByText(t(key), { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

export default async function listCases({ demo: { referenceClub: club, accounts }, scenario }) {
  const desk = createDeskClient(club, await scenario.signIn(accounts.manager));
  const customer = await scenario.createPlayer();
  const booking = await desk.createBooking({
    customerName: 'ალექსანდრე ჯავახიშვილი',
    customerPhone: customer.phone,
  });
  const { customerId } = booking;
  const purchase = await desk.sellCredit(customerId, {
    ...buildAmount(50_000),
    bonusTetri: 10_000,
  });
  await customer.answerLinkRequest(customerId);
  const productName = 'პროფესიონალური ჩოგნის ქირა';
  await desk.setProductQuantity(booking.id, (await desk.createProduct(productName, 1250)).id, 3);
  await desk.recordPayment(booking.id, buildAmount(2650, 'credit'));
  const ownBooking = await (
    await scenario.signIn(accounts.player)
  ).bookCourt(buildSlot(club, { startTime: '10:00' }));

  const productsPath = buildConsolePath(club, { section: 'products' });
  const customerPath = buildCustomersPath(club, { customerId });
  const defineSellCase = (name, prepareSheet) => ({
    name,
    path: buildConsolePath(club),
    prepareScreen: async (page, t) => {
      await clickButton(page, t('sales.sell'));
      await prepareSheet(page, t);
    },
  });
  const staffCases = [
    { name: 'products', path: productsPath },
    {
      name: 'product-edit',
      path: productsPath,
      prepareScreen: (page) => clickButton(page, /^Water/),
    },
    {
      name: 'credit-package-add',
      path: productsPath,
      prepareScreen: pressButton('products.packages.add'),
    },
    defineSellCase('sell-products', (page, t) =>
      getButton(page, t('common.increase', { label: productName })).click(),
    ),
    defineSellCase('sell-credit-customer', (page, t) => openTab(page, t('credit.title'))),
    defineSellCase('recent-sales', (page, t) => openTab(page, t('sales.recent'))),
    {
      name: 'booking-products',
      path: buildBookingPath(club, booking),
      prepareScreen: scrollToText('orders.chargesTitle'),
    },
    { name: 'customer-credit', path: customerPath },
    { name: 'sell-credit', path: customerPath, prepareScreen: pressButton('credit.sell') },
    {
      name: 'correct-credit',
      path: customerPath,
      prepareScreen: pressButton('credit.correction.action'),
    },
    { name: 'credit-purchase', path: buildCustomersPath(club, { orderId: purchase.id }) },
  ];
  const playerCases = [
    { name: 'own-credit', path: '/profile', prepareScreen: scrollToText('credit.own') },
    {
      name: 'confirm-with-credit',
      path: buildConfirmPath(buildSlot(club, { startTime: '12:00' })),
    },
    { name: 'booking-with-credit', path: `/bookings/${ownBooking.id}` },
  ];
  return [
    ...staffCases.map((screenCase) => ({ ...screenCase, role: 'manager' })),
    ...playerCases.map((screenCase) => ({ ...screenCase, role: 'player' })),
  ];
}
