import { addMinutes } from '@padel/core/domain/dates.ts';
import { isFuture } from '../time.ts';
import { changeMatch, listPlayerSeats } from './matches.ts';

/** Returns one or two finished sets, so some results are draws. */
function pickSets({ random }) {
  return Array.from({ length: random.pickItem([1, 1, 2]) }, () => {
    const games = [6, random.pickInteger(0, 4)];
    return random.pickBoolean() ? games : games.toReversed();
  });
}

function listOpponents(match) {
  const isTeamA = ({ seatIndex }) => seatIndex < 2;
  const submitterSeat = match.seats.find(({ userId }) => userId === match.result.reportedBy);
  return listPlayerSeats(match).filter((seat) => isTeamA(seat) !== isTeamA(submitterSeat));
}

const defineAnswer = ({ weight, cases, routeKey, body, factName }) => ({
  weight,
  cases,
  pickTarget: ({ matches }) =>
    matches.pickItem(
      (match) => match.result?.status === 'pending' && listOpponents(match).length > 0,
    ),
  executeOperation: (simulation, match) =>
    changeMatch(simulation, match, {
      actor: simulation.accounts.getItem(simulation.random.pickItem(listOpponents(match)).userId),
      routeKey,
      body: { sets: match.result.sets, ...body },
      listFacts: () => [[factName, match.id]],
    }),
});

export const resultOperations = {
  submitResult: {
    weight: 4,
    pickTarget: (simulation) =>
      simulation.matches.pickItem(
        ({ status, seats, seatCount, result, startsAt }) =>
          status !== 'cancelled' &&
          seats.length === seatCount &&
          listPlayerSeats({ seats }).length > 0 &&
          (!result || result.status === 'pending') &&
          !isFuture(simulation, addMinutes(new Date(startsAt), 30)),
      ),
    executeOperation: (simulation, match) => {
      const sets = pickSets(simulation);
      const userId =
        match.result?.reportedBy ?? simulation.random.pickItem(listPlayerSeats(match)).userId;
      return changeMatch(simulation, match, {
        actor: simulation.accounts.getItem(userId),
        routeKey: 'PUT /matches/:matchId/result',
        body: { sets },
        listFacts: () => [['result', match.id, JSON.stringify(sets)]],
      });
    },
  },
  confirmResult: defineAnswer({
    weight: 3,
    cases: ['match rated'],
    routeKey: 'POST /matches/:matchId/result/confirmation',
    factName: 'resultConfirmed',
  }),
  disputeResult: defineAnswer({
    weight: 0.8,
    routeKey: 'POST /matches/:matchId/result/dispute',
    body: { reason: 'We won the second set' },
    factName: 'resultDisputed',
  }),
  resolveDispute: {
    weight: 1.5,
    pickTarget: ({ matches }) => matches.pickItem(({ status }) => status === 'disputed'),
    executeOperation: (simulation, match) => {
      const resolution = simulation.random.pickItem(['upheld', 'corrected', 'voided']);
      const sets = resolution === 'corrected' ? pickSets(simulation) : undefined;
      return changeMatch(simulation, match, {
        actor: simulation.admins.pickItem(),
        routeKey: 'PUT /admin/disputes/:matchId/resolution',
        body: { resolution, sets },
        listFacts: () => [
          ['resolution', match.id, resolution],
          ...(sets ? [['result', match.id, JSON.stringify(sets)]] : []),
        ],
      });
    },
  },
};
