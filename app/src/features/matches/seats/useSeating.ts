import type { Match } from '@padel/core/contract/matchViews.ts';
import { isMatchUpcoming } from '@padel/core/domain/matches.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useNow } from '../../../state/serverTime';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';

export function useSeating(match: Match) {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const options = { onSuccess: () => void requestNotificationPermission() };
  const seating = useApiMutation('PUT /matches/:matchId/seats/:seatIndex', options);
  const joining = useApiMutation('POST /matches/:matchId/players', options);
  const matchId = match.id;
  const consent = isMatchUpcoming(match, now)
    ? undefined
    : {
        title: t('matches.lateSeatTitle'),
        message: t('matches.lateSeatMessage'),
        confirmLabel: t('matches.takeSeat'),
      };
  return {
    isPending: seating.isPending || joining.isPending,
    takeSeat: (seatIndex: number) =>
      seating.sendRequest({ params: { matchId, seatIndex } }, consent),
    takeAnySeat: () => joining.sendRequest({ params: { matchId } }, consent),
  };
}
