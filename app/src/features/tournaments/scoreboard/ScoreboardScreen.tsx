import type { Scoreboard } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout/Layout';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { Heading, Text } from '../../../ui/Text';
import { useIsWide } from '../../../ui/theme';
import { getFormatComponents } from '../formatComponents';
import { WinnersCard } from '../live/WinnersCard';
import { useTournamentText } from '../useTournamentText';
import { TvScoreboard } from './TvScoreboard';

function PhoneScoreboard({ scoreboard }: { scoreboard: Scoreboard }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, statusLabel, timeLabel } = useTournamentText(scoreboard);
  const { id: tournamentId, club, status } = scoreboard;
  const { PhoneBoard } = getFormatComponents(scoreboard);
  return (
    <Screen title={title}>
      <Stack gap={2}>
        <Heading variant="title">{statusLabel}</Heading>
        <Text variant="caption" color="textMuted">
          {joinDetails(club.name, timeLabel)}
        </Text>
      </Stack>
      {status === 'finished' && <WinnersCard scoreboard={scoreboard} />}
      <PhoneBoard scoreboard={scoreboard} />
      <Button
        label={t('tournaments.openPage')}
        onPress={() => navigation.popTo('Tournament', { tournamentId })}
      />
    </Screen>
  );
}

export function ScoreboardScreen({ tournamentId }: ScreenProps<'Scoreboard'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useApiQuery('GET /tournaments/:tournamentId/scoreboard', {
    params: { tournamentId },
  });
  if (!query.data)
    return <PlaceholderScreen title={t('tournaments.scoreboard.title')} query={query} />;
  return isWide ? (
    <TvScoreboard scoreboard={query.data} />
  ) : (
    <PhoneScoreboard scoreboard={query.data} />
  );
}
