import type { Match, MatchSeat } from '@padel/core/contract/matchViews.ts';
import { getTeamIndex } from '@padel/core/domain/matches.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useUserId } from '../../../state/session';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useSeatNames } from '../useSeatNames';

type OccupiedSeatSheetProps = { match: Match; seat: MatchSeat; onClose: () => void };

/** One row for each opponent, and one for a free seat of the other team. */
function TeamChangeRows({ match, seat, onClose }: OccupiedSeatSheetProps) {
  const { t } = useTranslation();
  const { getName } = useSeatNames(match.seats);
  const { sendRequest } = useApiMutation('PUT /matches/:matchId/seats/:seatIndex/occupant', {
    onSuccess: onClose,
  });
  const isOpposite = (seatIndex: number) =>
    getTeamIndex(seatIndex) !== getTeamIndex(seat.seatIndex);
  const freeIndexes = listFreeSeatIndexes(match).filter(isOpposite).slice(0, 1);
  const targets = [
    ...match.seats.filter(({ seatIndex }) => isOpposite(seatIndex)),
    ...freeIndexes.map((seatIndex) => ({ seatIndex, occupantId: null })),
  ];
  return targets.map(({ seatIndex, occupantId }) => (
    <ListRow
      key={seatIndex}
      icon={ArrowLeftRight}
      label={
        occupantId
          ? t('matches.swapWith', { name: getName(occupantId) })
          : t('matches.moveToOtherTeam')
      }
      onPress={() =>
        sendRequest({
          params: { matchId: match.id, seatIndex },
          body: { occupantId: seat.occupantId, expected: { occupantId } },
        })
      }
    />
  ));
}

export function OccupiedSeatSheet({ match, seat, onClose }: OccupiedSeatSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useSeatNames(match.seats).getName(seat.occupantId);
  const options = { onSuccess: onClose };
  const playerRemoval = useApiMutation('DELETE /matches/:matchId/players/:userId', options);
  const guestRemoval = useApiMutation('DELETE /matches/:matchId/seats/:seatIndex/guest', options);
  const { id: matchId, sport } = match;
  const { userId, seatIndex, occupantId } = seat;
  const isOwnSeat = useUserId() === userId;

  function removeOccupant() {
    const consent = {
      title: t('matches.removeTitle', { name }),
      message: t(userId ? 'matches.removePlayerMessage' : 'matches.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    return userId
      ? playerRemoval.sendRequest({ params: { matchId, userId } }, consent)
      : guestRemoval.sendRequest(
          { params: { matchId, seatIndex }, body: { expected: { occupantId } } },
          consent,
        );
  }

  function openProfile(playerId: string) {
    onClose();
    navigation.push('Player', { userId: playerId, sport });
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <ListCard>
        {userId ? (
          <ListRow
            icon={CircleUserRound}
            label={t('profile.title')}
            onPress={() => openProfile(userId)}
          />
        ) : null}
        {match.seatCount === 4 && <TeamChangeRows match={match} seat={seat} onClose={onClose} />}
        {!isOwnSeat && (
          <ListRow
            icon={UserMinus}
            color="danger"
            label={t('matches.remove')}
            onPress={removeOccupant}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
