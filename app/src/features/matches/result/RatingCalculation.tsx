import { getTeamIndex } from '@padel/core/domain/matches.ts';
import {
  computeSetDifference,
  type MatchScore,
  orientScore,
} from '@padel/core/domain/matchScore.ts';
import {
  computeTeamRatings,
  computeUpdateTerms,
  ESTABLISHED_RELIABILITY,
  PROVISIONAL_K_FACTOR_MILLI,
  type RatingChange,
} from '@padel/core/domain/ratings.ts';
import { MAX_UNVERIFIED_RATING_MILLI } from '@padel/core/domain/ratingScale.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { Stack } from '../../../ui/layout/Layout';
import { DetailRow } from '../../../ui/layout/List';
import { Text } from '../../../ui/Text';
import { RADIUS, useColors } from '../../../ui/theme';
import { formatRatingDelta } from '../../ratings/RatingDelta';

type RatingCalculationProps = {
  seatIndex: number;
  change: RatingChange;
  /** The rating of each seat before the match. */
  ratingsMilli: readonly number[];
  score: MatchScore;
};

export function RatingCalculation({
  seatIndex,
  change,
  ratingsMilli,
  score,
}: RatingCalculationProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { beforeMilli, afterMilli, kFactorMilli, expectedScore } = change;
  const setDifference = computeSetDifference(orientScore(score, getTeamIndex(seatIndex)));
  const { teamRatingMilli, opponentRatingMilli } = computeTeamRatings(ratingsMilli, seatIndex);
  const { actualScore, marginFactor, deltaMilli } = computeUpdateTerms(change, setDifference);
  const kFactor = formatRating(kFactorMilli);
  const isProvisional = kFactorMilli === PROVISIONAL_K_FACTOR_MILLI;
  const isClamped = Math.round(beforeMilli + deltaMilli) !== afterMilli;
  return (
    <Stack
      gap={8}
      padding={12}
      style={{ backgroundColor: colors.background, borderRadius: RADIUS.control }}
    >
      <DetailRow label={t('explanation.teamRating')} value={formatRating(teamRatingMilli)} />
      <DetailRow
        label={t('explanation.opponentRating')}
        value={formatRating(opponentRatingMilli)}
      />
      <DetailRow
        label={t('explanation.winChance')}
        value={`${(expectedScore * 100).toFixed(1)}%`}
      />
      <DetailRow
        label={t(actualScore ? 'explanation.wonBy' : 'explanation.lostBy', {
          count: Math.abs(setDifference),
        })}
        value={`× ${marginFactor}`}
      />
      <DetailRow label={t('explanation.kFactor')} value={kFactor} />
      <Text variant="caption" color="textMuted">
        {t(isProvisional ? 'explanation.provisional' : 'explanation.established', {
          percent: ESTABLISHED_RELIABILITY,
        })}
      </Text>
      <Text variant="captionStrong" isCentered>
        {`${kFactor} × (${actualScore} − ${expectedScore.toFixed(3)}) × ${marginFactor} = ${formatRatingDelta(Math.round(deltaMilli), 3)}`}
      </Text>
      {isClamped && (
        <Notice
          message={t(
            afterMilli === MAX_UNVERIFIED_RATING_MILLI
              ? 'players.unverifiedCap'
              : 'explanation.scaleLimit',
          )}
        />
      )}
    </Stack>
  );
}
