import type { Match, MatchSummary } from '@padel/core/contract/matches.ts';
import { findPlayerSeat, getResultAction, SEAT_INDEXES } from '@padel/core/domain/match.ts';
import { formatScore } from '@padel/core/domain/matchScore.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Badge } from '../../ui/Badge';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { MatchBadges } from './MatchBadges';
import { SeatAvatar, SeatBadge } from './SeatView';
import { useMatchFormat } from './useMatchFormat';

const STATUS_TONES = {
  full: 'success',
  played: 'neutral',
  disputed: 'warning',
  cancelled: 'danger',
} as const;
const FIRST_SEAT_OF_TEAM_B = 2;

type MatchCardProps = { match: MatchSummary & Partial<Pick<Match, 'result'>> };

function StatusBadge({ match }: MatchCardProps) {
  const { t } = useTranslation();
  const action = getResultAction(match, useUserId());
  const { status, seats, result } = match;
  if (action === 'report' || action === 'answer')
    return <Badge tone="warning" label={t(`results.actions.${action}`)} />;
  if (status === 'scored') return result && <Badge tone="neutral" label={formatScore(result)} />;
  if (status === 'open')
    return (
      <Badge
        tone="success"
        label={t('matches.seatsLeft', { count: SEAT_INDEXES.length - seats.length })}
      />
    );
  return <Badge tone={STATUS_TONES[status]} label={t(`matches.statuses.${status}`)} />;
}

export function MatchCard({ match }: MatchCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const { formatSeatName, formatVenue } = useMatchFormat();
  const ownSeat = findPlayerSeat(match.seats, useUserId());
  return (
    <Touchable onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      <Card padding={12}>
        <Stack gap={2}>
          <Row gap={4} justify="space-between" isWrapping>
            <Text variant="heading">{formatDayAndTime(match.startsAt)}</Text>
            <StatusBadge match={match} />
          </Row>
          <Text variant="caption" color="textMuted">
            {formatVenue(match)}
          </Text>
        </Stack>
        <Row gap={0} align="stretch">
          {SEAT_INDEXES.map((index) => {
            const seat = match.seats.find(({ seatIndex }) => seatIndex === index);
            return (
              <Stack
                key={index}
                gap={2}
                align="center"
                isFlexible
                style={index === FIRST_SEAT_OF_TEAM_B && styles.teamDivider}
              >
                <SeatAvatar seat={seat} size={40} outlineColor="textMuted" />
                {seat && (
                  <Text variant={seat === ownSeat ? 'captionStrong' : 'caption'} numberOfLines={1}>
                    {seat === ownSeat ? t('matches.you') : formatSeatName(seat)}
                  </Text>
                )}
                {seat?.userId ? <SeatBadge seat={seat} /> : null}
              </Stack>
            );
          })}
        </Row>
        <MatchBadges match={match} />
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  teamDivider: { borderLeftWidth: 1, borderColor: colors.border },
}));
