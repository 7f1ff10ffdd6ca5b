import { listSets } from '@padel/core/domain/tournaments/teams/results.ts';
import {
  findWinnerSeed,
  isDecided,
  isOnCourt,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Row } from '../../../../ui/layout/Layout';
import { Text } from '../../../../ui/Text';
import { PaletteContext, useColors } from '../../../../ui/theme';
import { SIDES } from '../../live/TeamRow';
import { TvNames } from '../../scoreboard/TvNames';
import { tvText } from '../../scoreboard/tvStyles';
import type { DrawView } from '../useDrawView';

type TvTeamGameProps = {
  view: DrawView;
  game: TeamGame;
  width: number;
  /** Between the names of two partners. */
  separator: string;
  /** Precedes the stage. */
  label?: string;
};

/** Blue while the game is on a court. */
export function TvTeamGame({ view, game, width, separator, label }: TvTeamGameProps) {
  const { t } = useTranslation();
  const { border, courtLine } = useColors();
  const isLive = isOnCourt(game);
  const title = joinDetails(
    isLive ? view.formatCourt(game) : label,
    view.formatStage(game),
    game.isWalkover && t('teams.games.walkover'),
  );
  return (
    <PaletteContext value={isLive ? 'court' : 'default'}>
      <Card role="group" aria-label={title} gap={0} style={[styles.card, { width }]}>
        <Row>
          <TvNames
            names={title}
            color={isLive ? 'accent' : 'textMuted'}
            textStyle={tvText.denseStrong}
          />
        </Row>
        {SIDES.map((side, sideIndex) => {
          const seed = game[`seed${side}`];
          const isDimmed = seed === null || (isDecided(game) && findWinnerSeed(game) !== seed);
          return (
            <Row
              key={side}
              gap={12}
              style={
                side === 'B' &&
                separator === '\n' && [
                  styles.secondSide,
                  { borderColor: isLive ? courtLine : border },
                ]
              }
            >
              <TvNames
                names={view.formatSide(game, side, separator)}
                color={isDimmed ? 'textMuted' : 'text'}
                textStyle={tvText.dense}
              />
              <Text color={isDimmed ? 'textMuted' : 'primary'} style={tvText.denseStrong}>
                {listSets(game)
                  .map((set) => set[sideIndex])
                  .join(' ')}
              </Text>
            </Row>
          );
        })}
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  secondSide: { marginTop: 4, paddingTop: 4, borderTopWidth: 1 },
  card: { padding: 4, paddingHorizontal: 16 },
});
