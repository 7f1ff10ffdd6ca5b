import {
  BRACKET_STAGES,
  isDecided,
  type Stage,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../../../ui/layout/Layout';
import { BracketTree } from '../live/BracketTree';
import type { DrawView } from '../useDrawView';
import { TvFit } from './TvFit';
import { TvTeamGame } from './TvTeamGame';

const COLUMN_GAP = 32;
const MAX_COLUMN_COUNT = 4;
/** The first of several columns has a line per team, and the others a line per player. */
const DENSE_LAYOUT = { width: 560, separator: ', ' };
const SPACIOUS_LAYOUT = { width: 340, separator: '\n' };

/**
 * The bracket from the round of 16 on. While the round of 32 is played, its two halves stand side
 * by side instead, each up to the round of 16.
 */
export function TvBracket({ view, header }: { view: DrawView; header: ReactNode }) {
  const { teamGames } = view.draw;
  const listGames = (stage: Stage | undefined) => teamGames.filter((game) => game.stage === stage);
  const isSplit = !listGames('round_of_32').every(isDecided);
  const stages: Stage[] = isSplit
    ? ['round_of_16', 'round_of_32']
    : BRACKET_STAGES.slice(0, MAX_COLUMN_COUNT).filter((stage) => listGames(stage).length > 0);
  const denseStage = isSplit || stages.length > 2 ? stages.at(-1) : undefined;
  const getLayout = (stage: Stage) => (stage === denseStage ? DENSE_LAYOUT : SPACIOUS_LAYOUT);
  const lastGames = listGames(stages[0]);
  const middleIndex = lastGames.length / 2;
  const halves = isSplit
    ? [lastGames.slice(0, middleIndex), lastGames.slice(middleIndex)]
    : [lastGames];
  const halfWidth = stages.reduce(
    (sum, stage) => sum + getLayout(stage).width + COLUMN_GAP,
    -COLUMN_GAP,
  );
  const laterLiveGames = view.liveGames.filter(
    ({ stage }) => stage !== 'third_place' && !stages.includes(stage),
  );

  const renderCard = (game: TeamGame) => (
    <TvTeamGame key={game.id} {...getLayout(game.stage)} view={view} game={game} />
  );
  const renderGame = (game: TeamGame) => (
    <Stack justify="center" style={{ paddingVertical: 4 }}>
      {renderCard(game)}
    </Stack>
  );
  return (
    <TvFit width={halves.length * (halfWidth + COLUMN_GAP) - COLUMN_GAP}>
      {header}
      <Row gap={COLUMN_GAP} align="flex-start">
        {halves.map((games, index) => (
          <Stack key={index} gap={0} style={{ width: halfWidth }}>
            {games.map((game) => (
              <BracketTree
                key={game.id}
                view={view}
                game={game}
                columnCount={stages.length}
                columnGap={COLUMN_GAP}
                renderGame={renderGame}
              />
            ))}
          </Stack>
        ))}
      </Row>
      {/* Beside a full round of 16, the corner under the final has room for the third-place game. */}
      <Row
        justify="flex-end"
        isWrapping
        style={
          !isSplit &&
          listGames('round_of_16').length === 8 && { position: 'absolute', right: 0, bottom: 0 }
        }
      >
        {(isSplit ? laterLiveGames : listGames('third_place')).map(renderCard)}
      </Row>
    </TvFit>
  );
}
