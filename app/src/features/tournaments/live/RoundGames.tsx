import type { Tournament, TournamentGame } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound, listPlayers } from '@padel/core/domain/tournaments/games.ts';
import { findScoringRestriction } from '@padel/core/domain/tournaments/scoring.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/feedback/Notice';
import { Chip } from '../../../ui/fields/Chip';
import { ScrollRow, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useQueuedScores } from '../scoreQueue';
import { useEntryNames } from '../useEntryNames';
import { useViewer } from '../useViewer';
import { GameCard } from './GameCard';
import { ScoreSheet } from './ScoreSheet';
import type { Side } from './TeamRow';

const CHIP_PITCH = MIN_TOUCH_SIZE + 8;

type RoundPickerProps = { roundCount: number; value: number; onChange: (value: number) => void };

function RoundPicker({ roundCount, value, onChange }: RoundPickerProps) {
  const { t } = useTranslation();
  const roundNumbers = Array.from({ length: roundCount }, (_, index) => index + 1);
  return (
    <ScrollRow
      role="radiogroup"
      aria-label={t('tournaments.rounds')}
      initialOffset={(value - 3) * CHIP_PITCH}
    >
      {roundNumbers.map((roundNumber) => (
        <Chip
          key={roundNumber}
          role="radio"
          label={
            roundNumber === value ? t('tournaments.round', { roundNumber }) : String(roundNumber)
          }
          isSelected={roundNumber === value}
          onPress={() => onChange(roundNumber)}
        />
      ))}
    </ScrollRow>
  );
}

/** One round's games, the viewer's first. A new round replaces whichever round was selected. */
export function RoundGames({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const viewer = useViewer(tournament);
  const { formatByes } = useEntryNames(tournament);
  const { pendingScores } = useQueuedScores(tournament.id);
  const { currentRound, status } = tournament;
  const [selection, setSelection] = useState({ currentRound, roundNumber: currentRound });
  const [editTarget, setEditTarget] = useState<{ game: TournamentGame; side: Side }>();

  const roundNumber =
    selection.currentRound === currentRound ? selection.roundNumber : currentRound;
  const isOwnGame = (game: TournamentGame) => listPlayers(game).includes(viewer.entryId ?? '');
  const games = filterByRound(tournament.games, roundNumber).sort(
    (first, second) => Number(isOwnGame(second)) - Number(isOwnGame(first)),
  );
  const byesText = formatByes(roundNumber);
  return (
    <Stack>
      {currentRound > 1 && (
        <RoundPicker
          roundCount={currentRound}
          value={roundNumber}
          onChange={(value) => setSelection({ currentRound, roundNumber: value })}
        />
      )}
      {status === 'running' && viewer.entryId && !games.some(isOwnGame) ? (
        <Notice title={t('tournaments.live.ownBye')} />
      ) : null}
      {games.map((storedGame) => {
        const pendingScore = pendingScores.findLast(
          ({ params }) => params.gameId === storedGame.id,
        );
        const game = { ...storedGame, ...pendingScore?.body };
        const canScore = !findScoringRestriction(tournament, game, viewer);
        return (
          <GameCard
            key={game.id}
            scoreboard={tournament}
            game={game}
            isOwn={isOwnGame(game)}
            isPending={Boolean(pendingScore)}
            onEdit={canScore ? (side) => setEditTarget({ game, side }) : undefined}
          />
        );
      })}
      {byesText ? <Text color="textMuted">{byesText}</Text> : null}
      {editTarget && tournament.games.some(({ id }) => id === editTarget.game.id) && (
        <ScoreSheet
          {...editTarget}
          tournament={tournament}
          onClose={() => setEditTarget(undefined)}
        />
      )}
    </Stack>
  );
}
