import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  arrangeTeams,
  listSeatsWithNewPartner,
  listTeamAIds,
  swapSeats,
} from '../../src/domain/matchTeams.ts';

const IDS = ['a', 'b', 'c', 'd'];
const SEATS = IDS.map((occupantId, seatIndex) => ({ seatIndex, occupantId }));

test('arranges any two occupants as team A, and moves nobody who keeps their side', async () => {
  await fc.assert(
    fc.property(fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 }), (teamA) => {
      const seats = arrangeTeams(SEATS, teamA);
      expect(listTeamAIds(seats).toSorted()).toEqual(teamA.toSorted());
      expect(seats.map(({ seatIndex }) => seatIndex)).toEqual([0, 1, 2, 3]);
      expect(seats.map(({ occupantId }) => occupantId).toSorted()).toEqual(IDS);
      const unmovedSeats = SEATS.filter(
        ({ seatIndex, occupantId }) => seatIndex < 2 === teamA.includes(occupantId),
      );
      expect(seats).toEqual(expect.arrayContaining(unmovedSeats));
    }),
  );
});

test.for([[['a']], [['a', 'a']], [['c', 'c']], [['c', 'x']]])('refuses %j as team A', ([teamA]) => {
  expect(arrangeTeams(SEATS, teamA)).toBeUndefined();
});

test('lists the occupants whose partner a swap changes', () => {
  const seats = SEATS.slice(0, 3);
  const listIds = (firstIndex, secondIndex) =>
    listSeatsWithNewPartner(seats, swapSeats(seats, firstIndex, secondIndex)).map(
      ({ occupantId }) => occupantId,
    );
  expect(listIds(0, 1)).toEqual([]);
  expect(listIds(1, 3)).toEqual(['a', 'c', 'b']);
});
