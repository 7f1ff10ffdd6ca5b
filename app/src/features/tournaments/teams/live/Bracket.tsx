import { listPreviousGames } from '@padel/core/domain/tournaments/teams/bracket.ts';
import {
  BRACKET_STAGES,
  hasEnteredResult,
  isDecided,
  listSeeds,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../../ui/Icon';
import { Card, Row, ScrollRow, Stack } from '../../../../ui/layout/Layout';
import { Text } from '../../../../ui/Text';
import { CONTENT_MAX_WIDTH, createStyles, PaletteContext, RADIUS } from '../../../../ui/theme';
import type { DrawView } from '../useDrawView';
import { BracketTree, LINE_WIDTH } from './BracketTree';
import { type GamePressBinder, TeamGameCard } from './TeamGameCard';

const COLUMN_GAP = 16;
const SCREEN_PADDING = 32;
/** What a card needs, in points. */
const CARD_WIDTHS = { min: 150, max: 260, frame: 26, avatars: 51, letter: 8, score: 20 };
/** How far the final reaches into the space beside two quarter-finals. */
const FINAL_OVERLAP = 48;

/** Columns share the screen. The avatars give way to long names, and then the bracket scrolls. */
function useColumnLayout({ draw, formatTeam, formatSide }: DrawView, columnCount: number) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { min, max, frame, avatars, letter, score } = CARD_WIDTHS;
  const names = [
    ...draw.teams.map(({ seed }) => formatTeam(seed, '\n')),
    // A finished game can name a player who has since been replaced.
    ...draw.teamGames
      .filter(hasEnteredResult)
      .flatMap((game) => [formatSide(game, 'A', '\n'), formatSide(game, 'B', '\n')]),
  ].flatMap((teamName) => teamName.split('\n'));
  const nameWidth = letter * Math.max(...names.map(({ length }) => length));
  const textWidth =
    frame + fontScale * (nameWidth + score * (draw.gameLength === 'best_of_three' ? 2.5 : 1));
  const contentWidth = Math.min(windowWidth, CONTENT_MAX_WIDTH) - SCREEN_PADDING + COLUMN_GAP;
  const visibleCount = Math.min(
    columnCount,
    Math.max(2, Math.floor(contentWidth / (min + avatars))),
  );
  const maxWidth = columnCount > 1 ? max : Infinity;
  const sharedWidth = Math.min(maxWidth, contentWidth / visibleCount - COLUMN_GAP);
  return {
    width: Math.max(min, textWidth, sharedWidth),
    hasAvatars: textWidth + avatars <= sharedWidth,
  };
}

function UndecidedFinal() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card padding={8}>
      <Stack gap={2} padding={12} align="center" style={styles.finalOutline}>
        <Icon icon={Trophy} color="accent" size={28} />
        <Text variant="heading">{t('teams.stages.final')}</Text>
        <Text variant="caption" isCentered>
          {t('teams.sources.unknown')}
        </Text>
      </Stack>
    </Card>
  );
}

/** The stages from left to right, with the final between its semi-finals. */
export function Bracket({
  view,
  bindGamePress,
}: {
  view: DrawView;
  bindGamePress?: GamePressBinder;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { teamGames } = view.draw;
  const earlyStages = BRACKET_STAGES.slice(2)
    .filter((stage) => teamGames.some((game) => game.stage === stage))
    .reverse();
  const columnCount = earlyStages.length + 1;
  const { width, hasAvatars } = useColumnLayout(view, columnCount);
  const final = teamGames.find(({ stage }) => stage === 'final');
  if (!final) return null;

  const thirdPlaceGame = teamGames.find(({ stage }) => stage === 'third_place');
  const [upperGame, lowerGame] = listPreviousGames(teamGames, final);
  const finishedStageCount = earlyStages.filter((stage) =>
    teamGames.every((game) => game.stage !== stage || isDecided(game)),
  ).length;
  const getFinalMargin = (game: TeamGame | undefined) =>
    game && listPreviousGames(teamGames, game).length === 2 ? -FINAL_OVERLAP : 0;
  const renderCard = (game: TeamGame, namesStage = false) => (
    <TeamGameCard
      view={view}
      game={game}
      namesStage={namesStage}
      hasAvatars={hasAvatars}
      onPress={bindGamePress?.(game)}
    />
  );
  const renderGame = (game: TeamGame) => (
    <View style={{ width }}>
      <View style={[styles.spacer, game === lowerGame && styles.line]} />
      {renderCard(game)}
      <View style={[styles.spacer, game === upperGame && styles.line]} />
    </View>
  );
  const renderHalf = (game: TeamGame | undefined) =>
    game && (
      <BracketTree
        view={view}
        game={game}
        columnCount={columnCount}
        columnGap={COLUMN_GAP}
        renderGame={renderGame}
      />
    );
  const titles = earlyStages.map((stage) => t(`teams.stages.${stage}`));
  return (
    <ScrollRow
      role="group"
      aria-label={t('teams.tabs.bracket')}
      tabIndex={0}
      initialOffset={finishedStageCount * (width + COLUMN_GAP)}
    >
      <Stack gap={0}>
        {upperGame && (
          <Row gap={COLUMN_GAP}>
            {[...titles, t('teams.lastStages')].map((title) => (
              <Text key={title} variant="captionStrong" color="textMuted" style={{ width }}>
                {title}
              </Text>
            ))}
          </Row>
        )}
        {renderHalf(upperGame)}
        <View
          style={[
            styles.lastColumn,
            {
              width,
              marginTop: getFinalMargin(upperGame),
              marginBottom: getFinalMargin(lowerGame),
            },
          ]}
        >
          <PaletteContext value="court">
            {listSeeds(final).length > 0 ? renderCard(final, true) : <UndecidedFinal />}
          </PaletteContext>
        </View>
        {renderHalf(lowerGame)}
        {thirdPlaceGame && (
          <View style={[styles.lastColumn, { width, marginTop: getFinalMargin(lowerGame) + 8 }]}>
            {renderCard(thirdPlaceGame, true)}
          </View>
        )}
      </Stack>
    </ScrollRow>
  );
}

const useStyles = createStyles((colors) => ({
  spacer: { flexGrow: 1, minHeight: 8, width: LINE_WIDTH, alignSelf: 'center' },
  line: { backgroundColor: colors.switchOff },
  lastColumn: { alignSelf: 'flex-end', zIndex: 1 },
  finalOutline: { borderWidth: 1, borderColor: colors.courtLine, borderRadius: RADIUS.small },
}));
