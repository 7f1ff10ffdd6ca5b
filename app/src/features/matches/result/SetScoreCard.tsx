import type { MatchSeat } from '@padel/core/contract/matchViews.ts';
import { findTeamIndex, TEAM_INDEXES } from '@padel/core/domain/matches.ts';
import {
  computeSetDifference,
  type MatchScore,
  orientScore,
} from '@padel/core/domain/matchScore.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserId } from '../../../state/session';
import { Icon } from '../../../ui/Icon';
import { Card, Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, RADIUS } from '../../../ui/theme';
import { useSeatNames } from '../useSeatNames';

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

/** One row per team, the viewer's first. */
export function SetScoreCard({ seats, score }: { seats: readonly MatchSeat[]; score: MatchScore }) {
  const { t } = useTranslation();
  const { formatTeam } = useSeatNames(seats);
  const teamIndexes = findTeamIndex(seats, useUserId()) === 1 ? ([1, 0] as const) : TEAM_INDEXES;
  return (
    <Card padding={12}>
      {teamIndexes.map((teamIndex) => (
        <TeamRow
          key={teamIndex}
          teamName={formatTeam(teamIndex, '\n')}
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
