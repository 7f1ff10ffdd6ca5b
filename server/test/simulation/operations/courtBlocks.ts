import {
  addMinutes,
  createTimeSpan,
  getWallDate,
  getWallMinute,
} from '@padel/core/domain/dates.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { TIME_ZONE } from '../population.ts';
import { readBody } from '../requests.ts';
import { isFuture } from '../time.ts';
import { isConfirmedBooking, pickSlot } from './bookings.ts';
import { sendStaffWrite } from './frontDesk.ts';

const isInProgress = (simulation, { startsAt, endsAt }) =>
  !isFuture(simulation, startsAt) && isFuture(simulation, endsAt);

function createCourtBlock(simulation, clubId, request) {
  const actor = simulation.clubs.getItem(clubId).managers.at(-1);
  const listMovedBookings = ({ displacements = [] }) =>
    displacements.flatMap(({ entry: { id, kind }, targetCourt: court }) =>
      kind === 'booking' && court ? { id, court } : [],
    );
  return sendStaffWrite(simulation, clubId, {
    actor,
    routeKey: 'POST /clubs/:clubId/court-blocks',
    body: { ...request, reason: 'Rain' },
    listFacts: (courtBlock) => [
      ['block', courtBlock.id, actor.id],
      ...listMovedBookings(courtBlock).map(({ id, court }) => ['bookingCourt', id, court.id]),
    ],
    onSuccess: (courtBlock) => {
      simulation.courtBlocks.storeItem({ ...courtBlock, clubId, courtIds: request.courtIds });
      listMovedBookings(courtBlock).forEach(simulation.orders.updateItem);
    },
  });
}

async function readOfferedMoves(simulation, clubId, { courtIds, ...span }) {
  const { startsAt, endsAt } = formatTimeSpan(span, TIME_ZONE);
  const [startDate, endDate] = [startsAt, endsAt].map(getWallDate);
  const { displacements } = await readBody(simulation, {
    actor: simulation.admins.pickItem(),
    routeKey: 'GET /clubs/:clubId/court-block-preview',
    params: { clubId },
    query: {
      courtIds: courtIds.join(),
      startDate,
      startMinute: getWallMinute(startsAt),
      endDate,
      endMinute: getWallMinute(endsAt),
    },
  });
  return displacements.flatMap(({ entry, targetCourt }) =>
    targetCourt ? { orderId: entry.id, courtId: targetCourt.id } : [],
  );
}

export const courtBlockOperations = {
  blockCourts: {
    weight: 0.4,
    cases: ['court blocked'],
    pickTarget: pickSlot,
    executeOperation: (simulation, { clubId, courtId, startsAt, durationMinutes }) => {
      const { clubs, random } = simulation;
      const courtIds = random.pickBoolean(0.3) ? clubs.getItem(clubId).courtIds : [courtId];
      return createCourtBlock(simulation, clubId, {
        courtIds,
        ...createTimeSpan(startsAt, durationMinutes),
      });
    },
  },
  overlapCourtBlock: {
    weight: 0.3,
    pickTarget: ({ courtBlocks }) => courtBlocks.pickItem(),
    executeOperation: (simulation, { clubId, courtIds, startsAt }) =>
      createCourtBlock(simulation, clubId, {
        courtIds,
        ...createTimeSpan(addMinutes(new Date(startsAt), 30), 90),
      }),
  },
  // Other operations then cancel or shorten the game.
  blockGameInProgress: {
    weight: 0.3,
    pickTarget: (simulation) =>
      simulation.orders.pickItem(
        (order) => isConfirmedBooking(order) && isInProgress(simulation, order),
      ),
    executeOperation: (simulation, { clubId, court, startsAt }) =>
      createCourtBlock(simulation, clubId, {
        courtIds: [court.id],
        ...createTimeSpan(addMinutes(new Date(startsAt), 30), 120),
      }),
  },
  blockAndMoveGames: {
    weight: 0.4,
    cases: ['booking moved by a block', 'lesson moved by a block', 'tournament reduced by a block'],
    pickTarget: (simulation) => {
      const kind = simulation.random.pickItem(['booking', 'lesson', 'tournament']);
      return simulation.orders.pickItem(
        (order) =>
          order.kind === kind &&
          order.status === 'confirmed' &&
          !order.isAtExternalClub &&
          isFuture(simulation, order.startsAt),
      );
    },
    executeOperation: async (simulation, { clubId, court, startsAt }) => {
      const courtIds = [court?.id ?? simulation.clubs.getItem(clubId).courtIds[0]];
      const area = { courtIds, ...createTimeSpan(new Date(startsAt), 90) };
      const moves = await readOfferedMoves(simulation, clubId, area);
      return createCourtBlock(simulation, clubId, { ...area, moves });
    },
  },
  removeCourtBlock: {
    weight: 0.8,
    pickTarget: ({ courtBlocks }) => courtBlocks.pickItem(),
    executeOperation: (simulation, courtBlock) =>
      sendStaffWrite(simulation, courtBlock.clubId, {
        routeKey: 'DELETE /clubs/:clubId/court-blocks/:blockId',
        params: { blockId: courtBlock.id },
        listFacts: () => [['courtBlockRemoved', courtBlock.id]],
        onSuccess: () => simulation.courtBlocks.deleteItem(courtBlock),
      }),
  },
};
