// The clients know only the first week of a series, whose id is also the series'.
import { addMinutes, MINUTES_PER_DAY } from '@padel/core/domain/dates.ts';
import { pickSlot, pickUpcomingBooking } from './bookings.ts';
import { pickTypedPrice, sendStaffWrite } from './frontDesk.ts';
import { changeOrder } from './orders.ts';
import { DESK_METHODS } from './payeeActions.ts';

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const MAX_PAYMENT_TETRI = 15_000;

const pickSeries = (simulation) => pickUpcomingBooking(simulation, ({ seriesId }) => seriesId);

/** The facts come from the response, because a first week that starts meanwhile stays unchanged. */
function editSeries(simulation, booking, body, listFacts) {
  return changeOrder(simulation, booking, 'club', {
    routeKey: 'PATCH /clubs/:clubId/bookings/:bookingId',
    body: { ...body, scope: 'following' },
    listFacts: (response) => (response.id ? listFacts(response) : []),
    onSuccess: ({ id, court }) => simulation.orders.updateItem({ id, court }),
  });
}

export const seriesOperations = {
  moveSeries: {
    weight: 0.3,
    cases: ['later week moved'],
    pickTarget: pickSeries,
    executeOperation: (simulation, booking) => {
      const { courtId, startsAt } = pickSlot(simulation, simulation.clubs.getItem(booking.clubId));
      return editSeries(simulation, booking, { courtId, startsAt }, (response) => [
        ['bookingCourt', response.id, response.courtId],
        ['orderStart', response.id, Date.parse(response.startsAt)],
      ]);
    },
  },
  repriceSeries: {
    weight: 0.2,
    cases: ['later week priceChanged'],
    pickTarget: pickSeries,
    executeOperation: (simulation, booking) =>
      editSeries(
        simulation,
        booking,
        { priceTetri: pickTypedPrice(simulation) },
        ({ id, priceTetri }) => [['typedPrice', id, priceTetri]],
      ),
  },
  reassignSeries: {
    weight: 0.2,
    cases: ['later week detailsEdited'],
    pickTarget: pickSeries,
    executeOperation: (simulation, booking) => {
      const { displayName: customerName, phone: customerPhone } = simulation.players.pickItem();
      return editSeries(
        simulation,
        booking,
        { customerId: null, customerName, customerPhone },
        () => [],
      );
    },
  },
  paySeries: {
    weight: 0.3,
    cases: ['later week paid'],
    pickTarget: pickSeries,
    executeOperation: (simulation, booking) => {
      const method = simulation.random.pickItem(DESK_METHODS);
      const amountTetri = simulation.random.pickAmount(MAX_PAYMENT_TETRI);
      return changeOrder(simulation, booking, 'club', {
        routeKey: 'POST /clubs/:clubId/bookings/:bookingId/series-payments',
        body: { amountTetri, method },
        listFacts: () => [['transfer', `${booking.id} payment club ${method}`, amountTetri]],
      });
    },
  },
  extendSeries: {
    weight: 0.1,
    pickTarget: pickSeries,
    executeOperation: (
      simulation,
      { clubId, seriesId, customerId, court, durationMinutes, startsAt },
    ) => {
      const weekIndex = simulation.random.pickInteger(3, 8);
      return sendStaffWrite(simulation, clubId, {
        routeKey: 'POST /clubs/:clubId/bookings',
        body: {
          seriesId,
          customerId,
          durationMinutes,
          courtId: court.id,
          startsAt: addMinutes(new Date(startsAt), weekIndex * MINUTES_PER_WEEK),
          weekCount: 2,
        },
        listFacts: ({ id }) => [
          ['seriesExtended', seriesId],
          ['weekSeries', id, seriesId],
        ],
      });
    },
  },
};
