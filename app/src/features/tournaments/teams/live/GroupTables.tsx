import { hasWithdrawn } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack } from '../../../../ui/layout/Layout';
import { Text } from '../../../../ui/Text';
import { createStyles, RADIUS } from '../../../../ui/theme';
import type { DrawView } from '../useDrawView';

export function formatDifference(difference: number): string {
  return difference > 0 ? `+${difference}` : String(difference).replace('-', '−');
}

export function GroupTables({ view }: { view: DrawView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { draw, viewer } = view;
  const header = { role: 'columnheader', variant: 'caption', color: 'textMuted' } as const;
  return (
    <Stack>
      {draw.tables.map(({ groupIndex, rows }) => (
        <Card
          key={groupIndex}
          role="table"
          aria-label={view.formatGroup(groupIndex)}
          gap={0}
          padding={8}
        >
          <Row role="row" style={styles.row}>
            <Text {...header} isCentered style={styles.rank}>
              #
            </Text>
            <Text role="columnheader" variant="bodyStrong" isFlexible>
              {view.formatGroup(groupIndex)}
            </Text>
            <Text {...header} style={styles.count}>
              {t('teams.table.played')}
            </Text>
            <Text {...header} style={styles.count}>
              {t('teams.table.won')}
            </Text>
            <Text {...header} style={styles.difference}>
              +/−
            </Text>
          </Row>
          {rows.map(({ seed, playedCount, winCount, scoreDifference }, index) => {
            const isQualifier = index < draw.qualifiersPerGroup;
            return (
              <Row
                key={seed}
                role="row"
                style={[styles.row, seed === viewer.seed && styles.ownRow]}
              >
                <Text
                  role="cell"
                  variant="captionStrong"
                  color={isQualifier ? 'onPrimary' : 'textMuted'}
                  isCentered
                  style={[styles.rank, isQualifier && styles.qualifier]}
                >
                  {index + 1}
                </Text>
                <Stack role="cell" gap={0} isFlexible>
                  <Text variant="captionStrong">{view.formatTeam(seed, '\n')}</Text>
                  {hasWithdrawn(draw, seed) && (
                    <Text variant="caption" color="danger">
                      {t('teams.entry.withdrawn')}
                    </Text>
                  )}
                </Stack>
                <Text role="cell" color="textMuted" style={styles.count}>
                  {playedCount}
                </Text>
                <Text role="cell" variant="bodyStrong" style={styles.count}>
                  {winCount}
                </Text>
                <Text role="cell" color="textMuted" style={styles.difference}>
                  {formatDifference(scoreDifference)}
                </Text>
              </Row>
            );
          })}
        </Card>
      ))}
      <Text variant="caption" color="textMuted">
        {t('teams.table.legend')}
        {draw.qualifiersPerGroup > 0 &&
          ` ${t('teams.form.qualifiers')}: ${draw.qualifiersPerGroup}.`}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 6, paddingVertical: 6 },
  ownRow: { backgroundColor: colors.primarySubtle, borderRadius: RADIUS.small },
  rank: { minWidth: 22, paddingVertical: 2, borderRadius: RADIUS.round, overflow: 'hidden' },
  qualifier: { backgroundColor: colors.primary },
  count: { minWidth: 16, textAlign: 'right' },
  difference: { minWidth: 32, textAlign: 'right' },
}));
