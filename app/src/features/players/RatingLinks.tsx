import type { PlayerProfile } from '@padel/core/contract/players.ts';
import { RANKING_MIN_MATCH_COUNT, RANKING_PERIOD_DAYS } from '@padel/core/domain/ranking.ts';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { ListCard, ListRow } from '../../ui/layout/List';

/** The rows for the city ranking and the rating history. `children` are further rows. */
export function RatingLinks({
  profile,
  children,
}: {
  profile: PlayerProfile;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: userId, cityId, sport, missingMatchCount } = profile;
  const rankRequirement = t('players.missingMatches', {
    count: missingMatchCount,
    minMatchCount: RANKING_MIN_MATCH_COUNT,
    days: RANKING_PERIOD_DAYS,
  });
  return (
    <ListCard>
      {cityId ? (
        <ListRow
          icon={ListOrdered}
          label={t('players.ranking')}
          description={missingMatchCount > 0 ? rankRequirement : undefined}
          onPress={() => navigation.navigate('CityRanking', { cityId, sport })}
        />
      ) : null}
      <ListRow
        icon={ChartLine}
        label={t('players.history')}
        onPress={() => navigation.navigate('RatingHistory', { userId, sport })}
      />
      {children}
    </ListCard>
  );
}
