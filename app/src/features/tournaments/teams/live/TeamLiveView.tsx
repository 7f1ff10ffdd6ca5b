import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { findTeamScoringRestriction } from '@padel/core/domain/tournaments/teams/changeDraw.ts';
import {
  hasTeam,
  isDecided,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/layout/Layout';
import { PrimaryAction } from '../../../../ui/PrimaryAction';
import { Text } from '../../../../ui/Text';
import { LiveScreen } from '../../live/LiveScreen';
import { useRoundControl } from '../../live/useRoundControl';
import { useTournamentText } from '../../useTournamentText';
import { useOwnDrawView } from '../useDrawView';
import { DrawTabs } from './DrawTabs';
import { TeamScoreSheet } from './TeamScoreSheet';

export function TeamLiveView({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { title } = useTournamentText(tournament);
  const view = useOwnDrawView(tournament);
  const { incompleteReason, finishTournament, isFinishing } = useRoundControl(tournament);
  const [editedGame, setEditedGame] = useState<TeamGame>();
  const { draw, viewer, ownGame } = view;
  const { teams, teamGames, gameLength, pointsPerGame } = draw;
  const isRunning = tournament.status === 'running';
  const isComplete = teamGames.every(isDecided);
  const bindGamePress = (game: TeamGame) =>
    findTeamScoringRestriction(draw, game, viewer) ? undefined : () => setEditedGame(game);

  function renderFooter() {
    if (ownGame) {
      return (
        <>
          <Row gap={0} columnGap={8} justify="space-between" isWrapping>
            <Text variant="bodyStrong">
              {joinDetails(t('teams.games.own'), view.formatCourt(ownGame))}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('teams.games.against', { names: view.formatOpponents(ownGame) })}
            </Text>
          </Row>
          <Button
            variant="primary"
            label={t('teams.scores.enter')}
            onPress={() => setEditedGame(ownGame)}
          />
        </>
      );
    }
    if (viewer.isOrganiser && isComplete) {
      return (
        <PrimaryAction
          label={t('tournaments.live.finish')}
          disabledReason={incompleteReason}
          isPending={isFinishing}
          onPress={finishTournament}
        />
      );
    }
    if (!teamGames.some((game) => hasTeam(game, viewer.seed) && !isDecided(game))) return null;
    return (
      <Text variant="caption" color="textMuted" isCentered>
        {t('teams.games.ownWaiting')}
      </Text>
    );
  }
  return (
    <LiveScreen
      tournament={tournament}
      title={title}
      subtitle={joinDetails(
        t('teams.count', { teamCount: teams.length }),
        t(`teams.gameLengths.${gameLength}`, { pointsPerGame }),
      )}
      footer={isRunning && renderFooter()}
    >
      <DrawTabs
        view={view}
        defaultTab={viewer.isOrganiser && isRunning && !isComplete ? 'games' : undefined}
        bindGamePress={bindGamePress}
      />
      {editedGame && (
        <TeamScoreSheet
          tournamentId={tournament.id}
          view={view}
          game={editedGame}
          onClose={() => setEditedGame(undefined)}
        />
      )}
    </LiveScreen>
  );
}
