import type { Match } from '@padel/core/contract/matchViews.ts';
import { findPlayerSeat } from '@padel/core/domain/matches.ts';
import { hasGuest, listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { previewRatingDeltas } from '@padel/core/domain/ratings.ts';
import { useTranslation } from 'react-i18next';
import { useOwnRating } from '../../components/useOwnRating';
import { useUserId } from '../../state/session';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { formatRatingDelta } from '../ratings/RatingDelta';

/** The price of a free seat, and the viewer's possible rating change on their own or the first free seat. */
export function MatchForecast({ match }: { match: Match }) {
  const { seats, seatCount, shareTetri, sport } = match;
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const rating = useOwnRating(sport);
  const ownSeat = findPlayerSeat(seats, useUserId());
  const seatIndex = ownSeat?.seatIndex ?? listFreeSeatIndexes(match)[0];
  if (seatIndex === undefined) return null;

  const otherSeats = seats.filter((seat) => seat !== ownSeat);
  const isCompetitive = match.matchType === 'competitive';
  const deltasMilli =
    rating && isCompetitive && !hasGuest(match)
      ? previewRatingDeltas(rating, seatIndex, otherSeats, seatCount)
      : undefined;
  const isEstimate = otherSeats.length < seatCount - 1;

  function formatRange(range: readonly number[]): string {
    const [from = '', to] = range.map((deltaMilli) => formatRatingDelta(deltaMilli));
    return from === to ? from : t('matches.deltaRange', { from, to });
  }
  return (
    <Card gap={8}>
      {shareTetri !== null && !ownSeat && (
        <DetailRow label={t('matches.courtShare')} value={formatPrice(shareTetri)} />
      )}
      {deltasMilli && (
        <>
          <DetailRow
            label={t('matches.ifYouWin')}
            value={formatRange(deltasMilli.win)}
            color="success"
          />
          <DetailRow
            label={t('matches.ifYouLose')}
            value={formatRange(deltasMilli.loss)}
            color="danger"
          />
        </>
      )}
      {!deltasMilli && (
        <DetailRow
          label={t('matches.yourRating')}
          value={t(rating ? 'matches.ratingUnaffected' : 'matches.ratingMissing')}
        />
      )}
      {deltasMilli && isEstimate && (
        <Text variant="caption" color="textMuted">
          {t('matches.previewEstimate')}
        </Text>
      )}
      {isCompetitive && hasGuest(match) && (
        <Text variant="caption" color="textMuted">
          {t('matches.guestUnrated')}
        </Text>
      )}
    </Card>
  );
}
