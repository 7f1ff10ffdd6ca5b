import type { TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { countSpots } from '@padel/core/domain/tournaments/formats.ts';
import { formatFreeSpots } from '@padel/core/i18n/eventTexts.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapacityBar } from '../../ui/CapacityBar';
import { Row, Stack } from '../../ui/layout/Layout';
import { StatusText } from '../../ui/StatusText';
import { Text } from '../../ui/Text';
import { useTournamentText } from './useTournamentText';

const LOW_SPOT_COUNT = 2;

/** The status with the viewer's role and, until the start, how full the tournament is. */
export function TournamentCapacity({ tournament }: { tournament: TournamentSummary }) {
  const { t } = useTranslation();
  const { statusLabel, isExpired } = useTournamentText(tournament);
  const { status, teamCount, ownRole } = tournament;
  const roleLabel = ownRole && t(`tournaments.roles.${ownRole}`);
  if (status !== 'open' || isExpired)
    return (
      <StatusText
        color={status === 'cancelled' ? 'danger' : 'textMuted'}
        label={joinDetails(roleLabel, statusLabel)}
      />
    );

  const spotCount = countSpots(tournament);
  const freeSpotCount = spotCount - teamCount;
  const isFull = freeSpotCount <= 0;
  const spotsColor = freeSpotCount <= LOW_SPOT_COUNT && !ownRole ? 'warning' : 'success';
  return (
    <Stack gap={4}>
      <Row justify="space-between" align="flex-end">
        <StatusText
          color={isFull ? 'textMuted' : spotsColor}
          label={joinDetails(roleLabel, formatFreeSpots(t, tournament))}
        />
        <View>
          <Text variant="caption" color="textMuted">
            {t('tournaments.capacity', { entryCount: teamCount, maxPlayers: spotCount })}
          </Text>
        </View>
      </Row>
      <CapacityBar value={teamCount} max={spotCount} color={isFull ? 'textMuted' : 'primary'} />
    </Stack>
  );
}
