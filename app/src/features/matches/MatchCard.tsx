import type { Match, MatchSummary } from '@padel/core/contract/matchViews.ts';
import { getResultAction } from '@padel/core/domain/matches.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSport } from '../../api/account';
import { SmallCourt } from '../../components/Court';
import { LevelTerms } from '../../components/LevelRequirement';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { CourtStatus } from './CourtStatus';
import { joinNames, useSeatNames } from './useSeatNames';

const STATUS_COLORS = {
  full: 'success',
  played: 'textMuted',
  disputed: 'warning',
  cancelled: 'danger',
} as const;

type MatchCardProps = { match: MatchSummary & Partial<Match> };

function MatchStatus({ match }: MatchCardProps) {
  const { t } = useTranslation();
  const action = getResultAction(match, useUserId());
  const { status, seats, seatCount, result } = match;
  const { formatResult } = useSeatNames(seats);
  if (action === 'report' || action === 'answer')
    return <StatusText color="warning" label={t(`results.actions.${action}`)} />;
  if (status === 'scored') return result && <Text variant="heading">{formatResult(result)}</Text>;
  if (status === 'full' && (match.isInvited || match.hasSeatSubscription))
    return <StatusText color="primary" label={t('invitations.waiting')} />;
  if (match.isInvited) return <StatusText color="primary" label={t('invitations.received')} />;
  if (match.cancellationReason === 'not_filled')
    return <StatusText color="textMuted" label={t('matches.statuses.unfilled')} />;
  if (status !== 'open')
    return <StatusText color={STATUS_COLORS[status]} label={t(`matches.statuses.${status}`)} />;
  const freeSeatCount = seatCount - seats.length;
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
  const { formatDayAndTime, formatDistance, formatDuration } = useFormat();
  const { club, sport, status, seats } = match;
  const { getShortName } = useSeatNames(seats);
  const listedSport = useSport();
  const userId = useUserId();
  const names = seats.map((seat) =>
    seat.userId === userId ? t('matches.you') : getShortName(seat),
  );
  return (
    <Touchable onPress={() => navigation.navigate('Match', { matchId: match.id })}>
      <Card padding={4} gap={4} style={styles.card}>
        <SmallCourt match={match} />
        <Stack gap={0} isFlexible style={styles.details}>
          <Text variant="heading">{formatDayAndTime(match.startsAt)}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              club.name,
              formatDistance(club),
              sport !== listedSport && t(`sports.${sport}`),
              formatDuration(match.durationMinutes),
            )}
          </Text>
          <LevelTerms
            lead={joinDetails(
              t(`matches.types.${match.matchType}`),
              match.seatCount === 2 && t('matches.formatOf2'),
            )}
            requirement={match}
          />
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {joinNames(names)}
          </Text>
          {match.visibility === 'private' && (
            <StatusText color="textMuted" icon={Lock} label={t('matches.visibilities.private')} />
          )}
          <Row gap={0} columnGap={8} justify="space-between" isWrapping style={styles.statusRow}>
            <MatchStatus match={match} />
            {(status === 'open' || status === 'full') && <CourtStatus match={match} />}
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
