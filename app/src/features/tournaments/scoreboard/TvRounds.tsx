import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound } from '@padel/core/domain/tournaments/games.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { Icon } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { SIDES } from '../live/TeamRow';
import { useWinnerText } from '../live/WinnersCard';
import { useEntryNames } from '../useEntryNames';
import { getCourtName } from '../useTournamentText';
import { TvNames } from './TvNames';
import { TvStandings } from './TvStandings';
import { TV_NAME_LENGTH, tvText } from './tvStyles';

function TvGames({ scoreboard }: { scoreboard: Scoreboard }) {
  const styles = useStyles();
  const { formatEntries, formatByes } = useEntryNames(scoreboard, TV_NAME_LENGTH);
  const { games, currentRound } = scoreboard;
  const byesText = formatByes(currentRound);
  return (
    <Stack style={styles.column}>
      {filterByRound(games, currentRound).map((game) => (
        <Card
          key={game.id}
          role="group"
          aria-label={getCourtName(scoreboard, game)}
          gap={0}
          padding={0}
          style={styles.game}
        >
          <Stack justify="center" padding={8} style={styles.court}>
            <Text
              variant="bodyStrong"
              color="onCourt"
              numberOfLines={3}
              isCentered
              style={tvText.caption}
            >
              {getCourtName(scoreboard, game)}
            </Text>
          </Stack>
          <Stack gap={0} justify="space-evenly" isFlexible>
            {SIDES.map((side) => (
              <Row key={side} gap={16} style={styles.team}>
                <TvNames names={formatEntries(game[`team${side}`], currentRound)} />
                <Text color="primary" style={tvText.strong}>
                  {game[`score${side}`] ?? '–'}
                </Text>
              </Row>
            ))}
          </Stack>
        </Card>
      ))}
      {byesText ? (
        <Text color="textMuted" style={tvText.body}>
          {byesText}
        </Text>
      ) : null}
    </Stack>
  );
}

function TvWinners({ scoreboard }: { scoreboard: Scoreboard }) {
  const styles = useStyles();
  const { winnerNames, pointsText, topCourtText } = useWinnerText(scoreboard, TV_NAME_LENGTH);
  const namesStyle = winnerNames.length > 4 * TV_NAME_LENGTH ? tvText.body : tvText.title;
  return (
    <Card
      align="center"
      justify="center"
      gap={24}
      padding={32}
      style={[styles.column, styles.winners]}
    >
      <Icon icon={Trophy} color="accent" size={160} />
      <Text color="accent" isCentered style={namesStyle}>
        {winnerNames}
      </Text>
      <Text color="onInk" style={tvText.strong}>
        {pointsText}
      </Text>
      <Text color="onInk" isCentered style={tvText.body}>
        {topCourtText}
      </Text>
    </Card>
  );
}

export function TvRounds({ scoreboard }: { scoreboard: Scoreboard }) {
  return (
    <>
      {scoreboard.status === 'running' && <TvGames scoreboard={scoreboard} />}
      {scoreboard.status === 'finished' && <TvWinners scoreboard={scoreboard} />}
      <TvStandings scoreboard={scoreboard} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  column: { width: 760 },
  game: { flex: 1, maxHeight: 196, flexDirection: 'row' },
  court: { width: 128, backgroundColor: colors.court },
  team: { paddingHorizontal: 24 },
  winners: { backgroundColor: colors.ink },
}));
