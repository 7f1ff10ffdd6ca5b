import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { findTopCourtWinners } from '@padel/core/domain/tournaments/standings.ts';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/Icon';
import { Card, Row, Stack } from '../../../ui/layout/Layout';
import { Heading, Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { useEntryNames } from '../useEntryNames';
import { useTournamentText } from '../useTournamentText';

const MAX_LARGE_TITLE_LENGTH = 30;

/** Returns the texts that name the winners of a finished tournament. */
export function useWinnerText(scoreboard: Scoreboard, maxNameLength?: number) {
  const { t } = useTranslation();
  const { formatEntries } = useEntryNames(scoreboard, maxNameLength);
  const { formatTotal } = useTournamentText(scoreboard);
  const { format, games, standings } = scoreboard;
  const winnerIds = standings.filter(({ rank }) => rank === 1).map(({ entryId }) => entryId);
  const topCourtIds = format === 'king_of_hill' ? findTopCourtWinners(games) : undefined;
  return {
    winnerNames: formatEntries(winnerIds),
    pointsText: standings[0] && formatTotal(standings[0]),
    topCourtText:
      topCourtIds && t('tournaments.live.topCourt', { names: formatEntries(topCourtIds) }),
  };
}

export function WinnersCard({ scoreboard }: { scoreboard: Scoreboard }) {
  const { t } = useTranslation();
  const { ink } = useColors();
  const { winnerNames, pointsText, topCourtText } = useWinnerText(scoreboard);
  return (
    <Card style={{ backgroundColor: ink, borderColor: ink }}>
      <Stack gap={2}>
        <Row justify="space-between">
          <Heading color="onInk">{t('tournaments.live.firstPlace')}</Heading>
          <Icon icon={Trophy} color="accent" size={28} />
        </Row>
        <Text
          variant={winnerNames.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
          color="accent"
        >
          {winnerNames}
        </Text>
        <Text color="onInk">{pointsText}</Text>
      </Stack>
      {topCourtText ? <Text color="onInk">{topCourtText}</Text> : null}
    </Card>
  );
}
