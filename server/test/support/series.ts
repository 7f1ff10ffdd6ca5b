import { createFrontDesk } from './frontDesk.ts';

/** Creates a front desk whose player has 4 Fridays from 5 March, at 18:00 for 70 GEL each. */
export async function createSeries(scenario, clubOptions?) {
  const frontDesk = await createFrontDesk(scenario, clubOptions);
  const { club, desk, player } = frontDesk;
  const customerId = await scenario.linkCustomer(club, player);
  const { series } = await desk.createBooking({ weekCount: 4, customerId });
  const ids = series.weeks.map(({ id }) => id);
  return {
    ...frontDesk,
    customerId,
    ids,
    mapWeeks: async (getValue) =>
      (await Promise.all(ids.map((id) => desk.getBooking(id)))).map(getValue),
    /** Omits the notification of the series' creation. */
    listNewNotifications: async () => (await player.listNotifications()).slice(0, -1),
  };
}

/** Makes Friday evening cost 85 GEL an hour from 12 March on. */
export function raiseFridayPrice(club, desk) {
  return desk.sendClubRequest('PATCH /clubs/:clubId/prices', {
    body: {
      courtIds: club.courts.map(({ id }) => id),
      weekdayIndexes: [4],
      start: 1020,
      end: 1440,
      hourlyRateTetri: 8500,
      effectiveDate: '2027-03-12',
    },
  });
}
