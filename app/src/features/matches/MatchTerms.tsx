import type { MatchSummary } from '@padel/core/contract/matches.ts';
import { isUpcomingStatus } from '@padel/core/domain/matches.ts';
import { useTranslation } from 'react-i18next';
import { LevelTerms } from '../../components/LevelRequirement';
import { Text } from '../../ui/Text';

/** The match type and the levels that may join. */
export function MatchTerms({ match }: { match: MatchSummary }) {
  const { t } = useTranslation();
  return <LevelTerms lead={t(`matches.types.${match.matchType}`)} requirement={match} />;
}

/** The app cannot know whether a court of an external club is booked. */
export function CourtStatus({ match: { status, bookingId, club } }: { match: MatchSummary }) {
  const { t } = useTranslation();
  if (!isUpcomingStatus(status)) return null;
  const unbookedKey =
    club.kind === 'external' ? 'matches.courtByOrganiser' : 'matches.courtNotBooked';
  return (
    <Text variant="caption" color="textMuted">
      {t(bookingId ? 'matches.courtBooked' : unbookedKey)}
    </Text>
  );
}
