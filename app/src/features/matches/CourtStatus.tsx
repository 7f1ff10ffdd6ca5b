import type { MatchPreview, MatchSummary } from '@padel/core/contract/matchViews.ts';
import { formatMissingCourt } from '@padel/core/i18n/eventTexts.ts';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

/** A seat's share of the court, or that no court is booked. */
export function CourtStatus({
  match: { shareTetri, club },
}: {
  match: MatchSummary | MatchPreview;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Text variant="caption" color="textMuted">
      {shareTetri !== null && <Text variant="bodyStrong">{`${formatPrice(shareTetri)} `}</Text>}
      {shareTetri === null ? formatMissingCourt(t, club) : t('matches.each')}
    </Text>
  );
}
