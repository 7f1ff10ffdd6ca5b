import type { Match, MatchSummary } from '@padel/core/contract/matches.ts';
import { findPlayerSeat, getResultAction, SEAT_INDEXES } from '@padel/core/domain/matches.ts';
import { formatScore } from '@padel/core/domain/matchScore.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSport } from '../../api/account';
import { SmallCourt } from '../../components/Court';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { CourtStatus, MatchTerms } from './MatchTerms';
import { useMatchFormat } from './useMatchFormat';

const STATUS_COLORS = {
  full: 'success',
  played: 'textMuted',
  disputed: 'warning',
  cancelled: 'danger',
} as const;

type MatchCardProps = { match: MatchSummary & Partial<Pick<Match, 'result'>> };

function MatchStatus({ match }: MatchCardProps) {
  const { t } = useTranslation();
  const action = getResultAction(match, useUserId());
  const { status, seats, result } = match;
  if (action === 'report' || action === 'answer')
    return <StatusText color="warning" label={t(`results.actions.${action}`)} />;
  if (status === 'scored') return result && <Text variant="heading">{formatScore(result)}</Text>;
  if (status !== 'open')
    return <StatusText color={STATUS_COLORS[status]} label={t(`matches.statuses.${status}`)} />;
  const freeSeatCount = SEAT_INDEXES.length - seats.length;
  return (
    <StatusText
      color={freeSeatCount === 1 ? 'warning' : 'success'}
      label={t('matches.seatsLeft', { count: freeSeatCount })}
    />
  );
}

export function MatchCard({ match }: MatchCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const { formatSeatName, formatVenue } = useMatchFormat();
  const listedSport = useSport();
  const ownSeat = findPlayerSeat(match.seats, useUserId());
  const names = match.seats.map((seat) =>
    seat === ownSeat ? t('matches.you') : formatSeatName(seat),
  );
  return (
    <Touchable onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      <Card padding={4} gap={4} style={styles.card}>
        <SmallCourt seats={match.seats} isBooked={Boolean(match.bookingId)} />
        <Stack gap={0} isFlexible style={styles.details}>
          <Text variant="heading">{formatDayAndTime(match.startsAt)}</Text>
          <Text variant="caption" color="textMuted">
            {formatVenue(match, listedSport)}
          </Text>
          <MatchTerms match={match} />
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {names.join(', ')}
          </Text>
          <Row gap={0} columnGap={8} justify="space-between" isWrapping style={styles.statusRow}>
            <MatchStatus match={match} />
            <CourtStatus match={match} />
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  details: { paddingHorizontal: 8, paddingVertical: 6 },
  statusRow: { marginTop: 'auto', paddingTop: 4 },
});
