import type { Tournament, TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound, listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiQuery } from '../../api/useApiQuery';
import { Avatar } from '../../ui/Avatar';
import { CapacityBar } from '../../ui/CapacityBar';
import { Icon } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { PaletteContext, useColors, useIsCompact } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { useEntryNames } from './useEntryNames';
import { getCourtName, useTournamentText } from './useTournamentText';
import { useViewer } from './useViewer';

const MAX_SEGMENT_COUNT = 12;
const LEADER_NAME_LENGTH = 14;

function Leaders({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatPlayer } = useEntryNames(tournament, LEADER_NAME_LENGTH);
  const { standings, entries } = tournament;
  const leaders = standings.slice(0, useIsCompact() ? 2 : 3).filter(({ points }) => points > 0);
  if (leaders.length === 0) return null;
  return (
    <Row>
      {leaders.map(({ entryId, rank, points }) => {
        const entry = entries.find(({ id }) => id === entryId);
        return (
          entry && (
            <Row key={entryId} isFlexible>
              <Avatar user={entry} size={32} />
              <Stack gap={0} isFlexible>
                <Text
                  variant="captionStrong"
                  numberOfLines={1}
                >{`${rank}. ${formatPlayer(entry)}`}</Text>
                <Text variant="caption" color="textMuted">
                  {t('tournaments.pointCount', { count: points })}
                </Text>
              </Stack>
            </Row>
          )
        );
      })}
    </Row>
  );
}

/** Renders nothing unless the viewer plays in `roundNumber`. */
function OwnGameBanner({
  tournament,
  roundNumber,
}: {
  tournament: Tournament;
  roundNumber: number;
}) {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { entryId = '' } = useViewer(tournament);
  const { formatEntries } = useEntryNames(tournament);
  const game = filterByRound(tournament.games, roundNumber).find((candidate) =>
    listPlayers(candidate).includes(entryId),
  );
  if (!game) return null;
  const partnerIds = (game.teamA.includes(entryId) ? game.teamA : game.teamB).filter(
    (id) => id !== entryId,
  );
  return (
    <Row padding={12} style={{ backgroundColor: accent, paddingLeft: 16 }}>
      <Text variant="bodyStrong" color="onAccent" isFlexible>
        {t('tournaments.live.ownCourt', {
          courtName: getCourtName(tournament, game),
          partnerName: formatEntries(partnerIds, roundNumber),
        })}
      </Text>
      <Icon icon={ChevronRight} color="onAccent" />
    </Row>
  );
}

export function LiveTournamentCard({ tournament }: { tournament: TournamentSummary }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { id: tournamentId, club, ownRole } = tournament;
  const details = useApiQuery(
    'GET /tournaments/:tournamentId',
    { params: { tournamentId } },
    { channel: ownRole ? `tournament:${tournamentId}` : undefined },
  ).data;
  const { currentRound, roundCount } = details ?? tournament;
  const { title, formatLabel, statusLabel } = useTournamentText(details ?? tournament);
  return (
    <PaletteContext value="ink">
      <Card padding={0} gap={0} style={styles.card}>
        <Stack gap={8} padding={16}>
          <Row isWrapping>
            <StatusText icon={Radio} color="accent" label={t('tournaments.live.now')} />
            <Text variant="caption">{statusLabel}</Text>
            <View style={styles.rounds}>
              <CapacityBar
                value={currentRound}
                max={roundCount}
                isSegmented={roundCount <= MAX_SEGMENT_COUNT}
              />
            </View>
          </Row>
          <Stack gap={0}>
            <Text variant="title" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(
                ownRole === 'organiser' && t('tournaments.roles.organiser'),
                tournament.title && formatLabel,
                club.name,
                formatDistance(club),
              )}
            </Text>
          </Stack>
          {details && <Leaders tournament={details} />}
        </Stack>
        {details && <OwnGameBanner tournament={details} roundNumber={currentRound} />}
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0 },
  rounds: { flexGrow: 1, flexBasis: 96 },
});
