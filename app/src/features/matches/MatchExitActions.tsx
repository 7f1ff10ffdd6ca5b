import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useIsOnline } from '../../state/connection';
import { useUserId } from '../../state/session';
import { Button } from '../../ui/Button';

export function MatchExitActions({ match }: { match: Match }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const removal = useApiMutation('DELETE /matches/:matchId/players/:userId');
  const cancellation = useApiMutation('POST /matches/:matchId/cancellation');
  const { id: matchId, bookingId, seats } = match;
  const isOrganiser = userId === match.organiserId;

  function leaveSeat() {
    const consent = {
      title: t('matches.leaveTitle'),
      message: t(isOrganiser ? 'matches.leaveAsOrganiser' : 'matches.removeMessage'),
      confirmLabel: t('matches.leave'),
      isDestructive: true,
    };
    return userId && removal.sendRequest({ params: { matchId, userId } }, consent);
  }

  function cancelMatch() {
    return cancellation.sendRequest(
      { params: { matchId } },
      {
        title: t('matches.cancelTitle'),
        message: t(bookingId ? 'matches.cancelBookedMessage' : 'matches.cancelMessage'),
        confirmLabel: t('matches.cancel'),
        isDestructive: true,
      },
    );
  }
  return (
    <>
      {findPlayerSeat(seats, userId) && (
        <Button
          label={t('matches.leave')}
          isDisabled={!isOnline}
          isPending={removal.isPending}
          onPress={leaveSeat}
        />
      )}
      {isOrganiser && (
        <Button
          variant="secondaryDestructive"
          label={t('matches.cancel')}
          isDisabled={!isOnline}
          isPending={cancellation.isPending}
          onPress={cancelMatch}
        />
      )}
    </>
  );
}
