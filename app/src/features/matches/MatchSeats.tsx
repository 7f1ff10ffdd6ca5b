import type { Match, MatchSeat } from '@padel/core/contract/matches.ts';
import { allowsGuests, isUpcomingStatus } from '@padel/core/domain/matches.ts';
import { useState } from 'react';
import { translateError } from '../../api/RequestError';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useIsOnline } from '../../state/connection';
import { showToast } from '../../state/overlays';
import { useUserId } from '../../state/session';
import { CourtView } from './CourtView';
import { FreeSeatSheet } from './FreeSeatSheet';
import { OccupiedSeatSheet } from './OccupiedSeatSheet';
import { useSeating } from './useSeating';

/** A press takes a free seat or opens a player's profile. The organiser's further choices are in a sheet. */
export function MatchSeats({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isEditable = useIsOnline() && isUpcomingStatus(match.status);
  const { takeSeat, ineligibility } = useSeating(match);
  const [selection, setSelection] = useState<{ seatIndex: number; seat?: MatchSeat }>();
  const closeSheet = () => setSelection(undefined);

  function getPressHandler(seatIndex: number, seat: MatchSeat | undefined) {
    const hasChoices = seat ? seat.userId !== userId : allowsGuests(match);
    if (isEditable && userId === match.organiserId && hasChoices)
      return () => setSelection({ seatIndex, seat });
    const playerId = seat?.userId;
    if (playerId) return () => navigation.push('Player', { userId: playerId, sport: match.sport });
    if (seat || !isEditable) return undefined;
    return () => (ineligibility ? showToast(translateError(ineligibility)) : takeSeat(seatIndex));
  }
  return (
    <>
      <CourtView
        seats={match.seats}
        isBooked={Boolean(match.bookingId)}
        getPressHandler={getPressHandler}
      />
      {selection?.seat && (
        <OccupiedSeatSheet match={match} seat={selection.seat} onClose={closeSheet} />
      )}
      {selection && !selection.seat && (
        <FreeSeatSheet match={match} seatIndex={selection.seatIndex} onClose={closeSheet} />
      )}
    </>
  );
}
