import type { Match } from '@padel/core/contract/matches.ts';
import { findPlayerSeat, listFreeSeatIndexes, SEAT_INDEXES } from '@padel/core/domain/matches.ts';
import { previewRatingDeltas } from '@padel/core/domain/ratings.ts';
import { useTranslation } from 'react-i18next';
import { useOwnRating } from '../../components/useOwnRating';
import { useUserId } from '../../state/session';
import { Card } from '../../ui/layout/Layout';
import { DetailRow } from '../../ui/layout/List';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { formatRatingDelta } from '../ratings/RatingDelta';

/** The viewer's share of the price, and their possible rating change on their own or the first free seat. */
export function MatchPreview({ match: { seats, court, sport, matchType } }: { match: Match }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const rating = useOwnRating(sport);
  const ownSeat = findPlayerSeat(seats, useUserId());
  const seatIndex = ownSeat?.seatIndex ?? listFreeSeatIndexes(seats)[0];
  if (seatIndex === undefined) return null;

  const otherSeats = seats.filter((seat) => seat !== ownSeat);
  const deltasMilli =
    rating && matchType === 'competitive'
      ? previewRatingDeltas(rating, seatIndex, otherSeats)
      : undefined;
  const isEstimate = otherSeats.length < SEAT_INDEXES.length - 1;

  function formatRange(range: readonly number[]): string {
    const [from = '', to] = range.map((deltaMilli) => formatRatingDelta(deltaMilli));
    return from === to ? from : t('matches.deltaRange', { from, to });
  }
  return (
    <Card gap={8}>
      {court && (
        <DetailRow
          label={t('matches.courtShare')}
          value={formatPrice(Math.ceil(court.priceTetri / SEAT_INDEXES.length))}
        />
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
    </Card>
  );
}
