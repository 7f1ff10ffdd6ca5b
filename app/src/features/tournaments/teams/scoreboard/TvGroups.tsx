import { listWaitingGames } from '@padel/core/domain/tournaments/teams/courts.ts';
import { type GroupTable, hasWithdrawn } from '@padel/core/domain/tournaments/teams/resolveDraw.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../../../ui/layout/Layout';
import { Text } from '../../../../ui/Text';
import { createStyles } from '../../../../ui/theme';
import { TvNames } from '../../scoreboard/TvNames';
import { tvText } from '../../scoreboard/tvStyles';
import { formatDifference } from '../live/GroupTables';
import type { DrawView } from '../useDrawView';
import { TvFit } from './TvFit';
import { TvTeamGame } from './TvTeamGame';

const GAP = 12;
/** A small tournament has room for a line per player, and so for larger text. */
const SPACIOUS_LAYOUT = { width: 340, separator: '\n' };
const DENSE_LAYOUT = { width: 600, separator: ', ' };
const WITHDRAWN_STYLE = { textDecorationLine: 'line-through' } as const;

type TvTableProps = { view: DrawView; table: GroupTable; width: number; separator: string };

function TvTable({ view, table, width, separator }: TvTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = view.formatGroup(table.groupIndex);
  return (
    <Card role="table" aria-label={title} gap={0} padding={0} style={{ width }}>
      <Row role="row" style={styles.row}>
        <Text role="columnheader" isFlexible style={tvText.denseStrong}>
          {title}
        </Text>
        <Text role="columnheader" color="textMuted" style={tvText.dense}>
          {t('teams.table.won')}
        </Text>
        <Text role="columnheader" color="textMuted" style={[tvText.dense, styles.difference]}>
          +/−
        </Text>
      </Row>
      {table.rows.map(({ seed, winCount, scoreDifference }, index) => (
        <Row
          key={seed}
          role="row"
          style={[
            styles.row,
            styles.team,
            separator === SPACIOUS_LAYOUT.separator && styles.spaciousTeam,
            index < view.draw.qualifiersPerGroup && styles.qualifier,
          ]}
        >
          <TvNames
            role="cell"
            names={view.formatTeam(seed, separator)}
            textStyle={{ ...tvText.dense, ...(hasWithdrawn(view.draw, seed) && WITHDRAWN_STYLE) }}
          />
          <Text role="cell" style={tvText.denseStrong}>
            {winCount}
          </Text>
          <Text role="cell" color="textMuted" style={[tvText.dense, styles.difference]}>
            {formatDifference(scoreDifference)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

/** The games on the courts, above the tables. A small tournament also shows its next games. */
export function TvGroups({ view, header }: { view: DrawView; header: ReactNode }) {
  const { t } = useTranslation();
  const { draw, liveGames } = view;
  const cardCount = Math.max(draw.tables.length, draw.courtIds.length);
  const isSpacious = cardCount <= 4 && draw.tables.every(({ rows }) => rows.length <= 6);
  const layout = isSpacious ? SPACIOUS_LAYOUT : DENSE_LAYOUT;
  const columnCount = Math.max(2, isSpacious ? cardCount : Math.min(3, cardCount));
  const hasNextGames = isSpacious && draw.status === 'running';
  const nextGames = hasNextGames ? listWaitingGames(draw.teamGames).slice(0, columnCount) : [];
  return (
    <TvFit width={columnCount * (layout.width + GAP) - GAP}>
      {header}
      <Row gap={GAP} align="stretch" isWrapping>
        {liveGames.map((game) => (
          <TvTeamGame key={game.id} {...layout} view={view} game={game} />
        ))}
      </Row>
      <Row gap={GAP} align="flex-start" isWrapping>
        {draw.tables.map((table) => (
          <TvTable key={table.groupIndex} {...layout} view={view} table={table} />
        ))}
      </Row>
      {nextGames.length > 0 && (
        <Row gap={GAP} align="stretch">
          {nextGames.map((game) => (
            <TvTeamGame
              key={game.id}
              {...layout}
              view={view}
              game={game}
              label={t('teams.games.next')}
            />
          ))}
        </Row>
      )}
    </TvFit>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 16 },
  team: { borderTopWidth: 1, borderColor: colors.border },
  spaciousTeam: { paddingVertical: 6 },
  qualifier: { backgroundColor: colors.primarySubtle },
  difference: { width: 60, textAlign: 'right' },
}));
