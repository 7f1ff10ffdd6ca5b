import type { MatchSummary } from '@padel/core/contract/matchViews.ts';
import { useTranslation } from 'react-i18next';
import { DirectionsRow } from '../../components/DirectionsRow';
import { ListCard } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { MatchCover } from './MatchCover';
import { CourtView } from './seats/CourtView';

/** Shows an item of the city's cached match list, whose details cannot be loaded. */
export function CachedMatchScreen({ match }: { match: MatchSummary }) {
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
