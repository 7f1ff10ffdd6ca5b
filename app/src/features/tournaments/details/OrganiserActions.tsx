import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { isActive } from '@padel/core/domain/tournaments/setup.ts';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../../ui/layout/List';

export function OrganiserActions({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cancellation = useApiMutation('POST /tournaments/:tournamentId/cancellation');
  const params = { tournamentId: tournament.id };

  function cancelTournament() {
    return cancellation.sendRequest(
      { params },
      {
        title: t('tournaments.cancelTitle'),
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
