import type { PlayerProfile } from '@padel/core/contract/players.ts';
import type { Rating } from '@padel/core/contract/profiles.ts';
import { MAX_UNVERIFIED_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useSportChoice } from '../../components/fields/choices';
import { Notice } from '../../ui/feedback/Notice';
import { Tabs } from '../../ui/fields/Tabs';
import { Stack } from '../../ui/layout/Layout';
import { RatingCard } from '../ratings/RatingCard';
import { RatingChart } from '../ratings/RatingChart';
import { useCityName } from './useCityName';

type RatingOverviewProps = {
  sport: Sport;
  onSportChange: (sport: Sport) => void;
  rating: Rating | null | undefined;
  /** Adds the chart and the rank once it has loaded. */
  profile: PlayerProfile | undefined;
};

export function RatingOverview({ sport, onSportChange, rating, profile }: RatingOverviewProps) {
  const { t } = useTranslation();
  const sportChoice = useSportChoice();
  const cityName = useCityName(profile?.cityId);
  const rank = profile?.cityRank;
  const record = profile?.record;
  const winRate = record?.matchCount
    ? {
        value: `${Math.round((100 * record.winCount) / record.matchCount)}%`,
        label: t('players.winRate', record),
      }
    : undefined;
  return (
    <Stack gap={8}>
      <RatingCard
        rating={rating}
        header={<Tabs {...sportChoice} value={sport} onChange={onSportChange} />}
        chart={profile && <RatingChart series={profile.ratingSeries} />}
        winRate={winRate}
        rank={
          rank && cityName ? { value: t('players.rank', { rank }), label: cityName } : undefined
        }
      />
      {rating && !rating.isVerified && rating.ratingMilli >= MAX_UNVERIFIED_RATING_MILLI && (
        <Notice message={t('players.unverifiedCap')} />
      )}
    </Stack>
  );
}
