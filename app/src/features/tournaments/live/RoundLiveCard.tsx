import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound, listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../ui/Avatar';
import { Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/theme';
import { useEntryNames } from '../useEntryNames';
import { getCourtName, useTournamentText } from '../useTournamentText';
import { useViewer } from '../useViewer';
import { LiveCardFrame, type LiveCardProps } from './LiveCardFrame';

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

function useProgress(tournament: LiveCardProps['tournament'] | Tournament) {
  const { statusLabel: label } = useTournamentText(tournament);
  return { label, value: tournament.currentRound, max: tournament.roundCount };
}

function DetailedCard({ tournament, details }: LiveCardProps & { details: Tournament }) {
  const { t } = useTranslation();
  const progress = useProgress(details);
  const { entryId = '' } = useViewer(details);
  const { formatEntries } = useEntryNames(details);
  const { games, currentRound } = details;
  const game = filterByRound(games, currentRound).find((candidate) =>
    listPlayers(candidate).includes(entryId),
  );
  const partnerIds = [game?.teamA, game?.teamB]
    .find((team) => team?.includes(entryId))
    ?.filter((id) => id !== entryId);
  const ownGameText =
    game &&
    t('tournaments.live.ownCourt', {
      courtName: getCourtName(details, game),
      partnerName: formatEntries(partnerIds ?? [], currentRound),
    });
  return (
    <LiveCardFrame tournament={tournament} progress={progress} ownGameText={ownGameText}>
      <Leaders tournament={details} />
    </LiveCardFrame>
  );
}

export function RoundLiveCard({ tournament, details }: LiveCardProps) {
  const progress = useProgress(tournament);
  if (!details) return <LiveCardFrame tournament={tournament} progress={progress} />;
  return <DetailedCard tournament={tournament} details={details} />;
}
