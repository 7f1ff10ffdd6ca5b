import type { Match, MatchSeat } from '@padel/core/contract/matches.ts';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { confirmAction } from '../../state/overlays';
import { ListCard, ListRow } from '../../ui/layout/List';
import { Sheet } from '../../ui/overlays/Sheet';
import { useFormat } from '../../ui/useFormat';

type OccupiedSeatSheetProps = { match: Match; seat: MatchSeat; onClose: () => void };

export function OccupiedSeatSheet({ match, seat, onClose }: OccupiedSeatSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useFormat().formatName(seat);
  const options = { onSuccess: onClose };
  const playerRemoval = useApiMutation('DELETE /matches/:matchId/players/:userId', options);
  const guestRemoval = useApiMutation('DELETE /matches/:matchId/seats/:seatIndex/guest', options);
  const { id: matchId, sport } = match;
  const { userId, seatIndex } = seat;

  async function removeOccupant() {
    const isConfirmed = await confirmAction({
      title: t('matches.removeTitle', { name }),
      message: t('matches.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (userId) await playerRemoval.sendRequest({ params: { matchId, userId } });
    else await guestRemoval.sendRequest({ params: { matchId, seatIndex } });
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
        <ListRow
          icon={UserMinus}
          color="danger"
          label={t('matches.remove')}
          onPress={removeOccupant}
        />
      </ListCard>
    </Sheet>
  );
}
