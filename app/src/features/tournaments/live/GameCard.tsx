import type { Scoreboard, TournamentGame } from '@padel/core/contract/tournamentViews.ts';
import { hasScore } from '@padel/core/domain/tournaments/games.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Card, Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { getCourtName } from '../useTournamentText';
import { type Side, SIDES, TeamRow } from './TeamRow';

type GameCardProps = {
  scoreboard: Scoreboard;
  game: TournamentGame;
  isOwn?: boolean;
  /** The score of `game` has not reached the server yet. */
  isPending?: boolean;
  onEdit?: (side: Side) => void;
};

export function GameCard({ scoreboard, game, isOwn, isPending, onEdit }: GameCardProps) {
  const { t } = useTranslation();
  const courtName = getCourtName(scoreboard, game);
  return (
    <Card role="group" aria-label={courtName} gap={4} style={styles.card}>
      <Row style={styles.header}>
        <Text variant="captionStrong" color={isOwn ? 'primary' : 'textMuted'} isFlexible>
          {joinDetails(courtName, isOwn && t('tournaments.live.ownGame'))}
        </Text>
        {isPending && <Badge tone="warning" label={t('tournaments.scores.pending')} />}
        {!isPending && onEdit && hasScore(game) && (
          <Badge tone="success" label={t('common.saved')} />
        )}
      </Row>
      {SIDES.map((side) => (
        <TeamRow
          key={side}
          scoreboard={scoreboard}
          game={game}
          side={side}
          onPress={onEdit && (() => onEdit(side))}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  header: { minHeight: 24 },
});
