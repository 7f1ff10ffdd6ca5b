import type { MatchSummary } from '@padel/core/contract/matchViews.ts';
import { useTranslation } from 'react-i18next';
import { DirectionsRow } from '../../components/DirectionsRow';
import { ListCard } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { CourtView } from './CourtView';
import { MatchCover } from './MatchCover';

/** Shows an item of the city's stored match list, whose details cannot be loaded. */
export function StoredMatchScreen({ match }: { match: MatchSummary }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('matches.match')}
      cover={
        <MatchCover match={match}>
          <CourtView match={match} />
        </MatchCover>
      }
    >
      <ListCard>
        <DirectionsRow club={match.club} />
      </ListCard>
    </Screen>
  );
}
