import { sendRequestWithRetries } from '../requests.ts';
import { SUCCESS } from '../runSummary.ts';
import {
  buildSeatFact,
  changeMatch,
  listSeatIndexes,
  pickFillableMatch,
  pickUpcomingMatch,
} from './matches.ts';

/** For a write whose seat the server chooses: any one of these facts may be the stored one. */
const listSeatFacts = (match, occupant, seatIndexes) =>
  seatIndexes.map((seatIndex) => buildSeatFact(match, occupant, seatIndex));

export const privateMatchOperations = {
  inviteToMatch: {
    weight: 1.5,
    pickTarget: (simulation) => pickFillableMatch(simulation),
    executeOperation: async (simulation, match) => {
      const { body, error } = await sendRequestWithRetries(simulation, {
        actor: simulation.accounts.getItem(match.organiserId),
        routeKey: 'GET /me/co-players',
        query: { limit: 4 },
      });
      if (error) return error.code;
      return changeMatch(simulation, match, {
        routeKey: 'POST /matches/:matchId/invitations',
        body: { inviteeIds: [...body.items, ...match.removedPlayers].map(({ id }) => id) },
        listFacts: () => [],
      });
    },
  },
  acceptInvitation: {
    weight: 2,
    cases: ['invitee seated'],
    pickTarget: (simulation) =>
      pickFillableMatch(simulation, ({ invitees }) => invitees.length > 0),
    executeOperation: (simulation, match) => {
      const { id: userId } = simulation.random.pickItem(match.invitees);
      return changeMatch(simulation, match, {
        actor: simulation.accounts.getItem(userId),
        routeKey: 'POST /matches/:matchId/players',
        listFacts: () => listSeatFacts(match, { userId }, listSeatIndexes(match)),
      });
    },
  },
  subscribeToSeats: {
    weight: 0.7,
    pickTarget: (simulation) => pickUpcomingMatch(simulation, ({ status }) => status === 'full'),
    executeOperation: (simulation, match) =>
      changeMatch(simulation, match, {
        actor: simulation.players.pickItem(),
        routeKey: 'PUT /matches/:matchId/seat-subscription',
        listFacts: () => [],
        onSuccess: undefined,
      }),
  },
  swapSeats: {
    weight: 0.7,
    pickTarget: (simulation) => pickUpcomingMatch(simulation, ({ seats }) => seats.length > 1),
    executeOperation: (simulation, match) => {
      const [seat, ...otherSeats] = match.seats;
      const target = simulation.random.pickItem(otherSeats);
      return changeMatch(simulation, match, {
        routeKey: 'PUT /matches/:matchId/seats/:seatIndex/occupant',
        params: { seatIndex: target.seatIndex },
        body: { occupantId: seat.occupantId, expected: { occupantId: target.occupantId } },
        listFacts: () => [
          ...listSeatFacts(match, seat, [target.seatIndex]),
          ...listSeatFacts(match, target, [...listSeatIndexes(match), null]),
        ],
      });
    },
  },
  openMatchToCity: {
    weight: 0.5,
    pickTarget: (simulation) =>
      pickUpcomingMatch(simulation, ({ visibility }) => visibility === 'private'),
    executeOperation: (simulation, match) =>
      changeMatch(simulation, match, {
        routeKey: 'PATCH /matches/:matchId',
        body: { visibility: 'open' },
        listFacts: () => [['matchVisibility', match.id, 'open']],
      }),
  },
  listOpenMatches: {
    weight: 0.7,
    pickTarget: ({ players }) => players.pickItem(),
    executeOperation: async (simulation, actor) => {
      const { body, error } = await sendRequestWithRetries(simulation, {
        actor,
        routeKey: 'GET /matches',
      });
      if (error) return error.code;
      if (body.items.some(({ visibility }) => visibility !== 'open'))
        simulation.runSummary.addFailure('GET /matches listed a private match');
      return SUCCESS;
    },
  },
};
