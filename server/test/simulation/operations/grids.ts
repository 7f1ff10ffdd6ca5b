import { addDays } from '@padel/core/domain/dates.ts';
import { resolveInstant } from '@padel/core/domain/timeZones.ts';
import { getSnapshot, storeGridRead } from '../checker/grids.ts';
import { ALL_DAY, TIME_ZONE } from '../population.ts';
import { filterPool } from '../random.ts';
import { REQUEST_TIME_HEADER, sendRequestWithRetries } from '../requests.ts';
import { NO_TARGET } from '../runSummary.ts';
import { PROCESS_COUNT } from '../serverCluster.ts';
import { getBusinessTime, pickStart } from '../time.ts';
import { bookingOperations } from './bookings.ts';
import { cancellationOperations } from './cancellations.ts';
import { classOperations } from './classes.ts';
import { courtBlockOperations } from './courtBlocks.ts';
import { frontDeskOperations } from './frontDesk.ts';
import { lessonOperations } from './lessons.ts';

/** The operations of the random phase reserve nothing later, except the weeks of a series. */
const BUSY_DAY_COUNT = 3;

const COURT_WRITES = [
  ...Object.values({ ...bookingOperations, ...frontDeskOperations, ...courtBlockOperations }),
  cancellationOperations.cancelBooking,
  cancellationOperations.revokeLesson,
  lessonOperations.bookLessonByCash,
  classOperations.moveClass,
];

/** Reads the grid from each server, as a visitor or signed in, and stores it for the checker. */
async function readGrids(simulation, clubId, query) {
  const { admins, client, clock, random } = simulation;
  const dayStartsAt = resolveInstant(query.date, ALL_DAY.start, TIME_ZONE);
  const snapshot = await getSnapshot(client);

  async function readGrid(_, serverIndex) {
    const { body, headers, error } = await sendRequestWithRetries(simulation, {
      actor: random.pickBoolean() ? admins.pickItem() : {},
      routeKey: 'GET /clubs/:clubId/availability',
      params: { clubId },
      query,
      serverIndex,
    });
    if (error) throw new Error(`The grid of ${query.date} failed: ${JSON.stringify(error)}`);
    const readAt = clock.getTime();
    // Otherwise the clock has moved during the request.
    if (headers.get(REQUEST_TIME_HEADER) === readAt.toISOString()) {
      const request = { ...query, clubId, dayStartsAt, serverIndex };
      await storeGridRead(client, { ...request, grid: body, snapshot, readAt });
    }
  }
  await Promise.all(Array.from({ length: PROCESS_COUNT }, readGrid));
}

export async function readAllGrids(simulation) {
  const { date: today } = getBusinessTime(simulation.clock.getTime());
  for (const { id } of simulation.clubs.listItems())
    for (let dayIndex = 0; dayIndex < BUSY_DAY_COUNT; dayIndex += 1)
      await readGrids(simulation, id, { date: addDays(today, dayIndex), durationMinutes: 60 });
}

export const gridOperations = {
  // The first read lets both servers cache the day that the write then changes.
  readGridsAroundWrite: {
    weight: 3,
    cases: ['grid with reserved time compared'],
    pickTarget: ({ clubs }) => clubs.pickItem(),
    executeOperation: async (simulation, club) => {
      const { clubs, orders, courtBlocks, random } = simulation;
      const isAtClub = ({ clubId }) => clubId === club.id;
      const scope = {
        ...simulation,
        clubs: { ...clubs, pickItem: () => club },
        orders: filterPool(orders, isAtClub),
        courtBlocks: filterPool(courtBlocks, isAtClub),
      };
      const { date } = getBusinessTime(pickStart(scope, 0, 12));
      const query = { date, durationMinutes: random.pickItem([60, 60, 90, 120]) };
      await readGrids(scope, club.id, query);

      const { pickTarget, executeOperation } = random.pickWeighted(COURT_WRITES);
      const target = pickTarget(scope);
      if (!target) return NO_TARGET;
      const outcome = await executeOperation(scope, target);
      await readGrids(scope, club.id, query);
      return outcome;
    },
  },
};
