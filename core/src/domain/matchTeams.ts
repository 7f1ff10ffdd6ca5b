import { getTeamIndex, type TeamIndex } from './matches.ts';

/** `occupantId` identifies a player or a guest, whichever seat they are on. */
type Occupant = Readonly<{ seatIndex: number; occupantId: string }>;

export function listTeamSeats<Seat extends Occupant>(
  seats: readonly Seat[],
  teamIndex: TeamIndex,
): Seat[] {
  return seats.filter(({ seatIndex }) => getTeamIndex(seatIndex) === teamIndex);
}

export function listTeamAIds(seats: readonly Occupant[]): string[] {
  return listTeamSeats(seats, 0).map(({ occupantId }) => occupantId);
}

export function hasTeamA(seats: readonly Occupant[], teamAIds: readonly string[]): boolean {
  return listTeamAIds(seats).sort().join() === [...teamAIds].sort().join();
}

/** Exchanges the occupants of two seats, either of which may be free. The result is in seat order. */
export function swapSeats<Seat extends Occupant>(
  seats: readonly Seat[],
  firstIndex: number,
  secondIndex: number,
): Seat[] {
  const newIndexes = { [firstIndex]: secondIndex, [secondIndex]: firstIndex };
  return seats
    .map((seat) => ({ ...seat, seatIndex: newIndexes[seat.seatIndex] ?? seat.seatIndex }))
    .sort((first, second) => first.seatIndex - second.seatIndex);
}

/**
 * Makes `teamAIds` team A of a full match with the fewest swaps. Returns `undefined` unless they
 * are half of its occupants.
 */
export function arrangeTeams<Seat extends Occupant>(
  seats: readonly Seat[],
  teamAIds: readonly string[],
): readonly Seat[] | undefined {
  if (hasTeamA(seats, teamAIds)) return seats;
  const leaving = listTeamSeats(seats, 0).find((seat) => !teamAIds.includes(seat.occupantId));
  const entering = listTeamSeats(seats, 1).find((seat) => teamAIds.includes(seat.occupantId));
  if (!leaving || !entering) return undefined;
  return arrangeTeams(swapSeats(seats, leaving.seatIndex, entering.seatIndex), teamAIds);
}

export function findPartnerSeat<Seat extends Occupant>(
  seats: readonly Seat[],
  occupantId: string,
): Seat | undefined {
  const ownSeat = seats.find((seat) => seat.occupantId === occupantId);
  if (!ownSeat) return undefined;
  return listTeamSeats(seats, getTeamIndex(ownSeat.seatIndex)).find((seat) => seat !== ownSeat);
}

/** Returns those of `newSeats` whose occupant has another partner than in `oldSeats`. */
export function listSeatsWithNewPartner<Seat extends Occupant>(
  oldSeats: readonly Seat[],
  newSeats: readonly Seat[],
): Seat[] {
  return newSeats.filter(
    ({ occupantId }) =>
      findPartnerSeat(oldSeats, occupantId)?.occupantId !==
      findPartnerSeat(newSeats, occupantId)?.occupantId,
  );
}
