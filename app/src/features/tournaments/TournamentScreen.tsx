import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { ItemPlaceholderScreen } from '../../components/agenda/ItemPlaceholderScreen';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { DetailsView } from './details/DetailsView';
import { getFormatComponents } from './formatComponents';

/** Both views are in one bundle, so neither needs a download during a tournament. */
export default function TournamentScreen({
  tournamentId,
  section,
  team,
}: ScreenProps<'Tournament'>) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /tournaments/:tournamentId', { params: { tournamentId } });
  const tournament = query.data;
  if (!tournament)
    return (
      <ItemPlaceholderScreen id={tournamentId} title={t('tournaments.tournament')} query={query} />
    );
  const { LiveView } = getFormatComponents(tournament);
  const hasGames = tournament.status === 'running' || tournament.status === 'finished';
  return hasGames && section !== 'details' ? (
    <LiveView tournament={tournament} />
  ) : (
    <DetailsView tournament={tournament} linkedTeamId={team} />
  );
}
