import type { TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { DateTile } from '../../components/DateTile';
import { LevelTerms } from '../../components/LevelRequirement';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { LiveTournamentCard } from './LiveTournamentCard';
import { TournamentCapacity } from './TournamentCapacity';
import { useTournamentText } from './useTournamentText';

export function TournamentCard({ tournament }: { tournament: TournamentSummary }) {
  const navigation = useAppNavigation();
  const { formatDistance, formatPrice } = useFormat();
  const { title, formatLabel, timeLabel } = useTournamentText(tournament);
  const { id, club, status, startsAt, entryFeeTetri } = tournament;
  return (
    <Touchable onPress={() => navigation.navigate('Tournament', { tournamentId: id })}>
      {status === 'running' ? (
        <LiveTournamentCard tournament={tournament} />
      ) : (
        <Card padding={12} gap={8}>
          <Row gap={12} align="flex-start">
            <DateTile date={startsAt} />
            <Stack gap={0} isFlexible>
              <Row align="flex-start">
                <Text variant="heading" numberOfLines={2} isFlexible>
                  {title}
                </Text>
                {entryFeeTetri > 0 && <Text variant="heading">{formatPrice(entryFeeTetri)}</Text>}
              </Row>
              <Text variant="captionStrong">{timeLabel}</Text>
              <LevelTerms lead={tournament.title && formatLabel} requirement={tournament} />
              <Text variant="caption" color="textMuted">
                {joinDetails(club.name, formatDistance(club))}
              </Text>
            </Stack>
          </Row>
          <TournamentCapacity tournament={tournament} />
        </Card>
      )}
    </Touchable>
  );
}
