import { listSets } from '@padel/core/domain/tournaments/teams/results.ts';
import {
  findWinnerSeed,
  hasTeam,
  isDecided,
  isOnCourt,
  type TeamGame,
} from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsDarkScheme } from '../../../../state/colorScheme';
import { AvatarStack } from '../../../../ui/AvatarStack';
import { Badge } from '../../../../ui/Badge';
import { Card, Row } from '../../../../ui/layout/Layout';
import { StatusText } from '../../../../ui/StatusText';
import { Text } from '../../../../ui/Text';
import { createStyles, RADIUS } from '../../../../ui/theme';
import { Touchable } from '../../../../ui/Touchable';
import { type Side, SIDES } from '../../live/TeamRow';
import type { DrawView } from '../useDrawView';

const AVATAR_SIZE = 26;

/** Returns what a press on the game does, if anything. */
export type GamePressBinder = (game: TeamGame) => (() => void) | undefined;

type TeamGameCardProps = {
  view: DrawView;
  game: TeamGame;
  /** For a card whose position does not tell its stage. */
  namesStage?: boolean;
  hasAvatars?: boolean;
  onPress?: () => void;
};

export function TeamGameCard({
  view,
  game,
  namesStage,
  hasAvatars = true,
  onPress,
}: TeamGameCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const highlightColor = useIsDarkScheme() ? 'accent' : 'primary';
  const isLive = isOnCourt(game);
  const isOwn = hasTeam(game, view.viewer.seed);
  const endState = game.isWalkover ? 'walkover' : 'finished';
  const openState = view.draw.status === 'running' ? 'waiting' : 'unplayed';
  const stateLabel = t(`teams.games.${isDecided(game) ? endState : openState}`);

  function renderSide(side: Side, sideIndex: number) {
    const seed = game[`seed${side}`];
    const isDimmed = seed === null || (isDecided(game) && findWinnerSeed(game) !== seed);
    const scores = listSets(game).map((set) => set[sideIndex]);
    return (
      <Row key={side} gap={4} style={styles.side}>
        {hasAvatars && seed !== null && (
          <AvatarStack people={view.listPlayers(game, side)} size={AVATAR_SIZE} />
        )}
        {hasAvatars && seed === null && <View style={styles.unknownTeam} />}
        <Text
          variant={isDimmed ? 'caption' : 'captionStrong'}
          color={isDimmed ? 'textMuted' : 'text'}
          isFlexible
        >
          {view.formatSide(game, side, '\n')}
        </Text>
        {seed !== null && (
          <Text
            variant={scores.length > 1 ? 'bodyStrong' : 'title'}
            color={isDecided(game) && !isDimmed ? highlightColor : 'textMuted'}
            style={styles.score}
          >
            {isLive ? '–' : scores.join(' ')}
          </Text>
        )}
      </Row>
    );
  }

  const card = (
    <Card gap={4} style={[styles.card, isOwn && styles.own, isOwn && isLive && styles.ownLive]}>
      <Row gap={4} isWrapping>
        {isLive && <StatusText icon={Radio} color={highlightColor} label={t('teams.games.live')} />}
        <Text variant="caption" color={isLive ? 'text' : 'textMuted'}>
          {joinDetails(
            isLive && view.formatCourt(game),
            namesStage && view.formatStage(game),
            !isLive && stateLabel,
          )}
        </Text>
        {view.isPending(game) && <Badge tone="warning" label={t('tournaments.scores.pending')} />}
      </Row>
      {SIDES.map(renderSide)}
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const useStyles = createStyles((colors) => ({
  card: { padding: 10 },
  own: { borderColor: colors.primary },
  ownLive: { padding: 9, borderWidth: 2, backgroundColor: colors.primarySubtle },
  side: { minHeight: 38 },
  score: { flexShrink: 0 },
  unknownTeam: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.switchOff,
  },
}));
