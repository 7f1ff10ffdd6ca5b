import type { MatchPreview, MatchSummary } from '@padel/core/contract/matches.ts';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';

/** A seat's share of the court, or that no court is booked. At an external club the app cannot know. */
export function CourtStatus({
  match: { shareTetri, club },
}: {
  match: MatchSummary | MatchPreview;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const unbookedKey =
    club.kind === 'external' ? 'matches.courtByOrganiser' : 'matches.courtNotBooked';
  return (
    <Text variant="caption" color="textMuted">
      {shareTetri !== null && <Text variant="bodyStrong">{`${formatPrice(shareTetri)} `}</Text>}
      {t(shareTetri === null ? unbookedKey : 'matches.each')}
    </Text>
  );
}
