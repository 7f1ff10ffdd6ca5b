import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { useUserId } from '../../state/session';

export function MatchExitActions({ match }: { match: Match }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { id: matchId, bookingId, seats } = match;
  const isOrganiser = userId === match.organiserId;

  return (
    <>
      {userId && findPlayerSeat(seats, userId) && (
        <MutationButton
          label={t('matches.leave')}
          routeKey="DELETE /matches/:matchId/players/:userId"
          input={{ params: { matchId, userId } }}
          confirmation={{
            title: t('matches.leaveTitle'),
            message: t(isOrganiser ? 'matches.leaveAsOrganiser' : 'matches.removeMessage'),
            isDestructive: true,
          }}
        />
      )}
      {isOrganiser && (
        <MutationButton
          variant="secondaryDestructive"
          label={t('matches.cancel')}
          routeKey="POST /matches/:matchId/cancellation"
          input={{ params: { matchId } }}
          confirmation={{
            title: t('matches.cancelTitle'),
            message: t(bookingId ? 'matches.cancelBookedMessage' : 'matches.cancelMessage'),
            isDestructive: true,
          }}
        />
      )}
    </>
  );
}
