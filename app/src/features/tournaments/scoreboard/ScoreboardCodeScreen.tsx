import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { PlaceholderScreen } from '../../../ui/layout/Screen';
import { ScoreboardScreen } from './ScoreboardScreen';

export function ScoreboardCodeScreen({ code }: ScreenProps<'ScoreboardCode'>) {
  const { t } = useTranslation();
  const query = useApiQuery('GET /scoreboard-codes/:code', { params: { code } });
  if (!query.data)
    return <PlaceholderScreen title={t('tournaments.scoreboard.title')} query={query} />;
  return <ScoreboardScreen tournamentId={query.data.tournamentId} />;
}
