import { computeShownDelta } from '@padel/core/domain/ratings.ts';
import { formatRating } from '@padel/core/i18n/format.ts';
import { Text } from '../../ui/Text';

type RatingTransition = Readonly<{ beforeMilli: number; afterMilli: number }>;

export function formatRatingDelta(deltaMilli: number, fractionDigits = 2): string {
  const magnitude = (Math.abs(deltaMilli) / 1000).toFixed(fractionDigits);
  if (deltaMilli === 0) return magnitude;
  return `${deltaMilli > 0 ? '+' : '−'}${magnitude}`;
}

export function formatRatingTransition({ beforeMilli, afterMilli }: RatingTransition): string {
  return `${formatRating(beforeMilli)} → ${formatRating(afterMilli)}`;
}

export function RatingDelta({ change }: { change: RatingTransition }) {
  const deltaMilli = computeShownDelta(change);
  const signColor = deltaMilli > 0 ? 'success' : 'danger';
  return (
    <Text variant="bodyStrong" color={deltaMilli === 0 ? 'textMuted' : signColor}>
      {formatRatingDelta(deltaMilli)}
    </Text>
  );
}
