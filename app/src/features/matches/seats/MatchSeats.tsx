import type { Match, MatchSeat } from '@padel/core/contract/matchViews.ts';
import { useState } from 'react';
import { translateError } from '../../../api/RequestError';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useIsOnline } from '../../../state/connection';
import { showToast } from '../../../state/overlays';
import { useMatchRole } from '../useMatchRole';
import { CourtView } from './CourtView';
import { FreeSeatActions } from './FreeSeatActions';
import { OccupiedSeatSheet } from './OccupiedSeatSheet';
import { useSeating } from './useSeating';

/** A press takes a free seat or opens a player's profile. The organiser gets more choices for both. */
export function MatchSeats({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { isOrganiser, isUpcoming, isCandidate, availableIndexes, ineligibility } =
    useMatchRole(match);
  const { takeSeat } = useSeating(match);
  const [pressedIndex, setPressedIndex] = useState<number>();
  const [occupantId, setOccupantId] = useState<string>();
  const canManage = isOrganiser && isOnline;
  const selectedIndex = canManage
    ? (availableIndexes.find((index) => index === pressedIndex) ?? availableIndexes[0])
    : undefined;
  const selectedSeat = match.seats.find((seat) => seat.occupantId === occupantId);

  function getPressHandler(seatIndex: number, seat: MatchSeat | undefined) {
    if (seat && canManage && isUpcoming) return () => setOccupantId(seat.occupantId);
    const playerId = seat?.userId;
    if (playerId) return () => navigation.push('Player', { userId: playerId, sport: match.sport });
    if (!isOnline || !availableIndexes.includes(seatIndex)) return undefined;
    if (canManage) return () => setPressedIndex(seatIndex);
    if (!isUpcoming && !isCandidate) return undefined;
    return () => (ineligibility ? showToast(translateError(ineligibility)) : takeSeat(seatIndex));
  }
  return (
    <>
      <CourtView match={match} selectedIndex={selectedIndex} getPressHandler={getPressHandler} />
      {selectedIndex !== undefined && <FreeSeatActions match={match} seatIndex={selectedIndex} />}
      {selectedSeat && (
        <OccupiedSeatSheet
          match={match}
          seat={selectedSeat}
          onClose={() => setOccupantId(undefined)}
        />
      )}
    </>
  );
}
