import type { TournamentSummary } from '@padel/core/contract/tournamentViews.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Badge } from '../../ui/Badge';
import { CapacityBar } from '../../ui/CapacityBar';
import { Card, Row, Stack } from '../../ui/layout/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useFormat } from '../../ui/useFormat';
import { TournamentBadges } from './TournamentBadges';
import { useTournamentText } from './useTournamentText';

export function TournamentCard({ tournament }: { tournament: TournamentSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance, formatPrice } = useFormat();
  const { title, timeLabel } = useTournamentText(tournament);
  const { id, club, entryFeeTetri, ownRole } = tournament;
  return (
    <Touchable onPress={() => navigation.navigate('Tournament', { tournamentId: id })}>
      <Card gap={8}>
        <Stack gap={2}>
          <Row align="flex-start">
            <Text variant="heading" numberOfLines={2} isFlexible>
              {title}
            </Text>
            {entryFeeTetri > 0 && <Text variant="heading">{formatPrice(entryFeeTetri)}</Text>}
          </Row>
          <Text>{timeLabel}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(club.name, formatDistance(club))}
          </Text>
        </Stack>
        <TournamentBadges tournament={tournament}>
          {ownRole && (
            <Badge tone="neutral" icon={Check} label={t(`tournaments.roles.${ownRole}`)} />
          )}
        </TournamentBadges>
        {tournament.status === 'open' && (
          <CapacityBar value={tournament.entryCount} max={tournament.maxPlayers} />
        )}
      </Card>
    </Touchable>
  );
}
