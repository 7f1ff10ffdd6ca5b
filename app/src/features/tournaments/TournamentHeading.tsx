import type { TournamentHeader } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useTournamentText } from './useTournamentText';

/** `children` replace the last line, which is the status. */
export function TournamentHeading({
  tournament,
  children,
}: {
  tournament: TournamentHeader;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { title, timeLabel, statusLabel } = useTournamentText(tournament);
  const { club, sport } = tournament;
  return (
    <Stack gap={2}>
      <Heading variant="largeTitle">{title}</Heading>
      <Text variant="heading">{timeLabel}</Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(club.name, formatDistance(club), t(`sports.${sport}`))}
      </Text>
      {children ?? <Text variant="captionStrong">{statusLabel}</Text>}
    </Stack>
  );
}
