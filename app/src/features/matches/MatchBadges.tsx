import type { MatchSummary } from '@padel/core/contract/matches.ts';
import { isUpcomingStatus } from '@padel/core/domain/match.ts';
import { useTranslation } from 'react-i18next';
import { LevelBadges } from '../../components/LevelRequirement';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout/Layout';

/** The app cannot know whether a court of an external club is booked. */
function CourtBadge({ match: { bookingId, club } }: { match: MatchSummary }) {
  const { t } = useTranslation();
  if (bookingId) return <Badge tone="success" label={t('matches.courtBooked')} />;
  if (club.kind === 'external')
    return <Badge tone="neutral" label={t('matches.courtByOrganiser')} />;
  return <Badge tone="warning" label={t('matches.courtNotBooked')} />;
}

export function MatchBadges({ match }: { match: MatchSummary }) {
  const { t } = useTranslation();
  return (
    <Row gap={4} isWrapping>
      <Badge label={t(`matches.types.${match.matchType}`)} />
      <LevelBadges requirement={match} />
      {isUpcomingStatus(match.status) && <CourtBadge match={match} />}
    </Row>
  );
}
