import { addMinutes } from '@padel/core/domain/dates.ts';
import { sendWrite } from '../sendWrite.ts';
import { listBookingFacts, pickSlot, pickUpcomingBooking } from './bookings.ts';

const BOOKING_PATH = '/clubs/:clubId/bookings/:bookingId';

export function sendStaffWrite(simulation, clubId, { params, ...write }) {
  const actor = simulation.random.pickItem(simulation.clubs.getItem(clubId).managers);
  return sendWrite(simulation, { actor, params: { clubId, ...params }, ...write });
}

function changeBooking(simulation, { id: bookingId, clubId }, write) {
  return sendStaffWrite(simulation, clubId, {
    routeKey: `PATCH ${BOOKING_PATH}`,
    params: { bookingId },
    onSuccess: simulation.bookings.updateItem,
    ...write,
  });
}

export const frontDeskOperations = {
  bookAtDesk: {
    weight: 1.5,
    pickTarget: ({ players }) => players.pickItem(),
    execute: (simulation, customer) => {
      const { clubId, ...slot } = pickSlot(simulation);
      const [actor] = simulation.clubs.getItem(clubId).managers;
      return sendStaffWrite(simulation, clubId, {
        actor,
        routeKey: 'POST /clubs/:clubId/bookings',
        body: { ...slot, customerName: customer.displayName, customerPhone: customer.phone },
        listFacts: ({ id }) => listBookingFacts(id, actor, slot),
        onSuccess: (booking) => simulation.bookings.storeItem({ ...booking, clubId, customer }),
      });
    },
  },
  moveBooking: {
    weight: 3,
    pickTarget: pickUpcomingBooking,
    execute: (simulation, booking) => {
      const { courtId, startsAt } = pickSlot(simulation, simulation.clubs.getItem(booking.clubId));
      return changeBooking(simulation, booking, {
        body: { courtId, startsAt },
        listFacts: () => [
          ['bookingCourt', booking.id, courtId],
          ['bookingStart', booking.id, startsAt.getTime()],
        ],
      });
    },
  },
  extendBooking: {
    weight: 1.5,
    pickTarget: pickUpcomingBooking,
    execute: (simulation, booking) => {
      const durationMinutes = booking.durationMinutes + 30;
      return changeBooking(simulation, booking, {
        body: { durationMinutes },
        listFacts: () => [['bookingDuration', booking.id, durationMinutes]],
      });
    },
  },
  recordDeskPayment: {
    weight: 2,
    pickTarget: ({ bookings }) => bookings.pickItem(({ dueTetri }) => dueTetri > 0),
    execute: (simulation, booking) => {
      // The response has no payment id, so a booking's payments differ in their amounts.
      const amountTetri = (booking.latestAmountTetri ?? 2000) + 1;
      simulation.bookings.updateItem({ id: booking.id, latestAmountTetri: amountTetri });
      return changeBooking(simulation, booking, {
        routeKey: `POST ${BOOKING_PATH}/desk-payments`,
        body: { amountTetri, method: 'cash' },
        listFacts: () => [['deskPayment', `${booking.id} ${amountTetri}`, 1]],
      });
    },
  },
  cancelAtDesk: {
    weight: 0.8,
    pickTarget: pickUpcomingBooking,
    execute: (simulation, booking) =>
      changeBooking(simulation, booking, {
        routeKey: `POST ${BOOKING_PATH}/cancellation`,
        // Staff leave a lapsed hold unchanged, so a late payment may still restore it.
        listFacts: ({ history }) =>
          history?.some(({ action }) => action === 'notPaidInTime')
            ? []
            : [['bookingCancelled', booking.id]],
      }),
  },
  blockCourts: {
    weight: 0.6,
    pickTarget: pickSlot,
    execute: (simulation, { clubId, courtId, startsAt, durationMinutes }) => {
      const { courtIds, managers } = simulation.clubs.getItem(clubId);
      const actor = managers.at(-1);
      return sendStaffWrite(simulation, clubId, {
        actor,
        routeKey: 'POST /clubs/:clubId/court-blocks',
        body: {
          courtIds: simulation.random.pickBoolean(0.3) ? courtIds : [courtId],
          startsAt,
          endsAt: addMinutes(startsAt, durationMinutes),
          reason: 'Rain',
        },
        listFacts: ({ id }) => [['block', id, actor.id]],
        onSuccess: (block) => simulation.blocks.storeItem({ ...block, clubId }),
      });
    },
  },
  liftBlock: {
    weight: 0.6,
    pickTarget: ({ blocks }) => blocks.pickItem(),
    execute: (simulation, block) =>
      sendStaffWrite(simulation, block.clubId, {
        routeKey: 'DELETE /clubs/:clubId/court-blocks/:blockId',
        params: { blockId: block.id },
        listFacts: () => [['blockLifted', block.id]],
        onSuccess: () => simulation.blocks.deleteItem(block),
      }),
  },
};
