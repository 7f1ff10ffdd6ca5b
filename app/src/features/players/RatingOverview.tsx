import type { PlayerProfile } from '@padel/core/contract/players.ts';
import type { Rating } from '@padel/core/contract/profiles.ts';
import { MAX_UNVERIFIED_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/feedback/Notice';
import { Stack } from '../../ui/layout/Layout';
import { RatingCard } from '../ratings/RatingCard';
import { RatingChart } from '../ratings/RatingChart';
import { useCityName } from './useCityName';

export function RatingOverview({ profile, rating }: { profile: PlayerProfile; rating: Rating }) {
  const { t } = useTranslation();
  const { cityId, cityRank } = profile;
  const cityName = useCityName(cityId);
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
    </Stack>
  );
}
