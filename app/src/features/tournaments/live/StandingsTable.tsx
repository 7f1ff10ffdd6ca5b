import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../../ui/layout/Layout';
import { Text } from '../../../ui/Text';
import { createStyles, RADIUS } from '../../../ui/theme';
import { useEntryNames } from '../useEntryNames';

type StandingsTableProps = { scoreboard: Scoreboard; ownEntryId?: string };

export function StandingsTable({ scoreboard, ownEntryId }: StandingsTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatEntries } = useEntryNames(scoreboard);
  const header = { role: 'columnheader', variant: 'caption', color: 'textMuted' } as const;
  return (
    <Card role="table" aria-label={t('tournaments.standings.title')} gap={0} padding={8}>
      <Row role="row" style={styles.row}>
        <Text {...header} style={styles.rank}>
          #
        </Text>
        <Text {...header} isFlexible>
          {t('tournaments.standings.title')}
        </Text>
        <Text {...header}>{t('tournaments.standings.won')}</Text>
        <Text {...header} style={styles.points}>
          {t('tournaments.standings.points')}
        </Text>
      </Row>
      {scoreboard.standings.map(({ entryId, rank, gamesWon, points }) => {
        const isOwn = entryId === ownEntryId;
        const isAbsent = scoreboard.entries.some((entry) => entry.id === entryId && entry.isAbsent);
        const cell = {
          role: 'cell',
          variant: isOwn ? 'bodyStrong' : 'body',
          color: isOwn ? 'onAccent' : 'text',
        } as const;
        return (
          <Row key={entryId} role="row" style={[styles.row, isOwn && styles.ownRow]}>
            <Text {...cell} style={styles.rank}>
              {rank}
            </Text>
            <Text {...cell} isFlexible>
              {joinDetails(formatEntries([entryId]), isAbsent && t('tournaments.entries.absent'))}
            </Text>
            <Text {...cell}>{gamesWon}</Text>
            <Text {...cell} variant="bodyStrong" style={styles.points}>
              {points}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingHorizontal: 8, paddingVertical: 5 },
  ownRow: { backgroundColor: colors.accent, borderRadius: RADIUS.small },
  rank: { minWidth: 22 },
  points: { minWidth: 48, textAlign: 'right' },
}));
