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
