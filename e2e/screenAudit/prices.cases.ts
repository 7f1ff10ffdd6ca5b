import { createDeskClient } from '../../server/test/support/frontDesk.ts';
import { buildSlot, FRIDAY } from '../../server/test/support/slots.ts';
import { buildConfirmPath, clickButton } from '../support/actions.ts';
import { buildCustomersPath } from '../support/deskActions.ts';

const selectLastPeriod = (page) => page.getByRole('radio').last().click();

export default async function listCases({ demo: { referenceClub: club, accounts }, scenario }) {
  const desk = createDeskClient(club, await scenario.signIn(accounts.manager));
  const customerId = await scenario.linkCustomer(club, accounts.player);
  await desk.updateCustomer(customerId, { discountPercent: 15 });
  await desk.createBooking({ courtIndex: 1 });
  await desk.createCourtBlock({ startTime: '20:00', endTime: '21:00' });
  await desk.sendClubRequest('PATCH /clubs/:clubId/prices', {
    body: {
      courtIds: club.courts.slice(2).map(({ id }) => id),
      weekdayIndexes: [0, 1, 2, 3, 4],
      start: 480,
      end: 720,
      hourlyRateTetri: 3500,
      effectiveDate: FRIDAY,
      lastDate: '2027-03-21',
    },
  });
  const pricesPath = `/clubs/${club.id}/console?section=prices`;
  return [
    {
      name: 'club-searched-time',
      path: `/clubs/${club.id}?date=${FRIDAY}&from=1080&to=1320&duration=90`,
      role: 'player',
    },
    {
      name: 'slot-beyond-horizon',
      path: buildConfirmPath(buildSlot(club, { date: '2027-03-19' })),
      role: 'player',
    },
    { name: 'price-change', path: pricesPath, role: 'manager', prepareScreen: selectLastPeriod },
    {
      name: 'price-change-form',
      path: pricesPath,
      role: 'manager',
      prepareScreen: async (page, t) => {
        await selectLastPeriod(page);
        await clickButton(page, t('clubSettings.prices.set'));
        await page.getByText(t('clubSettings.prices.effectiveDateHint')).scrollIntoViewIfNeeded();
      },
    },
    {
      name: 'price-change-dates',
      path: pricesPath,
      role: 'manager',
      prepareScreen: async (page, t) => {
        await selectLastPeriod(page);
        await clickButton(page, t('clubSettings.prices.changeDates'));
      },
    },
    {
      name: 'customer-discount',
      path: buildCustomersPath(club, { customerId }),
      role: 'manager',
      prepareScreen: (page, t) => clickButton(page, `${t('discounts.title')} 15%`),
    },
  ];
}
