import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { PlaceholderScreen } from '../../ui/layout/Screen';
import SignInFlow from '../auth/SignInFlow';
import { TournamentHeading } from './TournamentHeading';

/** What a tournament's link shows before sign-in: the sign-in form, under the tournament's heading. */
export default function TournamentLinkScreen({ tournamentId }: { tournamentId: string }) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /tournaments/:tournamentId/scoreboard', {
    params: { tournamentId },
  });
  if (!query.data && !query.error)
    return <PlaceholderScreen title={t('auth.signIn')} query={query} />;
  return <SignInFlow banner={query.data && <TournamentHeading tournament={query.data} />} />;
}
