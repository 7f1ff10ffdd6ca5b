import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useNow } from '../../../state/serverTime';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { useTournamentOrder } from '../../orders/useTournamentOrder';

export function OrganiserActions({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCourtTimeBegun = useNow() >= Date.parse(tournament.startsAt);
  const cancellation = useApiMutation('POST /tournaments/:tournamentId/cancellation');
  const params = { tournamentId: tournament.id };
  const releasedOrder = useTournamentOrder(hasCourtTimeBegun ? undefined : tournament);

  function describeOutcome(): string {
    if (tournament.club.kind === 'external') return t('tournaments.cancelOutcomes.external');
    const dueTetri = (tournament.courtDueTetri ?? 0) - Math.max(0, releasedOrder?.dueTetri ?? 0);
    const isDueKnown =
      hasCourtTimeBegun || releasedOrder !== undefined || tournament.courtPriceTetri === 0;
    return [
      t(`tournaments.cancelOutcomes.${hasCourtTimeBegun ? 'kept' : 'released'}`),
      isDueKnown && dueTetri > 0 && t('orders.outcome.due', { dueTetri }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function cancelTournament() {
    return cancellation.sendRequest(
      { params },
      {
        title: t('tournaments.cancelTitle'),
        message: describeOutcome(),
        confirmLabel: t('tournaments.cancel'),
        isDestructive: true,
      },
    );
  }
  return (
    <ListCard>
      {isActive(tournament) && (
        <ListRow
          icon={Pencil}
          label={t('tournaments.edit')}
          onPress={() => navigation.navigate('EditTournament', params)}
        />
      )}
      <ListRow
        icon={Repeat}
        label={t('tournaments.repeat')}
        onPress={() => navigation.navigate('CreateTournament', { repeat: tournament.id })}
      />
      {isActive(tournament) && (
        <ListRow
          icon={CircleX}
          color="danger"
          label={t('tournaments.cancel')}
          onPress={cancelTournament}
        />
      )}
    </ListCard>
  );
}
