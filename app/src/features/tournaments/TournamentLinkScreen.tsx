import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { PlaceholderScreen } from '../../ui/layout/Screen';
import { TournamentHeading } from './TournamentHeading';

type LinkScreenProps = { tournamentId: string; renderSignIn: (banner: ReactNode) => ReactNode };

/** What a tournament's link shows before sign-in: the sign-in form, under the tournament's heading. */
export function TournamentLinkScreen({ tournamentId, renderSignIn }: LinkScreenProps) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /tournaments/:tournamentId/scoreboard', {
    params: { tournamentId },
  });
  if (!query.data && !query.error)
    return <PlaceholderScreen title={t('auth.signIn')} query={query} />;
  return renderSignIn(query.data && <TournamentHeading tournament={query.data} />);
}
