import type { TournamentResult } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/useApiList';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { useFormat } from '../../ui/useFormat';
import { useTournamentText } from './useTournamentText';

const PAGE_SIZE = 5;

function ResultRow({ result }: { result: TournamentResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const { title, formatTotal } = useTournamentText(result);
  const { id, startsAt, rank, entryCount } = result;
  return (
    <ListRow
      label={title}
      description={joinDetails(formatDate(startsAt, 'dayMonth'), formatTotal(result))}
      isStrong
      trailing={
        <Badge
          {...(rank === 1 && { tone: 'accent', icon: Trophy })}
          label={t('tournaments.rank', { rank, entryCount })}
        />
      }
      onPress={() => navigation.push('Tournament', { tournamentId: id })}
    />
  );
}

export function TournamentResultsSection({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useApiList('GET /players/:userId/tournament-results', {
    params: { userId },
    query: { limit: PAGE_SIZE },
  });
  const { data } = query;
  if (!data?.items.length) return null;
  return (
    <Section title={t('tournaments.results')}>
      <ListCard>
        {data.items.map((result) => (
          <ResultRow key={result.id} result={result} />
        ))}
        <ShowMoreButton query={query} />
      </ListCard>
    </Section>
  );
}
