import { listWaitingGames } from '@padel/core/domain/tournaments/teams/courts.ts';
import { isDecided, type TeamGame } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../../state/connection';
import { Section, Stack } from '../../../../ui/layout/Layout';
import { useExpandableList } from '../../../../ui/layout/useExpandableList';
import { Text } from '../../../../ui/Text';
import type { DrawView } from '../useDrawView';
import { type GamePressBinder, TeamGameCard } from './TeamGameCard';

const PREVIEW_GAME_COUNT = 4;

type GameListProps = { view: DrawView; bindGamePress?: GamePressBinder };

type GameSectionProps = GameListProps & {
  title: string;
  hint?: string;
  games: readonly TeamGame[];
  initialCount?: number;
};

function GameSection({
  view,
  bindGamePress,
  title,
  hint,
  games,
  initialCount = PREVIEW_GAME_COUNT,
}: GameSectionProps) {
  const { shownItems, showMoreButton } = useExpandableList(games, initialCount);
  if (games.length === 0) return null;
  return (
    <Section title={title}>
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
      <Stack role="group" aria-label={title} gap={8}>
        {shownItems.map((game) => (
          <TeamGameCard
            key={game.id}
            view={view}
            game={game}
            namesStage
            onPress={bindGamePress?.(game)}
          />
        ))}
      </Stack>
      {showMoreButton}
    </Section>
  );
}

export function GameList(props: GameListProps) {
  const { t } = useTranslation();
  const { draw, liveGames, viewer } = props.view;
  const mustCallPlayers = !useIsOnline() && viewer.isOrganiser;
  const results = draw.teamGames
    .filter(isDecided)
    .sort((first, second) => (second.finishOrder ?? 0) - (first.finishOrder ?? 0));
  const isRunning = draw.status === 'running';
  return (
    <>
      <GameSection
        {...props}
        title={t('teams.games.onCourt')}
        hint={mustCallPlayers ? t('teams.games.offlineHint') : undefined}
        games={liveGames}
        initialCount={Infinity}
      />
      <GameSection
        {...props}
        title={t(isRunning ? 'teams.games.next' : 'teams.games.unplayed')}
        hint={isRunning ? t('teams.games.nextHint') : undefined}
        games={listWaitingGames(draw.teamGames)}
      />
      <GameSection {...props} title={t('teams.games.results')} games={results} />
    </>
  );
}
