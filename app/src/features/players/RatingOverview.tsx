import type { PlayerProfile } from '@padel/core/contract/players.ts';
import type { Rating } from '@padel/core/contract/profiles.ts';
import { RANKING_MIN_MATCH_COUNT, RANKING_PERIOD_DAYS } from '@padel/core/domain/ranking.ts';
import { MAX_UNVERIFIED_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Stack } from '../../ui/Layout';
import { ListCard, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { RatingCard } from '../profiles/RatingCard';
import { RatingChart } from './RatingChart';
import { useCityName } from './useCityName';

export function RatingOverview({ profile, rating }: { profile: PlayerProfile; rating: Rating }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: userId, cityId, sport, cityRank, missingMatchCount } = profile;
  const cityName = useCityName(cityId);
  const rankRequirement = t('players.missingMatches', {
    count: missingMatchCount,
    minMatchCount: RANKING_MIN_MATCH_COUNT,
    days: RANKING_PERIOD_DAYS,
  });
  return (
    <Stack gap={8}>
      <RatingCard
        rating={rating}
        rankText={
          cityRank ? joinDetails(t('players.rank', { rank: cityRank }), cityName) : undefined
        }
      >
        <RatingChart series={profile.ratingSeries} />
      </RatingCard>
      {!rating.isVerified && rating.ratingMilli >= MAX_UNVERIFIED_RATING_MILLI && (
        <Notice message={t('players.unverifiedCap')} />
      )}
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
      </ListCard>
    </Stack>
  );
}
