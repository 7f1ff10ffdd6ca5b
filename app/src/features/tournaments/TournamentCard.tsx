import type { TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useApiQuery } from '../../api/useApiQuery';
import { DateTile } from '../../components/DateTile';
import { LevelTerms } from '../../components/LevelRequirement';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { AvatarStack } from '../../ui/AvatarStack';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { getFormatComponents } from './formatComponents';
import { TournamentCapacity } from './TournamentCapacity';
import { useTournamentText } from './useTournamentText';

function LiveTournamentCard({ tournament }: { tournament: TournamentSummary }) {
  const { id: tournamentId, ownRole } = tournament;
  const { LiveCard } = getFormatComponents(tournament);
  const { data } = useApiQuery(
    'GET /tournaments/:tournamentId',
    { params: { tournamentId } },
    ownRole ? {} : { channels: [] },
  );
  return <LiveCard tournament={tournament} details={data} />;
}

export function TournamentCard({ tournament }: { tournament: TournamentSummary }) {
  const navigation = useAppNavigation();
  const { formatDistance, formatPrice } = useFormat();
  const { title, formatLabel, timeLabel } = useTournamentText(tournament);
  const { id, club, status, startsAt, entryFeeTetri, firstPlayers, entryCount } = tournament;
  const hasAvatars = !useIsCompact() && firstPlayers.length > 0;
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
          <Row gap={12}>
            {hasAvatars && <AvatarStack people={firstPlayers} size={32} totalCount={entryCount} />}
            <Stack isFlexible>
              <TournamentCapacity tournament={tournament} />
            </Stack>
          </Row>
        </Card>
      )}
    </Touchable>
  );
}
