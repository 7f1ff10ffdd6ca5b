import { listPreviousGames } from '@padel/core/domain/tournaments/teams/bracket.ts';
import { findWinnerSeed, type TeamGame } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../../../../ui/layout/Layout';
import { useColors } from '../../../../ui/theme';
import type { DrawView } from '../useDrawView';

export const LINE_WIDTH = 2;

type BracketTreeProps = {
  view: DrawView;
  game: TeamGame;
  /** How many stages are shown, that of `game` included. */
  columnCount: number;
  columnGap: number;
  /** The result is stretched to the height of the games that lead to it. */
  renderGame: (game: TeamGame) => ReactNode;
};

/** `game`, with the games that lead to it on its left. The viewer's path is highlighted. */
export function BracketTree({ game, columnCount, ...props }: BracketTreeProps) {
  const { view, columnGap, renderGame } = props;
  const { primary, switchOff } = useColors();
  const previousGames = columnCount > 1 ? listPreviousGames(view.draw.teamGames, game) : [];
  const getLineStyle = (games: TeamGame[]) => ({
    width: columnGap / 2,
    borderColor: games.some((other) => findWinnerSeed(other) === view.viewer.seed)
      ? primary
      : switchOff,
  });
  const branchStyles =
    previousGames.length === 1 ? [styles.straight] : [styles.upper, styles.lower];
  return (
    <Row gap={0} align="stretch" justify="flex-end">
      <Stack gap={0} justify="center">
        {previousGames.map((previousGame, index) => (
          <Row key={previousGame.id} gap={0} align="stretch" justify="flex-end">
            <BracketTree {...props} game={previousGame} columnCount={columnCount - 1} />
            <View style={{ width: columnGap / 2 }}>
              <View style={[styles.branch, branchStyles[index], getLineStyle([previousGame])]} />
            </View>
          </Row>
        ))}
      </Stack>
      {previousGames.length > 0 && <View style={[styles.stem, getLineStyle(previousGames)]} />}
      {renderGame(game)}
    </Row>
  );
}

const styles = StyleSheet.create({
  branch: { position: 'absolute', height: '50%' },
  straight: { top: '50%', marginTop: -LINE_WIDTH / 2, borderTopWidth: LINE_WIDTH },
  upper: {
    top: '50%',
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: 6,
  },
  lower: {
    top: 0,
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: 6,
  },
  stem: { alignSelf: 'center', borderTopWidth: LINE_WIDTH },
});
