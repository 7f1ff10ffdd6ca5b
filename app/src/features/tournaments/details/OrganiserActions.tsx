import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { confirmAction } from '../../../state/overlays';
import { useNow } from '../../../state/serverTime';
import { ListCard, ListRow } from '../../../ui/layout/List';

export function OrganiserActions({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCourtTimeBegun = useNow() >= Date.parse(tournament.startsAt);
  const cancellation = useApiMutation('POST /tournaments/:tournamentId/cancellation');
  const params = { tournamentId: tournament.id };

  async function cancelTournament() {
    const managedOutcome = hasCourtTimeBegun ? 'kept' : 'released';
    const outcome = tournament.club.kind === 'external' ? 'external' : managedOutcome;
    const isConfirmed = await confirmAction({
      title: t('tournaments.cancelTitle'),
      message: t(`tournaments.cancelOutcomes.${outcome}`),
      confirmLabel: t('tournaments.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await cancellation.sendRequest({ params });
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
