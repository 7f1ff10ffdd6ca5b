import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { useEntryNames } from '../useEntryNames';
import { TvNames } from './TvNames';
import { TV_NAME_LENGTH, tvText } from './tvStyles';

const MAX_ROWS_PER_COLUMN = 12;

export function TvStandings({ scoreboard }: { scoreboard: Scoreboard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatEntries } = useEntryNames(scoreboard, TV_NAME_LENGTH);
  const { standings } = scoreboard;
  const middleIndex = Math.ceil(standings.length / 2);
  const columns =
    standings.length > MAX_ROWS_PER_COLUMN
      ? [standings.slice(0, middleIndex), standings.slice(middleIndex)]
      : [standings];
  const header = { role: 'columnheader', color: 'textMuted' } as const;
  return columns.map((rows, columnIndex) => (
    <Card
      key={columnIndex}
      role="table"
      aria-label={t('tournaments.standings.title')}
      gap={0}
      padding={0}
      isFlexible
    >
      <Row role="row" style={styles.row}>
        <Text {...header} style={[tvText.caption, styles.rank]}>
          #
        </Text>
        <Text {...header} isFlexible style={tvText.caption}>
          {t('tournaments.standings.title')}
        </Text>
        <Text {...header} style={tvText.caption}>
          {t('tournaments.standings.won')}
        </Text>
        <Text {...header} style={[tvText.caption, styles.points]}>
          {t('tournaments.standings.points')}
        </Text>
      </Row>
      {rows.map(({ entryId, rank, gamesWon, points }) => {
        const isLeader = rank === 1 && points > 0;
        const cell = { role: 'cell', color: isLeader ? 'onAccent' : 'text' } as const;
        return (
          <Row
            key={entryId}
            role="row"
            style={[styles.row, styles.standing, isLeader && styles.leader]}
          >
            <Text {...cell} style={[tvText.body, styles.rank]}>
              {rank}
            </Text>
            <TvNames {...cell} names={formatEntries([entryId])} />
            <Text {...cell} style={tvText.body}>
              {gamesWon}
            </Text>
            <Text {...cell} style={[tvText.strong, styles.points]}>
              {points}
            </Text>
          </Row>
        );
      })}
    </Card>
  ));
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 20, paddingVertical: 8 },
  standing: { flex: 1, maxHeight: 96, borderTopWidth: 1, borderColor: colors.border },
  leader: { backgroundColor: colors.accent },
  rank: { width: 44 },
  points: { width: 84, textAlign: 'right' },
}));
