import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { filterByRound } from '@padel/core/domain/tournaments/games.ts';
import { Stack } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { GameCard } from '../live/GameCard';
import { StandingsTable } from '../live/StandingsTable';
import { useEntryNames } from '../useEntryNames';

export function PhoneRounds({ scoreboard }: { scoreboard: Scoreboard }) {
  const { status, games, currentRound } = scoreboard;
  const byesText = useEntryNames(scoreboard).formatByes(currentRound);
  return (
    <>
      {status === 'running' && (
        <Stack>
          {filterByRound(games, currentRound).map((game) => (
            <GameCard key={game.id} scoreboard={scoreboard} game={game} />
          ))}
          {byesText ? <Text color="textMuted">{byesText}</Text> : null}
        </Stack>
      )}
      <StandingsTable scoreboard={scoreboard} />
    </>
  );
}
