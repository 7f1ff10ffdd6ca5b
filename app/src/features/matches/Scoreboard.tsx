import type { MatchSeat } from '@padel/core/contract/matches.ts';
import { TEAM_INDEXES } from '@padel/core/domain/matches.ts';
import {
  computeSetDifference,
  type MatchScore,
  orientScore,
} from '@padel/core/domain/matchScore.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Card, Row } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS } from '../../ui/theme';
import { useMatchFormat } from './useMatchFormat';

/** `score` has this team's games first. */
function TeamRow({ teamName, score }: { teamName: string; score: MatchScore }) {
  const styles = useStyles();
  const isWinner = computeSetDifference(score) > 0;
  return (
    <Row gap={4}>
      <Text variant={isWinner ? 'bodyStrong' : 'body'} isFlexible>
        {teamName}
      </Text>
      {isWinner && <Icon icon={Trophy} color="primary" size={18} />}
      {score.sets.map(([games, opponentGames], setIndex) => {
        const isCounted = !score.isLastSetUnfinished || setIndex < score.sets.length - 1;
        const isWon = isCounted && games > opponentGames;
        return (
          <View key={setIndex} style={[styles.cell, isWon && styles.wonCell]}>
            <Text variant="title" color={isWon ? 'primary' : 'textMuted'}>
              {games}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

export function Scoreboard({ seats, score }: { seats: readonly MatchSeat[]; score: MatchScore }) {
  const { t } = useTranslation();
  const { formatTeam } = useMatchFormat();
  return (
    <Card padding={12}>
      {TEAM_INDEXES.map((teamIndex) => (
        <TeamRow
          key={teamIndex}
          teamName={formatTeam(seats, teamIndex, '\n')}
          score={orientScore(score, teamIndex)}
        />
      ))}
      {score.isLastSetUnfinished && (
        <Text variant="caption" color="textMuted">
          {t('results.unfinishedHint')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    minWidth: 34,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.background,
  },
  wonCell: { backgroundColor: colors.primarySubtle },
}));
